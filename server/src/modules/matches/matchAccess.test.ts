import { randomUUID } from 'node:crypto';

import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { collectEvents, flushEvents, subscribeToRoom } from '@cinque/dev/testing/sockets';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

describe('host-only routes', async () => {
  const { match, host, players } = await createTestMatch(server, {
    visibility: 'private',
    participantCount: 2,
  });
  const { match: otherMatch, host: stranger } = await createTestMatch(server);
  const participantId = otherMatch.participants[0].id;

  const participantRequests = [
    { name: 'remove a player', method: 'delete', url: `/matches/${match.id}/participants/${participantId}` },
    { name: 'remove a waiting user', method: 'delete', url: `/matches/${match.id}/waitlist/${stranger.id}` },
    { name: 'hand over', method: 'put', url: `/matches/${match.id}/host`, data: { userId: stranger.id } },
    {
      name: 'set a side',
      method: 'put',
      url: `/matches/${match.id}/sides`,
      data: { assignments: [{ participantId, side: 'B' }] },
    },
    {
      name: 'set a payment',
      method: 'put',
      url: `/matches/${match.id}/payments/${participantId}`,
      data: { hasPaid: true },
    },
  ];
  const requests = [
    ...participantRequests,
    { name: 'edit', method: 'put', url: `/matches/${match.id}`, data: { ...match, venueId: match.venue.id } },
    {
      name: 'add a guest',
      method: 'post',
      url: `/matches/${match.id}/guests`,
      data: { name: 'Zio', idempotencyKey: randomUUID() },
    },
    { name: 'balance', method: 'post', url: `/matches/${match.id}/sides/balance` },
    { name: 'replace the code', method: 'post', url: `/matches/${match.id}/invite-code` },
    { name: 'set the cost', method: 'put', url: `/matches/${match.id}/cost`, data: { costCents: 7000 } },
    { name: 'read payments', method: 'get', url: `/matches/${match.id}/payments` },
    { name: 'repeat', method: 'put', url: `/matches/${match.id}/repeat`, data: { repeatsWeekly: true } },
    { name: 'skip', method: 'post', url: `/matches/${match.id}/skip` },
    { name: 'cancel', method: 'post', url: `/matches/${match.id}/cancellation` },
    {
      name: 'score',
      method: 'put',
      url: `/matches/${match.id}/score`,
      data: { scoreA: 1, scoreB: 0, noShowIds: [] },
    },
  ];

  it.each(requests)('refuses a participant: $name', async (request) => {
    expect(await players[0].api.request(request)).toMatchObject({ status: 403, data: { code: 'NOT_HOST' } });
  });

  it.each(requests)('hides the private match from a stranger: $name', async (request) => {
    expect(await stranger.api.request(request)).toMatchObject({
      status: 404,
      data: { code: 'MATCH_NOT_FOUND' },
    });
  });

  it.each(participantRequests)('rejects a participant of another match: $name', async (request) => {
    expect(await host.api.request(request)).toMatchObject({
      status: 404,
      data: { code: 'PARTICIPANT_NOT_FOUND' },
    });
  });
});

describe('the room of a match', () => {
  const ACCESS_LOST = { resetCount: 1, updateCount: 0, canResubscribe: false };

  /** Subscribes `user`, runs `sendWrite`, and reports its effect on the subscription. */
  async function observeSubscription(user, match, sendWrite) {
    const room = { topic: 'match', id: match.id } as const;
    const { socket } = await subscribeToRoom(server, user, room);
    const updates = collectEvents(socket, 'match.updated');
    const resets = collectEvents(socket, 'room.reset');

    await sendWrite();
    await flushEvents(server, user, socket);
    return {
      resetCount: resets.filter(({ id }) => id === match.id).length,
      updateCount: updates.length,
      canResubscribe: (await socket.emitWithAck('room.subscribe', room)).ok,
    };
  }

  it('drops a player who is removed from a private match', async () => {
    const { match, host, players } = await createTestMatch(server, {
      visibility: 'private',
      participantCount: 2,
    });

    const effect = await observeSubscription(players[0], match, () =>
      host.api.delete(`/matches/${match.id}/participants/${match.participants[1].id}`),
    );

    expect(effect).toEqual(ACCESS_LOST);
  });

  it('drops a visitor when the match becomes private', async () => {
    const { match, host } = await createTestMatch(server);

    const effect = await observeSubscription(await createTestUser(server), match, () =>
      host.api.put(`/matches/${match.id}`, { ...match, venueId: match.venue.id, visibility: 'private' }),
    );

    expect(effect).toEqual(ACCESS_LOST);
  });

  it('drops the holder of a replaced code', async () => {
    const { match, host } = await createTestMatch(server, { visibility: 'private' });
    const visitor = await createTestUser(server);
    await visitor.api.post('/invite-redemptions', match.invite);

    const effect = await observeSubscription(visitor, match, () =>
      host.api.post(`/matches/${match.id}/invite-code`),
    );

    expect(effect).toEqual(ACCESS_LOST);
  });

  it('readmits a waiting user after the code is replaced', async () => {
    const { match, host, players } = await createTestMatch(server, {
      visibility: 'private',
      capacity: 2,
      participantCount: 3,
    });

    const effect = await observeSubscription(players[1], match, () =>
      host.api.post(`/matches/${match.id}/invite-code`),
    );

    expect(effect).toMatchObject({ resetCount: 1, canResubscribe: true });
  });

  it('drops a leaver whose code was replaced', async () => {
    const { match, host, players } = await createTestMatch(server, {
      visibility: 'private',
      participantCount: 2,
    });
    await host.api.post(`/matches/${match.id}/invite-code`);

    const effect = await observeSubscription(players[0], match, () =>
      players[0].api.delete(`/matches/${match.id}/participants/me`),
    );

    expect(effect).toEqual(ACCESS_LOST);
  });

  it('drops a former host who does not play', async () => {
    const { match, host, players } = await createTestMatch(server, {
      visibility: 'private',
      participantCount: 2,
    });
    await host.api.delete(`/matches/${match.id}/participants/me`);

    const effect = await observeSubscription(host, match, () =>
      host.api.put(`/matches/${match.id}/host`, { userId: players[0].id }),
    );

    expect(effect).toEqual(ACCESS_LOST);
  });
});
