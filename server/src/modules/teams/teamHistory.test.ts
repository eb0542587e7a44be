import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestRegistration, createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { expect, it } from 'vitest';

const server = await setUpTestServer();

/** Creates a private tournament in which one registered team has won, drawn and lost once. */
async function createPlayedTournament() {
  const { tournament, organizer, registeredTeams, playFixture } = await createDrawnTournament(server, {
    visibility: 'private',
    registeredTeamCount: 1,
    teamNames: ['Lupi', 'Orsi', 'Volpi'],
  });
  const { team, captain, members } = registeredTeams[0];
  await playFixture(team.name, 'Lupi', [2, 0]);
  await playFixture(team.name, 'Orsi', [1, 1]);
  await playFixture(team.name, 'Volpi', [0, 4]);
  await playFixture('Lupi', 'Orsi', [3, 0]);
  return { tournament, organizer, team, captain, members };
}

it("lists the outcomes of the team's own fixtures", async () => {
  const { team, captain } = await createPlayedTournament();

  const { data } = await captain.api.get(`/teams/${team.id}/history`);

  expect(data.outcomes.sort()).toEqual(['drawn', 'lost', 'won']);
});

it('hides a private tournament from a stranger', async () => {
  const { team } = await createPlayedTournament();
  const stranger = await createTestUser(server);

  expect((await stranger.api.get(`/teams/${team.id}/history`)).data).toEqual({
    undrawnRegistrations: [],
    tournaments: [],
    outcomes: [],
  });
});

it("keeps a deleted team's name in its tournament", async () => {
  const { tournament, organizer, team, captain, members } = await createPlayedTournament();

  for (const member of [...members, captain]) {
    await member.api.delete(`/teams/${team.id}/members/me`);
  }

  const { data } = await organizer.api.get(`/tournaments/${tournament.id}`);
  expect(data.teams[0]).toMatchObject({ name: team.name, playerIds: [] });
});

it('lists a pending registration for a member of its squad', async () => {
  const { tournament } = await createTestTournament(server);
  const { team, members, registrationId } = await createTestRegistration(server, tournament);

  const { data } = await members[0].api.get(`/teams/${team.id}/history`);

  expect(data.undrawnRegistrations).toMatchObject([
    { registrationId, status: 'pending', tournamentName: tournament.name },
  ]);
});

it('lists a refused registration for the captain', async () => {
  const { tournament, organizer } = await createTestTournament(server);
  const { team, captain, registrationId } = await createTestRegistration(server, tournament);
  await organizer.api.post(`/tournaments/${tournament.id}/registrations/${registrationId}/refusal`, {
    reason: 'No spots left',
  });

  const { data } = await captain.api.get(`/teams/${team.id}/history`);

  expect(data.undrawnRegistrations).toMatchObject([{ status: 'refused' }]);
});

it('hides a pending registration from a stranger', async () => {
  const { tournament } = await createTestTournament(server);
  const { team } = await createTestRegistration(server, tournament);
  const stranger = await createTestUser(server);

  const { data } = await stranger.api.get(`/teams/${team.id}/history`);

  expect(data.undrawnRegistrations).toEqual([]);
});

it.each([
  ['public', 1],
  ['private', 0],
])(
  'for a stranger, an approved registration in a %s tournament gives %i rows',
  async (visibility, rowCount) => {
    const { registeredTeams } = await createTestTournament(server, { visibility, registeredTeamCount: 1 });
    const stranger = await createTestUser(server);

    const { data } = await stranger.api.get(`/teams/${registeredTeams[0].team.id}/history`);

    expect(data.undrawnRegistrations).toHaveLength(rowCount);
  },
);
