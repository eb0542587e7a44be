import { Router } from 'express';

import type { ServiceContext } from '../../context';
import {
  enableCalendarFeed,
  getCalendarFeed,
  renderCalendarFeed,
  revokeCalendarFeed,
} from './calendarService';

export function createCalendarRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/me/calendar-feed', async (_request, response) => {
    response.json(await getCalendarFeed(context, response.locals.userId));
  });

  router.put('/me/calendar-feed', async (_request, response) => {
    response.json(await enableCalendarFeed(context, response.locals.userId));
  });

  router.delete('/me/calendar-feed', async (_request, response) => {
    await revokeCalendarFeed(context, response.locals.userId);
    response.sendStatus(204);
  });

  return router;
}

export function createCalendarPublicRouter(context: ServiceContext): Router {
  const router = Router();

  router.get('/calendar/:token.ics', async (request, response) => {
    const feed = await renderCalendarFeed(context, request.params.token);
    response.type('text/calendar').set('Cache-Control', 'private, no-cache').send(feed);
  });

  return router;
}
