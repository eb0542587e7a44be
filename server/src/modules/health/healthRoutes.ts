import type { Router } from 'express';
import { sql } from 'kysely';

import type { ServiceContext } from '../../context';

export function addHealthPublicRoutes(router: Router, context: ServiceContext): void {
  router.get('/health', async (_request, response) => {
    await sql`SELECT 1`.execute(context.database);
    response.json({ status: 'ok' });
  });
}
