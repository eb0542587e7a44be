import type { MediaPurpose } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { requireMembership } from '../chat/threadAccess';
import { authorizeDocumentRead } from '../documents/documentAccess';
import { getViewablePhoto } from '../galleries/galleryAccess';
import { assertCanViewTournament } from '../tournaments/tournamentAccess';
import type { MediaRow } from './mediaTables';

/** Rejects with an `ApiError` unless `userId` may read the record `ownerId`, to which `key` is attached. */
type ReadAccessCheck = (
  context: ServiceContext,
  read: { userId: string; ownerId: string; key: string },
) => Promise<unknown>;

const allowAnyUser: ReadAccessCheck = () => Promise.resolve();

const READ_ACCESS_CHECKS: Record<MediaPurpose, ReadAccessCheck> = {
  profile_photo: allowAnyUser,
  crest: allowAnyUser,
  gallery_photo: ({ database }, { userId, key }) => getViewablePhoto(database, { userId, key }),
  chat_image: ({ database }, { userId, ownerId }) =>
    requireMembership(database, { userId, threadId: ownerId }),
  rulebook: (context, { userId, ownerId }) =>
    assertCanViewTournament(context.database, { userId, tournamentId: ownerId }),
  document: (context, { userId, ownerId }) =>
    authorizeDocumentRead(context, { userId, ownerId, part: 'image' }),
};

/** An attached file follows the access rule of its owner record. Until then, only its uploader can read it. */
export async function assertCanReadMedia(
  context: ServiceContext,
  userId: string,
  media: MediaRow,
): Promise<void> {
  const { key, ownerId } = media;
  if (ownerId !== null) {
    await READ_ACCESS_CHECKS[media.purpose](context, { userId, ownerId, key });
  } else if (media.uploaderId !== userId) {
    throw createMediaNotFoundError(key);
  }
}

export function createMediaNotFoundError(key: string): ApiError {
  return new ApiError(
    404,
    'MEDIA_NOT_FOUND',
    `media ${key} does not exist or is not readable by this request`,
  );
}
