import { randomUUID } from 'node:crypto';

import { createTestNotification } from '@cinque/dev/testing/factories/notifications';
import { createTestUser, createTestUsers } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { collectEvents, connectSocket, flushEvents } from '@cinque/dev/testing/sockets';
import { describe, expect, it } from 'vitest';

import { notificationCleanupJob } from './notificationService';

const server = await setUpTestServer();
const team = { id: randomUUID(), name: 'Real Pratello' };

function sendNotification(user, overrides = {}) {
  return createTestNotification(server, {
    type: 'team_join_requested',
    team,
    userIds: [user.id],
    ...overrides,
  });
}

async function listItems(user, params = {}) {
  return (await user.api.get('/notifications', { params })).data.items;
}

async function getUnreadCount(user) {
  return (await user.api.get('/notifications/unread')).data.unreadCount;
}

describe('notifyUsers', () => {
  it('does not notify the actor', async () => {
    const user = await createTestUser(server);

    await sendNotification(user, { actorId: user.id });

    expect(await listItems(user)).toEqual([]);
  });

  it('notifies a user who is listed twice once', async () => {
    const user = await createTestUser(server);

    await sendNotification(user, { userIds: [user.id, user.id] });

    expect(await getUnreadCount(user)).toBe(1);
  });

  it('stores only the fields that the text needs', async () => {
    const user = await createTestUser(server);

    await sendNotification(user, { team: { ...team, inviteCode: 'K7M4QX' } });

    const rows = await server.database
      .selectFrom('notifications')
      .select('event')
      .where('userId', '=', user.id)
      .execute();
    expect(rows).toEqual([{ event: { type: 'team_join_requested', team } }]);
  });

  it("emits to the recipient's socket only", async () => {
    const users = await createTestUsers(server, 2);
    const sockets = await Promise.all(users.map((user) => connectSocket(server, user)));
    const eventLists = sockets.map((socket) => collectEvents(socket, 'notifications.changed'));

    await sendNotification(users[0]);
    await Promise.all(users.map((user, index) => flushEvents(server, user, sockets[index])));

    expect(eventLists.map((events) => events.length)).toEqual([1, 0]);
  });
});

describe('GET /notifications', () => {
  it.each([
    { language: 'en', body: 'Sara Conti asked to join the team.' },
    { language: 'it', body: 'Sara Conti chiede di entrare in squadra.' },
  ])('writes the text in $language', async ({ language, body }) => {
    const user = await createTestUser(server);
    const actor = await createTestUser(server, { displayName: 'Sara Conti' });

    await sendNotification(user, { actorId: actor.id });

    expect(await listItems(user, { language })).toMatchObject([
      { title: team.name, body, route: `/teams/${team.id}` },
    ]);
  });

  it('pages from the newest to the oldest', async () => {
    const user = await createTestUser(server);
    for (const name of ['A', 'B', 'C']) {
      await sendNotification(user, { team: { ...team, name } });
    }

    const firstPage = (await user.api.get('/notifications?limit=2')).data;
    const laterItems = await listItems(user, { cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...laterItems].map((item) => item.title)).toEqual(['C', 'B', 'A']);
  });

  it('rejects a malformed cursor', async () => {
    const user = await createTestUser(server);

    expect((await user.api.get('/notifications?cursor=e30')).status).toBe(400);
  });
});

describe('PUT /notifications/read', () => {
  it('leaves a notification after lastId unread', async () => {
    const user = await createTestUser(server);
    await sendNotification(user);
    const [{ id: lastId }] = await listItems(user);
    await sendNotification(user);

    await user.api.put('/notifications/read', { lastId });

    expect((await listItems(user)).map((item) => item.isRead)).toEqual([false, true]);
  });

  it("leaves another user's notifications unread", async () => {
    const [user, otherUser] = await createTestUsers(server, 2);
    await sendNotification(user, { userIds: [user.id, otherUser.id] });

    await user.api.put('/notifications/read', { lastId: Number.MAX_SAFE_INTEGER });

    expect([await getUnreadCount(user), await getUnreadCount(otherUser)]).toEqual([0, 1]);
  });
});

describe('notificationCleanupJob', () => {
  it('deletes notifications after 90 days', async () => {
    const user = await createTestUser(server);
    await sendNotification(user, { team: { ...team, name: 'Old' } });
    server.clock.advanceBy({ days: 2 });
    await sendNotification(user, { team: { ...team, name: 'Recent' } });
    server.clock.advanceBy({ days: 89 });

    await notificationCleanupJob.run(server.context);

    expect(await listItems(user)).toMatchObject([{ title: 'Recent' }]);
  });
});
