import { DEFAULT_SPORT, getMatchEnd, SPORT_DEFINITIONS, SPORTS } from '@cinque/core';
import { getDemoTime } from '@cinque/dev/seed/seedContext';
import { finishTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestUser, createTestUsers } from '@cinque/dev/testing/factories/users';
import { createTestVenue } from '@cinque/dev/testing/factories/venues';
import type { TestServer } from '@cinque/dev/testing/testServer';
import type { Page, Route } from '@playwright/test';

import { getField, getText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createEveningMatch } from '../support/matches';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';
import { pickVenue } from '../support/venues';

const PAST_MATCHES = [
  { dayOffset: -34, title: 'The weekly five', scoreA: 7, scoreB: 3 },
  { dayOffset: -20, title: 'After-work game', scoreA: 2, scoreB: 5 },
  { dayOffset: -13, title: 'The weekly five', scoreA: 5, scoreB: 5 },
  { dayOffset: -6, title: 'Derby night', scoreA: 6, scoreB: 4 },
];

function createWeeklyMatch(server: TestServer, options = {}) {
  return createEveningMatch(server, {
    title: 'The weekly five',
    visibility: 'private',
    repeatsWeekly: true,
    costCents: 7000,
    participantCount: 8,
    ...options,
  });
}

/** Presses a button, and captures the sheet or dialog titled `title` that it opens. */
async function captureOverlay(page: Page, buttonName: string | RegExp, title: string, name: string) {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog', { name: title })).toBeVisible();
  await captureScreen(page, `matches/${name}`);
}

test('Home and my matches', async ({ server, openPhone }) => {
  const host = await createTestUser(server);
  const players = await createTestUsers(server, 9);
  for (const { dayOffset, title, ...score } of PAST_MATCHES) {
    server.clock.setTime(getDemoTime(dayOffset, '12:00'));
    const startsAt = getDemoTime(dayOffset, '21:00').toISOString();
    const { match } = await createEveningMatch(server, { host, players, title, startsAt });
    await finishTestMatch(server, match, score);
  }
  await createEveningMatch(server, { host, players, startsAt: getDemoTime(-1, '19:00').toISOString() });
  server.clock.setTime(getDemoTime(1, '18:42'));
  await createWeeklyMatch(server, { host });
  await createEveningMatch(server, {
    title: 'After-work game',
    startsAt: getDemoTime(4, '19:30').toISOString(),
    players: [...players, host],
  });
  await createEveningMatch(server, {
    sport: 'basketball',
    startsAt: getDemoTime(6, '10:00').toISOString(),
    players: [host],
  });

  const { page, setOnline } = await openPhone({ user: host, time: server.clock.now() });
  await expect(getText(page, 'Tonight, 21:00')).toBeVisible();
  await captureScreen(page, 'home/main');
  await pressButton(page, 'Create');
  await captureScreen(page, 'home/create-menu');
  await pressButton(page, 'Close');

  await pressButton(page, 'See all upcoming matches');
  await expect(getText(page, 'After-work game')).toBeVisible();
  await captureScreen(page, 'home/upcoming-matches');
  await openTab(page, 'Past');
  await expect(getText(page, 'Won 6–4')).toBeVisible();
  await captureScreen(page, 'home/past-matches');

  await pressButton(page, 'Back');
  await setOnline(false);
  await captureScreen(page, 'home/offline');
  await setOnline(true);
  await captureLoadingAndError(page, 'home/main', '**/api/home');
  await page.goto('/matches');
  await captureLoadingAndError(page, 'home/upcoming-matches', '**/api/me/matches?*');
});

