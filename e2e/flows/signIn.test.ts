import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestUser, generateEmail } from '@cinque/dev/testing/factories/users';

import { getField, getText, pressButton, requestSignInCode, signInByEmail } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('an invite link survives sign-in and Profile setup', async ({ server, openPhone }) => {
  const { match } = await createTestMatch(server, { visibility: 'private' });
  const { page } = await openPhone({ path: `/join/${match.invite.code}` });

  await signInByEmail(page, server, generateEmail());
  await getField(page, 'Name').fill('Sara Conti');
  await pressButton(page, "Let's play");

  await expect(page).toHaveURL(`/matches/${match.id}`);
});

test('a pasted sign-in code fills all six cells', async ({ server, openPhone }) => {
  const user = await createTestUser(server);
  const { page } = await openPhone();

  await page.keyboard.insertText(await requestSignInCode(page, server, user.email));

  await expect(getText(page, 'No matches yet')).toBeVisible();
});

test('a 401 returns to Sign-in and keeps the form', async ({ server, openPhone }) => {
  const user = await createTestUser(server);
  const { page } = await openPhone({ user, path: '/settings/profile' });
  await getField(page, 'Name').fill('Unsent name');
  await page.route('**/api/me/profile', (route) =>
    user.api.delete('/auth/session').then(() => route.continue()),
  );

  await pressButton(page, 'Save');
  await signInByEmail(page, server, user.email);

  await expect(getField(page, 'Name')).toHaveValue('Unsent name');
});

test('the retry toast sends a form again after a network error', async ({ server, openPhone }) => {
  const user = await createTestUser(server);
  const { page, setOnline } = await openPhone({ user, path: '/settings/profile' });
  await getField(page, 'Name').fill('Retried name');
  await setOnline(false);
  await pressButton(page, 'Save');
  await getText(page, 'Retry').waitFor();

  await setOnline(true);
  await pressButton(page, 'Retry');

  await expect.poll(async () => (await user.api.get('/me')).data.displayName).toBe('Retried name');
});

test('signing out removes the account from the phone', async ({ server, openPhone }) => {
  const user = await createTestUser(server);
  const { page } = await openPhone({ user, path: '/settings' });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(user.email);

  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');

  await expect(getField(page, 'Your email')).toBeVisible();
  await expect.poll(readStorage).not.toMatch(new RegExp(`${user.email}|${user.token}`));
});
