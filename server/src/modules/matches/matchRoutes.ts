import { createMatchSchema, idParamsSchema } from '@cinque/core';
import { type Request, type Response, Router } from 'express';

import type { ServiceContext } from '../../context';
import { joinMatch } from './joinMatch';
import type { MatchAction } from './matchAccess';
import { createMatch, getMatch } from './matchService';

export function createMatchRouter(context: ServiceContext): Router {
  const router = Router();

  router.post('/matches', async (request, response) => {
    const body = createMatchSchema.parse(request.body);
    response.status(201).json(await createMatch(context, { ...body, userId: response.locals.userId }));
  });

  router.get('/matches/:id', async (request, response) => {
    response.json(await getMatch(context, parseMatchAction(request, response)));
  });

  router.post('/matches/:id/participants', async (request, response) => {
    response.json(await joinMatch(context, parseMatchAction(request, response)));
  });

  return router;
}

function parseMatchAction(request: Request, response: Response): MatchAction {
  return { userId: response.locals.userId, matchId: idParamsSchema.parse(request.params).id };
}
