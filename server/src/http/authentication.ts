import type { RequestHandler } from 'express';

import type { ServiceContext } from '../context';
import { assertHasProfile, authenticateToken, type Session } from '../modules/auth/sessionService';

declare module 'express-serve-static-core' {
  // Routes behind `requireSession` read the caller from `response.locals`.
  interface Locals extends Session {}
}

const BEARER_TOKEN_PATTERN = /^Bearer (\S+)$/i;

export function requireSession(context: ServiceContext): RequestHandler {
  return async (request, response, next) => {
    const token = BEARER_TOKEN_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    Object.assign(response.locals, await authenticateToken(context, token));
    next();
  };
}

export const requireProfile: RequestHandler = (_request, response, next) => {
  assertHasProfile(response.locals);
  next();
};
