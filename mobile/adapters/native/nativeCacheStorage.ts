import { File, Paths } from 'expo-file-system';

import type { CacheStorageAdapter } from '../cacheStorage';

export const nativeCacheStorage: CacheStorageAdapter = {
  async getItem(key) {
    const file = new File(Paths.cache, key);
    return file.exists ? await file.text() : null;
  },
  setItem(key, value) {
    new File(Paths.cache, key).write(value);
  },
  removeItem(key) {
    const file = new File(Paths.cache, key);
    if (file.exists) {
      file.delete();
    }
  },
};
