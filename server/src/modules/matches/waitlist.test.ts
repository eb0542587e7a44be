import { MAX_WAITLIST_LENGTH } from '@cinque/core';
import { createTestMatch, reloadMatch } from '@cinque/dev/testing/factories/matches';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { createTestUser, createTestUsers } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

describe('POST /matches/:id/waitlist', () => {
  it('queues users in order of arrival', async () => {
    const { match, players } = await createTestMatch(server, { capacity: 2, participantCount: 3 });
    const user = await createTestUser(server);

    const response = await user.api.post(`/matches/${match.id}/waitlist`);

    expect(response.data.waitlist).toMatchObject([{ id: players[1].id }, { id: user.id }]);
  });

  it('keeps the position of a user who already waits', async () => {
    const { match, players } = await createTestMatch(server, { capacity: 2, participantCount: 4 });

    const response = await players[1].api.post(`/matches/${match.id}/waitlist`);

    expect(response.data).toEqual(match);
  });

  it('gives a free spot at once', async () => {
    const { match } = await createTestMatch(server, { capacity: 2 });
    const user = await createTestUser(server);

    const response = await user.api.post(`/matches/${match.id}/waitlist`);

    expect(response.data).toMatchObject({ status: 'full', waitlist: [] });
  });

  it('rejects an entry beyond the maximum length', async () => {
    const { match } = await createTestMatch(server, {
      capacity: 2,
      participantCount: 2 + MAX_WAITLIST_LENGTH,
    });
    const user = await createTestUser(server);

    const response = await user.api.post(`/matches/${match.id}/waitlist`);

    expect(response).toMatchObject({ status: 409, data: { code: 'WAITLIST_FULL' } });
  });
});

describe('promotion', () => {
  it('gives the spot of a leaver to the first in line', async () => {
    const { match, host, players } = await createTestMatch(server, { capacity: 2, participantCount: 4 });

    const response = await players[0].api.delete(`/matches/${match.id}/participants/me`);

    expect(response.data).toMatchObject({
      participants: [{ user: { id: host.id } }, { user: { id: players[1].id }, side: 'B' }],
      waitlist: [{ id: players[2].id }],
    });
  });

  it('notifies the user who takes the spot of a removed player', async () => {
    const { match, host, players } = await createTestMatch(server, { capacity: 2, participantCount: 3 });

    await host.api.delete(`/matches/${match.id}/participants/${match.participants[1].id}`);

    expect(await listNotificationsOfType(server, players[1], 'match_promoted')).toHaveLength(1);
  });

  it('fills the spots of a raised capacity', async () => {
    const { match, host, players } = await createTestMatch(server, { capacity: 2, participantCount: 5 });

    const response = await host.api.put(`/matches/${match.id}`, {
      ...match,
      venueId: match.venue.id,
      capacity: 4,
    });

    expect(response.data).toMatchObject({ status: 'full', waitlist: [{ id: players[3].id }] });
  });

  it('neither overfills the match nor skips the queue under concurrent leaves and joins', async () => {
    const { match, host, players } = await createTestMatch(server, { capacity: 6, participantCount: 12 });
    const [leavers, waitingUsers] = [players.slice(0, 5), players.slice(5)];
    const joiningUsers = await createTestUsers(server, 5);
    const queuingUsers = await createTestUsers(server, 5);

    await Promise.all(
      leavers.flatMap((leaver, index) => [
        leaver.api.delete(`/matches/${match.id}/participants/me`),
        joiningUsers[index].api.post(`/matches/${match.id}/participants`),
        queuingUsers[index].api.post(`/matches/${match.id}/waitlist`),
      ]),
    );

    const { participants, waitlist } = await reloadMatch(server, match);
    expect(participants.map(({ user }) => user.id)).toEqual(
      [host, ...waitingUsers.slice(0, 5)].map(({ id }) => id),
    );
    expect(waitlist).toHaveLength(6);
    expect(waitlist[0].id).toBe(waitingUsers[5].id);
  });
});

describe('leaving the waitlist', () => {
  it('works after kick-off', async () => {
    const { match, players } = await createTestMatch(server, { capacity: 2, participantCount: 3 });
    server.clock.setTime(match.startsAt);

    const response = await players[1].api.delete(`/matches/${match.id}/participants/me`);

    expect(response.data.waitlist).toEqual([]);
  });

  it('can be forced by the host', async () => {
    const { match, host, players } = await createTestMatch(server, { capacity: 2, participantCount: 4 });

    const response = await host.api.delete(`/matches/${match.id}/waitlist/${players[1].id}`);

    expect(response.data.waitlist).toMatchObject([{ id: players[2].id }]);
  });
});
