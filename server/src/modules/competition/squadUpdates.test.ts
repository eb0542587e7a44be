import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

async function countNotifications(user, type) {
  return (await listNotificationsOfType(server, user, type)).length;
}

describe('notifications in a knockout where seed 2 beats seed 3 to meet seed 1', async () => {
  const { registeredTeams, playFixtures } = await createDrawnTournament(server, {
    format: 'knockout',
    registeredTeamCount: 3,
  });
  await playFixtures(1);

  it.each([
    { type: 'result_entered', expectedCounts: [0, 1, 1] },
    { type: 'fixture_paired', expectedCounts: [1, 1, 0] },
  ])('sends $type to the two squads only', async ({ type, expectedCounts }) => {
    const counts = await Promise.all(registeredTeams.map(({ captain }) => countNotifications(captain, type)));

    expect(counts).toEqual(expectedCounts);
  });
});

it('notifies only the squads that a reordered draw moves', async () => {
  const { tournament, organizer, registeredTeams } = await createDrawnTournament(server, {
    registeredTeamCount: 3,
  });
  const [firstId, secondId, thirdId] = registeredTeams.map((team) => team.registrationId);
  const listCounts = () =>
    Promise.all(registeredTeams.map(({ captain }) => countNotifications(captain, 'fixtures_drawn')));
  const countsBefore = await listCounts();

  await organizer.api.put(`/tournaments/${tournament.id}/draw`, { teamIds: [firstId, thirdId, secondId] });

  expect((await listCounts()).map((count, index) => count - countsBefore[index])).toEqual([0, 1, 1]);
});

it('notifies the squad of a replaced team', async () => {
  const { tournament, organizer, registeredTeams } = await createDrawnTournament(server, {
    registeredTeamCount: 1,
    namedTeamCount: 1,
  });
  const [{ registrationId, captain }] = registeredTeams;

  await organizer.api.post(`/tournaments/${tournament.id}/replacements`, {
    teamId: registrationId,
    replacement: { name: 'Reserves' },
  });

  expect(await countNotifications(captain, 'registration_withdrawn')).toBe(1);
});

describe('GET /home', () => {
  it("lists the unplayed fixtures of the caller's team", async () => {
    const { registeredTeams, getFixture, playFixture } = await createDrawnTournament(server, {
      registeredTeamCount: 1,
      teamNames: [...'BC'],
    });
    const [{ captain, team }] = registeredTeams;
    await playFixture(team.name, 'B', [1, 0]);

    const { upcomingFixtures } = (await captain.api.get('/home')).data;

    expect(upcomingFixtures).toMatchObject([
      { id: (await getFixture(team.name, 'C')).id, tournamentName: 'Coppa dei Portici' },
    ]);
  });

  it('lists a knockout fixture whose opponent is not known', async () => {
    const { registeredTeams } = await createDrawnTournament(server, {
      format: 'knockout',
      registeredTeamCount: 1,
      namedTeamCount: 2,
    });
    const [{ captain, team }] = registeredTeams;

    const { upcomingFixtures } = (await captain.api.get('/home')).data;

    expect(upcomingFixtures).toMatchObject([{ teamAName: team.name, teamBName: null }]);
  });
});
