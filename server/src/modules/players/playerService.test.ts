import { CITY_IDS } from '@cinque/dev/seed/demoCities';
import { buildResultRequest, createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestMatch, finishTestMatch } from '@cinque/dev/testing/factories/matches';
import { createFinishedTournament } from '@cinque/dev/testing/factories/mvp';
import { createFinishedMatch, createRatedUser } from '@cinque/dev/testing/factories/ratings';
import { createTestTeam } from '@cinque/dev/testing/factories/teams';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

import { closeDueVotes } from '../mvp/closeVotes';
import { requestToJoin } from '../teams/joinRequests';
import { updateUserRow } from '../users/userQueries';

const server = await setUpTestServer();

async function getProfile(player) {
  const viewer = await createTestUser(server);
  return (await viewer.api.get(`/players/${player.id}`)).data;
}

it('returns the public fields, without email or home city', async () => {
  const player = await createRatedUser(server, { starSum: 45, homeCityId: CITY_IDS.bologna });

  expect(await getProfile(player)).toEqual({
    id: player.id,
    displayName: player.displayName,
    photoKey: null,
    level: 3,
    sports: ['five_a_side'],
    reputation: 4,
    ratingCount: 10,
    matchCount: 0,
    winCount: 0,
    goalCount: 0,
    recentResults: [],
    teams: [],
    mvpAwards: [],
  });
});

it.each([
  ['deleted', { displayName: '' }],
  ['suspended', { suspendedAt: new Date() }],
])('has no profile for a %s account', async (_description, changes) => {
  const player = await createTestUser(server);
  await updateUserRow(server.database, player.id, changes);

  expect((await getProfile(player)).code).toBe('PLAYER_NOT_FOUND');
});

it('lists the five latest outcomes and counts all matches', async () => {
  const host = await createTestUser(server);
  for (const scoreA of [9, 9, 9, 0, 4, 9]) {
    await finishTestMatch(server, (await createTestMatch(server, { host })).match, { scoreA, scoreB: 4 });
  }

  const profile = await getProfile(host);

  expect(profile).toMatchObject({ matchCount: 6, winCount: 4 });
  expect(profile.recentResults.map(({ outcome }) => outcome)).toEqual(['won', 'drawn', 'lost', 'won', 'won']);
});

it('does not count a no-show', async () => {
  const { match, players } = await createTestMatch(server, { participantCount: 2 });
  await finishTestMatch(server, match, { noShowIds: [match.participants[1].id] });

  expect((await getProfile(players[0])).matchCount).toBe(0);
});

it('counts a win on penalties', async () => {
  const cup = await createDrawnTournament(server, { format: 'knockout', registeredTeamCount: 2 });
  const [loser, winner] = cup.registeredTeams;

  await cup.playFixture(winner.team.name, loser.team.name, [2, 2, 5, 4]);

  expect((await getProfile(winner.captain)).winCount).toBe(1);
});

it('lists memberships but not join requests', async () => {
  const { team, captain } = await createTestTeam(server);
  const { team: otherTeam } = await createTestTeam(server);
  await requestToJoin(server.context, { userId: captain.id, teamId: otherTeam.id });

  expect((await getProfile(captain)).teams).toMatchObject([{ id: team.id, shirtNumber: 1 }]);
});

describe.each([
  ['public', 1],
  ['private', 0],
])('a %s event adds %i', (visibility, expectedCount) => {
  it('to the results for a casual match', async () => {
    const { host } = await createFinishedMatch(server, { visibility });

    expect((await getProfile(host)).recentResults).toHaveLength(expectedCount);
  });

  it('to the matches for a fixture', async () => {
    const { players } = await createFinishedTournament(server, { visibility });

    expect((await getProfile(players[0])).matchCount).toBe(expectedCount);
  });

  it('to the goals for a scorer', async () => {
    const cup = await createDrawnTournament(server, {
      format: 'knockout',
      registeredTeamCount: 2,
      visibility,
    });
    const [fixture] = cup.fixtures;
    const { captain } = cup.registeredTeams[0];

    await cup.organizer.api.put(`/fixtures/${fixture.id}/result`, {
      ...buildResultRequest(fixture, [1, 0]),
      scorers: [{ userId: captain.id, side: 'A', goalCount: 1 }],
    });

    expect((await getProfile(captain)).goalCount).toBe(expectedCount);
  });

  it('to the awards for its MVP', async () => {
    const { players, castVote } = await createFinishedTournament(server, { visibility });
    await castVote(players[1], players[0]);
    server.clock.advanceBy({ hours: 72 });

    await closeDueVotes(server.context);

    expect((await getProfile(players[0])).mvpAwards).toHaveLength(expectedCount);
  });
});
