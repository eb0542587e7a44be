import { getMatchEnd } from '@cinque/core';
import {
  buildMatchRequest,
  createTestMatch,
  finishTestMatch,
  listSystemEvents,
} from '@cinque/dev/testing/factories/matches';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { createTestVenue } from '@cinque/dev/testing/factories/venues';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

describe('POST /matches', () => {
  it('creates an open match in which the host plays', async () => {
    const host = await createTestUser(server);

    const response = await host.api.post('/matches', await buildMatchRequest(server));

    expect(response.data).toMatchObject({
      status: 'open',
      host: { id: host.id },
      participants: [{ user: { id: host.id } }],
    });
  });

  it('creates one match for concurrent requests with the same idempotency key', async () => {
    const host = await createTestUser(server);
    const request = await buildMatchRequest(server);

    const [first, second] = await Promise.all([
      host.api.post('/matches', request),
      host.api.post('/matches', request),
    ]);

    expect(second).toMatchObject({ status: 201, data: { id: first.data.id } });
  });

  it('rejects a start in the past', async () => {
    const host = await createTestUser(server);

    const response = await host.api.post(
      '/matches',
      await buildMatchRequest(server, { startsAt: '2020-01-01T20:00:00Z' }),
    );

    expect(response).toMatchObject({ status: 400, data: { code: 'START_IN_PAST' } });
  });
});

describe('GET /matches/:id', () => {
  it('hides a private match from a user who knows only its id', async () => {
    const { match } = await createTestMatch(server, { visibility: 'private' });
    const stranger = await createTestUser(server);

    const response = await stranger.api.get(`/matches/${match.id}`);

    expect(response).toMatchObject({ status: 404, data: { code: 'MATCH_NOT_FOUND' } });
  });
});

describe('Play again', () => {
  it('invites the players of the previous match', async () => {
    const { match, host, players } = await createTestMatch(server, { participantCount: 2 });
    await finishTestMatch(server, match);

    await players[0].api.post('/matches', await buildMatchRequest(server, { previousMatchId: match.id }));

    expect(await listNotificationsOfType(server, host, 'match_invited')).toHaveLength(1);
  });

  it('refuses a user who neither hosted nor played in it', async () => {
    const { match } = await createTestMatch(server);
    const stranger = await createTestUser(server);

    const response = await stranger.api.post(
      '/matches',
      await buildMatchRequest(server, { previousMatchId: match.id }),
    );

    expect(response).toMatchObject({ status: 403, data: { code: 'FORBIDDEN' } });
  });
});

describe('PUT /matches/:id', () => {
  function sendEdit(host, match, changes) {
    return host.api.put(`/matches/${match.id}`, { ...match, venueId: match.venue.id, ...changes });
  }

  it('notifies players and waiting users of a new time', async () => {
    const { match, host, players } = await createTestMatch(server, { capacity: 2, participantCount: 3 });

    await sendEdit(host, match, { startsAt: addHours(match.startsAt, 1) });

    for (const player of players) {
      expect(await listNotificationsOfType(server, player, 'match_changed')).toHaveLength(1);
    }
  });

  it('notifies nobody of a new title', async () => {
    const { match, host, players } = await createTestMatch(server, { participantCount: 2 });

    const response = await sendEdit(host, match, { title: 'Derby' });

    expect(response.data.title).toBe('Derby');
    expect(await listNotificationsOfType(server, players[0], 'match_changed')).toEqual([]);
  });

  it('reports a new time and venue in the chat', async () => {
    const { match, host } = await createTestMatch(server);
    const venue = await createTestVenue(server, { name: 'Campo Nuovo' });
    const startsAt = addHours(match.startsAt, 1).toISOString();

    await sendEdit(host, match, { startsAt, venueId: venue.id });

    expect(await listSystemEvents(host, match)).toEqual([
      { type: 'timeChanged', startsAt, timeZone: 'Europe/Rome' },
      { type: 'venueChanged', venueName: 'Campo Nuovo' },
    ]);
  });

  it('rejects a capacity below the participant count', async () => {
    const { match, host } = await createTestMatch(server, { participantCount: 3 });

    const response = await sendEdit(host, match, { capacity: 2 });

    expect(response.data).toMatchObject({
      code: 'CAPACITY_BELOW_PLAYER_COUNT',
      details: { field: 'capacity', playerCount: 3 },
    });
  });

  it('rejects a move into the past', async () => {
    const { match, host } = await createTestMatch(server);

    const response = await sendEdit(host, match, { startsAt: '2020-01-01T20:00:00Z' });

    expect(response.data.code).toBe('START_IN_PAST');
  });

  it('accepts an unchanged start after kick-off', async () => {
    const { match, host } = await createTestMatch(server);
    server.clock.setTime(addMinutes(match.startsAt, 5));

    const response = await sendEdit(host, match, { capacity: 11 });

    expect(response.data.capacity).toBe(11);
  });

  it('rejects an edit after the scheduled end', async () => {
    const { match, host } = await createTestMatch(server);
    server.clock.setTime(getMatchEnd(match));

    const response = await sendEdit(host, match, { capacity: 11 });

    expect(response.data.code).toBe('MATCH_ENDED');
  });
});

describe('POST /matches/:id/invite-code', () => {
  it('retires the previous code', async () => {
    const { match, host } = await createTestMatch(server);

    await host.api.post(`/matches/${match.id}/invite-code`);

    expect((await host.api.post('/invite-redemptions', match.invite)).data.code).toBe('INVITE_CODE_REPLACED');
  });

  it('returns a code that opens the match', async () => {
    const { match, host } = await createTestMatch(server);

    const { invite } = (await host.api.post(`/matches/${match.id}/invite-code`)).data;

    expect((await host.api.post('/invite-redemptions', invite)).data.targetId).toBe(match.id);
  });
});

describe('PUT /matches/:id/host', () => {
  it('changes the host and keeps the participants', async () => {
    const { match, host, players } = await createTestMatch(server, { participantCount: 2 });

    const response = await host.api.put(`/matches/${match.id}/host`, { userId: players[0].id });

    expect(response.data).toMatchObject({ host: { id: players[0].id }, participants: match.participants });
  });

  it('notifies the new host', async () => {
    const { match, host, players } = await createTestMatch(server, { participantCount: 2 });

    await host.api.put(`/matches/${match.id}/host`, { userId: players[0].id });

    expect(await listNotificationsOfType(server, players[0], 'match_host_assigned')).toHaveLength(1);
  });
});
