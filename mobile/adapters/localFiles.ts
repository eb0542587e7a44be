import * as z from 'zod';

/** A picked file on the phone. The operating system may delete it once the app has stopped. */
export interface LocalFile {
  /** A `data:` URI for a document image, which is held in memory only. */
  uri: string;
  name: string;
  mimeType: string;
}

/** Its `name` is unique. */
export interface LocalImage extends LocalFile {
  width: number;
  height: number;
}

/** An image that survives a restart. It has no URI, because iOS moves the app's directories at an update. */
export const storedImageSchema = z.object({
  name: z.string(),
  mimeType: z.string(),
  width: z.number(),
  height: z.number(),
});
export type StoredImage = z.infer<typeof storedImageSchema>;

export interface LocalFilesAdapter {
  /** Returns the value that stands for `file` in a multipart body. */
  createFilePart: (file: LocalFile) => Promise<unknown>;
  /** Moves `image` to durable storage. */
  storeImage: (image: LocalImage) => Promise<StoredImage>;
  getStoredImage: (image: StoredImage) => LocalImage;
  /** Succeeds if `file` is already absent. */
  deleteFile: (file: LocalFile) => void;
}
