import { reportSchema } from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { fileReport } from './reportService';

export function addReportRoutes(router: Router, context: ServiceContext): void {
  router.post('/reports', async (request, response) => {
    const body = reportSchema.parse(request.body);
    await fileReport(context, { ...body, userId: response.locals.userId });
    response.sendStatus(204);
  });
}
