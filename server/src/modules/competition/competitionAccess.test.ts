import { buildResultRequest, createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { collectEvents, flushEvents, subscribeToRoom } from '@cinque/dev/testing/sockets';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

describe('unpublished standings', () => {
  it('are refused to a player over REST', async () => {
    const { tournament, registeredTeams } = await createDrawnTournament(server, {
      registeredTeamCount: 1,
      namedTeamCount: 1,
    });

    const response = await registeredTeams[0].captain.api.get(`/tournaments/${tournament.id}/standings`);

    expect(response).toMatchObject({ status: 403, data: { code: 'STANDINGS_NOT_PUBLISHED' } });
  });

  it('reach no socket but those of organizers', async () => {
    const { tournament, organizer, playFixtures } = await createDrawnTournament(server, {
      namedTeamCount: 2,
    });
    const room = { topic: 'standing', id: tournament.id } as const;
    const viewer = await createTestUser(server);
    const { socket, reply } = await subscribeToRoom(server, viewer, room);
    const viewerEvents = collectEvents(socket, 'standing.updated');
    const organizerEvents = collectEvents(
      (await subscribeToRoom(server, organizer, room)).socket,
      'standing.updated',
    );

    await playFixtures();
    await flushEvents(server, viewer, socket);

    await expect.poll(() => organizerEvents.at(-1)).toMatchObject({ groups: [{ settledCount: 1 }] });
    expect(reply).toMatchObject({ ok: false, error: { code: 'STANDINGS_NOT_PUBLISHED' } });
    expect(viewerEvents).toEqual([]);
  });

  it('stop reaching a removed co-organizer', async () => {
    const coOrganizer = await createTestUser(server);
    const { tournament, organizer, playFixtures } = await createDrawnTournament(server, {
      namedTeamCount: 2,
      coOrganizers: [coOrganizer],
    });
    const { socket } = await subscribeToRoom(server, coOrganizer, { topic: 'standing', id: tournament.id });
    await organizer.api.delete(`/tournaments/${tournament.id}/organizers/${coOrganizer.id}`);
    await flushEvents(server, coOrganizer, socket);
    const events = collectEvents(socket, 'standing.updated');

    await playFixtures();
    await flushEvents(server, coOrganizer, socket);

    expect(events).toEqual([]);
  });
});

describe('published standings', () => {
  it('follow each result on the socket of any viewer', async () => {
    const { tournament, organizer, getTeamId, playFixture } = await createDrawnTournament(server, {
      teamNames: [...'AB'],
    });
    await organizer.api.post(`/tournaments/${tournament.id}/standings/publication`);
    const { socket } = await subscribeToRoom(server, await createTestUser(server), {
      topic: 'standing',
      id: tournament.id,
    });
    const events = collectEvents(socket, 'standing.updated');

    await playFixture('B', 'A', [1, 0]);

    await expect
      .poll(() => events.at(-1)?.groups[0].rows[0])
      .toMatchObject({ teamId: getTeamId('B'), points: 3 });
  });
});

describe('a user outside the tournament', async () => {
  const user = await createTestUser(server);
  const hidden = await createDrawnTournament(server, {
    namedTeamCount: 2,
    visibility: 'private',
    isPublished: true,
  });
  const { tournament, fixtures } = await createDrawnTournament(server, { namedTeamCount: 2 });
  const teamIds = tournament.teams.map((team) => team.id);
  const data = {
    ...buildResultRequest(fixtures[0], [1, 0]),
    teamIds,
    teamId: teamIds[0],
    mode: 'void',
    replacement: { name: 'Other' },
  };

  it.each(['/tournaments/:id/schedule', '/tournaments/:id/standings', '/fixtures/:id'])(
    'gets 404 from %s if it is private',
    async (route) => {
      const id = route.startsWith('/fixtures') ? hidden.fixtures[0].id : hidden.tournament.id;

      expect((await user.api.get(route.replace(':id', id))).status).toBe(404);
    },
  );

  it('cannot subscribe to a private schedule', async () => {
    const { reply } = await subscribeToRoom(server, user, { topic: 'schedule', id: hidden.tournament.id });

    expect(reply).toMatchObject({ ok: false, status: 404 });
  });

  it.each([
    ['post', '/tournaments/:id/draw'],
    ['put', '/tournaments/:id/draw'],
    ['delete', '/tournaments/:id/draw'],
    ['post', '/tournaments/:id/withdrawals'],
    ['post', '/tournaments/:id/replacements'],
    ['post', '/tournaments/:id/standings/publication'],
    ['post', '/tournaments/:id/tie-decisions'],
    ['put', '/tournaments/:id/qualifiers'],
    ['put', '/fixtures/:id/result'],
  ])('cannot %s %s', async (method, route) => {
    const url = route.replace(':id', route.startsWith('/fixtures') ? fixtures[0].id : tournament.id);

    expect(await user.api.request({ method, url, data })).toMatchObject({
      status: 403,
      data: { code: 'NOT_ORGANIZER' },
    });
  });
});

it('refuses a result after the tournament is closed', async () => {
  const { tournament, organizer, fixtures } = await createDrawnTournament(server, { namedTeamCount: 2 });
  await organizer.api.post(`/tournaments/${tournament.id}/closure`, { shouldVoidUnplayed: true });

  const response = await organizer.api.put(
    `/fixtures/${fixtures[0].id}/result`,
    buildResultRequest(fixtures[0], [1, 0]),
  );

  expect(response.data.code).toBe('EVENT_CLOSED');
});
