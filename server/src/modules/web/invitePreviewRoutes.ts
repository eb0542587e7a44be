import { invitePreviewQuerySchema } from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { getClientAddress } from '../../http/clientAddress';
import { getInvitePreview } from './invitePreview';

/** Gives the app's Sign-in screen the content of the invite page. */
export function addInvitePreviewPublicRoutes(router: Router, context: ServiceContext): void {
  router.get('/invite-previews/:code', async (request, response) => {
    const preview = await getInvitePreview(context, {
      ...invitePreviewQuerySchema.parse(request.query),
      codeText: request.params.code,
      clientAddress: getClientAddress(request),
    });
    response.json(preview);
  });
}
