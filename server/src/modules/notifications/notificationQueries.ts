import type { NotificationEvent, UserSummary } from '@cinque/core';
import { sql } from 'kysely';

import type { Database } from '../../database/database';
import { selectUserSummary, toUserSummary } from '../users/userSummary';

interface NotificationRow {
  id: number;
  event: NotificationEvent;
  actor: UserSummary | null;
  isRead: boolean;
  createdAt: Date;
}

/** Skips deleted accounts, which past line-ups and squads still list. */
export async function insertNotifications(
  database: Database,
  values: { userIds: string[]; actorId: string | null; event: NotificationEvent; createdAt: Date },
): Promise<void> {
  const { userIds, actorId, event, createdAt } = values;
  await sql`
    INSERT INTO notifications (user_id, actor_id, event, created_at)
    SELECT id, ${actorId}, ${JSON.stringify(event)}, ${createdAt}
    FROM users WHERE id = ANY(${userIds}) AND email IS NOT NULL
  `.execute(database);
}

/** Lists the newest notifications of `userId` that sort before the position `before`. */
export async function listNotificationRows(
  database: Database,
  query: { userId: string; limit: number; before?: { createdAt: string; id: number } },
): Promise<NotificationRow[]> {
  const { userId, limit, before } = query;
  const rows = await database
    .selectFrom('notifications')
    .select((builder) => [
      'id',
      'event',
      'isRead',
      'createdAt',
      selectUserSummary(builder.ref('notifications.actorId')).as('actor'),
    ])
    .where('userId', '=', userId)
    .$if(before !== undefined, (select) =>
      select.where(sql<boolean>`(created_at, id) < (${before?.createdAt}, ${before?.id})`),
    )
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, actor: row.actor && toUserSummary(row.actor) }));
}

export async function countUnreadNotifications(database: Database, userId: string): Promise<number> {
  const { unreadCount } = await database
    .selectFrom('notifications')
    .select((builder) => builder.fn.countAll<number>().as('unreadCount'))
    .where('userId', '=', userId)
    .where('isRead', '=', false)
    .executeTakeFirstOrThrow();
  return unreadCount;
}

export async function updateNotificationsAsRead(
  database: Database,
  userId: string,
  lastId: number,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ isRead: true })
    .where('userId', '=', userId)
    .where('isRead', '=', false)
    .where('id', '<=', lastId)
    .execute();
}

export async function deleteNotificationsBefore(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('notifications').where('createdAt', '<', cutoff).execute();
}
