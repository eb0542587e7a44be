import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createScheduledTournament } from '@cinque/dev/testing/factories/timetables';

import { getField, getText, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';

test('one-day timetable and delay', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createDrawnTournament(server, {
    format: 'mixed',
    namedTeamCount: 12,
    bestNextPlacedCount: 2,
  });
  const { page, setOnline } = await openPhone({
    user: organizer,
    path: `/tournaments/${tournament.id}/console`,
  });
  await pressButton(page, /^Timetable/);
  await getText(page, 'Add breaks').waitFor();
  await captureScreen(page, 'timetable/one-day');
  await pressButton(page, 'Add breaks');
  await setOnline(false);
  await pressButton(page, 'Save timetable');
  await getText(page, 'Retry').waitFor();
  await captureScreen(page, 'timetable/one-day-offline');
  await setOnline(true);
  await pressButton(page, 'Retry');

  await getText(page, 'Timetable saved').waitFor();
  await page.reload();
  await pressButton(page, /^Running late/);
  await getText(page, /^25 matches move/).waitFor();
  await captureScreen(page, 'timetable/delay');
  await page.goto(`/tournaments/${tournament.id}/timetable`);
  await getText(page, 'Save timetable').waitFor();
  await captureLoadingAndError(page, 'timetable/form', '**/api/tournaments/*/timetable');
});

test('league timetable', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createDrawnTournament(server, { namedTeamCount: 10 });
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/timetable` });
  await getText(page, 'Weekly league').click();
  await getField(page, 'Match (min)').fill('50');
  await page.getByRole('radio', { name: 'Thursday' }).click();
  await captureScreen(page, 'timetable/league');
  await pressButton(page, 'Remove 22:00');
  await getText(page, /^A round has 5 matches/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'timetable/league-too-few-slots');
  await pressButton(page, 'Add a time');
  await page.getByRole('checkbox').nth(2).click();
  await getText(page, /^Some matches fall outside/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'timetable/league-dates');
  await getField(page, 'Match (min)').fill('90');
  await getField(page, 'Match (min)').blur();
  await page.getByRole('alert').scrollIntoViewIfNeeded();
  await captureScreen(page, 'timetable/league-invalid');

  const settled = await createDrawnTournament(server, { organizer, namedTeamCount: 2 });
  await settled.playFixtures();
  await page.goto(`/tournaments/${settled.tournament.id}/timetable`);
  await getText(page, 'Nothing to schedule').waitFor();
  await captureScreen(page, 'timetable/nothing-to-schedule');
});

test('moving a fixture', async ({ server, openPhone }) => {
  const { organizer, fixtures } = await createScheduledTournament(server, { namedTeamCount: 6 });
  const { page } = await openPhone({ user: organizer, path: `/fixtures/${fixtures[0].id}` });
  await pressButton(page, 'Move');
  await captureScreen(page, 'timetable/move');
  await pressButton(page, 'Increase Pitch');
  await captureScreen(page, 'timetable/move-clash');
  await pressButton(page, 'Postpone without a date');
  await getText(page, 'Match postponed').waitFor();
  await captureScreen(page, 'timetable/postponed');
  await pressButton(page, 'Set time');
  await pressButton(page, 'Save and notify squads');
  await getText(page, 'Match moved').waitFor();
});
