import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { GeolocationAdapter } from '../geolocation';

const MAX_FIX_AGE_MS = 5 * 60_000;
const FIX_TIMEOUT_MS = 10_000;

export const nativeGeolocation: GeolocationAdapter = {
  requestPermission: async () => (await requestForegroundPermissionsAsync()).granted,

  async getPosition() {
    const permission = await getForegroundPermissionsAsync();
    if (!permission.granted) {
      return { status: permission.status === PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied' };
    }
    // expo-location rejects when location services are switched off.
    const fix = await readFix().catch(() => null);
    return fix === null
      ? { status: 'unavailable' }
      : { status: 'found', position: { latitude: fix.coords.latitude, longitude: fix.coords.longitude } };
  },
};

async function readFix(): Promise<LocationObject | null> {
  return (await getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })) ?? requestFix();
}

/** Resolves with null after `FIX_TIMEOUT_MS`, because `getCurrentPositionAsync` has no timeout. */
function requestFix(): Promise<LocationObject | null> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
    // Closing Android's settings dialog counts as a return to the foreground, which would read the position again.
    void getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog: false })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
