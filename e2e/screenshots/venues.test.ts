import { CITY_IDS } from '@cinque/dev/seed/demoCities';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { buildVenueRequest } from '@cinque/dev/testing/factories/venues';

import { getField, getText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createEveningMatch } from '../support/matches';
import { captureScreen } from '../support/screenshots';

test('venue picker', async ({ server, openPhone }) => {
  const { host } = await createEveningMatch(server);
  const { page } = await openPhone({ user: host, path: '/matches/new' });
  await pressButton(page, /^Pitch, /);
  await expect(getText(page, 'Find pitches nearby')).toBeVisible();
  await captureScreen(page, 'venues/picker-without-area');

  await pressButton(page, /^Use my location/);
  await pressButton(page, 'Allow');
  await expect(getText(page, /^Pitch data/)).toBeVisible();
  await captureScreen(page, 'venues/picker');

  await getField(page, 'Search by name or street').fill('Oratorio San Luca');
  await expect(getText(page, 'No pitch with that name')).toBeVisible();
  await captureScreen(page, 'venues/picker-no-match');

  await pressButton(page, 'Add a pitch');
  await getField(page, 'Address').fill('Via Saragozza 228');
  await captureScreen(page, 'venues/typed-venue');

  await pressButton(page, /^Map pin, /);
  await page.getByRole('dialog', { name: 'Place it on the map' }).click({ position: { x: 110, y: 440 } });
  await captureScreen(page, 'venues/pin');

  await pressButton(page, 'Confirm pin');
  await captureScreen(page, 'venues/typed-venue-with-pin');

  await pressButton(page, 'Use this pitch');
  await expect(page.getByRole('button', { name: 'Pitch, Oratorio San Luca' })).toBeVisible();
});

test('venue picker without pitches or a connection', async ({ server, openPhone }) => {
  const user = await createTestUser(server, { homeCityId: CITY_IDS.bologna });
  const { page, setOnline } = await openPhone({
    user,
    path: '/matches/new',
    permissions: { location: 'denied' },
  });
  await pressButton(page, /^Pitch, /);
  await expect(getText(page, /^Pitch data/)).toBeVisible();

  await pressButton(page, 'Change');
  await getField(page, 'City').fill('Roma');
  await expect(getText(page, 'Lazio, Italy')).toBeVisible();
  await captureScreen(page, 'venues/city-search');
  await pressButton(page, /^Roma/);
  await expect(getText(page, 'No listed pitches here yet')).toBeVisible();
  await captureScreen(page, 'venues/picker-empty');

  await setOnline(false);
  await getField(page, 'Search by name or street').fill('Barca');
  await expect(getText(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'venues/picker-offline');
});

test('venues on a small phone', async ({ server, openPhone }) => {
  const host = await createTestUser(server);
  const name = 'Polisportiva Parrocchiale San Bartolomeo della Beverara';
  const { data: venue } = await host.api.post('/venues', buildVenueRequest({ name }));
  const { match } = await createEveningMatch(server, { host, venueId: venue.id, visibility: 'private' });
  const permissions = { location: 'granted' } as const;
  const { page } = await openPhone({
    user: host,
    path: `/matches/${match.id}`,
    isSmallItalian: true,
    permissions,
  });
  await page.getByRole('button', { name: /^Indicazioni per/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'venues/card-approximate-small');

  await page.goto('/matches/new');
  await pressButton(page, /^Campo, /);
  await expect(getText(page, 'Vicino a te')).toBeVisible();
  await captureScreen(page, 'venues/picker-small');

  await pressButton(page, 'Aggiungi un campo');
  await pressButton(page, 'Usa questo campo');
  await expect(page.getByRole('alert').first()).toBeVisible();
  await captureScreen(page, 'venues/typed-venue-invalid-small');
});
