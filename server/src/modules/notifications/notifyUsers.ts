import { type NotificationEvent, notificationEventSchema } from '@cinque/core';

import type { TransactionContext } from '../../database/transaction';
import { createPushService } from '../push/pushService';
import { getUserRow } from '../users/userQueries';
import { insertNotifications } from './notificationQueries';
import { getNotificationTarget } from './notificationTarget';
import { buildNotificationText } from './notificationText';

type NotifyUsersInput = NotificationEvent & {
  userIds: string[];
  /** The user who caused the event, who is never notified of it. Omitted for an event of the system. */
  actorId?: string;
};

/** Adds the event to the list of each of `userIds`, and enqueues their pushes, in the open transaction. */
export async function notifyUsers(transaction: TransactionContext, input: NotifyUsersInput): Promise<void> {
  const { database, clock, realtime } = transaction;
  const actorId = input.actorId ?? null;
  const userIds = [...new Set(input.userIds)].filter((userId) => userId !== actorId);
  if (userIds.length === 0) {
    return;
  }

  const event = notificationEventSchema.parse(input);
  await insertNotifications(database, { userIds, actorId, event, createdAt: clock.now() });
  transaction.runAfterCommit(() => realtime.toUsers(userIds).emit('notifications.changed'));

  const actor = actorId === null ? null : await getUserRow(database, actorId);
  const { kind, route, recordId } = getNotificationTarget(event);
  await createPushService(transaction).send(userIds, kind, {
    route,
    groupId: recordId,
    actorId: input.actorId,
    textByLanguage: {
      en: buildNotificationText(event, actor, 'en'),
      it: buildNotificationText(event, actor, 'it'),
    },
  });
}
