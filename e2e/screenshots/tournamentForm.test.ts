import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';

import { chooseMenuAction, getField, getText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';
import { pickVenue } from '../support/venues';

test('creating a tournament', async ({ server, openPhone }) => {
  const { page } = await openPhone({ user: await createTestUser(server), path: '/tournaments/new' });
  await pressButton(page, 'Continue');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen(page, 'tournamentForm/details-invalid');
  await getField(page, 'Name').fill('Coppa dei Portici');
  await pickVenue(page);
  await captureScreen(page, 'tournamentForm/details');

  await pressButton(page, 'Continue');
  await getField(page, 'Max teams').fill('12');
  await captureScreen(page, 'tournamentForm/format');
  await page.getByRole('radio', { name: 'Knockout', exact: true }).click();
  await captureScreen(page, 'tournamentForm/format-knockout');
  await page.getByRole('radio', { name: 'Group stage' }).click();
  await captureScreen(page, 'tournamentForm/format-groups');
  await page.getByRole('radio', { name: 'Groups + knockout' }).click();
  await pressButton(page, 'Fill it');
  await getField(page, 'Advance from each group').fill('4');
  await getField(page, 'Advance from each group').blur();
  await page.getByRole('switch', { name: 'Third-place match' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tournamentForm/format-impossible');
  await getField(page, 'Advance from each group').fill('2');

  await pressButton(page, 'Continue');
  await page.getByRole('switch', { name: 'Official tournament' }).click();
  await page.route('**/api/tournaments', () => {});
  await pressButton(page, 'Create tournament');
  await captureScreen(page, 'tournamentForm/registration-saving');
});

test('editing a tournament', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createTestTournament(server, {
    format: 'mixed',
    namedTeamCount: 7,
  });
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/console` });
  await chooseMenuAction(page, 'Edit tournament');
  await captureScreen(page, 'tournamentForm/edit');
  await openTab(page, 'Format');
  await getField(page, 'Max teams').fill('6');
  await openTab(page, 'Details');
  await pressButton(page, 'Save');
  await expect(getText(page, /^7 teams are already in/)).toBeInViewport();
  await captureScreen(page, 'tournamentForm/edit-refused');

  const drawn = await createDrawnTournament(server, { organizer, namedTeamCount: 4 });
  await page.goto(`/tournaments/${drawn.tournament.id}/console`);
  await chooseMenuAction(page, 'Edit tournament');
  await openTab(page, 'Registration');
  await captureScreen(page, 'tournamentForm/edit-after-draw');
});
