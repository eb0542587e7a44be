import { timingSafeEqual } from 'node:crypto';

import { MEDIA_LINK_LIFETIME_SECONDS, type MediaLink, type MediaVariant } from '@cinque/core';
import { addSeconds } from 'date-fns/addSeconds';
import * as z from 'zod';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { signText } from '../../signature';
import { assertCanReadMedia, createMediaNotFoundError } from './mediaAccess';
import { readMediaFile } from './mediaFiles';
import type { MediaRow } from './mediaTables';

const linkQuerySchema = z.object({ expires: z.coerce.number().int(), signature: z.hash('sha256') });

interface MediaRead {
  userId: string;
  key: string;
}

interface MediaContent {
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

/** Returns a URL that serves this one file, without a session, until it expires. */
export async function createMediaLink(
  context: ServiceContext,
  { userId, key }: MediaRead,
): Promise<MediaLink> {
  await assertCanReadMedia(context, userId, await getMediaRow(context, key));

  const expiresAt = addSeconds(context.clock.now(), MEDIA_LINK_LIFETIME_SECONDS);
  const signature = signLink(context, key, expiresAt.getTime()).toString('hex');
  return {
    url: `${context.config.PUBLIC_URL}/media/${key}/content?expires=${expiresAt.getTime()}&signature=${signature}`,
    expiresAt: expiresAt.toISOString(),
  };
}

export async function readLinkedMedia(
  context: ServiceContext,
  key: string,
  linkQuery: unknown,
): Promise<MediaContent> {
  const link = linkQuerySchema.safeParse(linkQuery).data;
  const isValid =
    link !== undefined &&
    link.expires > context.clock.now().getTime() &&
    timingSafeEqual(Buffer.from(link.signature, 'hex'), signLink(context, key, link.expires));
  if (!isValid) {
    throw new ApiError(
      403,
      'MEDIA_LINK_INVALID',
      `link to media ${key} is expired or has an invalid signature`,
    );
  }

  const media = await getMediaRow(context, key);
  return { contentType: media.contentType, content: await readMediaFile(context, media, 'full') };
}

function signLink({ config }: ServiceContext, key: string, expiresAtMs: number): Buffer {
  return signText(config.SIGNING_SECRET, `media-link:${key}:${expiresAtMs}`);
}

export function getMediaRow({ database }: ServiceContext, key: string): Promise<MediaRow> {
  return database
    .selectFrom('mediaFiles')
    .selectAll()
    .where('key', '=', key)
    .executeTakeFirstOrThrow(() => createMediaNotFoundError(key));
}
