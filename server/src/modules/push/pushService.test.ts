import { randomUUID } from 'node:crypto';

import { PUSH_KINDS } from '@cinque/core';
import { registerTestDevice, runPushDeliveryJobs } from '@cinque/dev/testing/factories/notifications';
import { createTestUser, createTestUsers } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { createApiClient } from '@cinque/dev/testing/testServer';
import { sql } from 'kysely';
import { afterEach, describe, expect, it, onTestFinished } from 'vitest';

import { runInTransaction } from '../../database/transaction';
import { startJobWorkers } from '../../jobs/jobQueue';
import { createSession } from '../auth/sessionService';
import { pushChatMessage } from './chatPush';
import { pushDeliveryJob } from './pushDelivery';
import { createPushService } from './pushService';

const server = await setUpTestServer();
const { jobQueue } = server.context;
const { getSentMessages, failNextSend } = server.pushTransport;

const payload = {
  route: '/matches/1',
  groupId: '1',
  textByLanguage: { en: { title: 'Match', body: 'Cancelled' }, it: { title: 'Partita', body: 'Annullata' } },
};

afterEach(() => jobQueue.purgeQueue(pushDeliveryJob.name));

function enqueuePush(user, kind = 'invite', context = server.context) {
  return runInTransaction(context, (transaction) =>
    createPushService(transaction).send(user.id, kind, payload),
  );
}

async function sendPush(user, kind?) {
  await enqueuePush(user, kind);
  await runPushDeliveryJobs(server);
}

async function createUserWithDevice(options?) {
  const user = await createTestUser(server, options);
  return { user, token: await registerTestDevice(user) };
}

async function registerSecondDevice(user) {
  return registerTestDevice({
    api: createApiClient(server.url, await createSession(server.context, user.id)),
  });
}

/** Makes the delayed jobs due now, and returns their delays in seconds. */
async function skipRetryDelays() {
  const { rows } = await sql`
    UPDATE pgboss.job SET start_after = now() FROM pgboss.job AS delayed
    WHERE job.id = delayed.id AND job.name = ${pushDeliveryJob.name} AND delayed.start_after > now()
    RETURNING extract(epoch FROM delayed.start_after - delayed.created_on)::int AS seconds
  `.execute(server.database);
  return rows.map((row) => row.seconds);
}

function countSentMessages(...tokens: string[]) {
  return tokens.map((token) => getSentMessages(token).length);
}

describe('PushService.send', () => {
  it('reaches every device of the user', async () => {
    const { user, token } = await createUserWithDevice();
    const secondToken = await registerSecondDevice(user);

    await sendPush(user);

    expect(countSentMessages(token, secondToken)).toEqual([1, 1]);
  });

  it("uses the recipient's language", async () => {
    const { user, token } = await createUserWithDevice({ language: 'it' });

    await sendPush(user);

    expect(getSentMessages(token)).toMatchObject([{ title: 'Partita', body: 'Annullata' }]);
  });

  it.each(PUSH_KINDS)('skips only the kind %s when its toggle is off', async (disabledKind) => {
    const { user, token } = await createUserWithDevice();
    await user.api.put('/me/push-preferences', { [disabledKind]: false });

    for (const kind of PUSH_KINDS) {
      await sendPush(user, kind);
    }

    expect(getSentMessages(token).map(({ kind }) => kind)).toEqual(
      PUSH_KINDS.filter((kind) => kind !== disabledKind),
    );
  });

  it('enqueues nothing when the transaction rolls back', async () => {
    const { user } = await createUserWithDevice();

    const write = runInTransaction(server.context, async (transaction) => {
      await createPushService(transaction).send(user.id, 'invite', payload);
      throw new Error('rollback');
    });

    await expect(write).rejects.toThrow('rollback');
    expect(await jobQueue.getQueueSize(pushDeliveryJob.name)).toBe(0);
  });

  it('enqueues nothing for a gateway that is not configured', async () => {
    const { user } = await createUserWithDevice();

    await enqueuePush(user, 'invite', { ...server.context, pushTransport: {} });

    expect(await jobQueue.getQueueSize(pushDeliveryJob.name)).toBe(0);
  });
});