test('Create match', async ({ server, openPhone }) => {
  const { page } = await openPhone({
    user: await createTestUser(server),
    path: '/matches',
    permissions: { location: 'granted' },
  });
  await expect(getText(page, 'Nothing planned yet')).toBeVisible();
  await captureScreen(page, 'home/upcoming-matches-empty');
  await openTab(page, 'Past');
  await expect(getText(page, 'No past matches')).toBeVisible();
  await captureScreen(page, 'home/past-matches-empty');

  await pressButton(page, 'Create a match');
  await pressButton(page, 'Create match');
  await expect(getText(page, 'Choose one to continue.')).toBeVisible();
  await captureScreen(page, 'matches/create-invalid');
  await pickVenue(page);
  await captureScreen(page, 'matches/create');

  await page.getByRole('switch', { name: 'Repeat every week' }).click();
  await pressButton(page, 'More options');
  await getField(page, 'Title').fill('The weekly five');
  await getField(page, 'Pitch cost').fill('72,50');
  await expect(getText(page, '€7.25 each')).toBeVisible();
  await captureScreen(page, 'matches/create-more-options');

  const heldRequest = new Promise<Route>((resolve) => void page.route('**/api/matches', resolve));
  await pressButton(page, 'Create match');
  await captureScreen(page, 'matches/create-saving');
  await (await heldRequest).continue();
  await expect(getText(page, 'Invite code')).toBeVisible();
  await captureScreen(page, 'matches/detail-new');
  await captureOverlay(page, 'Show QR code', 'Scan to join', 'qr-code');
});

test('managing the players', async ({ server, openPhone }) => {
  const users = await Promise.all(
    ([4, 2, 3, 5, 3, 4, 2] as const).map((level) => createTestUser(server, { level })),
  );
  const { match, host, players } = await createWeeklyMatch(server, { players: users });
  const { page } = await openPhone({ user: host, path: `/matches/${match.id}` });
  const { displayName } = players[0];
  await expect(getText(page, "You're in")).toBeVisible();
  await captureScreen(page, 'matches/detail');

  await pressButton(page, 'Who paid');
  await page.getByRole('checkbox', { name: displayName }).click();
  await expect(getText(page, '€7 of €70 collected')).toBeVisible();
  await captureScreen(page, 'matches/payments');
  await pressButton(page, 'Close');

  await pressButton(page, /^Add a guest/);
  await getField(page, "Guest's name").fill('Zio Franco');
  await captureScreen(page, 'matches/add-guest');
  await pressButton(page, 'Add guest');
  await expect(page.getByRole('button', { name: 'Manage Zio Franco' })).toBeVisible();
  await captureScreen(page, 'matches/players');

  await captureOverlay(page, `Manage ${displayName}`, displayName, 'player-menu');
  await captureOverlay(page, 'Swap with…', 'Swap', 'swap');
  await pressButton(page, /^Zio Franco/);
  await expect(page.getByRole('img', { name: 'Zio Franco, Bibs' })).toBeVisible();
  await pressButton(page, `Manage ${displayName}`);
  await captureOverlay(page, 'Remove from match', 'Remove', 'remove-player');
  await pressButton(page, 'Remove');
  await expect(page.getByRole('heading', { name: 'Players 8 of 10' })).toBeVisible();
});

test('managing the match', async ({ server, openPhone }) => {
  const { match, host } = await createWeeklyMatch(server);
  const { page } = await openPhone({ user: host, path: `/matches/${match.id}` });

  await captureOverlay(page, 'More actions', 'Manage match', 'host-menu');
  await captureOverlay(page, /^Edit match/, 'Edit match', 'edit-weekly');
  await pickVenue(page);
  await getField(page, 'Players').fill('6');
  await pressButton(page, 'Save');
  await expect(getText(page, /^8 players are already in/)).toBeVisible();
  await captureScreen(page, 'matches/edit-refused');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await captureOverlay(page, /^Edit match/, 'Edit match', 'edit-draft');
  await pressButton(page, 'Discard');
  await expect(getField(page, 'Players')).toHaveValue('10');
  await getField(page, 'Players').fill('12');
  await pressButton(page, 'Save');

  await pressButton(page, 'More actions');
  await captureOverlay(page, /^Pitch cost/, 'Pitch cost', 'cost');
  await getField(page, 'Total').fill('$70');
  await pressButton(page, 'Save');
  await captureScreen(page, 'matches/cost-invalid');
  await getField(page, 'Total').fill('70 euro');
  await pressButton(page, 'Save');

  await pressButton(page, 'More actions');
  await captureOverlay(page, 'Replace invite code', 'Replace the invite code?', 'replace-code');
  await pressButton(page, 'Replace code');
  await expect(getText(page, match.invite.code)).toBeHidden();

  await pressButton(page, 'More actions');
  await captureOverlay(page, 'Skip this week', 'Skip this week?', 'skip-week');
  await pressButton(page, 'Skip this week');
  await expect(getText(page, 'Cancelled')).toBeVisible();
  await captureScreen(page, 'matches/detail-skipped');

  await pressButton(page, 'Next match');
  await pressButton(page, 'More actions');
  await captureOverlay(page, 'Cancel match', 'Cancel this match', 'cancel');
  await pressButton(page, 'Cancel all');
  await expect(getText(page, 'You cancelled this match.')).toBeVisible();
  await captureScreen(page, 'matches/detail-cancelled');
});

