import { getMatchEnd } from '@cinque/core';
import { createTestMatch, listSystemEvents } from '@cinque/dev/testing/factories/matches';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { createTestVenue } from '@cinque/dev/testing/factories/venues';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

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
