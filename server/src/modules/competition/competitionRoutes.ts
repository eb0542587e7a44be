import {
  idParamsSchema,
  recordResultSchema,
  teamOrderSchema,
  teamReplacementSchema,
  teamWithdrawalSchema,
  tieDecisionSchema,
} from '@cinque/core';
import { type Request, type Response, type Router } from 'express';

import type { ServiceContext } from '../../context';
import { parseTournamentAction } from '../tournaments/tournamentParams';
import { replaceDrawnTeam, withdrawDrawnTeam } from './drawnTeams';
import { drawTournament, reorderDraw, undoDraw } from './drawService';
import { confirmQualifiers, decideTie } from './groupDecisions';
import { recordResult } from './recordResult';
import { type FixtureAction, getFixtureReference, getSchedule } from './scheduleService';
import { getStandings, publishStandings } from './standingService';

export function addDrawRoutes(router: Router, context: ServiceContext): void {
  router.post('/tournaments/:id/draw', async (request, response) => {
    response.json(await drawTournament(context, parseTournamentAction(request, response)));
  });

  router.put('/tournaments/:id/draw', async (request, response) => {
    const body = teamOrderSchema.parse(request.body);
    response.json(await reorderDraw(context, { ...body, ...parseTournamentAction(request, response) }));
  });

  router.delete('/tournaments/:id/draw', async (request, response) => {
    response.json(await undoDraw(context, parseTournamentAction(request, response)));
  });

  router.post('/tournaments/:id/withdrawals', async (request, response) => {
    const body = teamWithdrawalSchema.parse(request.body);
    response.json(await withdrawDrawnTeam(context, { ...body, ...parseTournamentAction(request, response) }));
  });

  router.post('/tournaments/:id/replacements', async (request, response) => {
    const body = teamReplacementSchema.parse(request.body);
    response.json(await replaceDrawnTeam(context, { ...body, ...parseTournamentAction(request, response) }));
  });
}

export function addFixtureRoutes(router: Router, context: ServiceContext): void {
  router.get('/tournaments/:id/schedule', async (request, response) => {
    response.json(await getSchedule(context, parseTournamentAction(request, response)));
  });

  router.get('/fixtures/:id', async (request, response) => {
    response.json(await getFixtureReference(context.database, parseFixtureAction(request, response)));
  });

  router.put('/fixtures/:id/result', async (request, response) => {
    const body = recordResultSchema.parse(request.body);
    response.json(await recordResult(context, { ...body, ...parseFixtureAction(request, response) }));
  });
}

export function addStandingRoutes(router: Router, context: ServiceContext): void {
  router.get('/tournaments/:id/standings', async (request, response) => {
    response.json(await getStandings(context, parseTournamentAction(request, response)));
  });

  router.post('/tournaments/:id/standings/publication', async (request, response) => {
    response.json(await publishStandings(context, parseTournamentAction(request, response)));
  });

  router.post('/tournaments/:id/tie-decisions', async (request, response) => {
    const body = tieDecisionSchema.parse(request.body);
    response.json(await decideTie(context, { ...body, ...parseTournamentAction(request, response) }));
  });

  router.put('/tournaments/:id/qualifiers', async (request, response) => {
    const body = teamOrderSchema.parse(request.body);
    response.json(await confirmQualifiers(context, { ...body, ...parseTournamentAction(request, response) }));
  });
}

export function parseFixtureAction(request: Request, response: Response): FixtureAction {
  return { userId: response.locals.userId, fixtureId: idParamsSchema.parse(request.params).id };
}
