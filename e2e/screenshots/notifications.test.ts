import { randomUUID } from 'node:crypto';

import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestNotification } from '@cinque/dev/testing/factories/notifications';
import { createTestRegistration, createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';

import { getText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';

const LONG_NAMES = {
  actor: 'Maria Antonietta Montecuccoli degli Erri',
  match: 'Il grande calcetto del giovedì a Bologna',
  team: 'Polisportiva San Giovanni in Persiceto B',
  tournament: 'Memorial Giuseppe Dozza dei Quartieri 27',
};

/** Creates a user with seven notifications, of which the latest three are unread. */
async function createNotifiedUser(server, names: Partial<typeof LONG_NAMES> = {}) {
  const user = await createTestUser(server);
  const createActorId = async () => (await createTestUser(server, { displayName: names.actor })).id;
  const { match } = await createTestMatch(server, { title: names.match ?? 'Thursday five' });
  const team = { id: randomUUID(), name: names.team ?? 'Real Pratello' };
  const tournament = { id: randomUUID(), name: names.tournament ?? 'Coppa dei Portici' };
  const fixture = { id: randomUUID(), teamAName: team.name, teamBName: 'Borgo City' };
  const events = [
    { ageMinutes: 4400, type: 'registration_approved', tournament, teamName: team.name },
    { ageMinutes: 1500, type: 'result_entered', tournament, fixture, scoreA: 4, scoreB: 2 },
    { ageMinutes: 1450, type: 'match_changed', match, actorId: await createActorId() },
    { ageMinutes: 60, type: 'mvp_voting_opened', tournament },
    { ageMinutes: 45, type: 'team_join_requested', team, actorId: await createActorId() },
    { ageMinutes: 20, type: 'match_promoted', match: { ...match, title: 'After-work game' } },
    { ageMinutes: 2, type: 'match_invited', match, actorId: await createActorId() },
  ];
  for (const { ageMinutes, ...event } of events) {
    server.clock.advanceBy({ minutes: -ageMinutes });
    await createTestNotification(server, { ...event, userIds: [user.id] });
    server.clock.resetTime();
  }
  const { items } = (await user.api.get('/notifications')).data;
  await user.api.put('/notifications/read', { lastId: items[3].id });
  return user;
}

test('the notification list', async ({ server, openPhone }) => {
  const { page, setOnline } = await openPhone({ user: await createNotifiedUser(server) });
  await pressButton(page, 'Notifications, 3 new');
  await expect(page.getByRole('button', { name: /^New ·/ })).toHaveCount(3);
  await captureScreen(page, 'notifications/list');

  await setOnline(false);
  await expect(getText(page, "You're offline")).toBeVisible();
  await captureScreen(page, 'notifications/list-offline');

  await setOnline(true);
  await captureLoadingAndError(page, 'notifications/list', '**/api/notifications?*');
});

test('a document request opens the tournament with its prompt', async ({ server, openPhone }) => {
  const { tournament } = await createTestTournament(server, { isOfficial: true });
  const { members } = await createTestRegistration(server, tournament);
  const { page } = await openPhone({ user: members[0], path: '/notifications' });

  await pressButton(page, /needs your identity document/);

  await expect(page.getByRole('button', { name: /^Add/ })).toBeVisible();
  await captureScreen(page, 'notifications/document-request');
});

test('an empty notification list, and the toggles', async ({ server, openPhone }) => {
  const user = await createTestUser(server);
  const { page, setOnline } = await openPhone({ user, path: '/notifications' });
  await expect(getText(page, 'All quiet for now')).toBeVisible();
  await captureScreen(page, 'notifications/list-empty');

  await pressButton(page, 'Notification settings');
  const chatSwitch = page.getByRole('switch', { name: 'Chat messages' });
  await chatSwitch.click();
  await expect.poll(async () => (await user.api.get('/me/push-preferences')).data.message).toBe(false);
  await captureScreen(page, 'notifications/settings');

  await setOnline(false);
  await chatSwitch.click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(chatSwitch).not.toBeChecked();
  await captureScreen(page, 'notifications/settings-offline');

  await setOnline(true);
  await captureLoadingAndError(page, 'notifications/settings', '**/api/me/push-preferences');
});

test('the permission is denied, then allowed in the phone settings', async ({ server, openPhone }) => {
  const user = await createNotifiedUser(server);
  const { page } = await openPhone({
    user,
    path: '/notifications',
    permissions: { notifications: undefined },
  });
  await expect(getText(page, 'Never miss a kick-off')).toBeVisible();
  await captureScreen(page, 'notifications/push-offer');

  await pressButton(page, 'Not now');
  await expect(getText(page, 'Never miss a kick-off')).toBeHidden();
  await pressButton(page, 'Notification settings');
  await expect(page.getByRole('switch')).toHaveCount(3);
  await captureScreen(page, 'notifications/settings-not-asked');

  await pressButton(page, 'Notify me');
  await pressButton(page, "Don't allow");
  await expect(getText(page, 'Notifications are off')).toBeVisible();
  await captureScreen(page, 'notifications/settings-denied');

  await pressButton(page, 'Open settings');
  await page.getByRole('switch', { name: 'Allow notifications' }).click();
  await pressButton(page, 'Close');
  await expect(getText(page, 'Notifications are off')).toBeHidden();
});

test('notifications on a small phone', async ({ server, openPhone }) => {
  const user = await createNotifiedUser(server, LONG_NAMES);
  const { page } = await openPhone({
    user,
    path: '/notifications',
    isSmallItalian: true,
  });
  await expect(getText(page, /ti invita a giocare/)).toBeVisible();
  await captureScreen(page, 'notifications/list-small');

  await pressButton(page, 'Impostazioni notifiche');
  await page.getByRole('switch', { name: 'Novità dei tornei' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications/settings-small');
});
