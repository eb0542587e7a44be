import type { RequestHandler, Response } from 'express';

import type { ServiceContext } from '../context';
import {
  assertHasProfile,
  createUnauthenticatedError,
  findTokenSession,
  type Session,
} from '../modules/auth/sessionService';

declare module 'express-serve-static-core' {
  // Routes behind `requireSession` read the caller from `response.locals`.
  interface Locals extends Session {}
}

const BEARER_TOKEN_PATTERN = /^Bearer (\S+)$/i;

/** Stores the session of a valid bearer token in `response.locals`. It refuses no request. */
export function loadSession(context: ServiceContext): RequestHandler {
  return async (request, response, next) => {
    const token = BEARER_TOKEN_PATTERN.exec(request.headers.authorization ?? '')?.[1];
    Object.assign(response.locals, await findTokenSession(context, token));
    next();
  };
}

export function hasSession(response: Response): boolean {
  return 'sessionId' in response.locals;
}

export const requireSession: RequestHandler = (_request, response, next) => {
  if (!hasSession(response)) {
    throw createUnauthenticatedError();
  }
  next();
};

export const requireProfile: RequestHandler = (_request, response, next) => {
  assertHasProfile(response.locals);
  next();
};
