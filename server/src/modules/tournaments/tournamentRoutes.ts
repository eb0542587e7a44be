import {
  createTournamentSchema,
  organizerParamsSchema,
  pageQuerySchema,
  rulebookSchema,
  tournamentFollowingSchema,
  tournamentSettingsSchema,
} from '@cinque/core';
import { type Request, type Response, type Router } from 'express';

import type { ServiceContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { CREATIONS_PER_USER, limitUserRequests } from '../../http/requestLimits';
import { createTournament } from './createTournament';
import { editTournament, setRulebook } from './editTournament';
import { getFollowing, setFollowing } from './followTournament';
import {
  appointOrganizer,
  listOrganizerCandidates,
  type OrganizerAction,
  removeOrganizer,
} from './organizers';
import { listOwnTournaments } from './ownTournaments';
import { getTournament } from './tournamentDetail';
import { cancelTournament, openRegistration, replaceTournamentInviteCode } from './tournamentLifecycle';
import { parseTournamentAction } from './tournamentParams';

export function addTournamentRoutes(router: Router, context: ServiceContext): void {
  router.get('/me/tournaments', async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await listOwnTournaments(context, { ...query, userId: response.locals.userId }));
  });

  router.post('/tournaments', limitUserRequests(context, CREATIONS_PER_USER), async (request, response) => {
    const body = createTournamentSchema.parse(request.body);
    response.status(201).json(await createTournament(context, { ...body, userId: response.locals.userId }));
  });

  router.get('/tournaments/:id', async (request, response) => {
    response.json(await getTournament(context, parseTournamentAction(request, response)));
  });

  router.put('/tournaments/:id', async (request, response) => {
    const body = tournamentSettingsSchema.parse(request.body);
    response.json(await editTournament(context, { ...body, ...parseTournamentAction(request, response) }));
  });

  router.get('/tournaments/:id/following', async (request, response) => {
    response.json(await getFollowing(context, parseTournamentAction(request, response)));
  });

  router.put('/tournaments/:id/following', async (request, response) => {
    const body = tournamentFollowingSchema.parse(request.body);
    response.json(await setFollowing(context, { ...body, ...parseTournamentAction(request, response) }));
  });

  router.post('/tournaments/:id/registration-opening', async (request, response) => {
    response.json(await openRegistration(context, parseTournamentAction(request, response)));
  });

  router.post('/tournaments/:id/cancellation', async (request, response) => {
    const action = parseTournamentAction(request, response);
    response.json(await runInTransaction(context, (transaction) => cancelTournament(transaction, action)));
  });

  router.post('/tournaments/:id/invite-code', async (request, response) => {
    response.json(await replaceTournamentInviteCode(context, parseTournamentAction(request, response)));
  });

  router.put('/tournaments/:id/rulebook', async (request, response) => {
    const rulebook = rulebookSchema.parse(request.body);
    response.json(await setRulebook(context, { ...parseTournamentAction(request, response), rulebook }));
  });

  router.delete('/tournaments/:id/rulebook', async (request, response) => {
    response.json(
      await setRulebook(context, { ...parseTournamentAction(request, response), rulebook: null }),
    );
  });
}

export function addOrganizerRoutes(router: Router, context: ServiceContext): void {
  router.get('/tournaments/:id/organizer-candidates', async (request, response) => {
    response.json(await listOrganizerCandidates(context, parseTournamentAction(request, response)));
  });

  router.put('/tournaments/:id/organizers/:organizerId', async (request, response) => {
    const action = parseOrganizerAction(request, response);
    response.json(await appointOrganizer(context, action));
  });

  router.delete('/tournaments/:id/organizers/:organizerId', async (request, response) => {
    const action = parseOrganizerAction(request, response);
    response.json(await removeOrganizer(context, action));
  });
}

function parseOrganizerAction(request: Request, response: Response): OrganizerAction {
  const { id, organizerId } = organizerParamsSchema.parse(request.params);
  return { userId: response.locals.userId, tournamentId: id, organizerId };
}
