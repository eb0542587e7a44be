import type { GalleryOwner } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { Database } from '../../database/database';
import { findMembership } from '../chat/threadAccess';
import { assertCanViewMatch } from '../matches/matchAccess';
import { assertCanViewTournament } from '../tournaments/tournamentAccess';

export interface GalleryAction extends GalleryOwner {
  userId: string;
}

export interface PhotoAction {
  userId: string;
  key: string;
}

export interface PhotoRow extends GalleryOwner {
  key: string;
  uploaderId: string;
}

/** Whoever can view a match or tournament can view its gallery. */
export function assertCanViewGallery(
  database: Database,
  { userId, ownerType, ownerId }: GalleryAction,
): Promise<void> {
  return ownerType === 'match'
    ? assertCanViewMatch(database, { userId, matchId: ownerId })
    : assertCanViewTournament(database, { userId, tournamentId: ownerId });
}

export function getPhotoRow(database: Database, key: string): Promise<PhotoRow> {
  return database
    .selectFrom('photos')
    .innerJoin('mediaFiles', 'mediaFiles.key', 'photos.key')
    .select(['photos.key', 'photos.ownerType', 'photos.ownerId', 'mediaFiles.uploaderId'])
    .where('photos.key', '=', key)
    .executeTakeFirstOrThrow(() => new ApiError(404, 'PHOTO_NOT_FOUND', `photo ${key} does not exist`));
}

export async function getViewablePhoto(database: Database, { userId, key }: PhotoAction): Promise<PhotoRow> {
  const photo = await getPhotoRow(database, key);
  await assertCanViewGallery(database, { ...photo, userId });
  return photo;
}

/** An event's participants and organizers are the members and moderators of its chat. A host is an organizer. */
export async function getGalleryRole(
  database: Database,
  { userId, ownerId }: GalleryAction,
): Promise<'organizer' | 'participant' | 'viewer'> {
  const membership = await findMembership(database, { userId, threadId: ownerId });
  if (membership === undefined) {
    return 'viewer';
  }
  return membership.isModerator ? 'organizer' : 'participant';
}
