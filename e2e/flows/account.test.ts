import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';

import { getField, getText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('a sole organizer transfers the tournament and deletes the account, which leaves nothing on the phone', async ({
  server,
  openPhone,
}) => {
  const { tournament, organizer, registeredTeams } = await createTestTournament(server, {
    registeredTeamCount: 1,
  });
  const { captain } = registeredTeams[0];
  const { page } = await openPhone({ user: organizer, path: '/settings' });
  const readStorage = () => page.evaluate(() => JSON.stringify(Object.values(localStorage)));
  await pressButton(page, /^Edit profile/);
  await getField(page, 'Name').fill('Unsaved Name');
  await pressButton(page, 'Back');
  await expect.poll(readStorage).toContain(organizer.email);

  await pressButton(page, 'Delete account');
  await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  await pressButton(page, 'Transfer');
  await pressButton(page, new RegExp(`^${captain.displayName}`));
  await pressButton(page, 'Appoint');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');

  await expect(getText(page, /^Your account is deleted/)).toBeVisible();
  await expect
    .poll(readStorage)
    .not.toMatch(new RegExp(`${organizer.email}|${organizer.token}|Unsaved Name`));
  const { data } = await captain.api.get(`/tournaments/${tournament.id}`);
  expect(data.organizers).toMatchObject([{ id: captain.id }]);
});
