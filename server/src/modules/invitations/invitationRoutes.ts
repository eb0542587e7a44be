import { invitationTargetSchema, matchUserSchema, sendInvitationsSchema } from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { parseMatchAction } from '../matches/matchRoutes';
import { listInvitationCandidates, sendInvitations } from './invitationService';
import { listMatchInvitations, remindInvitees, withdrawInvitation } from './matchAnswers';

export function addInvitationRoutes(router: Router, context: ServiceContext): void {
  router.get('/invitation-candidates', async (request, response) => {
    const target = invitationTargetSchema.parse(request.query);
    response.json(await listInvitationCandidates(context, { ...target, inviterId: response.locals.userId }));
  });

  router.post('/invitations', async (request, response) => {
    const body = sendInvitationsSchema.parse(request.body);
    await sendInvitations(context, { ...body, inviterId: response.locals.userId });
    response.sendStatus(204);
  });

  router.get('/matches/:id/invitations', async (request, response) => {
    response.json(await listMatchInvitations(context, parseMatchAction(request, response)));
  });

  router.post('/matches/:id/invitation-reminders', async (request, response) => {
    await remindInvitees(context, parseMatchAction(request, response));
    response.sendStatus(204);
  });

  router.delete('/matches/:id/invitations/:userId', async (request, response) => {
    const inviteeId = matchUserSchema.parse(request.params).userId;
    await withdrawInvitation(context, { ...parseMatchAction(request, response), inviteeId });
    response.sendStatus(204);
  });
}