test('handing over and leaving', async ({ server, openPhone }) => {
  const { match, host, players } = await createWeeklyMatch(server, { visibility: 'public' });
  const { page } = await openPhone({ user: host, path: `/matches/${match.id}` });

  await captureOverlay(page, 'Step out', 'Step out', 'step-out');
  await pressButton(page.getByRole('dialog'), 'Step out');
  await expect(getText(page, '3 spots')).toBeVisible();
  await captureScreen(page, 'matches/detail-host-not-playing');

  await pressButton(page, 'More actions');
  await captureOverlay(page, /^Hand over/, 'Choose the new host', 'hand-over');
  await captureOverlay(page, new RegExp(`^${players[0].displayName}`), 'the host?', 'hand-over-confirmation');
  await pressButton(page, 'Make host');
  await expect(getText(page, 'Join match')).toBeVisible();
  await captureScreen(page, 'matches/detail-visitor');

  await pressButton(page, 'Join match');
  await captureOverlay(page, 'Leave', 'Leave this match?', 'leave');
});

test('waiting list', async ({ server, openPhone }) => {
  const { match, host } = await createWeeklyMatch(server, { participantCount: 11 });
  const { page, setOnline } = await openPhone({
    user: await createTestUser(server),
    path: `/matches/${match.id}`,
  });
  await expect(getText(page, /^This match is private/)).toBeVisible();
  await captureScreen(page, 'matches/detail-private');

  await page.goto(`/join/${match.invite.code}`);
  await expect(getText(page, 'Match full')).toBeVisible();
  await captureScreen(page, 'matches/detail-full');

  await setOnline(false);
  await pressButton(page, 'Join waiting list');
  await expect(getText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'matches/detail-offline');
  await setOnline(true);

  await pressButton(page, 'Join waiting list');
  await getText(page, '2nd').scrollIntoViewIfNeeded();
  await captureScreen(page, 'matches/detail-waiting');
  await captureOverlay(page, 'Leave waiting list', 'Leave the waiting list?', 'leave-waiting-list');
  await captureLoadingAndError(page, 'matches/detail', '**/api/matches/*');

  const { page: hostPage } = await openPhone({ user: host, path: `/matches/${match.id}` });
  await hostPage
    .getByRole('button', { name: /from the waiting list$/ })
    .last()
    .click();
  await captureScreen(hostPage, 'matches/remove-from-waiting-list');
});

test('a player during the match', async ({ server, openPhone }) => {
  const { match, players } = await createWeeklyMatch(server, { participantCount: 9 });
  server.clock.setTime(match.startsAt);
  const { page } = await openPhone({
    user: players[0],
    path: `/matches/${match.id}`,
    time: server.clock.now(),
  });
  await expect(getText(page, 'Live')).toBeVisible();
  await captureScreen(page, 'matches/detail-live');
});

test('a player who waits for the score', async ({ server, openPhone }) => {
  const { match, players } = await createWeeklyMatch(server, { repeatsWeekly: false });
  server.clock.setTime(getMatchEnd(match));
  const { page } = await openPhone({
    user: players[0],
    path: `/matches/${match.id}`,
    time: server.clock.now(),
  });
  await expect(getText(page, 'Waiting for the host to enter the score.')).toBeVisible();
  await captureScreen(page, 'matches/detail-score-awaited');
});

