import { timingSafeEqual } from 'node:crypto';

import { idSchema, MEDIA_LINK_LIFETIME_SECONDS, type MediaLink } from '@cinque/core';
import { addSeconds } from 'date-fns';
import * as z from 'zod';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { signText } from '../../signature';
import { requireDocumentGrant } from '../documents/documentAccess';
import { assertCanReadMedia } from './mediaAccess';
import { readMediaFile } from './mediaFiles';
import { getMediaRow, type MediaContent, type MediaRead } from './readMedia';

const linkQuerySchema = z.object({
  userId: idSchema,
  expires: z.coerce.number().int(),
  signature: z.hash('sha256'),
});

/** Checks access, and returns a short-lived link to the file. */
export async function createMediaLink(context: ServiceContext, read: MediaRead): Promise<MediaLink> {
  await assertCanReadMedia(context, read.userId, await getMediaRow(context, read.key));
  return buildMediaLink(context, read, addSeconds(context.clock.now(), MEDIA_LINK_LIFETIME_SECONDS));
}

/** Returns a URL that serves this one file, without a session, until `expiresAt`. The caller checks access. */
export function buildMediaLink(context: ServiceContext, read: MediaRead, expiresAt: Date): MediaLink {
  const query = new URLSearchParams({
    userId: read.userId,
    expires: String(expiresAt.getTime()),
    signature: signLink(context, read, expiresAt.getTime()).toString('hex'),
  });
  return {
    url: `${context.config.PUBLIC_URL}/media/${read.key}/content?${query.toString()}`,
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
    timingSafeEqual(
      Buffer.from(link.signature, 'hex'),
      signLink(context, { key, userId: link.userId }, link.expires),
    );
  if (!isValid) {
    throw new ApiError(
      403,
      'MEDIA_LINK_INVALID',
      `link to media ${key} is expired or has an invalid signature`,
    );
  }

  const media = await getMediaRow(context, key);
  // Access to a document can end before its link expires.
  if (media.purpose === 'document') {
    await requireDocumentGrant(context.database, { userId: link.userId, ownerId: media.uploaderId });
  }
  return { contentType: media.contentType, content: await readMediaFile(context, media, 'full') };
}

function signLink({ config }: ServiceContext, { key, userId }: MediaRead, expiresAtMs: number): Buffer {
  return signText(config.SIGNING_SECRET, `media-link:${key}:${userId}:${expiresAtMs}`);
}
