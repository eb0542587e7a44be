import { createTestUsers } from '@cinque/dev/testing/factories/users';

import { getField, getText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { pickPicture } from '../support/pictures';

test('a player finds a new team by name, and joins it without either phone refreshing', async ({
  server,
  openPhone,
}) => {
  const [captain, player] = await createTestUsers(server, 2);
  const { page: captainPage } = await openPhone({
    user: captain,
    path: '/teams/new',
    permissions: { photos: 'granted' },
  });
  await getField(captainPage, 'Team name').fill('Città Vecchia');
  await pressButton(captainPage, 'Add a crest');
  await pickPicture(captainPage, 'Crest');
  await expect(getText(captainPage, 'Change crest')).toBeVisible();
  await pressButton(captainPage, 'Create team');
  await expect(getText(captainPage, 'Roster 1')).toBeVisible();

  const { page: playerPage } = await openPhone({ user: player });
  await pressButton(playerPage, 'Find a team');
  await getField(playerPage, 'Team name').fill('citta vec');
  await expect(playerPage.getByRole('button', { name: /Città Vecchia/ }).locator('img')).toBeVisible();
  await pressButton(playerPage, /Città Vecchia/);
  await pressButton(playerPage, 'Request to join');
  await pressButton(captainPage, 'Accept');
  await pressButton(captainPage, 'Add to roster');

  await expect(getText(playerPage, 'Roster 2')).toBeVisible();
});
