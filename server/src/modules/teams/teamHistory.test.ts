import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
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
