import { startSignInSchema, verifySignInSchema } from '@cinque/core';
import { Router } from 'express';

import type { ServiceContext } from '../../context';
import { getClientAddress } from '../../http/clientAddress';
import { startSignIn, verifySignIn } from './emailSignIn';
import { endSession } from './sessionService';

export function createAuthPublicRouter(context: ServiceContext): Router {
  const router = Router();

  router.post('/auth/email/start', async (request, response) => {
    const body = startSignInSchema.parse(request.body);
    await startSignIn(context, { ...body, clientAddress: getClientAddress(request) });
    response.sendStatus(204);
  });

  router.post('/auth/email/verify', async (request, response) => {
    const body = verifySignInSchema.parse(request.body);
    response.json(await verifySignIn(context, { ...body, clientAddress: getClientAddress(request) }));
  });

  return router;
}

export function createAuthSessionRouter(context: ServiceContext): Router {
  const router = Router();

  router.delete('/auth/session', async (_request, response) => {
    await endSession(context, response.locals.sessionId);
    response.sendStatus(204);
  });

  return router;
}
