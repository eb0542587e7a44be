import type { ImagePurpose } from '@cinque/core';

import type { LocalImage } from './localFiles';

export type ImageSource = 'camera' | 'library';

export interface ImagePickerAdapter {
  /** Prompts if the system still allows it, and resolves with whether `source` may be used. */
  requestPermission: (source: ImageSource) => Promise<boolean>;
  /** Resolves with the images, resized and re-encoded for `purpose`, or with none if the user cancels. */
  pickImages: (source: ImageSource, purpose: ImagePurpose, selectionLimit: number) => Promise<LocalImage[]>;
  /** Resolves with the images of a pick that Android interrupted by destroying the app's activity, if any. */
  recoverImages: (purpose: ImagePurpose) => Promise<LocalImage[]>;
  /** Deletes every picked image from the cache directory, except `retainedImages`. */
  clearCache: (retainedImages?: LocalImage[]) => void;
}
