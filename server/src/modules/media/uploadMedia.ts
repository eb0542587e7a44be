import { randomUUID } from 'node:crypto';

import type { MediaPurpose, UploadReply } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { encodeUpload } from './encodeUpload';
import { writeMediaFile } from './mediaFiles';
import type { MediaRow } from './mediaTables';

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
  await context.database.insertInto('mediaFiles').values(media).execute();
  await writeMediaFile(context, media, 'full', content);
  if (thumbnail !== null) {
    await writeMediaFile(context, media, 'thumbnail', thumbnail);
  }
  return { key: media.key };
}
