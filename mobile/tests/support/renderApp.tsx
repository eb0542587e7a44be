import { randomUUID } from 'node:crypto';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { render } from '@testing-library/react-native';
import axios from 'axios';
import { ExpoRoot } from 'expo-router';

// Must precede the app's modules, because it restores Reanimated for them.
import { appRoutes } from './appRoutes';
import './registerStyles';

import { nativeAdapters } from '../../adapters/native';
import { AppEnvironmentContext } from '../../hooks/useAdapters';
import { createApiClient } from '../../services/apiClient';
import { clearSession, saveSession } from '../../store/sessionStore';

const apiUrl = process.env.TEST_API_URL;

export function generateEmail() {
  return `${randomUUID()}@cinque.test`;
}

export async function readSignInCode(email) {
  return (await axios.get(`${process.env.TEST_CONTROL_URL}/codes/${email}`)).data.code;
}

/** Creates a session for a demo account or a new one. Parallel tests would replace each other's sign-in codes. */
export async function createSession(email) {
  const { token, account } = (await axios.post(`${process.env.TEST_CONTROL_URL}/sessions/${email}`)).data;
  return {
    session: { token, userId: account.id, hasProfile: account.hasProfile },
    api: createApiClient(apiUrl, { token, onUnauthenticated: jest.fn() }),
  };
}

function createFakeCacheStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: (key, value) => values.set(key, value),
    removeItem: (key) => values.delete(key),
  };
}

/** Renders the real routes with the native adapters and an empty cache, against the real server with its demo data. */
export async function renderApp({ path = '/', session = null, adapters = {} } = {}) {
  await AsyncStorage.clear();
  await (session
    ? saveSession(nativeAdapters.secureStorage, session)
    : clearSession(nativeAdapters.secureStorage, { hasExpired: false }));

  render(
    <AppEnvironmentContext
      value={{ adapters: { ...nativeAdapters, cacheStorage: createFakeCacheStorage(), ...adapters }, apiUrl }}
    >
      <ExpoRoot context={appRoutes} location={path} />
    </AppEnvironmentContext>,
  );
}
