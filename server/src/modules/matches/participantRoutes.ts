import {
  addGuestSchema,
  joinMatchSchema,
  matchSidesSchema,
  matchUserSchema,
  participantParamsSchema,
  paymentSchema,
} from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { assignBalancedSides, assignSides } from './assignSides';
import { addGuest, joinMatch, joinWaitlist } from './joinMatch';
import { leaveMatch, removeFromWaitlist, removeParticipant } from './leaveMatch';
import { getPayments, setPayment } from './matchCost';
import { parseMatchAction } from './matchRoutes';

export function addParticipantRoutes(router: Router, context: ServiceContext): void {
  router.post('/matches/:id/participants', async (request, response) => {
    const body = joinMatchSchema.parse(request.body);
    response.json(await joinMatch(context, { ...parseMatchAction(request, response), ...body }));
  });

  router.delete('/matches/:id/participants/me', async (request, response) => {
    response.json(await leaveMatch(context, parseMatchAction(request, response)));
  });

  router.delete('/matches/:id/participants/:participantId', async (request, response) => {
    const { participantId } = participantParamsSchema.parse(request.params);
    response.json(
      await removeParticipant(context, { ...parseMatchAction(request, response), participantId }),
    );
  });

  router.post('/matches/:id/guests', async (request, response) => {
    const body = addGuestSchema.parse(request.body);
    response.json(await addGuest(context, { ...parseMatchAction(request, response), ...body }));
  });

  router.post('/matches/:id/waitlist', async (request, response) => {
    response.json(await joinWaitlist(context, parseMatchAction(request, response)));
  });

  router.delete('/matches/:id/waitlist/:userId', async (request, response) => {
    const waitingUserId = matchUserSchema.parse(request.params).userId;
    response.json(
      await removeFromWaitlist(context, { ...parseMatchAction(request, response), waitingUserId }),
    );
  });

  router.put('/matches/:id/sides', async (request, response) => {
    const body = matchSidesSchema.parse(request.body);
    response.json(await assignSides(context, { ...parseMatchAction(request, response), ...body }));
  });

  router.post('/matches/:id/sides/balance', async (request, response) => {
    response.json(await assignBalancedSides(context, parseMatchAction(request, response)));
  });

  router.get('/matches/:id/payments', async (request, response) => {
    response.json(await getPayments(context, parseMatchAction(request, response)));
  });

  router.put('/matches/:id/payments/:participantId', async (request, response) => {
    const { participantId } = participantParamsSchema.parse(request.params);
    const body = paymentSchema.parse(request.body);
    response.json(
      await setPayment(context, { ...parseMatchAction(request, response), ...body, participantId }),
    );
  });
}
