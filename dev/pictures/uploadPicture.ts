import type { ImagePurpose } from '@cinque/core';
import type { ServiceContext } from '@cinque/server/context';
import { uploadMedia } from '@cinque/server/modules/media/uploadMedia';
import sharp from 'sharp';

/** Rasterizes `svg`, uploads it as `userId` and returns its unattached key. */
export async function uploadPicture(
  context: ServiceContext,
  userId: string,
  purpose: ImagePurpose,
  svg: string,
): Promise<string> {
  const upload = await sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
  const { key } = await uploadMedia(context, { userId, purpose, upload });
  return key;
}
