import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestInvitations, runPushDeliveryJobs } from '@cinque/dev/testing/factories/notifications';
import { createTestTeam } from '@cinque/dev/testing/factories/teams';
import { createTestUser } from '@cinque/dev/testing/factories/users';

import { getField, getText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('a teammate with push denied gets an invitation live, and the host sees the answer', async ({
  server,
  openPhone,
}) => {
  const { match, host } = await createTestMatch(server, { visibility: 'private' });
  const members = await Promise.all(
    ['Niccolò Greco', 'Sara Conti'].map((displayName) => createTestUser(server, { displayName })),
  );
  await createTestTeam(server, { captain: host, members });
  const { page: inviteePage } = await openPhone({
    user: members[0],
    permissions: { notifications: 'denied' },
  });
  const { page: hostPage } = await openPhone({ user: host, path: `/matches/${match.id}` });

  await pressButton(hostPage, /^Invite players/);
  await getField(hostPage, 'Search by name or team').fill(' NICCOLO ');
  await hostPage.getByRole('checkbox').click();
  await pressButton(hostPage, 'Invite 1 player');
  await expect(getText(hostPage, 'No answer yet 1')).toBeVisible();

  await pressButton(inviteePage, 'Notifications, 1 new');
  await pressButton(inviteePage, /invited you/);
  await pressButton(inviteePage, "I'm out");
  await expect(getText(hostPage, 'Out 1')).toBeVisible();

  await pressButton(inviteePage, 'Back');
  await pressButton(inviteePage, 'Back');
  await expect(inviteePage.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});

test('In on a full match leads to the waiting list', async ({ server, openPhone }) => {
  const { match } = await createTestMatch(server, { capacity: 2, participantCount: 2 });
  const user = await createTestUser(server);
  await createTestInvitations(server, match, [user]);
  const { page } = await openPhone({ user });

  await pressButton(page, 'Join waiting list');

  await expect(getText(page, 'Waiting · 1st')).toBeVisible();
});

test('a user allows pushes, and a tap on one opens its match from a cold start', async ({
  server,
  openPhone,
}) => {
  const { host: user } = await createTestMatch(server);
  const { match } = await createTestMatch(server, { title: 'Sunday derby', visibility: 'private' });
  const { page } = await openPhone({ user, permissions: { notifications: undefined } });
  const registration = page.waitForResponse('**/me/push-device');
  await pressButton(page, 'Notify me');
  await pressButton(page, 'Allow');
  const { token } = (await registration).request().postDataJSON();

  await createTestInvitations(server, match, [user]);
  await runPushDeliveryJobs(server);
  const [{ route }] = server.pushTransport.getSentMessages(token);
  await page.evaluate((tappedRoute) => localStorage.setItem('push:tapped-route', tappedRoute), route);
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Sunday derby' })).toBeVisible();
});

test('a tapped push opens its match on top of the one on screen', async ({ server, openPhone }) => {
  const { match: openMatch, host } = await createTestMatch(server, { title: 'Thursday five' });
  const { match } = await createTestMatch(server, { title: 'Sunday derby' });
  const { page } = await openPhone({ user: host, path: `/matches/${openMatch.id}` });
  await page.getByRole('heading', { name: 'Thursday five' }).waitFor();

  await page.evaluate((route) => {
    localStorage.setItem('push:tapped-route', route);
    dispatchEvent(new Event('storage'));
  }, `/matches/${match.id}`);
  await expect(page.getByRole('heading', { name: 'Sunday derby' })).toBeVisible();

  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Thursday five' })).toBeVisible();
});