test('final score', async ({ server, openPhone }) => {
  const { match, host, players } = await createWeeklyMatch(server, {
    repeatsWeekly: false,
    participantCount: 10,
  });
  await host.api.put(`/matches/${match.id}/payments/${match.participants[1].id}`, { hasPaid: true });
  await host.api.put(`/matches/${match.id}/cost`, { costCents: 8500 });
  server.clock.setTime(getMatchEnd(match));
  const { page } = await openPhone({ user: host, path: `/matches/${match.id}`, time: server.clock.now() });
  await expect(getText(page, 'No score yet')).toBeVisible();
  await captureScreen(page, 'matches/detail-ended');

  await pressButton(page, 'Who paid');
  await expect(getText(page, 'Paid €7, owes €1.50')).toBeVisible();
  await captureScreen(page, 'matches/payments-remainder');
  await pressButton(page, 'Close');

  await pressButton(page, 'Enter final score');
  await getField(page, 'Whites').fill('6');
  await getField(page, 'Bibs').fill('4');
  await page.getByRole('checkbox', { name: players[0].displayName }).click();
  await captureScreen(page, 'matches/score');
  await pressButton(page, 'Finish match');
  await expect(getText(page, '6 – 4')).toBeVisible();
  await captureScreen(page, 'matches/detail-finished');
  await captureOverlay(page, 'More actions', 'Manage match', 'host-menu-finished');
  await pressButton(page, 'Close');

  await pressButton(page, 'Play again');
  await expect(getText(page, 'Everyone from last time gets an invite.')).toBeVisible();
  await captureScreen(page, 'matches/play-again');

  await page.goto(`/join/${match.invite.code}`);
  await expect(getText(page, 'This event is closed')).toBeVisible();
  await captureScreen(page, 'matches/invite-closed');
  await pressButton(page, 'Go to Home');
  await expect(getText(page, 'Nothing planned yet')).toBeVisible();
  await captureScreen(page, 'home/nothing-planned');
});

test('line-up of each sport', async ({ server, openPhone }) => {
  const [host, ...users] = await createTestUsers(server, 21);
  const { page } = await openPhone({ user: host });

  for (const sport of SPORTS.filter((candidate) => candidate !== DEFAULT_SPORT)) {
    const capacity = SPORT_DEFINITIONS[sport].defaultCapacity;
    const { match } = await createEveningMatch(server, {
      host,
      sport,
      capacity,
      players: users.slice(0, capacity - 2),
    });
    await page.goto(`/matches/${match.id}`);
    await expect(getText(page, 'Open')).toBeVisible();
    await captureScreen(page, `matches/line-up-${sport}`);
  }
});

test('matches on a small phone', async ({ server, openPhone }) => {
  const host = await createTestUser(server, {
    displayName: 'Massimiliano Alessandro Della Valle Neri',
    language: 'it',
  });
  const venue = await createTestVenue(server, {
    name: 'Centro Sportivo Comunale Cesare Biavati',
    cityName: 'Lisbona',
    timeZone: 'Europe/Lisbon',
  });
  const title = 'Il grande calcetto del giovedì a Bologna';
  await createWeeklyMatch(server, { host, title, venueId: venue.id });
  const { match } = await createWeeklyMatch(server, {
    host,
    title,
    startsAt: getDemoTime(3, '21:00').toISOString(),
    capacity: 30,
    participantCount: 29,
  });
  const { page } = await openPhone({ user: host, isSmallItalian: true });
  await expect(getText(page, 'In arrivo')).toBeVisible();
  await captureScreen(page, 'home/main-small');
  await pressButton(page, 'Crea');
  await captureScreen(page, 'home/create-menu-small');
  await pressButton(page, 'Chiudi');

  await pressButton(page, /^In arrivo/);
  await expect(getText(page, 'Ci sei')).toBeVisible();
  await captureScreen(page, 'matches/detail-small');
  await getText(page, host.displayName).scrollIntoViewIfNeeded();
  await captureScreen(page, 'matches/players-small');
  await captureOverlay(page, 'Quote', 'Quote', 'payments-small');

  await page.goto(`/matches/${match.id}`);
  await getText(page, 'Libero').scrollIntoViewIfNeeded();
  await captureScreen(page, 'matches/line-up-small');

  await page.goto('/matches/new');
  await getText(page, '60 min').scrollIntoViewIfNeeded();
  await captureScreen(page, 'matches/create-small');
});
