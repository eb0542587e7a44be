import { createTestUser } from '@cinque/dev/testing/factories/users';

import { getField, getText, pressButton, requestSignInCode } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';

test('sign-in and Profile setup', async ({ server, openPhone }) => {
  const { page } = await openPhone();
  await expect(getField(page, 'Your email')).toBeVisible();
  await captureScreen(page, 'sign-in/start');

  const code = await requestSignInCode(page, server, 'anna.verdi@example.com');
  await page.keyboard.type(code === '123456' ? '654321' : '123456');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in/code-incorrect');

  await page.keyboard.insertText(code);
  await pressButton(page, "Let's play");
  await expect(getText(page, 'Fill this in.')).toBeVisible();
  await captureScreen(page, 'sign-in/profile-setup-invalid');

  await getField(page, 'Name').fill('Anna Verdi');
  await pressButton(page, "Let's play");
  await expect(getText(page, 'No matches yet')).toBeVisible();
  await captureScreen(page, 'sign-in/first-home');
});

test('sign-in on a small phone', async ({ openPhone }) => {
  const { page } = await openPhone({ isSmallItalian: true });
  await expect(getField(page, 'La tua email')).toBeVisible();
  await captureScreen(page, 'sign-in/start-small');
});

test('settings', async ({ server, openPhone }) => {
  const { page, setOnline } = await openPhone({ user: await createTestUser(server), path: '/settings' });
  await expect(getText(page, /@cinque\.test/).first()).toBeVisible();
  await captureScreen(page, 'settings/main');

  await setOnline(false);
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await expect(getText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'settings/sign-out-offline');
});

test('edit profile', async ({ server, openPhone }) => {
  const { page } = await openPhone({ user: await createTestUser(server), path: '/settings/profile' });
  await expect(getField(page, 'Name')).toBeVisible();
  await captureScreen(page, 'settings/profile');
  await captureLoadingAndError(page, 'settings/profile', '**/api/me');
});

test('unknown links', async ({ server, openPhone }) => {
  const { page } = await openPhone({ user: await createTestUser(server), path: '/join/AAAAAA' });
  await expect(getText(page, 'No match, team or tournament has this code.')).toBeVisible();
  await captureScreen(page, 'links/unknown-code');

  await page.goto('/unknown');
  await expect(getText(page, "There's nothing here")).toBeVisible();
  await captureScreen(page, 'links/unknown-route');
});
