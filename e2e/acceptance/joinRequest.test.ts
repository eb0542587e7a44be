import { createTestRequester, createTestTeam } from '@cinque/dev/testing/factories/teams';

import { getField, getText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('acceptance 5: a taken shirt number is refused, and a free one makes the member active', async ({
  server,
  openPhone,
}) => {
  const { team, captain } = await createTestTeam(server, { shirtNumber: 10 });
  await createTestRequester(server, team, 'Anna Verdi');
  const { page } = await openPhone({ user: captain });
  await pressButton(page, /1 player asks to join/);
  await pressButton(page, 'Accept');

  await getField(page, 'Shirt number').fill('10');
  await pressButton(page, 'Add to roster');
  await expect(page.getByRole('alert')).toHaveText(`Number 10 is already taken by ${captain.displayName}.`);

  await getField(page, 'Shirt number').fill('11');
  await pressButton(page, 'Add to roster');
  await expect(page.getByRole('button', { name: 'Edit Anna Verdi' })).toContainText('11');
  await expect(getText(page, /^Join requests/)).toBeHidden();
});
