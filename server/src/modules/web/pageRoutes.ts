import { idParamsSchema, idSchema, legalDocumentNameSchema } from '@cinque/core';
import type { Router } from 'express';
import * as z from 'zod';

import type { ServiceContext } from '../../context';
import { getClientAddress } from '../../http/clientAddress';
import { getLegalDocument } from '../serviceInfo/legalDocuments';
import { findFinishedInvitePage } from './finishedInvitePage';
import { buildInvitePage } from './invitePage';
import { buildTournamentPage, getPageVersion } from './tournamentPage';
import { servePage } from './webPage';

// A truncated link still opens the page, with every team and the current round.
const teamFilterSchema = idSchema.nullable().catch(null);
const roundFilterSchema = z.coerce.number().int().positive().nullable().catch(null);

export function addPagePublicRoutes(router: Router, context: ServiceContext): void {
  router.get(
    '/join/:code',
    servePage(context, async (request, language) => {
      const inviteRequest = { codeText: request.path, clientAddress: getClientAddress(request), language };
      return (
        (await findFinishedInvitePage(context, inviteRequest)) ?? buildInvitePage(context, inviteRequest)
      );
    }),
  );

  router.get(
    '/live/:id',
    servePage(context, (request, language) =>
      buildTournamentPage(context, {
        tournamentId: idParamsSchema.parse(request.params).id,
        teamId: teamFilterSchema.parse(request.query.team),
        round: roundFilterSchema.parse(request.query.round),
        language,
      }),
    ),
  );

  router.get('/live/:id/version', async (request, response) => {
    const version = await getPageVersion(context, idParamsSchema.parse(request.params).id);
    response.set('Cache-Control', 'no-store').json({ version });
  });

  for (const name of legalDocumentNameSchema.options) {
    router.get(
      `/${name}`,
      servePage(context, (_request, language) => {
        const values = getLegalDocument(context.config, name, language);
        return {
          template: 'legal',
          title: values.title,
          description: values.summary,
          values,
          isIndexable: true,
        };
      }),
    );
  }
}
