import {
  namedTeamsSchema,
  refuseRegistrationSchema,
  registerTeamSchema,
  renameNamedTeamSchema,
  squadSchema,
} from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { approveRegistration, refuseRegistration } from './decideRegistration';
import { addNamedTeams, renameNamedTeam } from './namedTeams';
import { registerTeam } from './registerTeam';
import { listRegistrations } from './registrationDetail';
import { setReplacementRegistration } from './tournamentLifecycle';
import { parseRegistrationAction, parseTournamentAction } from './tournamentParams';
import { updateSquad } from './updateSquad';
import { withdrawRegistration } from './withdrawRegistration';

export function addRegistrationRoutes(router: Router, context: ServiceContext): void {
  router.get('/tournaments/:id/registrations', async (request, response) => {
    response.json(await listRegistrations(context, parseTournamentAction(request, response)));
  });

  router.post('/tournaments/:id/registrations', async (request, response) => {
    const body = registerTeamSchema.parse(request.body);
    response
      .status(201)
      .json(await registerTeam(context, { ...body, ...parseTournamentAction(request, response) }));
  });

  router.post('/tournaments/:id/named-teams', async (request, response) => {
    const body = namedTeamsSchema.parse(request.body);
    response.json(await addNamedTeams(context, { ...body, ...parseTournamentAction(request, response) }));
  });

  router.delete('/tournaments/:id/registrations/:registrationId', async (request, response) => {
    await withdrawRegistration(context, parseRegistrationAction(request, response));
    response.sendStatus(204);
  });

  router.post('/tournaments/:id/registrations/:registrationId/approval', async (request, response) => {
    response.json(await approveRegistration(context, parseRegistrationAction(request, response)));
  });

  router.post('/tournaments/:id/registrations/:registrationId/refusal', async (request, response) => {
    const body = refuseRegistrationSchema.parse(request.body);
    response.json(
      await refuseRegistration(context, { ...body, ...parseRegistrationAction(request, response) }),
    );
  });

  router.put('/tournaments/:id/registrations/:registrationId/squad', async (request, response) => {
    const body = squadSchema.parse(request.body);
    response.json(await updateSquad(context, { ...body, ...parseRegistrationAction(request, response) }));
  });

  router.put('/tournaments/:id/registrations/:registrationId/name', async (request, response) => {
    const body = renameNamedTeamSchema.parse(request.body);
    response.json(await renameNamedTeam(context, { ...body, ...parseRegistrationAction(request, response) }));
  });
}

export function addReplacementRegistrationRoutes(router: Router, context: ServiceContext): void {
  router.put('/tournaments/:id/replacement-registration', async (request, response) => {
    const action = parseTournamentAction(request, response);
    response.json(await setReplacementRegistration(context, { ...action, isOpen: true }));
  });

  router.delete('/tournaments/:id/replacement-registration', async (request, response) => {
    const action = parseTournamentAction(request, response);
    response.json(await setReplacementRegistration(context, { ...action, isOpen: false }));
  });
}
