import { randomUUID } from 'node:crypto';

import type { MediaPurpose, UploadReply } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { Database } from '../../database/database';
import { lockActiveUser } from '../users/userQueries';
import { encodeUpload } from './encodeUpload';
import { writeMediaFile } from './mediaFiles';
import type { MediaRow } from './mediaTables';

const STORAGE_QUOTA_GIGABYTES = 2;
const STORAGE_QUOTA_BYTES = STORAGE_QUOTA_GIGABYTES * 1e9;

export async function uploadMedia(
  context: ServiceContext,
  { userId, purpose, upload }: { userId: string; purpose: MediaPurpose; upload: Buffer },
): Promise<UploadReply> {
  const { content, thumbnail, ...properties } = await encodeUpload(purpose, upload);
  const media: MediaRow = {
    ...properties,
    key: randomUUID(),
    uploaderId: userId,
    purpose,
    byteCount: content.length,
    hasThumbnail: thumbnail !== null,
    ownerId: null,
    createdAt: context.clock.now(),
  };

  // The row comes first, so that the cleanup job also finds the files of an interrupted upload.
  await context.database.transaction().execute(async (transaction) => {
    // The row lock serializes the uploads of one user, so concurrent ones cannot exceed the quota.
    await lockActiveUser(transaction, userId);
    await transaction.insertInto('mediaFiles').values(media).execute();
    await assertWithinStorageQuota(transaction, userId);
  });
  await writeMediaFile(context, media, 'full', content);
  if (thumbnail !== null) {
    await writeMediaFile(context, media, 'thumbnail', thumbnail);
  }
  return { key: media.key };
}

async function assertWithinStorageQuota(database: Database, userId: string): Promise<void> {
  const { byteCount } = await database
    .selectFrom('mediaFiles')
    .select(({ fn }) => fn.sum<number>('byteCount').as('byteCount'))
    .where('uploaderId', '=', userId)
    .executeTakeFirstOrThrow();
  if (byteCount > STORAGE_QUOTA_BYTES) {
    throw new ApiError(
      413,
      'STORAGE_QUOTA_EXCEEDED',
      `files of user ${userId} would exceed ${STORAGE_QUOTA_BYTES} bytes`,
      { maxGigabytes: STORAGE_QUOTA_GIGABYTES },
    );
  }
}
