import { createTestThread, insertTestMessages, sendTestMessage } from '@cinque/dev/testing/factories/chat';
import { createTestTeam } from '@cinque/dev/testing/factories/teams';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { collectEvents, connectSocket } from '@cinque/dev/testing/sockets';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

describe('GET /threads', () => {
  async function createUserWithThreeThreads() {
    const { threadId, host, player } = await createTestThread(server);
    await createTestTeam(server, { captain: host, name: 'Real Pratello' });
    await createTestTournament(server, { organizer: host, name: 'Coppa dei Portici' });
    await sendTestMessage(server, { threadId, sender: player, text: 'Running late' });
    return host;
  }

  it('lists each thread once, most recently active first', async () => {
    const user = await createUserWithThreeThreads();

    expect((await user.api.get('/threads')).data.items).toMatchObject([
      { owner: { type: 'match', title: 'Thursday five' }, lastMessage: { text: 'Running late' } },
      { owner: { type: 'tournament', name: 'Coppa dei Portici' }, lastMessage: null },
      { owner: { type: 'team', name: 'Real Pratello' }, lastMessage: null },
    ]);
  });

  it('continues after the cursor', async () => {
    const user = await createUserWithThreeThreads();
    const { nextCursor } = (await user.api.get('/threads?limit=2')).data;

    const response = await user.api.get('/threads', { params: { limit: 2, cursor: nextCursor } });

    expect(response.data).toMatchObject({ items: [{ owner: { type: 'team' } }], nextCursor: null });
  });
});

describe('GET /threads/statuses', () => {
  it('counts neither system lines, own messages nor deleted ones', async () => {
    const { threadId, host, player } = await createTestThread(server);
    await sendTestMessage(server, { threadId, sender: player });
    await sendTestMessage(server, { threadId, sender: host });
    const deletedMessage = await sendTestMessage(server, { threadId, sender: player });
    await player.api.delete(`/messages/${deletedMessage.id}`);

    expect((await host.api.get('/threads/statuses')).data).toMatchObject([{ threadId, unreadCount: 1 }]);
  });

  it('stops counting at 100', async () => {
    const { threadId, host, player } = await createTestThread(server);
    await insertTestMessages(server, { threadId, sender: player, messageCount: 150 });

    expect((await host.api.get('/threads/statuses')).data).toMatchObject([{ unreadCount: 100 }]);
  });

  it('lists a read thread only while it is muted', async () => {
    const { threadId, host } = await createTestThread(server);
    await host.api.put(`/threads/${threadId}/mute`, { isMuted: true });
    expect((await host.api.get('/threads/statuses')).data).toMatchObject([{ threadId, isMuted: true }]);

    await host.api.put(`/threads/${threadId}/mute`, { isMuted: false });

    expect((await host.api.get('/threads/statuses')).data).toEqual([]);
  });
});

describe('PUT /threads/:id/read-position', () => {
  async function createThreadWithThreeUnread() {
    const thread = await createTestThread(server);
    await insertTestMessages(server, { threadId: thread.threadId, sender: thread.player, messageCount: 3 });
    const markRead = (sequence) =>
      thread.host.api.put(`/threads/${thread.threadId}/read-position`, { sequence });
    return { ...thread, markRead };
  }

  it("emits the remaining count to the reader's other devices", async () => {
    const { threadId, host, markRead } = await createThreadWithThreeUnread();
    const events = collectEvents(await connectSocket(server, host), 'thread.status');

    await markRead(3);

    await expect.poll(() => events).toMatchObject([{ threadId, lastReadSequence: 3, unreadCount: 1 }]);
  });

  it('never moves back', async () => {
    const { markRead } = await createThreadWithThreeUnread();
    await markRead(4);

    expect((await markRead(2)).data).toMatchObject({ lastReadSequence: 4, unreadCount: 0 });
  });

  it('stops at the latest message', async () => {
    const { markRead } = await createThreadWithThreeUnread();

    expect((await markRead(1000)).data.lastReadSequence).toBe(4);
  });
});
