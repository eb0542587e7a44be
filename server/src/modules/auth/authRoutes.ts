import { socialSignInSchema, startSignInSchema, verifySignInSchema } from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { getClientAddress } from '../../http/clientAddress';
import { sendEmailCode } from './emailCodes';
import { verifySignIn } from './emailSignIn';
import { endSession } from './sessionService';
import { signInWithProvider } from './socialSignIn';

export function addAuthPublicRoutes(router: Router, context: ServiceContext): void {
  router.post('/auth/email/start', async (request, response) => {
    const body = startSignInSchema.parse(request.body);
    await sendEmailCode(context, { ...body, purpose: 'sign_in', clientAddress: getClientAddress(request) });
    response.sendStatus(204);
  });

  router.post('/auth/email/verify', async (request, response) => {
    const body = verifySignInSchema.parse(request.body);
    response.json(await verifySignIn(context, { ...body, clientAddress: getClientAddress(request) }));
  });

  router.post('/auth/social', async (request, response) => {
    const body = socialSignInSchema.parse(request.body);
    response.json(await signInWithProvider(context, { ...body, clientAddress: getClientAddress(request) }));
  });
}

export function addAuthSessionRoutes(router: Router, context: ServiceContext): void {
  router.delete('/auth/session', async (_request, response) => {
    await endSession(context, response.locals.sessionId);
    response.sendStatus(204);
  });
}
