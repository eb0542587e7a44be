import type { ImagePurpose } from '@cinque/core';

import type { LocalImage } from './localFiles';

export type ImageSource = 'camera' | 'library';

export interface ImagePickerAdapter {
  /** Prompts if the system still allows it, and resolves with whether `source` may be used. */
  requestPermission: (source: ImageSource) => Promise<boolean>;
  /** Resolves with the images, resized and re-encoded for `purpose`, or with none if the user cancels. */
  pickImages: (source: ImageSource, purpose: ImagePurpose, selectionLimit: number) => Promise<LocalImage[]>;
}
