import { type RequestHandler, type Router, urlencoded } from 'express';

import type { ServiceContext } from '../../context';
import { getClientAddress } from '../../http/clientAddress';
import { buildDeletionStartPage, submitDeletionCode, submitDeletionEmail } from './deletionPages';
import { servePage } from './webPage';

export function addDeletionPagePublicRoutes(router: Router, context: ServiceContext): void {
  function serveSubmission(submitForm: typeof submitDeletionEmail): RequestHandler {
    return servePage(context, (request, language) =>
      submitForm(context, { body: request.body, clientAddress: getClientAddress(request), language }),
    );
  }

  router.get(
    '/delete-account',
    servePage(context, (_request, language) => buildDeletionStartPage(language)),
  );
  router.post('/delete-account', urlencoded(), serveSubmission(submitDeletionEmail));
  router.post('/delete-account/confirmation', urlencoded(), serveSubmission(submitDeletionCode));
}
