import { idParamsSchema, mediaKeySchema, pageQuerySchema } from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { addPhoto, deletePhoto, listPhotos } from './galleryService';

const GALLERY_ROUTES = [
  { ownerType: 'match', path: '/matches/:id/photos' },
  { ownerType: 'tournament', path: '/tournaments/:id/photos' },
] as const;

export function addGalleryRoutes(router: Router, context: ServiceContext): void {
  for (const { ownerType, path } of GALLERY_ROUTES) {
    router.get(path, async (request, response) => {
      const { id: ownerId } = idParamsSchema.parse(request.params);
      const query = pageQuerySchema.parse(request.query);
      response.json(
        await listPhotos(context, { ...query, ownerType, ownerId, userId: response.locals.userId }),
      );
    });

    router.post(path, async (request, response) => {
      const { id: ownerId } = idParamsSchema.parse(request.params);
      const { key } = mediaKeySchema.parse(request.body);
      await addPhoto(context, { key, ownerType, ownerId, userId: response.locals.userId });
      response.sendStatus(204);
    });
  }

  router.delete('/photos/:key', async (request, response) => {
    await deletePhoto(context, { ...mediaKeySchema.parse(request.params), userId: response.locals.userId });
    response.sendStatus(204);
  });
}
