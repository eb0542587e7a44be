import type { TournamentDetail } from '@cinque/core';
import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestDocuments } from '@cinque/dev/testing/factories/documents';
import type { TestTeam } from '@cinque/dev/testing/factories/teams';
import {
  createTestRegistration,
  createTestTournament,
  type TestRegistration,
} from '@cinque/dev/testing/factories/tournaments';
import { createTestUser, type TestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { collectEvents, flushEvents, subscribeToRoom } from '@cinque/dev/testing/sockets';
import { describe, expect, it } from 'vitest';

import { getTournamentDetail } from './tournamentDetail';

const server = await setUpTestServer();

async function listTeams(tournament: TournamentDetail) {
  return (await getTournamentDetail(server.context, tournament.id)).teams;
}

async function addToRoster({ team, captain }: TestTeam, user: TestUser) {
  await user.api.post(`/teams/${team.id}/join-requests`);
  await captain.api.post(`/teams/${team.id}/join-requests/${user.id}/acceptance`, { role: 'forward' });
}

function sendSquad(
  tournament: TournamentDetail,
  { captain, registrationId }: TestRegistration,
  players: TestUser[],
) {
  const playerIds = players.map((player) => player.id);
  return captain.api.put(`/tournaments/${tournament.id}/registrations/${registrationId}/squad`, {
    playerIds,
  });
}

describe('a change to a registered team', () => {
  it('removes a player who leaves from the squad', async () => {
    const { tournament, registeredTeams } = await createTestTournament(server, { registeredTeamCount: 1 });
    const [{ team, captain, members }] = registeredTeams;

    await members[0].api.delete(`/teams/${team.id}/members/me`);

    expect(await listTeams(tournament)).toMatchObject([{ playerIds: [captain.id] }]);
  });

  it('sends no further update of a private tournament to a player who leaves', async () => {
    const { tournament, registeredTeams } = await createTestTournament(server, {
      visibility: 'private',
      registeredTeamCount: 1,
    });
    const [{ team, members }] = registeredTeams;
    const { socket } = await subscribeToRoom(server, members[0], { topic: 'tournament', id: tournament.id });
    await flushEvents(server, members[0], socket);
    const events = collectEvents(socket, 'tournament.updated');

    await members[0].api.delete(`/teams/${team.id}/members/me`);

    await flushEvents(server, members[0], socket);
    expect(events).toEqual([]);
  });

  it('keeps the squad of a finished tournament', async () => {
    const { tournament, organizer, registeredTeams } = await createDrawnTournament(server, {
      registeredTeamCount: 1,
      namedTeamCount: 1,
    });
    const [{ team, members }] = registeredTeams;
    await organizer.api.post(`/tournaments/${tournament.id}/closure`, { shouldVoidUnplayed: true });

    await members[0].api.delete(`/teams/${team.id}/members/me`);

    expect((await listTeams(tournament))[0].playerIds).toContain(members[0].id);
  });

  it('copies a new name', async () => {
    const { tournament, registeredTeams } = await createTestTournament(server, { registeredTeamCount: 1 });
    const [{ team, captain }] = registeredTeams;

    await captain.api.put(`/teams/${team.id}`, { ...team, name: 'Nuova Pratello' });

    expect(await listTeams(tournament)).toMatchObject([{ name: 'Nuova Pratello' }]);
  });

  it('frees the spot of a team that is deleted before the draw', async () => {
    const { tournament, registeredTeams } = await createTestTournament(server, {
      registeredTeamCount: 1,
      teamSize: 1,
    });
    const [{ team, captain }] = registeredTeams;

    await captain.api.delete(`/teams/${team.id}/members/me`);

    expect(await listTeams(tournament)).toEqual([]);
  });

  it('keeps the name and colours of a team that is deleted after the draw', async () => {
    const { tournament, registeredTeams } = await createDrawnTournament(server, {
      registeredTeamCount: 2,
      teamSize: 1,
    });
    const [{ team, captain }] = registeredTeams;

    await captain.api.delete(`/teams/${team.id}/members/me`);

    expect((await listTeams(tournament))[0]).toMatchObject({
      teamId: null,
      name: team.name,
      primaryColor: team.primaryColor,
    });
  });

  it('makes an official approval check a player who joined after the registration', async () => {
    const { tournament, organizer } = await createTestTournament(server, { isOfficial: true, teamSize: 1 });
    const registration = await createTestRegistration(server, tournament);
    await createTestDocuments(server, registration.captain);
    await addToRoster(registration, await createTestUser(server, { displayName: 'Paolo Greco' }));

    const response = await organizer.api.post(
      `/tournaments/${tournament.id}/registrations/${registration.registrationId}/approval`,
    );

    expect(response.data.details).toEqual({ playerNames: 'Paolo Greco' });
  });
});

describe('PUT /tournaments/:id/registrations/:registrationId/squad', () => {
  it('swaps a player after the draw', async () => {
    const { tournament, registeredTeams } = await createDrawnTournament(server, {
      registeredTeamCount: 1,
      namedTeamCount: 1,
    });
    const [registration] = registeredTeams;
    const newPlayer = await createTestUser(server);
    await addToRoster(registration, newPlayer);

    const response = await sendSquad(tournament, registration, [registration.captain, newPlayer]);

    expect(response.data.teams[0].playerIds).toEqual([registration.captain.id, newPlayer.id].sort());
  });

  it('rejects an added player who is in another squad', async () => {
    const { tournament, registeredTeams } = await createTestTournament(server, { registeredTeamCount: 2 });
    const [registration, opponent] = registeredTeams;
    await addToRoster(registration, opponent.captain);

    const response = await sendSquad(tournament, registration, [registration.captain, opponent.captain]);

    expect(response.data.code).toBe('PLAYER_IN_OTHER_SQUAD');
  });

  it('rejects a player without documents in an approved official squad', async () => {
    const { tournament, registeredTeams } = await createTestTournament(server, {
      isOfficial: true,
      teamSize: 1,
      registeredTeamCount: 1,
    });
    const [registration] = registeredTeams;
    const newPlayer = await createTestUser(server);
    await addToRoster(registration, newPlayer);

    const response = await sendSquad(tournament, registration, [registration.captain, newPlayer]);

    expect(response.data).toMatchObject({
      code: 'ADDED_PLAYER_DOCUMENTS_MISSING',
      details: { playerNames: newPlayer.displayName },
    });
  });

  it('rejects leaving a player out of an official squad', async () => {
    const { tournament } = await createTestTournament(server, { isOfficial: true });
    const registration = await createTestRegistration(server, tournament, { memberCount: 3 });

    const response = await sendSquad(tournament, registration, registration.members);

    expect(response.data.code).toBe('SQUAD_TRIM_NOT_ALLOWED');
  });

  it('rejects an empty squad', async () => {
    const { tournament, registeredTeams } = await createTestTournament(server, { registeredTeamCount: 1 });

    expect((await sendSquad(tournament, registeredTeams[0], [])).data.code).toBe('SQUAD_TOO_SMALL');
  });

  it('rejects an organizer who is not the captain', async () => {
    const { tournament, organizer, registeredTeams } = await createTestTournament(server, {
      registeredTeamCount: 1,
    });
    const [registration] = registeredTeams;

    const response = await sendSquad(
      tournament,
      { ...registration, captain: organizer },
      registration.members,
    );

    expect(response.data.code).toBe('NOT_TEAM_CAPTAIN');
  });
});
