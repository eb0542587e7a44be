import { idParamsSchema } from '@cinque/core';
import { Router } from 'express';

import type { ServiceContext } from '../../context';
import { getPlayerProfile } from './playerService';

export function createPlayerRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/players/:id', async (request, response) => {
    response.json(await getPlayerProfile(context, idParamsSchema.parse(request.params).id));
  });

  return router;
}
