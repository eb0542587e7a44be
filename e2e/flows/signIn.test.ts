import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestUser, generateEmail } from '@cinque/dev/testing/factories/users';

import {
  getField,
  getText,
  openTab,
  pressButton,
  requestSignInCode,
  signInByEmail,
} from '../support/actions';
import { expect, test } from '../support/fixtures';

test('an invite link survives sign-in and Profile setup', async ({ server, openPhone }) => {
  const { match } = await createTestMatch(server, { title: 'Thursday five', visibility: 'private' });
  const { page } = await openPhone({ path: `/join/${match.invite.code}` });
  await expect(page.getByRole('heading', { name: 'Thursday five' })).toBeVisible();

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

test('signing in after a 401 returns to the open page tab', async ({ server, openPhone }) => {
  const { match, host } = await createTestMatch(server);
  const { page } = await openPhone({ user: host, path: `/matches/${match.id}` });
  await page.route(/\/api\/.*photos/, (route) =>
    host.api.delete('/auth/session').then(() => route.continue()),
  );

  await openTab(page, 'Gallery');
  await signInByEmail(page, server, host.email);

  await expect(page).toHaveURL(`/matches/${match.id}?tab=gallery`);
});

test('a form that closes before its reply leaves no draft', async ({ server, openPhone }) => {
  const { page } = await openPhone({ user: await createTestUser(server), path: '/settings/profile' });
  const readDrafts = () => page.evaluate(() => localStorage.getItem('drafts'));
  await getField(page, 'Name').fill('Saved name');
  await expect.poll(readDrafts).toContain('Saved name');
  await page.route('**/api/me/profile', async (route) => {
    await pressButton(page, 'Back');
    await getText(page, 'No matches yet').waitFor();
    await route.continue();
  });

  await pressButton(page, 'Save');

  await expect.poll(readDrafts).not.toContain('Saved name');
});

test('the retry toast sends the current values of a form', async ({ server, openPhone }) => {
  const user = await createTestUser(server);
  const { page, setOnline } = await openPhone({ user, path: '/settings/profile' });
  await getField(page, 'Name').fill('First name');
  await setOnline(false);
  await pressButton(page, 'Save');
  await getText(page, 'Retry').waitFor();

  await setOnline(true);
  await getField(page, 'Name').fill('Retried name');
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
