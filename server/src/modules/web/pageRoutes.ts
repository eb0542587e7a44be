import { Router } from 'express';

import type { ServiceContext } from '../../context';
import { getClientAddress } from '../../http/clientAddress';
import { buildInvitePage } from './invitePage';
import { servePage } from './webPage';

export function createPagePublicRouter(context: ServiceContext): Router {
  const router = Router();

  router.get(
    '/join/:code',
    servePage(context, (request, language) =>
      buildInvitePage(context, {
        codeText: request.path,
        clientAddress: getClientAddress(request),
        language,
      }),
    ),
  );

  return router;
}
