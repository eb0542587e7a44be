import { idParamsSchema } from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { getPlayerProfile } from './playerService';

export function addPlayerRoutes(router: Router, context: ServiceContext): void {
  router.get('/players/:id', async (request, response) => {
    response.json(await getPlayerProfile(context, idParamsSchema.parse(request.params).id));
  });
}
