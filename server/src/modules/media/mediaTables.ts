import type { MediaPurpose } from '@cinque/core';

export interface MediaRow {
  key: string;
  uploaderId: string;
  purpose: MediaPurpose;
  contentType: string;
  byteCount: number;
  /** In pixels; 0 for a PDF. */
  width: number;
  height: number;
  hasThumbnail: boolean;
  /** The record whose access rule applies to the file. Null until the file is attached. */
  ownerId: string | null;
  createdAt: Date;
}

export interface MediaTables {
  mediaFiles: MediaRow;
}
