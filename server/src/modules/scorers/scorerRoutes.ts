import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { parseFixtureAction } from '../competition/competitionRoutes';
import { parseTournamentAction } from '../tournaments/tournamentParams';
import { listFixtureScorers, listTopScorers } from './scorerLists';

export function addScorerRoutes(router: Router, context: ServiceContext): void {
  router.get('/fixtures/:id/scorers', async (request, response) => {
    response.json(await listFixtureScorers(context, parseFixtureAction(request, response)));
  });

  router.get('/tournaments/:id/scorers', async (request, response) => {
    response.json(await listTopScorers(context, parseTournamentAction(request, response)));
  });
}
