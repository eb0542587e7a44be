import type { GalleryOwner, Page, PageQuery, Photo } from '@cinque/core';
import { sql } from 'kysely';
import * as z from 'zod';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { buildPage, decodeCursor } from '../../database/pagination';
import { runInTransaction, type TransactionContext } from '../../database/transaction';
import { hasNotBlocked } from '../blocks/blockQueries';
import { attachMedia, deleteMedia } from '../media/mediaAttachment';
import { toUserSummary, USER_SUMMARY_COLUMNS } from '../users/userSummary';
import {
  assertCanViewGallery,
  type GalleryAction,
  getGalleryRole,
  getViewablePhoto,
  type PhotoAction,
  type PhotoRow,
} from './galleryAccess';

/** Lists the photos, latest first, without those of users that the caller blocked. */
export async function listPhotos(
  { database }: ServiceContext,
  { cursor, limit, ...action }: GalleryAction & PageQuery,
): Promise<Page<Photo>> {
  await assertCanViewGallery(database, action);
  const rows = await database
    .selectFrom('photos')
    .innerJoin('mediaFiles', 'mediaFiles.key', 'photos.key')
    .innerJoin('users', 'users.id', 'mediaFiles.uploaderId')
    .select([...USER_SUMMARY_COLUMNS, 'photos.key', 'sequence', 'width', 'height', 'mediaFiles.createdAt'])
    .where('photos.ownerId', '=', action.ownerId)
    .where('sequence', '<', decodeCursor(z.int(), cursor) ?? Number.MAX_SAFE_INTEGER)
    .where(hasNotBlocked(action.userId, sql.ref('users.id')))
    .orderBy('sequence', 'desc')
    .limit(limit + 1)
    .execute();

  const { items, nextCursor } = buildPage(rows, limit, (row) => row.sequence);
  return {
    items: items.map((row) => ({
      key: row.key,
      width: row.width,
      height: row.height,
      uploader: toUserSummary(row),
      createdAt: row.createdAt.toISOString(),
    })),
    nextCursor,
  };
}

export function addPhoto(
  context: ServiceContext,
  { key, ...action }: GalleryAction & PhotoAction,
): Promise<void> {
  const { userId, ownerType, ownerId } = action;

  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    await assertCanViewGallery(database, action);
    if ((await getGalleryRole(database, action)) === 'viewer') {
      throw new ApiError(
        403,
        'GALLERY_PARTICIPANTS_ONLY',
        `user ${userId} is not a participant of ${ownerType} ${ownerId}`,
      );
    }

    const existingPhoto = await database
      .selectFrom('photos')
      .select('key')
      .where('key', '=', key)
      .where('ownerId', '=', ownerId)
      .executeTakeFirst();
    // A retried request finds key already in this gallery and succeeds without a write.
    if (existingPhoto === undefined) {
      await attachMedia(transaction, { key, userId, purpose: 'gallery_photo', ownerId });
      await database.insertInto('photos').values({ key, ownerType, ownerId }).execute();
      publishGalleryChange(transaction, action);
    }
  });
}

export function deletePhoto(context: ServiceContext, { userId, key }: PhotoAction): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const photo = await getViewablePhoto(transaction.database, { userId, key });
    const role = await getGalleryRole(transaction.database, { ...photo, userId });
    if (photo.uploaderId !== userId && role !== 'organizer') {
      throw new ApiError(
        403,
        'PHOTO_NOT_DELETABLE',
        `user ${userId} is neither the uploader of photo ${key} nor an organizer`,
      );
    }
    await erasePhoto(transaction, photo);
  });
}

/** Deletes `photo` without an access check. */
export async function erasePhoto(transaction: TransactionContext, photo: PhotoRow): Promise<void> {
  // The foreign key cascades to the row in `photos`.
  await deleteMedia(transaction, [photo.key]);
  publishGalleryChange(transaction, photo);
}

function publishGalleryChange(transaction: TransactionContext, { ownerType, ownerId }: GalleryOwner): void {
  transaction.runAfterCommit(() =>
    transaction.realtime.emitToRoom({ topic: ownerType, id: ownerId }, 'gallery.changed', {
      ownerType,
      ownerId,
    }),
  );
}
