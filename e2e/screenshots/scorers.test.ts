import { createScheduledTournament } from '@cinque/dev/testing/factories/timetables';

import { getField, getText, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';

test('scorers', async ({ server, openPhone }) => {
  const { tournament, organizer, fixtures, registeredTeams } = await createScheduledTournament(server, {
    format: 'knockout',
    registeredTeamCount: 2,
    teamSize: 5,
  });
  const [first, second] = registeredTeams;
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/scorers` });
  await getText(page, 'No scorers yet').waitFor();
  await captureScreen(page, 'scorers/empty');

  await page.goto(`/fixtures/${fixtures[0].id}`);
  await pressButton(page, 'Enter result');
  await getField(page, first.team.name).fill('4');
  await getField(page, second.team.name).fill('2');
  await captureScreen(page, 'scorers/sheet-collapsed');
  await pressButton(page, 'Add scorers');
  for (const scorer of [
    second.captain,
    second.members[1],
    first.members[0],
    first.captain,
    first.captain,
    first.captain,
  ]) {
    await pressButton(page, `Increase goals by ${scorer.displayName}`);
  }
  await captureScreen(page, 'scorers/sheet');
  await pressButton(page, `Decrease ${first.team.name}`);
  await captureScreen(page, 'scorers/sheet-excess');
  await pressButton(page, `Increase ${first.team.name}`);
  await pressButton(page, 'Save result');
  await page.getByRole('group', { name: 'Scorers' }).waitFor();
  await captureScreen(page, 'scorers/fixture');

  await page.goto(`/tournaments/${tournament.id}`);
  await getText(page, 'Top scorers').waitFor();
  await captureScreen(page, 'scorers/overview');
  await pressButton(page, 'See all');
  await captureScreen(page, 'scorers/list');
  await captureLoadingAndError(page, 'scorers/list', '**/api/tournaments/*/scorers');

  const small = await openPhone({
    user: organizer,
    path: `/fixtures/${fixtures[0].id}`,
    isSmallItalian: true,
  });
  await pressButton(small.page, /^Correggi/);
  await getText(small.page, '4 su 4').scrollIntoViewIfNeeded();
  await captureScreen(small.page, 'scorers/small-sheet');
});
