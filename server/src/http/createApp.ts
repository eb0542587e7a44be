import express, { type ErrorRequestHandler, type Express } from 'express';
import helmet from 'helmet';

import { ApiError, convertToApiError } from '../apiError';
import type { ServiceContext } from '../context';
import type { Logger } from '../logger';
import { loadSession, requireProfile, requireSession } from './authentication';
import { limitAllRequests, limitUserWrites } from './requestLimits';
import { logRequests } from './requestLog';
import { profileRouteRegistrars, publicRouteRegistrars, sessionRouteRegistrars } from './routes';

const MAX_JSON_BODY_BYTES = 100_000;

export function createApp(context: ServiceContext): Express {
  const app = express();
  // The reverse proxy runs on the same host; X-Forwarded-For from any other address is ignored.
  app.set('trust proxy', 'loopback');
  // Behind an http PUBLIC_URL, this directive would make browsers request the assets of web pages over https.
  const upgradeInsecureRequests = context.config.PUBLIC_URL.startsWith('https:') ? [] : null;
  app.use(
    logRequests(context.logger),
    helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests } } }),
    loadSession(context),
    limitAllRequests(),
    express.json({ limit: MAX_JSON_BODY_BYTES }),
  );

  // All modules share one router, because a request waits an event loop iteration for each router that it leaves.
  publicRouteRegistrars.forEach((addRoutes) => addRoutes(app.router, context));
  app.use(requireSession);
  sessionRouteRegistrars.forEach((addRoutes) => addRoutes(app.router, context));
  app.use(requireProfile, limitUserWrites(context));
  profileRouteRegistrars.forEach((addRoutes) => addRoutes(app.router, context));

  app.use((request) => {
    throw new ApiError(404, 'NOT_FOUND', `no route matches ${request.method} ${request.path}`);
  });
  app.use(sendErrors(context.logger));
  return app;
}

function sendErrors(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const apiError = convertToApiError(error, logger);
    response.status(apiError.status).json(apiError.toBody());
  };
}
