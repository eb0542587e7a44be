import type { TournamentDetail } from '@cinque/core';
import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { createTestTeam, type TestTeam } from '@cinque/dev/testing/factories/teams';
import { createTestRegistration, createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

function sendRegistration(tournament: TournamentDetail, { captain, team }: TestTeam, playerIds?: string[]) {
  return captain.api.post(`/tournaments/${tournament.id}/registrations`, { teamId: team.id, playerIds });
}

describe('POST /tournaments/:id/registrations', () => {
  it('enters the whole active roster as a pending squad', async () => {
    const { tournament, organizer } = await createTestTournament(server);

    await sendRegistration(tournament, await createTestTeam(server, { memberCount: 3 }));

    expect((await organizer.api.get(`/tournaments/${tournament.id}/registrations`)).data).toMatchObject([
      { status: 'pending', squad: [{ shirtNumber: 1 }, { shirtNumber: 2 }, { shirtNumber: 3 }] },
    ]);
  });

  it('notifies the organizer once, although the request is repeated', async () => {
    const { tournament, organizer } = await createTestTournament(server);
    const testTeam = await createTestTeam(server, { memberCount: 2 });

    await Promise.all([sendRegistration(tournament, testTeam), sendRegistration(tournament, testTeam)]);

    expect(await listNotificationsOfType(server, organizer, 'registration_submitted')).toHaveLength(1);
  });

  it.each([
    [{ isDraft: true }, 'TOURNAMENT_NOT_FOUND'],
    [{ visibility: 'private' }, 'TOURNAMENT_NOT_FOUND'],
    [{ maxTeams: 2, namedTeamCount: 2 }, 'TOURNAMENT_FULL'],
    [{ teamSize: 3 }, 'SQUAD_TOO_SMALL'],
    [{ sport: 'basketball' }, 'TEAM_SPORT_MISMATCH'],
  ] as const)('rejects a five-a-side team of two for %o with %s', async (options, expectedCode) => {
    const { tournament } = await createTestTournament(server, options);

    const response = await sendRegistration(tournament, await createTestTeam(server, { memberCount: 2 }));

    expect(response.data.code).toBe(expectedCode);
  });

  it('rejects a registration after the deadline', async () => {
    const { tournament } = await createTestTournament(server);
    server.clock.setTime(tournament.registrationDeadline);

    const response = await sendRegistration(tournament, await createTestTeam(server, { memberCount: 2 }));

    expect(response).toMatchObject({ status: 409, data: { code: 'REGISTRATION_DEADLINE_PASSED' } });
  });

  it('rejects a member who is not the captain', async () => {
    const { tournament } = await createTestTournament(server);
    const testTeam = await createTestTeam(server, { memberCount: 2 });

    const response = await sendRegistration(tournament, { ...testTeam, captain: testTeam.members[0] });

    expect(response).toMatchObject({ status: 403, data: { code: 'NOT_TEAM_CAPTAIN' } });
  });

  it('names a player who is already in another squad', async () => {
    const { tournament } = await createTestTournament(server);
    const { members } = await createTestRegistration(server, tournament, { name: 'Borgo City' });

    const response = await sendRegistration(tournament, await createTestTeam(server, { members }));

    expect(response.data).toMatchObject({
      code: 'PLAYER_IN_OTHER_SQUAD',
      details: { playerName: members[0].displayName, teamName: 'Borgo City' },
    });
  });

  it('admits one of two concurrent squads that share a player', async () => {
    const { tournament } = await createTestTournament(server);
    const members = [await createTestUser(server)];
    const teams = [await createTestTeam(server, { members }), await createTestTeam(server, { members })];

    const responses = await Promise.all(teams.map((testTeam) => sendRegistration(tournament, testTeam)));

    expect(responses.map((response) => response.status).sort()).toEqual([201, 409]);
  });

  it.each([
    { isOfficial: false, expectedReply: { status: 201 } },
    { isOfficial: true, expectedReply: { status: 409, data: { code: 'SQUAD_TRIM_NOT_ALLOWED' } } },
  ])(
    'answers a trimmed squad with $expectedReply.status when isOfficial is $isOfficial',
    async ({ isOfficial, expectedReply }) => {
      const { tournament } = await createTestTournament(server, { isOfficial });
      const testTeam = await createTestTeam(server, { memberCount: 3 });

      const response = await sendRegistration(
        tournament,
        testTeam,
        testTeam.members.map((member) => member.id),
      );

      expect(response).toMatchObject(expectedReply);
    },
  );

  it('rejects a player who is not on the roster', async () => {
    const { tournament, organizer } = await createTestTournament(server);
    const testTeam = await createTestTeam(server);

    const response = await sendRegistration(tournament, testTeam, [testTeam.captain.id, organizer.id]);

    expect(response.data.code).toBe('SQUAD_PLAYER_NOT_ON_ROSTER');
  });

  it('counts a repeated player id once', async () => {
    const { tournament } = await createTestTournament(server);
    const testTeam = await createTestTeam(server);

    const response = await sendRegistration(tournament, testTeam, [testTeam.captain.id, testTeam.captain.id]);

    expect(response.data).toMatchObject({ code: 'SQUAD_TOO_SMALL', details: { playerCount: 1 } });
  });

  it('lets a refused team register again', async () => {
    const { tournament, organizer } = await createTestTournament(server);
    const registration = await createTestRegistration(server, tournament);
    const path = `/tournaments/${tournament.id}/registrations`;
    await organizer.api.post(`${path}/${registration.registrationId}/refusal`, {
      reason: 'Entry fee not paid',
    });

    await sendRegistration(tournament, registration);

    expect((await organizer.api.get(path)).data).toMatchObject([{ status: 'pending', refusalReason: null }]);
  });
});

describe('GET /tournaments/:id/registrations', () => {
  it("lists a squad in the order of its team's roster", async () => {
    const { tournament } = await createTestTournament(server);
    const { team, captain } = await createTestRegistration(server, tournament, { memberCount: 5 });

    const [{ squad }] = (await captain.api.get(`/tournaments/${tournament.id}/registrations`)).data;

    expect(squad).toEqual(team.members);
  });

  it('hides a pending registration from other users', async () => {
    const { tournament } = await createTestTournament(server, { teamNames: ['Borgo City'] });
    await createTestRegistration(server, tournament);
    const stranger = await createTestUser(server);

    expect((await stranger.api.get(`/tournaments/${tournament.id}/registrations`)).data).toMatchObject([
      { name: 'Borgo City' },
    ]);
  });
});

describe('DELETE /tournaments/:id/registrations/:registrationId', () => {
  it('lets the captain withdraw before the draw', async () => {
    const { tournament, organizer, registeredTeams } = await createTestTournament(server, {
      registeredTeamCount: 1,
    });
    const [{ captain, registrationId }] = registeredTeams;

    await captain.api.delete(`/tournaments/${tournament.id}/registrations/${registrationId}`);

    expect((await organizer.api.get(`/tournaments/${tournament.id}`)).data.teams).toEqual([]);
  });

  it('notifies a player with a route that they can still open', async () => {
    const { tournament } = await createTestTournament(server, { visibility: 'private' });
    const { team, captain, members, registrationId } = await createTestRegistration(server, tournament);

    await captain.api.delete(`/tournaments/${tournament.id}/registrations/${registrationId}`);

    expect(await listNotificationsOfType(server, members[0], 'registration_withdrawn')).toMatchObject([
      { route: `/teams/${team.id}` },
    ]);
  });

  it('rejects a player who is not the captain', async () => {
    const { tournament } = await createTestTournament(server);
    const { members, registrationId } = await createTestRegistration(server, tournament);

    const response = await members[0].api.delete(
      `/tournaments/${tournament.id}/registrations/${registrationId}`,
    );

    expect(response.data.code).toBe('NOT_TEAM_CAPTAIN');
  });

  it('rejects a drawn team', async () => {
    const { tournament, registeredTeams } = await createDrawnTournament(server, { registeredTeamCount: 2 });
    const [{ captain, registrationId }] = registeredTeams;

    const response = await captain.api.delete(
      `/tournaments/${tournament.id}/registrations/${registrationId}`,
    );

    expect(response.data.code).toBe('TOURNAMENT_STARTED');
  });
});
