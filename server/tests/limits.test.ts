import { randomUUID } from 'node:crypto';

import { buildMatchRequest, createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestMedia, createTestPdf } from '@cinque/dev/testing/factories/media';
import { buildTeamRequest, createTestTeam } from '@cinque/dev/testing/factories/teams';
import { buildTournamentRequest } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser, generateEmail } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { connectSocket, waitForDisconnect } from '@cinque/dev/testing/sockets';
import { createApiClient } from '@cinque/dev/testing/testServer';
import { sql } from 'kysely';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { describe, expect, it, vi } from 'vitest';

import { CREATIONS_PER_USER, WRITES_PER_USER } from '../src/http/requestLimits';
import { idempotencyKeyCleanupJob } from '../src/modules/idempotency/idempotencyService';

const server = await setUpTestServer();

function runConcurrently<Result>(count: number, operation: () => Promise<Result>): Promise<Result[]> {
  return Promise.all(Array.from({ length: count }, operation));
}

function buildProxyOptions(clientAddress: string) {
  return { headers: { 'X-Forwarded-For': clientAddress } };
}

async function getInvitePageStatus(code: string, clientAddress: string): Promise<number> {
  return (await server.api.get(`/join/${code}`, buildProxyOptions(clientAddress))).status;
}

describe('100 players behind one address', () => {
  it('can all sign in', async () => {
    const options = buildProxyOptions('192.0.2.1');

    const statuses = await runConcurrently(100, async () => {
      const email = generateEmail();
      await server.api.post('/auth/email/start', { email }, options);
      const code = server.mailer.getLatestCode(email);
      return (await server.api.post('/auth/email/verify', { email, code }, options)).status;
    });

    expect(new Set(statuses)).toEqual(new Set([200]));
  });

  it('can all open an invite link', async () => {
    const { match } = await createTestMatch(server);

    const statuses = await runConcurrently(100, () => getInvitePageStatus(match.invite.code, '192.0.2.2'));

    expect(new Set(statuses)).toEqual(new Set([200]));
  });
});

describe('after too many guesses on the invite page', () => {
  it.each([
    ['the same address', '192.0.2.3', '192.0.2.3', 429],
    ['an address that the client prepended', '192.0.2.4', '198.51.100.1, 192.0.2.4', 429],
    ['the same IPv6 prefix', '2001:db8::1', '2001:db8:0:0:a:b:c:d', 429],
    ['another IPv6 prefix', '2001:db8:0:1::1', '2001:db8:0:2::1', 200],
  ])('a valid code from %s (%s, then %s) gets status %i', async (_case, guessingAddress, address, status) => {
    const { match } = await createTestMatch(server);

    await runConcurrently(61, () => getInvitePageStatus('AAAAAA', guessingAddress));

    expect(await getInvitePageStatus(match.invite.code, address)).toBe(status);
  });
});

describe('the limit on all requests', () => {
  /** Sends one request, and raises the counter that it used to `requestCount`, because thousands would take seconds. */
  async function simulateRequests(requestCount: number, sendRequest: () => Promise<unknown>) {
    const consume = vi.spyOn(RateLimiterMemory.prototype, 'consume');
    await sendRequest();
    const [limiter] = consume.mock.contexts;
    const [[subject]] = consume.mock.calls;
    consume.mockRestore();
    await limiter.penalty(subject, requestCount - 1);
  }

  it("refuses a user's 3,001st read in a minute", async () => {
    const { api } = await createTestUser(server);
    await simulateRequests(2999, () => api.get('/me'));

    expect((await api.get('/home')).status).toBe(200);
    expect(await api.get('/home')).toMatchObject({ status: 429, data: { code: 'RATE_LIMITED' } });
  });

  it("refuses an address's 12,001st signed-out read in a minute", async () => {
    const sendRequest = () => server.api.get('/privacy', buildProxyOptions('192.0.2.10'));
    await simulateRequests(11_999, sendRequest);

    expect((await sendRequest()).status).toBe(200);
    expect((await sendRequest()).status).toBe(429);
  });

  it('counts a request with an unknown token against its address', async () => {
    const options = buildProxyOptions('192.0.2.11');
    await simulateRequests(12_000, () => server.api.get('/privacy', options));

    expect((await createApiClient(server.url, 'unknown').get('/privacy', options)).status).toBe(429);
  });

  it('serves a signed-in user at an address that is past its limit', async () => {
    const { api } = await createTestUser(server);
    const options = buildProxyOptions('192.0.2.12');
    await simulateRequests(12_000, () => server.api.get('/privacy', options));

    expect((await api.get('/home', options)).status).toBe(200);
  });
});

