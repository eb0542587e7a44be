import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createScheduledTournament } from '@cinque/dev/testing/factories/timetables';
import { createTestUser } from '@cinque/dev/testing/factories/users';

import { getText, openTab, pressButton } from '../support/actions';
import { captureWhenVisible, LONG_TEAM_NAMES } from '../support/competition';
import { test } from '../support/fixtures';
import { getTableRows } from '../support/results';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';

function selectRound(page, name: string) {
  return page.getByRole('group', { name: 'Round' }).getByText(name, { exact: true }).click();
}

test('a player follows the group stage', async ({ server, openPhone }) => {
  const { tournament, registeredTeams, playFixtures } = await createScheduledTournament(server, {
    format: 'mixed',
    hasThirdPlaceMatch: true,
    registeredTeamCount: 1,
    namedTeamCount: 7,
    isPublished: true,
  });
  await playFixtures(8);
  const { page } = await openPhone({ user: registeredTeams[0].captain });
  await captureWhenVisible(page, '2nd in Group A · 6 points', 'competition/home');
  await pressButton(page, / v Real Pratello/);
  await captureWhenVisible(page, 'Round 3 · Group A', 'competition/fixture-pending');
  await pressButton(page, /Full schedule/);
  await captureWhenVisible(page, 'FT', 'competition/schedule');
  await getText(page, 'My team').click();
  await captureWhenVisible(page, 'FT', 'competition/schedule-my-team');
  await openTab(page, 'Standings');
  await captureWhenVisible(page, 'Group B', 'competition/standings');
  await getTableRows(page, 'Group A').first().click();
  await captureWhenVisible(page, 'Goals for', 'competition/standings-row');
  await openTab(page, 'Bracket');
  await captureWhenVisible(page, 'Winner SF2', 'competition/bracket-open');
  await page.goto(`/tournaments/${tournament.id}?tab=schedule`);
  await getText(page, 'My team').waitFor();
  await captureLoadingAndError(page, 'competition/schedule', '**/api/tournaments/*/schedule');
});

test('a spectator follows a knockout', async ({ server, openPhone }) => {
  const { tournament, playFixture } = await createScheduledTournament(server, {
    format: 'knockout',
    hasThirdPlaceMatch: true,
    namedTeamCount: 6,
  });
  await playFixture('Sporting Murri', 'Virtus Reno', [3, 1]);
  const { page } = await openPhone({
    user: await createTestUser(server),
    path: `/tournaments/${tournament.id}?tab=bracket`,
  });
  await captureWhenVisible(page, 'Bye · seed 1', 'competition/bracket-byes');
  await playFixture('Dinamo Barca', 'Olimpia Savena', [0, 2]);
  await playFixture('Real Pratello', 'Sporting Murri', [2, 2, 4, 3]);
  await selectRound(page, 'Semi-finals');
  await captureWhenVisible(page, 'SF1 · 4–3 on penalties', 'competition/bracket');

  await playFixture('Atletico Navile', 'Olimpia Savena', [1, 3]);
  await playFixture('Real Pratello', 'Olimpia Savena', [4, 2]);
  await selectRound(page, 'Final');
  await captureWhenVisible(page, 'Winner', 'competition/bracket-final');
  await pressButton(page, /^Full time Semi-final 1/);
  await captureWhenVisible(page, '4–3 on penalties', 'competition/fixture-played');
});

test('a fixture whose draw is undone', async ({ server, openPhone }) => {
  const { tournament, organizer, fixtures } = await createDrawnTournament(server, { namedTeamCount: 2 });
  const { page } = await openPhone({
    user: await createTestUser(server),
    path: `/fixtures/${fixtures[0].id}`,
  });
  await getText(page, 'Kick-off to be set').waitFor();
  await captureLoadingAndError(page, 'competition/fixture', '**/api/fixtures/*');

  await page.unroute('**/api/fixtures/*');
  await organizer.api.delete(`/tournaments/${tournament.id}/draw`);
  await page.reload();
  await captureWhenVisible(page, 'This match is no longer on the schedule.', 'competition/fixture-not-found');
});

