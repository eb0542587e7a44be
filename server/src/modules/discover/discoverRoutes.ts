import { discoverQuerySchema } from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { discoverEvents } from './discoverService';

export function addDiscoverRoutes(router: Router, context: ServiceContext): void {
  router.get('/discover', async (request, response) => {
    response.json(await discoverEvents(context, discoverQuerySchema.parse(request.query)));
  });
}
