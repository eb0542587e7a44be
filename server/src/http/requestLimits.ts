import type { RequestHandler } from 'express';

import type { ServiceContext } from '../context';
import type { RateLimit } from './rateLimiter';

export const WRITES_PER_USER: RateLimit = { name: 'writes-per-user', maxCount: 5000, windowSeconds: 3600 };

/** Shared by the routes that create a match, a team or a tournament. */
export const CREATIONS_PER_USER: RateLimit = {
  name: 'creations-per-user',
  maxCount: 100,
  windowSeconds: 3600,
};

/** Counts each request against `limit`, for the signed-in user. */
export function limitUserRequests(context: ServiceContext, limit: RateLimit): RequestHandler {
  return async (_request, response, next) => {
    await context.rateLimiter.countAction(limit, response.locals.userId);
    next();
  };
}

/** Bounds the rows and notifications that one account can cause through routes without a limit of their own. */
export function limitUserWrites(context: ServiceContext): RequestHandler {
  const countRequest = limitUserRequests(context, WRITES_PER_USER);
  return (request, response, next) =>
    request.method === 'GET' ? next() : countRequest(request, response, next);
}
