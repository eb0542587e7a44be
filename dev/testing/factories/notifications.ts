import { randomUUID } from 'node:crypto';

import type { MatchDetail, NotificationItem, NotificationType } from '@cinque/core';
import type { PushMessage } from '@cinque/server/adapters/pushTransport';
import { runInTransaction } from '@cinque/server/database/transaction';
import { inviteToMatch } from '@cinque/server/modules/invitations/matchInvitations';
import { listNotifications } from '@cinque/server/modules/notifications/notificationService';
import { notifyUsers } from '@cinque/server/modules/notifications/notifyUsers';
import { pushDeliveryJob } from '@cinque/server/modules/push/pushDelivery';

import { runQueuedJobs } from '../jobs';
import type { TestServer } from '../testServer';
import type { TestUser } from './users';

export const TEST_PUSH_MESSAGE: PushMessage = {
  id: 'b7d3a1c2-5f0e-4c8b-9a6d-2e4f6a8c0b1d',
  kind: 'invite',
  title: 'Giovedì a cinque',
  body: 'Marco Rossi ti invita a giocare.',
  route: '/matches/1',
  groupId: '1',
};

export function createTestNotification(
  server: TestServer,
  input: Parameters<typeof notifyUsers>[1],
): Promise<void> {
  return runInTransaction(server.context, (transaction) => notifyUsers(transaction, input));
}

/** Invites `users` as the host, without requiring them to be the host's contacts. */
export function createTestInvitations(
  server: TestServer,
  match: MatchDetail,
  users: TestUser[],
): Promise<void> {
  return runInTransaction(server.context, (transaction) =>
    inviteToMatch(transaction, { match, inviterId: match.host.id, userIds: users.map((user) => user.id) }),
  );
}

/** Registers a device for the session of `user`, and returns its token. */
export async function registerTestDevice(
  user: Pick<TestUser, 'api'>,
  token: string = randomUUID(),
): Promise<string> {
  await user.api.put('/me/push-device', { gateway: 'fcm', token });
  return token;
}

/** Delivers the queued pushes to the fake gateway, without starting the job workers. */
export function runPushDeliveryJobs(server: TestServer): Promise<void> {
  return runQueuedJobs(server, pushDeliveryJob);
}

export async function listNotificationsOfType(
  server: TestServer,
  user: TestUser,
  type: NotificationType,
): Promise<NotificationItem[]> {
  const page = await listNotifications(server.context, { userId: user.id, language: 'en', limit: 100 });
  return page.items.filter((item) => item.type === type);
}
