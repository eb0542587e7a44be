/** Stores uploaded files under names that the server generates. */
export interface MediaStorage {
  /** Replaces an existing file atomically. */
  writeFile(name: string, content: Buffer): Promise<void>;
  readFile(name: string): Promise<Buffer>;
  /** Succeeds if the file is already absent. */
  deleteFile(name: string): Promise<void>;
}
