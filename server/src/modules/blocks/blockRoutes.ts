import { idParamsSchema } from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { listBlockedUsers } from './blockQueries';
import { blockUser, unblockUser } from './blockService';

export function addBlockRoutes(router: Router, context: ServiceContext): void {
  router.get('/me/blocks', async (_request, response) => {
    response.json(await listBlockedUsers(context.database, response.locals.userId));
  });

  router.put('/me/blocks/:id', async (request, response) => {
    const blockedId = idParamsSchema.parse(request.params).id;
    response.json(await blockUser(context, { blockedId, userId: response.locals.userId }));
  });

  router.delete('/me/blocks/:id', async (request, response) => {
    const blockedId = idParamsSchema.parse(request.params).id;
    response.json(await unblockUser(context, { blockedId, userId: response.locals.userId }));
  });
}
