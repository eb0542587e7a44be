import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestInvitations } from '@cinque/dev/testing/factories/notifications';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import type { TestServer } from '@cinque/dev/testing/testServer';

import { getText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

const INVITATIONS_PATTERN = '**/api/matches/*/invitations';

async function createInvitee(server: TestServer) {
  const user = await createTestUser(server);
  const { match } = await createTestMatch(server, { title: 'Thursday five' });
  await createTestInvitations(server, match, [user]);
  return user;
}

test('an invitee sees no Join button while the invitations load', async ({ server, openPhone }) => {
  const { page } = await openPhone({ user: await createInvitee(server) });
  let releaseRequests;
  const release = new Promise((resolve) => (releaseRequests = resolve));
  await page.route(INVITATIONS_PATTERN, (route) => release.then(() => route.fallback()));

  await pressButton(page, /invited you .*Thursday five/);
  await expect(page.getByRole('group', { name: 'Line-up' })).toBeVisible();
  await expect(getText(page, 'Join match')).toBeHidden();

  releaseRequests();
  await expect(getText(page, /In or out\?/)).toBeVisible();
});

test('an invitee can join when the invitations fail to load', async ({ server, openPhone }) => {
  const { page } = await openPhone({ user: await createInvitee(server) });
  await page.route(INVITATIONS_PATTERN, (route) => route.fulfill({ status: 500 }));

  await pressButton(page, /invited you .*Thursday five/);
  await pressButton(page, 'Join match');

  await expect(page.getByRole('button', { name: 'Share invite' })).toBeVisible();
});
