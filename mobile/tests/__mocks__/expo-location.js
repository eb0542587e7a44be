const GRANTED_PERMISSION = { granted: true, status: 'granted' };
const BOLOGNA_FIX = { coords: { latitude: 44.4938, longitude: 11.3431 } };

module.exports = {
  Accuracy: { Balanced: 3 },
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  getForegroundPermissionsAsync: jest.fn(async () => GRANTED_PERMISSION),
  requestForegroundPermissionsAsync: jest.fn(async () => GRANTED_PERMISSION),
  getLastKnownPositionAsync: jest.fn(async () => null),
  getCurrentPositionAsync: jest.fn(async () => BOLOGNA_FIX),
};