describe('push delivery', () => {
  it('drops a token that the gateway reports as invalid', async () => {
    const { user, token } = await createUserWithDevice();
    failNextSend(token, 'invalid_token');

    await sendPush(user);
    await sendPush(user);

    expect(getSentMessages(token)).toEqual([]);
  });

  it('gives up a refused push and keeps the token', async () => {
    const { user, token } = await createUserWithDevice();
    failNextSend(token, 'refusal');

    await sendPush(user, 'invite');
    await sendPush(user, 'tournament');

    expect(getSentMessages(token)).toMatchObject([{ kind: 'tournament' }]);
  });

  it.each([
    { failure: 'timeout', expectedDelays: [60, 120, 240, 480, 960] },
    { failure: 'rate_limit', expectedDelays: [300, 300, 300, 480, 960] },
  ])(
    'retries a lasting $failure after $expectedDelays seconds, then stops',
    async ({ failure, expectedDelays }) => {
      const { user, token } = await createUserWithDevice();
      await enqueuePush(user);

      const delays = [];
      while ((await jobQueue.getQueueSize(pushDeliveryJob.name)) > 0) {
        failNextSend(token, failure);
        await runPushDeliveryJobs(server);
        delays.push(...(await skipRetryDelays()));
      }

      expect(delays).toEqual(expectedDelays);
    },
  );

  it('retries a timeout without repeating the push on the other device', async () => {
    const { user, token } = await createUserWithDevice();
    const failingToken = await registerSecondDevice(user);
    failNextSend(failingToken, 'timeout');
    await enqueuePush(user);
    await startJobWorkers(server.context);
    onTestFinished(() => jobQueue.offWork(pushDeliveryJob.name));

    await expect.poll(skipRetryDelays).toHaveLength(1);

    await expect.poll(() => countSentMessages(token, failingToken)).toEqual([1, 1]);
  });

  it('discards a queued push when its session signs out', async () => {
    const { user, token } = await createUserWithDevice();
    await enqueuePush(user);

    await user.api.delete('/auth/session');
    await runPushDeliveryJobs(server);

    expect(getSentMessages(token)).toEqual([]);
  });
});

describe('PUT /me/push-device', () => {
  it('moves a token to the account that registered it last', async () => {
    const { user: firstUser, token } = await createUserWithDevice({ language: 'en' });
    const secondUser = await createTestUser(server, { language: 'it' });
    await enqueuePush(firstUser);

    await registerTestDevice(secondUser, token);
    await sendPush(secondUser);

    expect(getSentMessages(token)).toMatchObject([{ title: 'Partita' }]);
  });

  it('replaces the token of a session when it rotates', async () => {
    const { user, token: oldToken } = await createUserWithDevice();

    const newToken = await registerTestDevice(user);
    await sendPush(user);

    expect(countSentMessages(oldToken, newToken)).toEqual([0, 1]);
  });

  it('accepts concurrent registrations of one session', async () => {
    const user = await createTestUser(server);

    const responses = await Promise.all(
      Array.from({ length: 8 }, () =>
        user.api.put('/me/push-device', { gateway: 'fcm', token: randomUUID() }),
      ),
    );

    expect(responses.map((response) => response.status)).toEqual(Array(8).fill(204));
  });

  it.each([
    { gateway: 'apns', token: 'not hexadecimal, but long enough to pass' },
    { gateway: 'fcm', token: '' },
    { gateway: 'sms', token: 'ab'.repeat(32) },
  ])('rejects the $gateway token $token', async (device) => {
    const user = await createTestUser(server);

    expect((await user.api.put('/me/push-device', device)).data.code).toBe('VALIDATION_FAILED');
  });
});

describe('PUT /me/push-preferences', () => {
  it('changes only the given toggles', async () => {
    const user = await createTestUser(server);

    for (const changes of [{ invite: false, message: false }, { invite: true }, {}]) {
      await user.api.put('/me/push-preferences', changes);
    }

    expect((await user.api.get('/me/push-preferences')).data).toEqual({
      invite: true,
      tournament: true,
      message: false,
    });
  });
});

describe('pushChatMessage', () => {
  async function pushText(text: string, users) {
    const chatPush = {
      threadId: '1',
      threadName: 'Thursday five',
      senderName: 'Sara',
      route: '/chats/1',
      text,
    };
    await runInTransaction(server.context, (transaction) =>
      pushChatMessage(transaction, { ...chatPush, userIds: users.map((user) => user.id) }),
    );
    await runPushDeliveryJobs(server);
  }

  it('reaches each recipient once', async () => {
    const users = await createTestUsers(server, 20);
    const tokens = await Promise.all(users.map((user) => registerTestDevice(user)));

    await pushText('Who has the ball?', users);

    expect(countSentMessages(...tokens)).toEqual(Array(20).fill(1));
  });

  it.each([
    { name: 'an image without a caption', text: '', expectedBody: 'Sara: 📷 Photo' },
    {
      name: 'a long text without splitting a character',
      text: '🥅'.repeat(1000),
      expectedBody: `Sara: ${'🥅'.repeat(200)}…`,
    },
  ])('previews $name', async ({ text, expectedBody }) => {
    const { user, token } = await createUserWithDevice();

    await pushText(text, [user]);

    expect(getSentMessages(token)).toMatchObject([
      { kind: 'message', title: 'Thursday five', body: expectedBody },
    ]);
  });
});
