import { discoverQuerySchema } from '@cinque/core';
import { Router } from 'express';

import type { ServiceContext } from '../../context';
import { discoverEvents } from './discoverService';

export function createDiscoverRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/discover', async (request, response) => {
    response.json(await discoverEvents(context, discoverQuerySchema.parse(request.query)));
  });

  return router;
}