test('an organizer decides a tie and confirms the qualifiers', async ({ server, openPhone }) => {
  const { tournament, organizer, playFixture, playFixtures } = await createScheduledTournament(server, {
    format: 'mixed',
    namedTeamCount: 12,
  });
  const [last, ...tiedNames] = tournament.teams
    .filter((team) => team.groupLabel === 'A')
    .map((team) => team.name)
    .reverse();
  for (const [index, name] of tiedNames.entries()) {
    await playFixture(name, tiedNames.at(index - 1), [1, 0]);
    await playFixture(name, last, [2, 0]);
  }
  await playFixtures();
  const path = `/tournaments/${tournament.id}?tab=standings`;
  const viewer = await openPhone({ user: await createTestUser(server), path });
  await captureWhenVisible(viewer.page, 'Standings not published yet', 'competition/standings-unpublished');

  const { page } = await openPhone({ user: organizer, path });
  await captureWhenVisible(page, 'A tie to decide', 'competition/standings-organizer');
  await pressButton(page, 'Decide');
  await pressButton(page, `Move ${tiedNames[0]} up`);
  await captureScreen(page, 'competition/tie-decision');
  await pressButton(page, 'Save this order');
  await pressButton(page, 'Publish');
  await captureWhenVisible(page, 'Publish standings', 'competition/publish');
  await pressButton(page, 'Publish standings');
  await openTab(page, 'Bracket');
  await captureWhenVisible(page, 'Bye · seed 1', 'competition/bracket-organizer');
  await pressButton(page, 'Review');
  await captureWhenVisible(page, 'Confirm qualifiers', 'competition/qualifiers');

  await openTab(viewer.page, 'Bracket');
  await captureWhenVisible(viewer.page, /has yet to confirm/, 'competition/bracket-unconfirmed');
});

test('an organizer decides between level runners-up', async ({ server, openPhone }) => {
  const { tournament, organizer, playFixture } = await createDrawnTournament(server, {
    format: 'mixed',
    namedTeamCount: 4,
    groupSize: 2,
    advancePerGroup: 1,
    bestNextPlacedCount: 1,
    isPublished: true,
  });
  await playFixture('Real Pratello', 'Sporting Murri', [3, 1]);
  await playFixture('Atletico Navile', 'Dinamo Barca', [3, 1]);
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}?tab=standings` });
  await pressButton(page, 'Change');
  await pressButton(page, 'Move Dinamo Barca up');
  await pressButton(page, 'Save this order');
  await captureWhenVisible(page, /Going out: Sporting Murri/, 'competition/qualifier-tie');
  await captureLoadingAndError(page, 'competition/standings', '**/api/tournaments/*/standings');
});

test('64 long names on a small phone', async ({ server, openPhone }) => {
  const league = await createDrawnTournament(server, { teamNames: LONG_TEAM_NAMES, isPublished: true });
  const { organizer } = league;
  await league.playFixtures(3);
  const { page } = await openPhone({
    user: organizer,
    path: `/tournaments/${league.tournament.id}?tab=standings`,
    isSmallItalian: true,
  });
  await getTableRows(page, 'Classifica').first().click();
  await captureWhenVisible(page, 'Gol fatti', 'competition/small-standings');

  const cup = await createScheduledTournament(server, {
    organizer,
    format: 'knockout',
    teamNames: LONG_TEAM_NAMES,
  });
  await cup.playFixture(LONG_TEAM_NAMES[0], LONG_TEAM_NAMES[63], [12, 12, 10, 11]);
  await page.goto(`/tournaments/${cup.tournament.id}?tab=schedule`);
  await captureWhenVisible(page, 'Finita', 'competition/small-schedule');
  await openTab(page, 'Tabellone');
  await captureWhenVisible(page, 'Trentaduesimi', 'competition/small-bracket');
  await pressButton(page, /^Trentaduesimi, partita 1 /);
  await captureWhenVisible(page, '10–11 ai rigori', 'competition/small-fixture');
});
