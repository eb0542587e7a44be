import { Router } from 'express';

import type { ServiceContext } from '../../context';
import { parseFixtureAction } from '../competition/competitionRoutes';
import { parseTournamentAction } from '../tournaments/tournamentParams';
import { listFixtureScorers, listTopScorers } from './scorerLists';

export function createScorerRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/fixtures/:id/scorers', async (request, response) => {
    response.json(await listFixtureScorers(context, parseFixtureAction(request, response)));
  });

  router.get('/tournaments/:id/scorers', async (request, response) => {
    response.json(await listTopScorers(context, parseTournamentAction(request, response)));
  });

  return router;
}
