import { Router } from 'express';

import type { ServiceContext } from '../../context';
import { getHome } from './homeService';

export function createHomeRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/home', async (_request, response) => {
    response.json(await getHome(context, response.locals.userId));
  });

  return router;
}
