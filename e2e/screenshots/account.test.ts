import { drawPortrait } from '@cinque/dev/pictures/emblems';
import { uploadPicture } from '@cinque/dev/pictures/uploadPicture';
import { CITY_IDS } from '@cinque/dev/seed/demoCities';
import { createUserWithHistory } from '@cinque/dev/testing/factories/userHistory';
import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestTeam } from '@cinque/dev/testing/factories/teams';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import type { Page } from '@playwright/test';

import { getField, getText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen, captureWebPage } from '../support/screenshots';

const LONG_NAME = 'Massimiliano Alessandro Della Valle Neri';

async function captureFromText(page: Page, text: string, name: string) {
  await getText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, name);
}

test('Settings sections, export and legal texts', async ({ server, openPhone }) => {
  const user = await createTestUser(server, {
    email: 'sara.conti@example.com',
    displayName: 'Sara Conti',
    homeCityId: CITY_IDS.bologna,
  });
  const { page, setOnline } = await openPhone({ user, path: '/settings' });
  await captureFromText(page, 'Sara Conti', 'account/settings-top');
  await captureFromText(page, 'Delete account', 'account/settings-bottom');

  await pressButton(page, 'Data credits');
  await captureFromText(page, 'Built on open data', 'account/credits');
  await pressButton(page, 'Back');

  await setOnline(false);
  await pressButton(page, /^Export my data/);
  await captureFromText(page, 'Retry', 'account/export-offline');
  await pressButton(page, 'Sign out');
  await pressButton(page.getByRole('dialog'), 'Sign out');
  await captureScreen(page, 'account/sign-out-offline');
  await pressButton(page, 'Cancel');
  await setOnline(true);
  await page.route('**/api/me/export', () => undefined);
  await pressButton(page, /^Export my data/);
  await captureFromText(page, 'Preparing your file…', 'account/export-pending');

  await pressButton(page, 'Privacy notice');
  await captureFromText(page, 'What we store', 'account/privacy');
  await captureFromText(page, 'Contact', 'account/privacy-bottom');
  await captureLoadingAndError(page, 'account/privacy', '**/api/legal/**');
});

test('social sign-in and terms', async ({ openPhone }) => {
  const { page } = await openPhone();
  await page.getByRole('link', { name: 'Terms' }).click();
  await captureFromText(page, 'Your account', 'account/terms');
  await pressButton(page, 'Back');

  const refusal = { status: 403, json: { code: 'SOCIAL_EMAIL_UNVERIFIED', details: {} } };
  await page.route('**/api/auth/social', (route) => route.fulfill(refusal), { times: 1 });
  await pressButton(page, 'Continue with Google');
  await getText(page, /no verified email/).waitFor();
  await captureScreen(page, 'account/social-refused');

  await pressButton(page, 'Continue with Apple');
  await expect(getField(page, 'Name')).toHaveValue('Alice Melandri');
  await captureScreen(page, 'account/social-profile-setup');
});

test('account deletion', async ({ server, openPhone }) => {
  const { user } = await createUserWithHistory(server);
  const photoKey = await uploadPicture(server.context, user.id, 'profile_photo', drawPortrait(2));
  await user.api.put('/me/profile', {
    displayName: 'Zeno Quagliarella',
    sports: user.sports,
    level: 4,
    photoKey,
  });
  await createTestMatch(server, { host: user, title: 'Sunday morning' });
  await createTestTournament(server, { organizer: user, name: 'Trofeo Savena', registeredTeamCount: 2 });
  const { page } = await openPhone({ user, path: '/settings/delete-account', time: server.clock.now() });
  await expect(page.getByRole('button', { name: 'Transfer' })).toBeEnabled();
  await captureScreen(page, 'account/deletion-blocked');

  await pressButton(page, 'Transfer');
  await captureScreen(page, 'account/deletion-transfer');
  await pressButton(page.getByRole('dialog'), 'Close');
  await pressButton(page, 'Cancel tournament');
  await pressButton(page.getByRole('dialog'), 'Cancel tournament');
  await expect(getText(page, 'Settle these first')).toBeHidden();
  await captureFromText(page, 'Kept without your name', 'account/deletion-effects');

  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'account/deletion-confirm');
  await pressButton(page, 'Delete for good');
  await getText(page, 'Continue with Apple').waitFor();
  await captureScreen(page, 'account/deletion-done');
});

test('account deletion while loading and failed', async ({ server, openPhone }) => {
  const { page } = await openPhone({
    user: await createTestUser(server),
    path: '/settings/delete-account',
  });
  await captureFromText(page, 'Before you go', 'account/deletion-new-account');
  await captureLoadingAndError(page, 'account/deletion', '**/api/me/deletion-preview');
});

test('account screens on a small phone', async ({ server, openPhone }) => {
  const user = await createTestUser(server, {
    displayName: LONG_NAME,
    email: 'massimiliano.dellavalle@example.com',
  });
  const members = [await createTestUser(server, { displayName: LONG_NAME })];
  await createTestTeam(server, { captain: user, members, name: 'Polisportiva San Giovanni in Persiceto B' });
  await createTestTournament(server, { organizer: user, name: 'Memorial Giuseppe Dozza dei Quartieri 27' });
  const { page } = await openPhone({ user, path: '/settings', isSmallItalian: true });
  await captureFromText(page, LONG_NAME, 'account/settings-small');

  await pressButton(page, 'Elimina account');
  await captureFromText(page, 'Trasferisci', 'account/deletion-small');
});

test('legal and deletion web pages', async ({ server, page }) => {
  const { organizer } = await createTestTournament(server);
  await page.goto(`${server.url}/privacy`);
  await captureWebPage(page, 'privacy');
  await page.getByRole('link', { name: 'Delete account' }).click();
  await getField(page, 'Your email').fill(organizer.email);
  await captureWebPage(page, 'deletion-start', [390]);

  await pressButton(page, 'Send me a code');
  await getField(page, 'Code').fill('123');
  await pressButton(page, 'Delete my account for good');
  await expect(page.getByRole('alert')).toHaveText('Enter all 6 digits.');
  await captureWebPage(page, 'deletion-code', [390]);

  await getField(page, 'Code').fill(server.mailer.getLatestCode(organizer.email));
  await pressButton(page, 'Delete my account for good');
  await getText(page, 'Coppa dei Portici').waitFor();
  await captureWebPage(page, 'deletion-blocked', [390]);

  await pressButton(page, 'Cancel tournaments and delete account');
  await getText(page, 'Deletion complete').waitFor();
  await captureWebPage(page, 'deletion-done', [390]);
});
