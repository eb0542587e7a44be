/** Storage for large values that the operating system may discard. */
export interface CacheStorageAdapter {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => void;
  removeItem: (key: string) => void;
}
