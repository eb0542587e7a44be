import { addPlanarOffset } from '@cinque/core';
import { CITY_IDS } from '@cinque/dev/seed/demoCities';
import { getDemoTime } from '@cinque/dev/seed/seedContext';
import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { BOLOGNA_CENTER, createTestVenue, createTestVenueAt } from '@cinque/dev/testing/factories/venues';

import { getField, getText, pressButton } from '../support/actions';
import { hideExistingEvents } from '../support/discover';
import { expect, test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';

const MATCHES = [
  {
    title: 'Friendly, all welcome',
    dayOffset: 1,
    time: '20:00',
    eastKm: -4.6,
    northKm: 2.9,
    level: 2,
    participantCount: 9,
  },
  {
    title: 'Night futsal',
    dayOffset: 2,
    time: '21:30',
    eastKm: 3.5,
    northKm: 5.4,
    level: 4,
    participantCount: 6,
  },
  {
    title: 'Hoops at Barca',
    dayOffset: 3,
    time: '18:30',
    eastKm: -4.8,
    northKm: -4.5,
    sport: 'basketball',
    capacity: 2,
    participantCount: 2,
  },
  {
    title: 'Partitella del dopolavoro ferroviario BO',
    dayOffset: 4,
    time: '19:00',
    eastKm: 1.5,
    northKm: 3.2,
    capacity: 30,
  },
];

test.beforeAll(async ({ server }) => {
  await hideExistingEvents(server);
  for (const { dayOffset, time, eastKm, northKm, ...options } of MATCHES) {
    const venueId = await createTestVenueAt(server, { eastKm, northKm });
    await createTestMatch(server, {
      ...options,
      venueId,
      startsAt: getDemoTime(dayOffset, time).toISOString(),
    });
  }
  const venue = await createTestVenue(server, {
    ...addPlanarOffset(BOLOGNA_CENTER, { eastKm: 4.8, northKm: -4 }),
    name: 'Arena Savena',
  });
  await createTestTournament(server, {
    name: 'Trofeo Savena',
    venueId: venue.id,
    level: 3,
    maxTeams: 12,
    namedTeamCount: 9,
  });
});

test('Discover around my position', async ({ server, openPhone }) => {
  const user = await createTestUser(server, { homeCityId: CITY_IDS.modena });
  const { page, setOnline } = await openPhone({ user });
  await pressButton(page, 'Find a game near you');
  await expect(getField(page, 'City')).toBeVisible();
  await captureScreen(page, 'discover/first-visit');

  await pressButton(page, /^Use my location/);
  await pressButton(page, 'Allow');
  await expect(getText(page, 'Night futsal')).toBeVisible();
  await captureScreen(page, 'discover/results');

  await pressButton(page, /^Arena Savena, /);
  await expect(page.getByTestId('selected-event')).toContainText('Trofeo Savena');
  await captureScreen(page, 'discover/pin-selected');

  await pressButton(page, 'Sport, All sports');
  await captureScreen(page, 'discover/sport-filter');
  await page.getByRole('radio', { name: 'Five-a-side' }).click();
  await pressButton(page, /^Distance, /);
  await captureScreen(page, 'discover/distance-filter');
  await page.getByRole('radio', { name: /^10/ }).click();
  await pressButton(page, 'Level, Any level');
  await page.getByRole('checkbox', { name: 'Level 2' }).click();
  await page.getByRole('checkbox', { name: 'Level 4' }).click();
  await captureScreen(page, 'discover/level-filter');
  await page.getByRole('checkbox', { name: 'Level 5' }).click();
  await pressButton(page, 'Show matches');
  await expect(getText(page, /^No matches within/)).toBeVisible();
  await captureScreen(page, 'discover/empty');

  await pressButton(page, 'Show all sports and levels');
  await pressButton(page, /^Search area, /);
  await captureScreen(page, 'discover/area-sheet');

  await setOnline(false);
  await page.reload();
  await expect(getText(page, 'Night futsal')).toBeVisible();
  await captureScreen(page, 'discover/offline');
});

test('Discover with location denied', async ({ server, openPhone }) => {
  const user = await createTestUser(server);
  const { page } = await openPhone({ user, path: '/discover', permissions: { location: 'denied' } });
  await expect(getField(page, 'City')).toBeVisible();
  await captureScreen(page, 'discover/location-denied');

  await getField(page, 'City').fill('Atlantis');
  await expect(getText(page, /^No city has that name/)).toBeVisible();
  await captureScreen(page, 'discover/city-unknown');

  await getField(page, 'City').fill('Lo');
  await expect(getText(page, 'London')).toBeVisible();
  await captureScreen(page, 'discover/city-suggestions');
});

test('Discover while the server fails', async ({ server, openPhone }) => {
  const user = await createTestUser(server);
  const { page } = await openPhone({ user, path: '/discover', permissions: { location: 'granted' } });
  await expect(getText(page, 'Night futsal')).toBeVisible();
  await page.route('**/api/discover?*', (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(getText(page, /^Couldn't refresh/)).toBeVisible();
  await captureScreen(page, 'discover/refresh-failed');

  await page.addInitScript(() => localStorage.removeItem('discover'));
  await captureLoadingAndError(page, 'discover/results', '**/api/discover?*');
});

test('Discover on a small phone', async ({ server, openPhone }) => {
  const { page } = await openPhone({
    user: await createTestUser(server),
    path: '/discover',
    isSmallItalian: true,
  });
  await expect(getField(page, 'Città')).toBeVisible();
  await captureScreen(page, 'discover/first-visit-small');

  await getField(page, 'Città').fill('Bologna');
  await page.keyboard.press('Enter');
  await pressButton(page, 'Ordine, Per data');
  await expect(page.getByTestId('selected-event')).toContainText('Partitella');
  await captureScreen(page, 'discover/results-small');
});
