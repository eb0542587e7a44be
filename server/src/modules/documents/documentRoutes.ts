import {
  type OwnDocuments,
  pageQuerySchema,
  playerDocumentsParamsSchema,
  saveDocumentsSchema,
} from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { parseRegistrationAction, parseTournamentAction } from '../tournaments/tournamentParams';
import { listDocumentRequests } from './documentQueries';
import { deleteDocuments, findDocuments, readPlayerDocuments, saveDocuments } from './documentService';
import { remindSquad, setDocumentConsent } from './documentSharing';
import { listDocumentViews } from './documentViews';

// Without this header, the phone's HTTP cache may write the reply to disk.
const NO_STORE_HEADERS = { 'Cache-Control': 'no-store' };

export function addDocumentRoutes(router: Router, context: ServiceContext): void {
  router.get('/me/documents', async (_request, response) => {
    const { userId } = response.locals;
    response.set(NO_STORE_HEADERS).json({
      documents: await findDocuments(context, userId),
      requests: await listDocumentRequests(context.database, userId),
    } satisfies OwnDocuments);
  });

  router.put('/me/documents', async (request, response) => {
    const body = saveDocumentsSchema.parse(request.body);
    await saveDocuments(context, { ...body, userId: response.locals.userId });
    response.sendStatus(204);
  });

  router.delete('/me/documents', async (_request, response) => {
    await deleteDocuments(context, response.locals.userId);
    response.sendStatus(204);
  });

  router.get('/me/document-views', async (request, response) => {
    const query = pageQuerySchema.parse(request.query);
    response.json(await listDocumentViews(context, { ...query, userId: response.locals.userId }));
  });

  router.put('/tournaments/:id/document-consent', async (request, response) => {
    await setDocumentConsent(context, { ...parseTournamentAction(request, response), isShared: true });
    response.sendStatus(204);
  });

  router.delete('/tournaments/:id/document-consent', async (request, response) => {
    await setDocumentConsent(context, { ...parseTournamentAction(request, response), isShared: false });
    response.sendStatus(204);
  });

  router.get('/tournaments/:id/players/:playerId/documents', async (request, response) => {
    const { playerId } = playerDocumentsParamsSchema.parse(request.params);
    response
      .set(NO_STORE_HEADERS)
      .json(await readPlayerDocuments(context, { ...parseTournamentAction(request, response), playerId }));
  });

  router.post(
    '/tournaments/:id/registrations/:registrationId/document-reminders',
    async (request, response) => {
      response.json(await remindSquad(context, parseRegistrationAction(request, response)));
    },
  );
}
