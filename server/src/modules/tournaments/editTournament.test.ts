import type { TournamentSettings } from '@cinque/core';
import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestMedia } from '@cinque/dev/testing/factories/media';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { createTestTournament, type TestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { createTestVenue } from '@cinque/dev/testing/factories/venues';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { collectEvents, flushEvents, subscribeToRoom } from '@cinque/dev/testing/sockets';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

function sendChanges({ tournament, organizer }: TestTournament, changes: Partial<TournamentSettings>) {
  return organizer.api.put(`/tournaments/${tournament.id}`, {
    ...tournament,
    venueId: tournament.venue.id,
    ...changes,
  });
}

async function uploadRulebook({ tournament, organizer }: TestTournament) {
  const key = await createTestMedia(server, organizer, 'rulebook');
  await organizer.api.put(`/tournaments/${tournament.id}/rulebook`, { key, fileName: 'rules.pdf' });
  return key;
}

describe('PUT /tournaments/:id', () => {
  it('changes the format before the draw', async () => {
    const response = await sendChanges(await createTestTournament(server), { format: 'knockout' });

    expect(response).toMatchObject({ status: 200, data: { format: 'knockout' } });
  });

  it('rejects a change of format after the draw', async () => {
    const response = await sendChanges(await createDrawnTournament(server, { namedTeamCount: 4 }), {
      legCount: 2,
    });

    expect(response.data).toMatchObject({ code: 'SETTING_LOCKED_BY_DRAW', details: { field: 'legCount' } });
  });

  it('accepts unchanged dates that have passed', async () => {
    const created = await createTestTournament(server);
    server.clock.advanceBy({ days: 10 });

    const response = await sendChanges(created, { name: 'Coppa del Reno' });

    expect(response).toMatchObject({ status: 200, data: { name: 'Coppa del Reno' } });
  });

  it('rejects maxTeams below the approved count', async () => {
    const response = await sendChanges(await createTestTournament(server, { namedTeamCount: 4 }), {
      maxTeams: 3,
    });

    expect(response.data).toMatchObject({ code: 'MAX_TEAMS_BELOW_APPROVED', details: { approvedCount: 4 } });
  });

  it.each([
    ['sport', 'basketball'],
    ['isOfficial', true],
    ['teamSize', 3],
  ])('rejects changing %s to %s once a team is approved', async (field, value) => {
    const response = await sendChanges(await createTestTournament(server, { registeredTeamCount: 1 }), {
      [field]: value,
    });

    expect(response.data).toMatchObject({ code: 'SETTING_LOCKED_BY_TEAMS', details: { field } });
  });

  it('notifies players of a new venue', async () => {
    const created = await createTestTournament(server, { registeredTeamCount: 1 });

    await sendChanges(created, { venueId: (await createTestVenue(server)).id });

    expect(
      await listNotificationsOfType(server, created.registeredTeams[0].members[0], 'tournament_changed'),
    ).toHaveLength(1);
  });

  it('sends no further update to a stranger once the tournament is private', async () => {
    const created = await createTestTournament(server);
    const stranger = await createTestUser(server);
    const { socket } = await subscribeToRoom(server, stranger, {
      topic: 'tournament',
      id: created.tournament.id,
    });
    const events = collectEvents(socket, 'tournament.updated');

    await sendChanges(created, { visibility: 'private' });

    await flushEvents(server, stranger, socket);
    expect(events).toEqual([]);
  });
});

describe('/tournaments/:id/rulebook', () => {
  it.each([
    ['public', 200],
    ['private', 404],
  ] as const)(
    'answers a stranger who reads the rulebook of a %s tournament with %i',
    async (visibility, expectedStatus) => {
      const key = await uploadRulebook(await createTestTournament(server, { visibility }));
      const stranger = await createTestUser(server);

      expect((await stranger.api.get(`/media/${key}`)).status).toBe(expectedStatus);
    },
  );

  it('deletes the file that a new rulebook replaces', async () => {
    const created = await createTestTournament(server);
    const previousKey = await uploadRulebook(created);

    await uploadRulebook(created);

    expect((await created.organizer.api.get(`/media/${previousKey}`)).status).toBe(404);
  });

  it('adds a page count to the current rulebook', async () => {
    const created = await createTestTournament(server);
    const rulebook = { key: await uploadRulebook(created), fileName: 'rules.pdf', pageCount: 4 };

    const response = await created.organizer.api.put(
      `/tournaments/${created.tournament.id}/rulebook`,
      rulebook,
    );

    expect(response.data.rulebook).toEqual(rulebook);
  });

  it('removes the rulebook', async () => {
    const created = await createTestTournament(server);
    await uploadRulebook(created);

    const response = await created.organizer.api.delete(`/tournaments/${created.tournament.id}/rulebook`);

    expect(response).toMatchObject({ status: 200, data: { rulebook: null } });
  });
});
