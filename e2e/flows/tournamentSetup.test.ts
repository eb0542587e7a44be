import { createTestTeam } from '@cinque/dev/testing/factories/teams';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';

import { getField, getText, pressButton, pressRow } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createIncompleteRegistration, fillDocumentForm } from '../support/tournaments';
import { pickVenue } from '../support/venues';

test('an organizer goes from Create to the draw with a pasted list of names', async ({
  server,
  openPhone,
}) => {
  const { page } = await openPhone({ user: await createTestUser(server) });

  await pressButton(page, 'Create');
  await pressRow(page, 'Tournament');
  await getField(page, 'Name').fill('Coppa del Bar');
  await pickVenue(page);
  await pressButton(page, 'Continue');
  await page.getByRole('radio', { name: /^Knockout/ }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Create tournament');

  await pressRow(page, 'Add teams by name');
  await getField(page, 'Team names').fill(
    'Squadre:\r\n1. Real Pratello\r\n2) Borgo City\r\n\r\n• Virtus Reno, borgo city',
  );
  await pressButton(page, 'Add 3 teams');
  await pressButton(page, 'Make the draw');
  await pressButton(page, 'Draw and create fixtures');

  await expect(page.getByRole('button', { name: 'Set kick-off times' })).toBeVisible();
});

test('a captain enters a private tournament by code, is refused, and registers again', async ({
  server,
  openPhone,
}) => {
  const { tournament, organizer } = await createTestTournament(server, { visibility: 'private' });
  const { captain, members } = await createTestTeam(server, { memberCount: 3 });
  const { page } = await openPhone({ user: captain, path: `/join/${tournament.invite.code}` });
  const { page: consolePage } = await openPhone({
    user: organizer,
    path: `/tournaments/${tournament.id}/console`,
  });

  await pressButton(page, 'Register a team');
  await page.getByRole('checkbox', { name: members[0].displayName }).click();
  await pressButton(page, 'Register team');
  await expect(getText(consolePage, '2 players')).toBeVisible();

  await pressButton(consolePage, 'Refuse Real Pratello');
  await consolePage.getByRole('radio', { name: 'Entry fee not paid' }).click();
  await pressButton(consolePage, 'Refuse team');
  await expect(getText(page, 'Refused: Entry fee not paid')).toBeVisible();

  await pressButton(page, 'Register again');
  await expect(page.getByRole('checkbox', { name: members[0].displayName })).not.toBeChecked();
  await pressButton(page, 'Register team');
  await pressButton(consolePage, 'Approve Real Pratello');
  await pressButton(page, 'Back');
  await expect(getText(page, 'Approved')).toBeVisible();
});

test('a player shares documents from Home, the organizer reads them, and the player sees who did', async ({
  server,
  openPhone,
}) => {
  const { tournament, organizer, registrationId, playerWithoutDocuments } =
    await createIncompleteRegistration(server);
  const { page } = await openPhone({ user: playerWithoutDocuments, permissions: { camera: 'granted' } });
  const { page: organizerPage } = await openPhone({
    user: organizer,
    path: `/tournaments/${tournament.id}/teams/${registrationId}`,
  });

  await pressButton(page, 'Add documents');
  await fillDocumentForm(page, { documentNumber: 'YA7731904', taxCode: 'rssmra85t10a56nh' });
  const storageWithDraft = await page.context().storageState();
  await pressButton(page, 'Save and share');

  await organizerPage.getByRole('button', { name: /^Paolo Bianchi.*Shared/ }).click();
  await expect(getText(organizerPage, 'RSSMRA85T10A56NH')).toBeVisible();
  await pressButton(organizerPage, 'Show photo');
  await expect(organizerPage.getByRole('img', { name: 'Document photo' })).toHaveJSProperty(
    'naturalWidth',
    1200,
  );

  await page.goto('/settings/documents');
  await pressRow(page, 'Who viewed my documents');
  await expect(getText(page, organizer.displayName)).toHaveCount(2);

  const storages = [
    storageWithDraft,
    await page.context().storageState(),
    await organizerPage.context().storageState(),
  ];
  expect(JSON.stringify(storages)).not.toMatch(/YA7731904|RSSMRA85T10A56NH|signature=/i);
});
