import { randomUUID } from 'node:crypto';

import { createTestThread, sendTestMessage } from '@cinque/dev/testing/factories/chat';
import { createTestMedia } from '@cinque/dev/testing/factories/media';
import { registerTestDevice } from '@cinque/dev/testing/factories/notifications';
import { runQueuedJobs } from '@cinque/dev/testing/jobs';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { collectEvents, connectSocket, flushEvents } from '@cinque/dev/testing/sockets';
import { describe, expect, it } from 'vitest';

import { pushDeliveryJob } from '../push/pushDelivery';
import { MESSAGES_PER_USER } from './sendMessage';

const server = await setUpTestServer();

function postMessage(user, threadId, body) {
  return user.api.post(`/threads/${threadId}/messages`, { clientId: randomUUID(), ...body });
}

describe('message.send', () => {
  it('emits the acknowledged message to the other members as message.new', async () => {
    const { threadId, host, player } = await createTestThread(server);
    const events = collectEvents(await connectSocket(server, player), 'message.new');
    const socket = await connectSocket(server, host);
    const clientId = randomUUID();

    const reply = await socket.emitWithAck('message.send', { threadId, clientId, text: 'Booked' });

    expect(reply).toMatchObject({ ok: true, data: { clientId, text: 'Booked', sender: { id: host.id } } });
    await expect.poll(() => events).toContainEqual(reply.data);
  });

  it('drops a REST retry of a message that the socket delivered', async () => {
    const { threadId, host } = await createTestThread(server);
    const socket = await connectSocket(server, host);
    await flushEvents(server, host, socket);
    const events = collectEvents(socket, 'message.new');
    const request = { threadId, clientId: randomUUID(), text: 'Booked' };

    await socket.emitWithAck('message.send', request);
    const retry = await postMessage(host, threadId, request);
    await flushEvents(server, host, socket);

    expect(events).toEqual([retry.data]);
  });
});

describe('POST /threads/:id/messages', () => {
  it.each(['text', 'image'])(
    'stores one of 10 concurrent copies of a message with %s',
    async (contentType) => {
      const { threadId, host } = await createTestThread(server);
      const content =
        contentType === 'text'
          ? { text: 'Booked' }
          : { imageKey: await createTestMedia(server, host, 'chat_image') };
      const body = { clientId: randomUUID(), ...content };

      const responses = await Promise.all(
        Array.from({ length: 10 }, () => postMessage(host, threadId, body)),
      );

      expect(responses.map(({ data }) => data.sequence)).toEqual(Array(10).fill(2));
    },
  );

  it('numbers 30 concurrent messages without a gap', async () => {
    const { threadId, host, player } = await createTestThread(server);

    const responses = await Promise.all(
      Array.from({ length: 30 }, (_, index) =>
        postMessage(index % 2 ? host : player, threadId, { text: 'In' }),
      ),
    );

    const sequences = responses.map(({ data }) => data.sequence).sort((first, second) => first - second);
    expect(sequences).toEqual(Array.from({ length: 30 }, (_, index) => index + 2));
  });

  it("treats another sender's client id as new", async () => {
    const { threadId, host, player } = await createTestThread(server);
    const { clientId } = await sendTestMessage(server, { threadId, sender: host });

    const response = await postMessage(player, threadId, { clientId, text: 'Mine' });

    expect(response.data).toMatchObject({ text: 'Mine', sender: { id: player.id } });
  });

  it('normalizes pasted text and keeps markup as text', async () => {
    const { threadId, host } = await createTestThread(server);

    const response = await postMessage(host, threadId, {
      text: " \u200E<b>O'Neil</b>\u0000\r\n{{name}} 👨‍👩‍👧 \n",
    });

    expect(response.data.text).toBe("<b>O'Neil</b>\n{{name}} 👨‍👩‍👧");
  });

  it.each([
    ['blank text', { text: ' \n\u200B' }, 'text'],
    ['2,001 characters', { text: 'a'.repeat(2001) }, 'text'],
    ['a malformed client id', { text: 'In', clientId: '1' }, 'clientId'],
    ['a malformed image key', { imageKey: 'photo.jpg' }, 'imageKey'],
  ])('rejects %s', async (_description, body, field) => {
    const { threadId, host } = await createTestThread(server);

    const response = await postMessage(host, threadId, body);

    expect(response).toMatchObject({ status: 400, data: { details: { field } } });
  });

  it('returns the pixel size of an image', async () => {
    const { threadId, host } = await createTestThread(server);
    const imageKey = await createTestMedia(server, host, 'chat_image');

    const response = await postMessage(host, threadId, { imageKey });

    expect(response.data).toMatchObject({
      isDeleted: false,
      image: { key: imageKey, width: 64, height: 48 },
    });
  });

  it("rejects another user's upload", async () => {
    const { threadId, host, player } = await createTestThread(server);
    const imageKey = await createTestMedia(server, player, 'chat_image');

    const response = await postMessage(host, threadId, { imageKey });

    expect(response.data.code).toBe('MEDIA_NOT_ATTACHABLE');
  });

  it('rejects the first message past the rate limit', async () => {
    const { threadId, host } = await createTestThread(server);
    await Promise.all(
      Array.from({ length: MESSAGES_PER_USER.maxCount - 1 }, () =>
        server.context.rateLimiter.countAction(MESSAGES_PER_USER, host.id),
      ),
    );

    const lastAllowed = await postMessage(host, threadId, { text: 'In' });
    const firstRejected = await postMessage(host, threadId, { text: 'In' });

    expect([lastAllowed.status, firstRejected.status]).toEqual([201, 429]);
  });
});

describe('message pushes', () => {
  async function sendAndListPushes({ threadId, host }, recipient) {
    const token = await registerTestDevice(recipient);
    await sendTestMessage(server, { threadId, sender: host, text: 'Booked' });
    await runQueuedJobs(server, pushDeliveryJob);
    return server.pushTransport.getSentMessages(token);
  }

  it('names the thread and the sender, and opens the Chat tab', async () => {
    const thread = await createTestThread(server);

    expect(await sendAndListPushes(thread, thread.player)).toMatchObject([
      {
        kind: 'message',
        title: 'Thursday five',
        body: `${thread.host.displayName}: Booked`,
        route: `/matches/${thread.threadId}?tab=chat`,
      },
    ]);
  });

  it('skips the sender', async () => {
    const thread = await createTestThread(server);

    expect(await sendAndListPushes(thread, thread.host)).toEqual([]);
  });

  it('skips a member who muted the thread', async () => {
    const thread = await createTestThread(server);
    await thread.player.api.put(`/threads/${thread.threadId}/mute`, { isMuted: true });

    expect(await sendAndListPushes(thread, thread.player)).toEqual([]);
  });

  it('skips a member who blocked the sender', async () => {
    const thread = await createTestThread(server);
    await thread.player.api.put(`/me/blocks/${thread.host.id}`);

    expect(await sendAndListPushes(thread, thread.player)).toEqual([]);
  });
});
