import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createScheduledTournament } from '@cinque/dev/testing/factories/timetables';
import { createTestRegistration, createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';

import { getText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { fillScores, getTableRows, openResultSheet, saveScores } from '../support/results';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';

const LONG_NAMES = Array.from(
  { length: 64 },
  (_, index) => `${index + 10} Polisportiva Dilettantistica Pratello`,
);

function selectRound(page, name: string) {
  return page.getByRole('group', { name: 'Round' }).getByText(name, { exact: true }).click();
}

async function captureWhenVisible(page, text: string | RegExp, name: string) {
  await expect(getText(page, text).first()).toBeVisible();
  await captureScreen(page, `competition/${name}`);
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
  await captureWhenVisible(page, '2nd in Group A · 6 points', 'home');
  await pressButton(page, / v Real Pratello/);
  await captureWhenVisible(page, 'Round 3 · Group A', 'fixture-pending');
  await pressButton(page, /Full schedule/);
  await captureWhenVisible(page, 'FT', 'schedule');
  await getText(page, 'My team').click();
  await captureWhenVisible(page, 'FT', 'schedule-my-team');
  await openTab(page, 'Standings');
  await captureWhenVisible(page, 'Group B', 'standings');
  await getTableRows(page, 'Group A').first().click();
  await captureWhenVisible(page, 'Goals for', 'standings-row');
  await openTab(page, 'Bracket');
  await captureWhenVisible(page, 'Winner SF2', 'bracket-open');
  await page.goto(`/tournaments/${tournament.id}?tab=schedule`);
  await getText(page, 'My team').waitFor();
  await captureLoadingAndError(page, 'competition/schedule', '**/api/tournaments/*/schedule');
});

test('an organizer runs a knockout', async ({ server, openPhone }) => {
  const { tournament, organizer, playFixture } = await createScheduledTournament(server, {
    format: 'knockout',
    hasThirdPlaceMatch: true,
    namedTeamCount: 6,
  });
  await playFixture('Sporting Murri', 'Virtus Reno', [3, 1]);
  const { page, setOnline } = await openPhone({
    user: organizer,
    path: `/tournaments/${tournament.id}?tab=bracket`,
  });
  await captureWhenVisible(page, 'Bye · seed 1', 'bracket-byes');
  await playFixture('Dinamo Barca', 'Olimpia Savena', [0, 2]);
  await playFixture('Real Pratello', 'Sporting Murri', [2, 2, 4, 3]);
  await selectRound(page, 'Semi-finals');
  await captureWhenVisible(page, 'SF1 · 4–3 on penalties', 'bracket');

  await openTab(page, 'Schedule');
  await openResultSheet(page, 'Atletico Navile', 'Olimpia Savena');
  await fillScores(page, {
    'Atletico Navile': 3,
    'Olimpia Savena': 3,
    'Penalties of Atletico Navile': 4,
    'Penalties of Olimpia Savena': 5,
  });
  await captureWhenVisible(page, 'Olimpia Savena goes through to the final.', 'result-sheet');
  await pressButton(page, 'Not played');
  await captureWhenVisible(page, 'Void the match', 'result-unplayed');
  await pressButton(page, 'Back to the score');
  await setOnline(false);
  await pressButton(page, 'Save result');
  await captureWhenVisible(page, 'Waiting to send', 'schedule-offline');
  await setOnline(true);
  await openResultSheet(page, 'Real Pratello', 'Olimpia Savena');
  await playFixture('Real Pratello', 'Olimpia Savena', [4, 2]);
  await saveScores(page, { 'Real Pratello': 4, 'Olimpia Savena': 3 });
  await captureWhenVisible(page, 'Already saved', 'result-conflict');
  await pressButton(page, 'Discard my result');

  await openTab(page, 'Bracket');
  await selectRound(page, 'Final');
  await captureWhenVisible(page, 'Winner', 'bracket-final');
  await selectRound(page, 'Quarter-finals');
  await pressButton(page, /^Quarter-final 2/);
  await captureWhenVisible(page, 'Full time', 'fixture-played');
  await pressButton(page, 'Correct result');
  await saveScores(page, { 'Virtus Reno': 4 });
  await captureWhenVisible(page, 'Save and clear 2 results', 'result-clears-others');
  await pressButton(page, 'Save and clear 2 results');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Semi-final 1.*Virtus Reno$/ })).toBeVisible();
});

