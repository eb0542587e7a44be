import { Router } from 'express';
import { sql } from 'kysely';

import type { ServiceContext } from '../../context';

export function createHealthPublicRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/health', async (_request, response) => {
    await sql`SELECT 1`.execute(context.database);
    response.json({ status: 'ok' });
  });

  return router;
}
