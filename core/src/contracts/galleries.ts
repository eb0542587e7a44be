import type { UserSummary } from './users';

export interface GalleryOwner {
  ownerType: 'match' | 'tournament';
  ownerId: string;
}

/** A picture in a gallery. Its media key identifies it. */
export interface Photo {
  key: string;
  width: number;
  height: number;
  uploader: UserSummary;
  createdAt: string;
}

export interface GalleryServerEvents {
  /** Sent to the owner's room. It carries no photo, because each viewer's blocks filter the list. */
  'gallery.changed': (owner: GalleryOwner) => void;
}

export type GalleryErrorCode = 'GALLERY_PARTICIPANTS_ONLY' | 'PHOTO_NOT_FOUND' | 'PHOTO_NOT_DELETABLE';
