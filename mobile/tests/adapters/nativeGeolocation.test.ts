import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { nativeGeolocation } from '../../adapters/native/nativeGeolocation';

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

it('prefers a recent fix to a new one', async () => {
  getLastKnownPositionAsync.mockResolvedValueOnce({ coords: { latitude: 45, longitude: 9, speed: 0 } });

  expect(await nativeGeolocation.getPosition()).toEqual({
    status: 'found',
    position: { latitude: 45, longitude: 9 },
  });
});

it.each(['undetermined', 'denied'])('reports the permission status %s without prompting', async (status) => {
  getForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false, status });

  expect(await nativeGeolocation.getPosition()).toEqual({ status });
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

it('reports a refused prompt', async () => {
  requestForegroundPermissionsAsync.mockResolvedValueOnce({ granted: false, status: 'denied' });

  expect(await nativeGeolocation.requestPermission()).toBe(false);
});

it('is unavailable when location services are off', async () => {
  getCurrentPositionAsync.mockRejectedValueOnce(new Error('Location services are disabled'));

  expect(await nativeGeolocation.getPosition()).toEqual({ status: 'unavailable' });
});

it('is unavailable when no fix arrives before the timeout', async () => {
  jest.useFakeTimers();
  getCurrentPositionAsync.mockReturnValueOnce(new Promise(jest.fn()));

  const result = nativeGeolocation.getPosition();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await result).toEqual({ status: 'unavailable' });
});
