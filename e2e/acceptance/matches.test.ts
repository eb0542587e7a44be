import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import type { Page } from '@playwright/test';

import { getField, getText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { pickVenue } from '../support/venues';

async function enterInviteCode(page: Page, code: string) {
  await getField(page, 'Join by code').fill(code);
  await pressButton(page, 'Go');
}

test('acceptance 1: create a match', async ({ server, openPhone }) => {
  const { page } = await openPhone({
    user: await createTestUser(server),
    permissions: { location: 'granted' },
  });
  await expect(getText(page, 'No matches yet')).toBeVisible();

  await pressButton(page, 'Create a match');
  await expect(page.getByRole('button', { name: 'Date, Tomorrow' })).toBeVisible();
  await expect(getField(page, 'Players')).toHaveValue('10');
  await pickVenue(page);
  await pressButton(page, 'Create match');

  const code = await getText(page, /^[A-Z2-9]{6}$/).innerText();
  await pressButton(page, 'Share invite');
  await expect(page.getByText(`https://cinque.test/join/${code}`)).toBeVisible();
  await pressButton(page, 'Copy');

  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /Tomorrow, 21:00.*Pontelungo.*9 spots left/ })).toBeVisible();
});

test('acceptance 2: fill a match', async ({ server, openPhone }) => {
  const { match, host } = await createTestMatch(server, { capacity: 2, visibility: 'private' });
  const { page: secondPage } = await openPhone({ user: await createTestUser(server) });

  await enterInviteCode(secondPage, match.invite.code.toLowerCase());
  await pressButton(secondPage, 'Join match');
  await expect(getText(secondPage, "You're in")).toBeVisible();
  expect((await host.api.get(`/matches/${match.id}`)).data.status).toBe('full');

  const { page: thirdPage } = await openPhone({ user: await createTestUser(server) });
  await enterInviteCode(thirdPage, match.invite.code);
  await expect(getText(thirdPage, 'Match full')).toBeVisible();
});
