import type { CacheStorageAdapter } from '@cinque/mobile/adapters/cacheStorage';
import type { SecureStorageAdapter } from '@cinque/mobile/adapters/secureStorage';

export const fakeSecureStorage: SecureStorageAdapter = {
  getItem: (key) => Promise.resolve(localStorage.getItem(`secure:${key}`)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(`secure:${key}`, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(`secure:${key}`)),
};

export const fakeCacheStorage: CacheStorageAdapter = {
  getItem: (key) => Promise.resolve(localStorage.getItem(`cache:${key}`)),
  setItem: (key, value) => localStorage.setItem(`cache:${key}`, value),
  removeItem: (key) => localStorage.removeItem(`cache:${key}`),
};
