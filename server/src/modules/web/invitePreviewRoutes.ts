import { invitePreviewQuerySchema } from '@cinque/core';
import { Router } from 'express';

import type { ServiceContext } from '../../context';
import { getClientAddress } from '../../http/clientAddress';
import { getInvitePreview } from './invitePreview';

/** Gives the app's Sign-in screen the content of the invite page. */
export function createInvitePreviewPublicRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/invite-previews/:code', async (request, response) => {
    const preview = await getInvitePreview(context, {
      ...invitePreviewQuerySchema.parse(request.query),
      codeText: request.params.code,
      clientAddress: getClientAddress(request),
    });
    response.json(preview);
  });

  return router;
}
