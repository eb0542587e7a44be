import { leaderboardFilterSchema, leaderboardQuerySchema } from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { getOwnRank, listLeaderboard } from './leaderboardService';

export function addLeaderboardRoutes(router: Router, context: ServiceContext): void {
  router.get('/leaderboard', async (request, response) => {
    response.json(await listLeaderboard(context, leaderboardQuerySchema.parse(request.query)));
  });

  router.get('/me/rank', async (request, response) => {
    const filter = leaderboardFilterSchema.parse(request.query);
    response.json(await getOwnRank(context, { ...filter, userId: response.locals.userId }));
  });
}
