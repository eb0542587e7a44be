module.exports = { getIosPushNotificationServiceEnvironmentAsync: jest.fn(async () => null) };
