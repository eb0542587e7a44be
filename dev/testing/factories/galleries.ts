import type { GalleryOwner } from '@cinque/core';
import { addPhoto } from '@cinque/server/modules/galleries/galleryService';

import type { DemoPicture } from '../../pictures/demoPictures';
import { uploadPicture } from '../../pictures/uploadPicture';
import type { TestServer } from '../testServer';
import { createTestMedia } from './media';

/** Adds `picture`, by default a small plain image, to the gallery of `owner`. Returns its key. */
export async function createTestPhoto(
  server: TestServer,
  uploader: { id: string },
  owner: GalleryOwner,
  picture?: DemoPicture,
): Promise<string> {
  const key = await (picture
    ? uploadPicture(server.context, uploader.id, 'gallery_photo', picture.drawSvg())
    : createTestMedia(server, uploader, 'gallery_photo'));
  await addPhoto(server.context, { ...owner, userId: uploader.id, key });
  return key;
}
