import type { RequestHandler } from 'express';
import * as z from 'zod';

import type { Logger } from '../logger';

const routeSchema = z.object({ path: z.string() });

/** Logs the route pattern instead of the URL, because paths and queries hold invite codes, signatures and positions. */
export function logRequests(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('finish', () => {
      logger.info('request', {
        method: request.method,
        route: routeSchema.safeParse(request.route).data?.path,
        status: response.statusCode,
        durationMs: Math.round(performance.now() - startTime),
        userId: response.locals.userId,
      });
    });
    next();
  };
}
