import { createTournamentSchema } from '@cinque/core';
import { Router } from 'express';

import type { ServiceContext } from '../../context';
import { createTournament } from './createTournament';
import { getTournament } from './tournamentDetail';
import { openRegistration } from './tournamentLifecycle';
import { parseTournamentAction } from './tournamentParams';

export function createTournamentRouter(context: ServiceContext): Router {
  const router = Router();

  router.post('/tournaments', async (request, response) => {
    const body = createTournamentSchema.parse(request.body);
    response.status(201).json(await createTournament(context, { ...body, userId: response.locals.userId }));
  });

  router.get('/tournaments/:id', async (request, response) => {
    response.json(await getTournament(context, parseTournamentAction(request, response)));
  });

  router.post('/tournaments/:id/registration-opening', async (request, response) => {
    response.json(await openRegistration(context, parseTournamentAction(request, response)));
  });

  return router;
}
