import { createTestThread, insertTestMessages, sendTestMessage } from '@cinque/dev/testing/factories/chat';
import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestMedia } from '@cinque/dev/testing/factories/media';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { collectEvents, connectSocket } from '@cinque/dev/testing/sockets';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

async function getPage(user, threadId, params = {}) {
  return (await user.api.get(`/threads/${threadId}/messages`, { params })).data;
}

describe('GET /threads/:id/messages', () => {
  it('returns an empty page before the first message', async () => {
    const { match, host } = await createTestMatch(server);

    expect(await getPage(host, match.id)).toMatchObject({
      messages: [],
      version: 0,
      hasOlderMessages: false,
    });
  });

  it('pages backward through every message once', async () => {
    const { threadId, host } = await createTestThread(server);
    await insertTestMessages(server, { threadId, sender: host, messageCount: 99 });

    const latestPage = await getPage(host, threadId);
    const olderPage = await getPage(host, threadId, { beforeSequence: latestPage.messages.at(-1).sequence });

    expect([latestPage.hasOlderMessages, olderPage.hasOlderMessages]).toEqual([true, false]);
    expect([...latestPage.messages, ...olderPage.messages].map(({ sequence }) => sequence)).toEqual(
      Array.from({ length: 100 }, (_, index) => 100 - index),
    );
  });

  it('lists only the deletions after knownVersion', async () => {
    const { threadId, host } = await createTestThread(server);
    const firstMessage = await sendTestMessage(server, { threadId, sender: host });
    const secondMessage = await sendTestMessage(server, { threadId, sender: host });
    const knownVersion = (await host.api.delete(`/messages/${secondMessage.id}`)).data.version;
    await host.api.delete(`/messages/${firstMessage.id}`);

    const page = await getPage(host, threadId, { knownVersion });

    expect(page.deletedMessages).toMatchObject([{ id: firstMessage.id, isDeleted: true }]);
  });

  it('names the user of a system line', async () => {
    const { threadId, host, player } = await createTestThread(server);

    const [{ event, sender }] = (await getPage(host, threadId)).messages;

    expect(event).toEqual({ type: 'joined' });
    expect(sender).toEqual({ id: player.id, displayName: player.displayName, photoKey: null });
  });

  it.each(['-1', '1.5', 'abc', '2147483648'])('rejects beforeSequence=%s', async (beforeSequence) => {
    const { threadId, host } = await createTestThread(server);

    expect((await getPage(host, threadId, { beforeSequence })).code).toBe('VALIDATION_FAILED');
  });
});

describe('DELETE /messages/:id', () => {
  it('emits message.deleted with the next version and no content', async () => {
    const { threadId, host, player } = await createTestThread(server);
    const message = await sendTestMessage(server, { threadId, sender: player });
    const events = collectEvents(await connectSocket(server, host), 'message.deleted');

    await player.api.delete(`/messages/${message.id}`);

    await expect
      .poll(() => events)
      .toEqual([{ ...message, text: '', isDeleted: true, version: message.version + 1 }]);
  });

  it('deletes the image', async () => {
    const { threadId, player } = await createTestThread(server);
    const imageKey = await createTestMedia(server, player, 'chat_image');
    const message = await sendTestMessage(server, { threadId, sender: player, imageKey });

    await player.api.delete(`/messages/${message.id}`);

    expect((await player.api.get(`/media/${imageKey}`)).status).toBe(404);
  });

  it('returns the same message when repeated', async () => {
    const { threadId, player } = await createTestThread(server);
    const message = await sendTestMessage(server, { threadId, sender: player });
    const firstResponse = await player.api.delete(`/messages/${message.id}`);

    const secondResponse = await player.api.delete(`/messages/${message.id}`);

    expect(secondResponse).toMatchObject({ status: 200, data: firstResponse.data });
  });

  it('is not undone by a late retry of the send', async () => {
    const { threadId, player } = await createTestThread(server);
    const { id, clientId, text } = await sendTestMessage(server, { threadId, sender: player });
    await player.api.delete(`/messages/${id}`);

    const retry = await player.api.post(`/threads/${threadId}/messages`, { clientId, text });

    expect(retry.data).toMatchObject({ id, isDeleted: true });
  });

  it('reports the message as missing to a non-member', async () => {
    const { threadId, player } = await createTestThread(server);
    const message = await sendTestMessage(server, { threadId, sender: player });
    const nonMember = await createTestUser(server);

    expect((await nonMember.api.delete(`/messages/${message.id}`)).data.code).toBe('MESSAGE_NOT_FOUND');
  });

  it('refuses a system line', async () => {
    const { threadId, player } = await createTestThread(server);
    const [systemLine] = (await getPage(player, threadId)).messages;

    expect((await player.api.delete(`/messages/${systemLine.id}`)).data.code).toBe('MESSAGE_NOT_FOUND');
  });
});
