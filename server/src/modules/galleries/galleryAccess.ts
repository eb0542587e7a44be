import type { GalleryOwner } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { Database } from '../../database/database';
import { assertCanViewMatch } from '../matches/matchAccess';
import { assertCanViewTournament } from '../tournaments/tournamentAccess';

export interface GalleryAction extends GalleryOwner {
  userId: string;
}

export interface PhotoAction {
  userId: string;
  key: string;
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

export async function getViewablePhoto(
  database: Database,
  { userId, key }: PhotoAction,
): Promise<GalleryOwner & { uploaderId: string }> {
  const photo = await database
    .selectFrom('photos')
    .innerJoin('mediaFiles', 'mediaFiles.key', 'photos.key')
    .select(['photos.ownerType', 'photos.ownerId', 'mediaFiles.uploaderId'])
    .where('photos.key', '=', key)
    .executeTakeFirstOrThrow(() => new ApiError(404, 'PHOTO_NOT_FOUND', `photo ${key} does not exist`));
  await assertCanViewGallery(database, { ...photo, userId });
  return photo;
}

/** An event's participants and organizers are the members and moderators of its chat. A host is an organizer. */
export async function getGalleryRole(
  database: Database,
  { userId, ownerId }: GalleryAction,
): Promise<'organizer' | 'participant' | 'viewer'> {
  const memberships = await database
    .selectFrom('threadMembers')
    .select('isModerator')
    .where('threadId', '=', ownerId)
    .where('userId', '=', userId)
    .execute();
  if (memberships.length === 0) {
    return 'viewer';
  }
  return memberships.some(({ isModerator }) => isModerator) ? 'organizer' : 'participant';
}
