import { redeemInviteSchema } from '@cinque/core';
import { Router } from 'express';

import type { ServiceContext } from '../../context';
import { redeemInviteCode } from './inviteService';

export function createInviteRouter(context: ServiceContext): Router {
  const router = Router();

  router.post('/invite-redemptions', async (request, response) => {
    const body = redeemInviteSchema.parse(request.body);
    response.json(await redeemInviteCode(context, { ...body, userId: response.locals.userId }));
  });

  return router;
}
