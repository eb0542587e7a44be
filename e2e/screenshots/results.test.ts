import { createScheduledTournament } from '@cinque/dev/testing/factories/timetables';

import { getField, getText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { fillScores, openResultSheet, saveScores } from '../support/results';
import { captureScreen } from '../support/screenshots';

test('entering and correcting knockout results', async ({ server, openPhone }) => {
  const { tournament, organizer, playFixture, getFixture } = await createScheduledTournament(server, {
    format: 'knockout',
    hasThirdPlaceMatch: true,
    namedTeamCount: 6,
  });
  await playFixture('Sporting Murri', 'Virtus Reno', [3, 1]);
  await playFixture('Dinamo Barca', 'Olimpia Savena', [0, 2]);
  const { page, setOnline } = await openPhone({
    user: organizer,
    path: `/tournaments/${tournament.id}/console`,
  });
  await getText(page, 'Latest result').waitFor();
  await captureScreen(page, 'results/console');

  await playFixture('Real Pratello', 'Sporting Murri', [2, 2, 4, 3]);
  await openResultSheet(page, 'Atletico Navile', 'Olimpia Savena');
  await fillScores(page, {
    'Atletico Navile': 3,
    'Olimpia Savena': 3,
    'Penalties of Atletico Navile': 4,
    'Penalties of Olimpia Savena': 5,
  });
  await getField(page, 'Penalties of Olimpia Savena').blur();
  await captureScreen(page, 'results/penalties');
  await pressButton(page, 'Not played');
  await captureScreen(page, 'results/unplayed');
  await pressButton(page, 'Back to the score');
  await setOnline(false);
  await pressButton(page, 'Save result');
  await getText(page, 'Waiting to send').waitFor();
  await captureScreen(page, 'results/console-offline');
  await setOnline(true);

  await openResultSheet(page, 'Real Pratello', 'Olimpia Savena');
  await playFixture('Real Pratello', 'Olimpia Savena', [4, 2]);
  await saveScores(page, { 'Real Pratello': 4, 'Olimpia Savena': 3 });
  await getText(page, 'Already saved').waitFor();
  await captureScreen(page, 'results/conflict');
  await pressButton(page, 'Discard my result');

  await page.goto(`/fixtures/${(await getFixture('Sporting Murri', 'Virtus Reno')).id}`);
  await pressButton(page, 'Correct result');
  await fillScores(page, { 'Virtus Reno': 3 });
  await pressButton(page, 'Increase Virtus Reno');
  await captureScreen(page, 'results/correction');
  await pressButton(page, 'Save result');
  await getText(page, 'Save and clear 2 results').waitFor();
  await captureScreen(page, 'results/clears-others');
});

test('a tie decision that clears a result', async ({ server, openPhone }) => {
  const { tournament, organizer, playFixture, playFixtures } = await createScheduledTournament(server, {
    format: 'mixed',
    namedTeamCount: 3,
  });
  const { id, teams } = tournament;
  for (const [index, team] of teams.entries()) {
    await playFixture(team.name, teams.at(index - 1).name, [2, 1]);
  }
  await organizer.api.put(`/tournaments/${id}/qualifiers`, { teamIds: [teams[0].id, teams[1].id] });
  await playFixtures();
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${id}/console` });
  await pressButton(page, /^Decide/);
  await pressButton(page, `Move ${teams[2].name} up`);
  await pressButton(page, 'Save this order');
  await getText(page, 'Clear 1 result?').waitFor();
  await captureScreen(page, 'results/clearing-dialog');
});

test('entering scorers', async ({ server, openPhone }) => {
  const { tournament, organizer, registeredTeams } = await createScheduledTournament(server, {
    registeredTeamCount: 2,
    teamSize: 5,
  });
  const [first, second] = registeredTeams;
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/console` });
  await pressButton(page, 'Enter next result');
  await fillScores(page, { [first.team.name]: 3 });
  await pressButton(page, `Increase ${second.team.name}`);
  await captureScreen(page, 'results/score');
  await pressButton(page, 'Add scorers');
  for (const scorer of [second.captain, first.members[0], first.captain, first.captain]) {
    await pressButton(page, `Increase goals by ${scorer.displayName}`);
  }
  await captureScreen(page, 'results/scorers');
  await pressButton(page, `Decrease ${first.team.name}`);
  await captureScreen(page, 'results/scorers-excess');

  await pressButton(page, `Increase ${first.team.name}`);
  await pressButton(page, 'Close');
  await pressButton(page, 'Enter next result');
  await getText(page, 'You have unsaved changes.').waitFor();
  await captureScreen(page, 'results/draft-restored');
  await pressButton(page, 'Discard');
  await expect(getField(page, first.team.name)).toHaveValue('0');
});
