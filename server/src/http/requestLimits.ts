import type { RequestHandler } from 'express';

import type { ServiceContext } from '../context';
import { hasSession } from './authentication';
import { getClientAddress } from './clientAddress';
import { createMemoryCounter, type RateLimit } from './rateLimiter';

const REQUESTS_PER_USER: RateLimit = { name: 'requests-per-user', maxCount: 3000, windowSeconds: 60 };
// An open tournament page polls 20 times a minute, so 600 spectators fit behind one address.
const REQUESTS_PER_ADDRESS: RateLimit = { name: 'requests-per-address', maxCount: 12_000, windowSeconds: 60 };

export const WRITES_PER_USER: RateLimit = { name: 'writes-per-user', maxCount: 5000, windowSeconds: 3600 };

/** Shared by the routes that create a match, a team or a tournament. */
export const CREATIONS_PER_USER: RateLimit = {
  name: 'creations-per-user',
  maxCount: 100,
  windowSeconds: 3600,
};

/** Bounds the load that one client puts on this process. Only a request without a session counts against its address. */
export function limitAllRequests(): RequestHandler {
  const countUserRequest = createMemoryCounter(REQUESTS_PER_USER);
  const countAddressRequest = createMemoryCounter(REQUESTS_PER_ADDRESS);
  return async (request, response, next) => {
    await (hasSession(response)
      ? countUserRequest(response.locals.userId)
      : countAddressRequest(getClientAddress(request)));
    next();
  };
}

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
