import { notificationQuerySchema, readNotificationsSchema, type UnreadNotifications } from '@cinque/core';
import type { Router } from 'express';

import type { ServiceContext } from '../../context';
import { countUnreadNotifications } from './notificationQueries';
import { listNotifications, markNotificationsRead } from './notificationService';

export function addNotificationRoutes(router: Router, context: ServiceContext): void {
  router.get('/notifications', async (request, response) => {
    const query = notificationQuerySchema.parse(request.query);
    response.json(await listNotifications(context, { ...query, userId: response.locals.userId }));
  });

  router.get('/notifications/unread', async (_request, response) => {
    const unreadCount = await countUnreadNotifications(context.database, response.locals.userId);
    response.json({ unreadCount } satisfies UnreadNotifications);
  });

  router.put('/notifications/read', async (request, response) => {
    const { lastId } = readNotificationsSchema.parse(request.body);
    await markNotificationsRead(context, { userId: response.locals.userId, lastId });
    response.sendStatus(204);
  });
}
