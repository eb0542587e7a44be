import * as z from 'zod';

import { idSchema } from './common';

export const MAX_UPLOAD_MEGABYTES = 10;
export const MAX_UPLOAD_BYTES = MAX_UPLOAD_MEGABYTES * 1024 * 1024;
export const MEDIA_LINK_LIFETIME_SECONDS = 60;

const mediaPurposeSchema = z.enum([
  'profile_photo',
  'crest',
  'gallery_photo',
  'chat_image',
  'rulebook',
  'document',
]);
export type MediaPurpose = z.infer<typeof mediaPurposeSchema>;

export const imagePurposeSchema = mediaPurposeSchema.exclude(['rulebook']);
export type ImagePurpose = z.infer<typeof imagePurposeSchema>;

interface ImageEncoding {
  format: 'jpeg' | 'png';
  maxEdgePixels: number;
  /** Null for an image that has no thumbnail. */
  thumbnailEdgePixels: number | null;
}

/** The app resizes to these limits to save data, and the server enforces them. A crest keeps its transparency. */
export const IMAGE_ENCODINGS: Record<ImagePurpose, ImageEncoding> = {
  profile_photo: { format: 'jpeg', maxEdgePixels: 1024, thumbnailEdgePixels: 288 },
  crest: { format: 'png', maxEdgePixels: 512, thumbnailEdgePixels: 192 },
  gallery_photo: { format: 'jpeg', maxEdgePixels: 2048, thumbnailEdgePixels: 540 },
  chat_image: { format: 'jpeg', maxEdgePixels: 2048, thumbnailEdgePixels: 720 },
  document: { format: 'jpeg', maxEdgePixels: 2048, thumbnailEdgePixels: null },
};

/** The text fields of the multipart body of `POST /media`. The file is the part named `file`. */
export const uploadFieldsSchema = z.object({ purpose: mediaPurposeSchema });

export const mediaKeySchema = z.object({ key: idSchema });

export const mediaQuerySchema = z.object({ variant: z.enum(['full', 'thumbnail']).default('full') });
export type MediaVariant = z.infer<typeof mediaQuerySchema>['variant'];

export interface UploadReply {
  key: string;
}

export interface MediaLink {
  url: string;
  expiresAt: string;
}

export type MediaErrorCode =
  | 'FILE_TOO_LARGE'
  | 'IMAGE_TOO_LARGE'
  | 'FILE_NOT_IMAGE'
  | 'FILE_NOT_PDF'
  | 'FILE_CORRUPT'
  | 'STORAGE_QUOTA_EXCEEDED'
  | 'MEDIA_NOT_FOUND'
  | 'MEDIA_NOT_ATTACHABLE'
  | 'MEDIA_LINK_INVALID';
