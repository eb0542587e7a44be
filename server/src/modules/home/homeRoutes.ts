import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { getHome } from './homeService';

export function addHomeRoutes(router: Router, context: ServiceContext): void {
  router.get('/home', async (_request, response) => {
    response.json(await getHome(context, response.locals.userId));
  });
}
