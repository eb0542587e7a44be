import {
  createMatchSchema,
  editMatchSchema,
  idParamsSchema,
  matchCostSchema,
  matchListQuerySchema,
  matchScoreSchema,
  matchUserSchema,
  weeklyRepeatSchema,
} from '@cinque/core';
import { type Request, type Response, type Router } from 'express';

import type { ServiceContext } from '../../context';
import { CREATIONS_PER_USER, limitUserRequests } from '../../http/requestLimits';
import { cancelMatch, skipWeek } from './cancelMatch';
import { editMatch } from './editMatch';
import { handOverMatch } from './handOverMatch';
import type { MatchAction } from './matchAccess';
import { setMatchCost } from './matchCost';
import { listOwnMatches } from './matchLists';
import { createMatch, getMatch, replaceMatchInviteCode } from './matchService';
import { saveMatchScore } from './saveMatchScore';
import { setWeeklyRepeat } from './weeklySeries';

export function addMatchRoutes(router: Router, context: ServiceContext): void {
  router.post('/matches', limitUserRequests(context, CREATIONS_PER_USER), async (request, response) => {
    const body = createMatchSchema.parse(request.body);
    response.status(201).json(await createMatch(context, { ...body, userId: response.locals.userId }));
  });

  router.get('/me/matches', async (request, response) => {
    const query = matchListQuerySchema.parse(request.query);
    response.json(await listOwnMatches(context, { ...query, userId: response.locals.userId }));
  });

  router.get('/matches/:id', async (request, response) => {
    response.json(await getMatch(context, parseMatchAction(request, response)));
  });

  router.put('/matches/:id', async (request, response) => {
    const { isOneOff, ...settings } = editMatchSchema.parse(request.body);
    response.json(await editMatch(context, { ...parseMatchAction(request, response), settings, isOneOff }));
  });

  router.put('/matches/:id/host', async (request, response) => {
    const newHostId = matchUserSchema.parse(request.body).userId;
    response.json(await handOverMatch(context, { ...parseMatchAction(request, response), newHostId }));
  });

  router.post('/matches/:id/invite-code', async (request, response) => {
    response.json(await replaceMatchInviteCode(context, parseMatchAction(request, response)));
  });

  router.put('/matches/:id/cost', async (request, response) => {
    const body = matchCostSchema.parse(request.body);
    response.json(await setMatchCost(context, { ...parseMatchAction(request, response), ...body }));
  });

  router.put('/matches/:id/repeat', async (request, response) => {
    const body = weeklyRepeatSchema.parse(request.body);
    response.json(await setWeeklyRepeat(context, { ...parseMatchAction(request, response), ...body }));
  });

  router.post('/matches/:id/skip', async (request, response) => {
    response.json(await skipWeek(context, parseMatchAction(request, response)));
  });

  router.post('/matches/:id/cancellation', async (request, response) => {
    response.json(await cancelMatch(context, parseMatchAction(request, response)));
  });

  router.put('/matches/:id/score', async (request, response) => {
    const body = matchScoreSchema.parse(request.body);
    response.json(await saveMatchScore(context, { ...parseMatchAction(request, response), ...body }));
  });
}

export function parseMatchAction(request: Request, response: Response): MatchAction {
  return { userId: response.locals.userId, matchId: idParamsSchema.parse(request.params).id };
}