describe('one account', () => {
  it('receives at most 30 sign-in mails a day', async () => {
    const email = generateEmail();

    for (let hour = 0; hour < 4; hour++) {
      await runConcurrently(10, () => server.api.post('/auth/email/start', { email }));
      await sql`UPDATE rate_limits SET expire = expire - 3600000`.execute(server.database);
    }

    expect(server.mailer.sentMails.filter((mail) => mail.to === email)).toHaveLength(30);
  });

  it.each([
    ['/matches', () => buildMatchRequest(server)],
    ['/teams', () => buildTeamRequest()],
    ['/tournaments', () => buildTournamentRequest(server)],
  ])('is refused POST %s past the creation limit', async (path, buildRequest) => {
    const user = await createTestUser(server);
    await server.context.rateLimiter.countAction(CREATIONS_PER_USER, user.id, 99);

    expect((await user.api.post(path, await buildRequest())).status).toBe(201);
    expect((await user.api.post(path, await buildRequest())).status).toBe(429);
  });

  it('can only read and sign out past the write limit', async () => {
    const user = await createTestUser(server);
    await server.context.rateLimiter.countAction(WRITES_PER_USER, user.id, 5000);

    expect((await user.api.put('/me/calendar-feed')).status).toBe(429);
    expect((await user.api.get('/home')).status).toBe(200);
    expect((await user.api.delete('/auth/session')).status).toBe(204);
  });

  it('cannot exceed its storage quota with concurrent uploads', async () => {
    const user = await createTestUser(server);
    const pdf = await createTestPdf();
    const key = await createTestMedia(server, user, 'rulebook');
    await server.database
      .updateTable('mediaFiles')
      .set({ byteCount: 2e9 - pdf.length })
      .where('key', '=', key)
      .execute();

    const uploads = await Promise.allSettled(
      [1, 2].map(() => createTestMedia(server, user, 'rulebook', pdf)),
    );

    expect(uploads.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { status: 413, code: 'STORAGE_QUOTA_EXCEEDED' } },
    ]);
  });

  it.each([
    [29, 1],
    [31, 0],
  ])('has, %i days after a create, %i stored idempotency keys', async (days, expectedCount) => {
    const { captain } = await createTestTeam(server);
    server.clock.advanceBy({ days });

    await idempotencyKeyCleanupJob.run(server.context);

    const keys = server.database.selectFrom('idempotencyKeys').selectAll().where('userId', '=', captain.id);
    expect(await keys.execute()).toHaveLength(expectedCount);
  });
});

describe('a socket', () => {
  it('is refused when its user has 50', async () => {
    const user = await createTestUser(server);
    await runConcurrently(50, () => connectSocket(server, user));

    await expect(connectSocket(server, user)).rejects.toMatchObject({ data: { code: 'RATE_LIMITED' } });
  });

  it('is refused its 101st subscription', async () => {
    const captain = await createTestUser(server);
    const teams = await runConcurrently(101, () => createTestTeam(server, { captain }));
    const socket = await connectSocket(server, captain);

    const replies = await Promise.all(
      teams.map(({ team }) => socket.emitWithAck('room.subscribe', { topic: 'team', id: team.id })),
    );

    expect(replies.filter((reply) => !reply.ok)).toMatchObject([{ status: 429 }]);
  });

  it('is disconnected at its 1,201st event in a minute', async () => {
    const socket = await connectSocket(server, await createTestUser(server));
    const sendEvent = () => socket.emitWithAck('room.unsubscribe', { topic: 'team', id: randomUUID() });
    await runConcurrently(1200, sendEvent);

    await expect(sendEvent()).rejects.toThrow('disconnected');
  });

  it('is disconnected by a message of more than 32,000 bytes', async () => {
    const socket = await connectSocket(server, await createTestUser(server));

    socket.emit('room.subscribe', { topic: 'team', id: 'a'.repeat(32_000) }, () => undefined);

    expect(await waitForDisconnect(socket)).toBe('transport close');
  });
});
