import { reportSchema } from '@cinque/core';
import { Router } from 'express';

import type { ServiceContext } from '../../context';
import { fileReport } from './reportService';

export function createReportRouter(context: ServiceContext): Router {
  const router = Router();

  router.post('/reports', async (request, response) => {
    const body = reportSchema.parse(request.body);
    await fileReport(context, { ...body, userId: response.locals.userId });
    response.sendStatus(204);
  });

  return router;
}
