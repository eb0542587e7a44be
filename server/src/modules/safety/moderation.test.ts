import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createFakeDependencies } from '@cinque/dev/fakes/server/fakeDependencies';
import { createTestThread, sendTestMessage } from '@cinque/dev/testing/factories/chat';
import { createTestPhoto } from '@cinque/dev/testing/factories/galleries';
import { createTestMedia } from '@cinque/dev/testing/factories/media';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { collectEvents, connectSocket, subscribeToRoom } from '@cinque/dev/testing/sockets';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createServer } from '../../createServer';
import { createSession } from '../auth/sessionService';
import { parseModerationArguments, runModerationCommand } from './moderation';

const server = await setUpTestServer();

function runCommand(...commandArguments) {
  return runModerationCommand(server.context, parseModerationArguments(commandArguments));
}

async function createReportedMessage() {
  const { threadId, host, player } = await createTestThread(server);
  const imageKey = await createTestMedia(server, player, 'chat_image');
  const message = await sendTestMessage(server, { threadId, sender: player, imageKey });
  await host.api.post('/reports', { targetType: 'message', targetId: message.id, reason: 'spam', note: '' });
  const report = await server.database
    .selectFrom('contentReports')
    .select('id')
    .where('targetId', '=', message.id)
    .executeTakeFirstOrThrow();
  return { threadId, host, message, imageKey, reportId: report.id };
}

async function signIn({ email }) {
  await server.api.post('/auth/email/start', { email });
  return server.api.post('/auth/email/verify', { email, code: server.mailer.getLatestCode(email) });
}

it.each([[[]], [['purge']], [['remove', 'message']], [['suspend', 'marco']], [['reports', 'all']]])(
  'answers the arguments %j with the usage',
  (commandArguments) => {
    expect(() => parseModerationArguments(commandArguments)).toThrow('usage: npm run moderate');
  },
);

describe('dismiss', () => {
  it('removes a report from the list', async () => {
    const { reportId } = await createReportedMessage();
    expect(await runCommand('reports')).toContain(reportId);

    await runCommand('dismiss', reportId);

    expect(await runCommand('reports')).not.toContain(reportId);
  });

  it('rejects an unknown report', async () => {
    await expect(runCommand('dismiss', randomUUID())).rejects.toThrow('does not exist');
  });
});

describe('remove', () => {
  it('deletes a message and closes its report', async () => {
    const { threadId, host, message, reportId } = await createReportedMessage();

    await runCommand('remove', 'message', message.id);

    const { data } = await host.api.get(`/threads/${threadId}/messages`);
    expect(data.messages[0]).toMatchObject({ id: message.id, isDeleted: true });
    expect(await runCommand('reports')).not.toContain(reportId);
  });

  it('deletes a gallery photo', async () => {
    const { match, host } = await createTestThread(server);
    const key = await createTestPhoto(server, host, { ownerType: 'match', ownerId: match.id });

    await runCommand('remove', 'photo', key);

    expect((await host.api.get(`/media/${key}`)).status).toBe(404);
  });

  it('emits gallery.changed to the open galleries of a deleted photo', async () => {
    const { match, host } = await createTestThread(server);
    const owner = { ownerType: 'match', ownerId: match.id };
    const key = await createTestPhoto(server, host, owner);
    const { socket } = await subscribeToRoom(server, host, { topic: 'match', id: match.id });
    const events = collectEvents(socket, 'gallery.changed');

    await runCommand('remove', 'photo', key);

    await expect.poll(() => events).toContainEqual(owner);
  });

  it("replaces a user's name", async () => {
    const user = await createTestUser(server, { displayName: 'Buy followers' });

    await runCommand('remove', 'user', user.id);

    expect((await user.api.get('/me')).data.displayName).toBe('Player');
  });
});

describe('save-image', () => {
  const outputPath = join(tmpdir(), `${randomUUID()}.jpg`);

  it('writes a reported image', async () => {
    const { host, imageKey } = await createReportedMessage();
    onTestFinished(() => rm(outputPath));

    await runCommand('save-image', imageKey, outputPath);

    const image = await host.api.get(`/media/${imageKey}`, { responseType: 'arraybuffer' });
    expect(await readFile(outputPath)).toEqual(image.data);
  });

  it('refuses a file that nobody reported', async () => {
    const key = await createTestMedia(server, await createTestUser(server), 'document');

    await expect(runCommand('save-image', key, outputPath)).rejects.toThrow('no report refers to');
  });
});

describe('suspend', () => {
  it('refuses sign-in with the support address', async () => {
    const user = await createTestUser(server);

    await runCommand('suspend', user.email.toUpperCase());

    expect(await signIn(user)).toMatchObject({
      status: 403,
      data: { code: 'ACCOUNT_SUSPENDED', details: { supportEmail: server.config.SUPPORT_EMAIL } },
    });
  });

  it('disconnects every socket on the running server before the command server closes', async () => {
    const user = await createTestUser(server);
    const sockets = await Promise.all(
      Array.from({ length: 5 }, async () =>
        connectSocket(server, { token: await createSession(server.context, user.id) }),
      ),
    );
    const commandServer = await createServer(createFakeDependencies(server.config, tmpdir()));

    await runModerationCommand(commandServer.context, ['suspend', user.id]);
    await commandServer.close();

    await expect.poll(() => sockets.map((socket) => socket.connected)).toEqual(Array(5).fill(false));
  });

  it('rejects an unknown user', async () => {
    await expect(runCommand('suspend', 'nobody@cinque.test')).rejects.toThrow('does not exist');
  });
});

describe('reinstate', () => {
  it('allows a new sign-in, but not the earlier session', async () => {
    const user = await createTestUser(server);
    await runCommand('suspend', user.id);

    await runCommand('reinstate', user.id);

    expect((await signIn(user)).status).toBe(200);
    expect((await user.api.get('/me')).status).toBe(401);
  });
});
