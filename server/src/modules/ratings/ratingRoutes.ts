import { idParamsSchema, pageQuerySchema, submitRatingsSchema } from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { listReceivedComments } from './ratingComments';
import { getMatchRatings, submitRatings } from './ratingService';

const RATING_ROUTES = [
  { matchType: 'match', path: '/matches/:id/ratings' },
  { matchType: 'fixture', path: '/fixtures/:id/ratings' },
] as const;

export function addRatingRoutes(router: Router, context: ServiceContext): void {
  for (const { matchType, path } of RATING_ROUTES) {
    router.get(path, async (request, response) => {
      const { id: matchId } = idParamsSchema.parse(request.params);
      response.json(await getMatchRatings(context, { matchType, matchId, userId: response.locals.userId }));
    });

    router.post(path, async (request, response) => {
      const { id: matchId } = idParamsSchema.parse(request.params);
      const body = submitRatingsSchema.parse(request.body);
      response
        .status(201)
        .json(await submitRatings(context, { ...body, matchType, matchId, userId: response.locals.userId }));
    });
  }

  router.get('/me/rating-comments', async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await listReceivedComments(context, { ...query, userId: response.locals.userId }));
  });
}
