import { redeemInviteSchema } from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { redeemInviteCode } from './inviteService';

export function addInviteRoutes(router: Router, context: ServiceContext): void {
  router.post('/invite-redemptions', async (request, response) => {
    const body = redeemInviteSchema.parse(request.body);
    response.json(await redeemInviteCode(context, { ...body, userId: response.locals.userId }));
  });
}
