import { randomUUID } from 'node:crypto';

import { createTestThread, sendTestMessage } from '@cinque/dev/testing/factories/chat';
import { createTestUser, createTestUsers } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { collectEvents, connectSocket, flushEvents } from '@cinque/dev/testing/sockets';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

describe('PUT /me/blocks/:id', () => {
  it('lists a user once after a repeated block', async () => {
    const [user, blockedUser] = await createTestUsers(server, 2);

    await user.api.put(`/me/blocks/${blockedUser.id}`);
    await user.api.put(`/me/blocks/${blockedUser.id}`);

    expect((await user.api.get('/me/blocks')).data).toMatchObject([{ id: blockedUser.id }]);
  });

  it("rejects the caller's own id", async () => {
    const user = await createTestUser(server);

    expect((await user.api.put(`/me/blocks/${user.id}`)).data.code).toBe('TARGET_IS_SELF');
  });

  it('rejects an unknown id', async () => {
    const user = await createTestUser(server);

    expect((await user.api.put(`/me/blocks/${randomUUID()}`)).status).toBe(404);
  });
});

describe("a blocked user's message", () => {
  async function createBlockedMessage() {
    const thread = await createTestThread(server);
    const { threadId, host, player } = thread;
    await host.api.put(`/me/blocks/${player.id}`);
    const socket = await connectSocket(server, host);
    const events = collectEvents(socket, 'message.new');
    const message = await sendTestMessage(server, { threadId, sender: player });
    await flushEvents(server, host, socket);
    return { ...thread, message, events };
  }

  it("does not reach the blocker's socket", async () => {
    const { message, events } = await createBlockedMessage();

    expect(events).not.toContainEqual(message);
  });

  it('is absent from the history, which keeps the system lines', async () => {
    const { threadId, host } = await createBlockedMessage();

    const { data } = await host.api.get(`/threads/${threadId}/messages`);

    expect(data.messages).toMatchObject([{ event: { type: 'joined' } }]);
  });

  it('is neither previewed nor counted as unread', async () => {
    const { host } = await createBlockedMessage();

    expect((await host.api.get('/threads')).data.items).toMatchObject([{ lastMessage: { sequence: 1 } }]);
    expect((await host.api.get('/threads/statuses')).data).toEqual([]);
  });

  it('returns after unblocking', async () => {
    const { threadId, host, player, message } = await createBlockedMessage();

    await host.api.delete(`/me/blocks/${player.id}`);

    expect((await host.api.get(`/threads/${threadId}/messages`)).data.messages).toContainEqual(message);
  });
});
