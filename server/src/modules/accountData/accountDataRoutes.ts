import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { deleteAccount } from './deleteAccount';
import { getDeletionPreview } from './deletionPreview';
import { exportAccount } from './exportAccount';

export function addAccountDataSessionRoutes(router: Router, context: ServiceContext): void {
  router.get('/me/export', async (_request, response) => {
    response.set('Cache-Control', 'no-store').json(await exportAccount(context, response.locals.userId));
  });

  router.get('/me/deletion-preview', async (_request, response) => {
    response.json(await getDeletionPreview(context, response.locals.userId));
  });

  router.delete('/me', async (_request, response) => {
    await deleteAccount(context, { userId: response.locals.userId, shouldCancelTournaments: false });
    response.sendStatus(204);
  });
}
