import type { GalleryOwner } from '@cinque/core';
import type { GeneratedAlways } from 'kysely';

export interface GalleryTables {
  /** The uploader, size and time of a photo are those of its row in `mediaFiles`. */
  photos: GalleryOwner & { key: string; sequence: GeneratedAlways<number> };
}
