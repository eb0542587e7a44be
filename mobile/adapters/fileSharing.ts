interface SharedFile {
  /** The file name that the recipient sees. */
  name: string;
  mimeType: string;
  /** Text to write, or a file to download. */
  content: string | { uri: string; headers: Record<string, string> };
}

export interface FileSharingAdapter {
  /** Opens the share sheet with `file`. Rejects if its content cannot be downloaded. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes the copy that the last share left on the phone. */
  deleteSharedFiles: () => void;
}
