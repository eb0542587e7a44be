import { instantSchema, type NotificationItem, type NotificationQuery, type Page } from '@cinque/core';
import { subDays } from 'date-fns/subDays';
import * as z from 'zod';

import type { ServiceContext } from '../../context';
import { buildPage, decodeCursor } from '../../database/pagination';
import type { RecurringJob } from '../../jobs/jobTypes';
import {
  deleteNotificationsBefore,
  listNotificationRows,
  updateNotificationsAsRead,
} from './notificationQueries';
import { getNotificationTarget } from './notificationTarget';
import { buildNotificationText } from './notificationText';

const RETENTION_DAYS = 90;

const sortKeySchema = z.object({ createdAt: instantSchema.endsWith('Z'), id: z.int() });

export async function listNotifications(
  context: ServiceContext,
  { userId, language, cursor, limit }: NotificationQuery & { userId: string },
): Promise<Page<NotificationItem>> {
  const before = decodeCursor(sortKeySchema, cursor);
  const rows = await listNotificationRows(context.database, { userId, before, limit: limit + 1 });
  const items = rows.map(({ id, event, actor, isRead, createdAt }) => ({
    id,
    type: event.type,
    ...buildNotificationText(event, actor, language),
    route: getNotificationTarget(event).route,
    actor,
    isRead,
    createdAt: createdAt.toISOString(),
  }));
  return buildPage(items, limit, ({ createdAt, id }) => ({ createdAt, id }));
}

/** Marks the notifications up to `lastId` as read, and clears the badge on the user's other phones. */
export async function markNotificationsRead(
  context: ServiceContext,
  { userId, lastId }: { userId: string; lastId: number },
): Promise<void> {
  await updateNotificationsAsRead(context.database, userId, lastId);
  context.realtime.toUsers([userId]).emit('notifications.changed');
}

export const notificationCleanupJob: RecurringJob = {
  name: 'delete-expired-notifications',
  cron: '20 3 * * *',
  run: ({ database, clock }) => deleteNotificationsBefore(database, subDays(clock.now(), RETENTION_DAYS)),
};
