import { CITY_IDS } from '@cinque/dev/seed/demoCities';
import { createTestUser } from '@cinque/dev/testing/factories/users';

import { getField, getText, pressButton, requestSignInCode, signInByEmail } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createEveningMatch } from '../support/matches';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';

test('sign-in and Profile setup', async ({ server, openPhone }) => {
  const { page } = await openPhone();
  await expect(getField(page, 'Your email')).toBeVisible();
  await captureScreen(page, 'sign-in/start');

  await getField(page, 'Your email').fill('anna.verdi');
  await pressButton(page, 'Send me a code');
  await expect(getText(page, 'Enter an email like name@example.com.')).toBeVisible();
  await captureScreen(page, 'sign-in/email-invalid');

  const code = await requestSignInCode(page, server, 'anna.verdi@example.com');
  await captureScreen(page, 'sign-in/code');
  await page.keyboard.type(code === '123456' ? '654321' : '123456');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in/code-incorrect');

  await page.keyboard.insertText(code);
  await expect(getField(page, 'Name')).toBeVisible();
  await captureScreen(page, 'sign-in/profile-setup');
  await pressButton(page, "Let's play");
  await expect(getText(page, 'Fill this in.')).toBeVisible();
  await captureScreen(page, 'sign-in/profile-setup-invalid');

  await getField(page, 'Name').fill('Anna Verdi');
  await pressButton(page, "Let's play");
  await expect(getText(page, 'No matches yet')).toBeVisible();
  await captureScreen(page, 'sign-in/first-home');

  await getField(page, 'Join by code').fill('K7M4');
  await pressButton(page, 'Go');
  await expect(getText(page, /^A code has 6/)).toBeVisible();
  await captureScreen(page, 'home/code-invalid');
});

test('an expired session', async ({ server, openPhone }) => {
  const user = await createTestUser(server);
  const { page } = await openPhone({ user: { ...user, token: 'revoked' } });
  await expect(getText(page, /^Sign in again/)).toBeVisible();
  await captureScreen(page, 'sign-in/session-expired');
});

test('an invited player without an account', async ({ server, openPhone }) => {
  const { match } = await createEveningMatch(server, {
    title: 'The weekly five',
    visibility: 'private',
    participantCount: 8,
  });
  const { page } = await openPhone({
    path: `/join/${match.invite.code}`,
    permissions: { notifications: undefined },
  });
  await expect(getText(page, 'The weekly five')).toBeVisible();
  await captureScreen(page, 'sign-in/invite');

  await signInByEmail(page, server, 'alessandro.gatti@example.com');
  await getField(page, 'Name').fill('Alessandro Gatti');
  await pressButton(page, "Let's play");
  await pressButton(page, 'Join match');
  await expect(getText(page, "You're in")).toBeVisible();
  await captureScreen(page, 'sign-in/joined');
});

test('an invite with a long title, and then a closed one, on a small phone', async ({
  server,
  openPhone,
}) => {
  const { match, host } = await createEveningMatch(server, {
    title: 'Il grande calcetto del giovedì a Bologna',
  });
  const { page } = await openPhone({ path: `/join/${match.invite.code}`, isSmallItalian: true });
  await expect(getText(page, match.title)).toBeVisible();
  await captureScreen(page, 'sign-in/invite-small');

  await host.api.post(`/matches/${match.id}/cancellation`);
  await page.reload();
  await getText(page, 'Questo evento è chiuso').scrollIntoViewIfNeeded();
  await captureScreen(page, 'sign-in/invite-closed-small');
});

test('edit profile', async ({ server, openPhone }) => {
  const { page } = await openPhone({
    user: await createTestUser(server, { homeCityId: CITY_IDS.bologna }),
    path: '/settings/profile',
  });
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