test('an organizer draws and changes the teams', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createTestTournament(server, {
    format: 'mixed',
    bestNextPlacedCount: 2,
    namedTeamCount: 12,
  });
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}?tab=schedule` });
  await captureWhenVisible(page, 'No draw yet', 'schedule-empty');
  await pressButton(page, 'Go to the draw');
  await captureWhenVisible(page, 'The plan', 'draw-plan');
  await pressButton(page, 'Draw and create fixtures');
  await captureWhenVisible(page, 'Group A', 'draw');

  await pressButton(page, /Real Pratello/);
  await pressButton(page, 'Swap with another team');
  await captureWhenVisible(page, 'Moving', 'draw-swap');
  await pressButton(page, /Dinamo Barca/);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await pressButton(page, /Real Pratello/);
  await pressButton(page, 'Replace team');
  await page.getByRole('switch', { name: 'Accept replacement teams' }).click();
  await captureWhenVisible(page, 'Invite captains', 'draw-replace-empty');
  await createTestRegistration(server, tournament, { name: 'Pratello Calcio a 5' });
  await page.getByRole('radio', { name: 'Pratello Calcio a 5' }).click();
  await captureScreen(page, 'competition/draw-replace');
  await pressButton(page, 'Replace team');

  await pressButton(page, /Pratello Calcio a 5/);
  await pressButton(page, 'Withdraw team');
  await captureWhenVisible(page, 'Void all', 'draw-withdraw');
});

test('an organizer decides a tie and confirms the qualifiers', async ({ server, openPhone }) => {
  const { tournament, organizer, playFixture, playFixtures } = await createScheduledTournament(server, {
    format: 'mixed',
    namedTeamCount: 12,
  });
  const path = `/tournaments/${tournament.id}`;
  const { page } = await openPhone({ user: organizer, path: `${path}/console` });
  await captureWhenVisible(page, 'Enter next result', 'console');
  const [last, ...tiedNames] = tournament.teams
    .filter((team) => team.groupLabel === 'A')
    .map((team) => team.name)
    .reverse();
  for (const [index, name] of tiedNames.entries()) {
    await playFixture(name, tiedNames.at(index - 1), [1, 0]);
    await playFixture(name, last, [2, 0]);
  }
  await playFixtures();

  await pressButton(page, 'See all');
  await openTab(page, 'Standings');
  await captureWhenVisible(page, 'Review', 'standings-organizer');
  await pressButton(page, 'Decide');
  await pressButton(page, `Move ${tiedNames[0]} up`);
  await captureScreen(page, 'competition/tie-decision');
  await pressButton(page, 'Save this order');
  await pressButton(page, 'Review');
  await captureWhenVisible(page, 'Confirm qualifiers', 'qualifiers');

  const viewer = await openPhone({ user: await createTestUser(server), path: `${path}?tab=standings` });
  await captureWhenVisible(viewer.page, 'Standings not published yet', 'standings-unpublished');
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
  await captureWhenVisible(page, /Going out: Sporting Murri/, 'qualifier-tie');
});

test('64 long names on a small phone', async ({ server, openPhone }) => {
  const league = await createDrawnTournament(server, { teamNames: LONG_NAMES, isPublished: true });
  const { organizer } = league;
  await league.playFixtures(3);
  const { page } = await openPhone({
    user: organizer,
    path: `/tournaments/${league.tournament.id}?tab=standings`,
    isSmallItalian: true,
  });
  await getTableRows(page, 'Classifica').first().click();
  await captureWhenVisible(page, 'Gol fatti', 'small-standings');

  const cup = await createScheduledTournament(server, {
    organizer,
    format: 'knockout',
    teamNames: LONG_NAMES,
  });
  await cup.playFixture(LONG_NAMES[0], LONG_NAMES[63], [12, 12, 10, 11]);
  await page.goto(`/tournaments/${cup.tournament.id}?tab=schedule`);
  await captureWhenVisible(page, 'Finita', 'small-schedule');
  await openTab(page, 'Tabellone');
  await captureWhenVisible(page, 'Trentaduesimi', 'small-bracket');
  await pressButton(page, /^Trentaduesimi, partita 1 /);
  await captureWhenVisible(page, '12–12', 'small-fixture');
  await pressButton(page, 'Correggi risultato');
  await captureWhenVisible(page, 'Salva risultato', 'small-result-sheet');
});
