import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestRegistration, createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { collectEvents, subscribeToRoom } from '@cinque/dev/testing/sockets';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

describe('POST /tournaments/:id/draw', () => {
  it('seeds the teams into groups and starts the tournament', async () => {
    const { tournament, organizer } = await createTestTournament(server, {
      namedTeamCount: 4,
      groupSize: 2,
      isDraft: true,
    });

    const response = await organizer.api.post(`/tournaments/${tournament.id}/draw`);

    expect(response.data).toMatchObject({
      status: 'running',
      teams: [...'ABBA'].map((groupLabel, index) => ({ seed: index + 1, groupLabel })),
    });
  });

  it('stores 4,032 fixtures for 64 teams and two legs', async () => {
    const { tournament, organizer } = await createTestTournament(server, { namedTeamCount: 64, legCount: 2 });

    await organizer.api.post(`/tournaments/${tournament.id}/draw`);

    expect((await organizer.api.get(`/tournaments/${tournament.id}/schedule`)).data.fixtures).toHaveLength(
      4032,
    );
  });

  it('leaves out a pending registration', async () => {
    const { tournament, organizer } = await createTestTournament(server, { namedTeamCount: 2 });
    await createTestRegistration(server, tournament);

    await organizer.api.post(`/tournaments/${tournament.id}/draw`);

    expect((await organizer.api.get(`/tournaments/${tournament.id}/schedule`)).data.fixtures).toHaveLength(1);
  });

  it('refuses a format that the entered teams cannot fill', async () => {
    const { tournament, organizer } = await createTestTournament(server, {
      format: 'knockout',
      hasThirdPlaceMatch: true,
      namedTeamCount: 3,
    });

    const response = await organizer.api.post(`/tournaments/${tournament.id}/draw`);

    expect(response).toMatchObject({ status: 409, data: { code: 'FORMAT_THIRD_PLACE_IMPOSSIBLE' } });
  });

  it('answers two concurrent requests with one draw', async () => {
    const { tournament, organizer } = await createTestTournament(server, { namedTeamCount: 8 });
    const path = `/tournaments/${tournament.id}/draw`;

    const [first, second] = await Promise.all([organizer.api.post(path), organizer.api.post(path)]);

    expect(second).toMatchObject({ status: 200, data: first.data });
  });

  it('emits the schedule to subscribers', async () => {
    const { tournament, organizer } = await createTestTournament(server, { namedTeamCount: 3 });
    const { socket } = await subscribeToRoom(server, organizer, { topic: 'schedule', id: tournament.id });
    const events = collectEvents(socket, 'schedule.updated');

    await organizer.api.post(`/tournaments/${tournament.id}/draw`);

    await expect.poll(() => events).toMatchObject([{ version: 1, fixtures: { length: 3 } }]);
  });
});

describe('PUT /tournaments/:id/draw', () => {
  it('gives the same fixtures to other teams', async () => {
    const { tournament, organizer, fixtures, getTeamId, listFixtures } = await createDrawnTournament(server, {
      format: 'knockout',
      teamNames: [...'ABC'],
    });

    await organizer.api.put(`/tournaments/${tournament.id}/draw`, { teamIds: [...'CBA'].map(getTeamId) });

    expect(await listFixtures()).toMatchObject([
      {
        id: fixtures[0].id,
        teamAId: getTeamId('B'),
        teamBId: getTeamId('A'),
        version: fixtures[0].version + 1,
      },
      { id: fixtures[1].id, teamAId: getTeamId('C'), teamBId: null },
    ]);
  });

  it.each(['AB', 'ABB', 'ABCA'])('refuses the order %s of teams A, B and C', async (order) => {
    const { tournament, organizer, getTeamId } = await createDrawnTournament(server, {
      teamNames: [...'ABC'],
    });

    const response = await organizer.api.put(`/tournaments/${tournament.id}/draw`, {
      teamIds: [...order].map(getTeamId),
    });

    expect(response).toMatchObject({ status: 409, data: { code: 'TEAM_LIST_OUTDATED' } });
  });
});

describe('DELETE /tournaments/:id/draw', () => {
  it('returns to registration without seeds', async () => {
    const { tournament, organizer } = await createDrawnTournament(server, { namedTeamCount: 2 });

    const response = await organizer.api.delete(`/tournaments/${tournament.id}/draw`);

    expect(response.data).toMatchObject({
      status: 'registration',
      teams: Array(2).fill({ seed: null, groupLabel: null }),
    });
  });

  it('leaves an empty schedule with a later version', async () => {
    const { tournament, organizer } = await createDrawnTournament(server, {
      format: 'knockout',
      namedTeamCount: 4,
    });
    const path = `/tournaments/${tournament.id}/schedule`;
    const { version } = (await organizer.api.get(path)).data;

    await organizer.api.delete(`/tournaments/${tournament.id}/draw`);

    expect((await organizer.api.get(path)).data).toMatchObject({ version: version + 1, fixtures: [] });
  });
});

it.each(['put', 'delete'])('refuses to %s the draw after the first result', async (method) => {
  const { tournament, organizer, getTeamId, playFixtures } = await createDrawnTournament(server, {
    teamNames: [...'ABC'],
  });
  await playFixtures(1);

  const response = await organizer.api.request({
    method,
    url: `/tournaments/${tournament.id}/draw`,
    data: { teamIds: [...'CBA'].map(getTeamId) },
  });

  expect(response).toMatchObject({ status: 409, data: { code: 'DRAW_LOCKED' } });
});
