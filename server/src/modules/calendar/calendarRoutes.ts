import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import {
  enableCalendarFeed,
  getCalendarFeed,
  renderCalendarFeed,
  revokeCalendarFeed,
} from './calendarService';

export function addCalendarRoutes(router: Router, context: ServiceContext): void {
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
}

export function addCalendarPublicRoutes(router: Router, context: ServiceContext): void {
  router.get('/calendar/:token.ics', async (request, response) => {
    const feed = await renderCalendarFeed(context, request.params.token);
    response.type('text/calendar').set('Cache-Control', 'private, no-cache').send(feed);
  });
}
