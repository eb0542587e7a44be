import type { MediaVariant } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { assertCanReadMedia, createMediaNotFoundError } from './mediaAccess';
import { readMediaFile } from './mediaFiles';
import type { MediaRow } from './mediaTables';

export interface MediaRead {
  userId: string;
  key: string;
}

export interface MediaContent {
  contentType: string;
  content: Buffer;
}

export async function readMedia(
  context: ServiceContext,
  { userId, key, variant }: MediaRead & { variant: MediaVariant },
): Promise<MediaContent> {
  const media = await getMediaRow(context, key);
  // This reply may be cached, so a document is served by link only.
  if (media.purpose === 'document') {
    throw createMediaNotFoundError(key);
  }
  await assertCanReadMedia(context, userId, media);
  return {
    contentType: media.contentType,
    content: await readMediaFile(context, media, media.hasThumbnail ? variant : 'full'),
  };
}

export function getMediaRow({ database }: ServiceContext, key: string): Promise<MediaRow> {
  return database
    .selectFrom('mediaFiles')
    .selectAll()
    .where('key', '=', key)
    .executeTakeFirstOrThrow(() => createMediaNotFoundError(key));
}
