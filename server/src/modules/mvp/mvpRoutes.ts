import { closeTournamentSchema, mvpVoteSchema } from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { parseTournamentAction } from '../tournaments/tournamentParams';
import { closeTournament } from './closeTournament';
import { castMvpVote, getMvpPoll } from './mvpService';

export function addMvpRoutes(router: Router, context: ServiceContext): void {
  router.post('/tournaments/:id/closure', async (request, response) => {
    const body = closeTournamentSchema.parse(request.body);
    response.json(await closeTournament(context, { ...body, ...parseTournamentAction(request, response) }));
  });

  router.get('/tournaments/:id/mvp', async (request, response) => {
    response.json(await getMvpPoll(context, parseTournamentAction(request, response)));
  });

  router.post('/tournaments/:id/mvp/votes', async (request, response) => {
    const body = mvpVoteSchema.parse(request.body);
    response
      .status(201)
      .json(await castMvpVote(context, { ...body, ...parseTournamentAction(request, response) }));
  });
}
