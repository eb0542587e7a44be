import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { createTestVenueAt } from '@cinque/dev/testing/factories/venues';

import { getField, getText, openTab, pressButton } from '../support/actions';
import { hideExistingEvents } from '../support/discover';
import { expect, test } from '../support/fixtures';

const permissions = { location: 'granted' } as const;

test('a wider radius finds a match, and both survive a restart without a connection', async ({
  server,
  openPhone,
}) => {
  await hideExistingEvents(server);
  await createTestMatch(server, {
    title: 'Village derby',
    venueId: await createTestVenueAt(server, { eastKm: 15 }),
  });
  const { page, setOnline } = await openPhone({ user: await createTestUser(server), permissions });

  await pressButton(page, 'Find a game near you');
  await pressButton(page, /^Search within 20/);
  await pressButton(page, /Village derby/);
  await expect(page.getByRole('button', { name: /^Directions to/ })).toBeVisible();
  await setOnline(false);
  await page.goto('/discover');

  await expect(page.getByRole('alert')).toContainText("You're offline · updated");
  await expect(page.getByRole('button', { name: /^Distance, 20/ })).toBeVisible();
  await expect(getText(page, 'Village derby')).toBeVisible();
});

test('a match is created at a typed venue with a pin', async ({ server, openPhone }) => {
  const user = await createTestUser(server);
  const { page } = await openPhone({ user, path: '/matches/new' });

  await pressButton(page, /^Pitch, /);
  await pressButton(page, 'Add a pitch');
  await getField(page, 'Pitch name').fill('Oratorio San Luigi');
  await pressButton(page, 'City, Choose a city');
  await getField(page, 'City').fill('forli');
  await pressButton(page, /^Forlì/);
  await pressButton(page, /^Map pin, /);
  await page.getByRole('dialog', { name: 'Place it on the map' }).click();
  await pressButton(page, 'Confirm pin');
  await pressButton(page, 'Use this pitch');
  await pressButton(page, 'Create match');

  await expect(
    page.getByRole('button', { name: 'Directions to Oratorio San Luigi, Forlì', exact: true }),
  ).toBeVisible();
});

test('the home city from Profile setup is offered in Discover', async ({ server, openPhone }) => {
  const { page } = await openPhone({ user: await createTestUser(server, { displayName: '' }) });

  await getField(page, 'Name').fill('Anna Verdi');
  await pressButton(page, 'Home city, Choose a city');
  await getField(page, 'City').fill('Modena');
  await page.keyboard.press('Enter');
  await pressButton(page, "Let's play");
  await openTab(page, 'Discover');
  await pressButton(page, 'Modena Home city');

  await expect(page.getByRole('button', { name: 'Search area, Modena' })).toBeVisible();
});

test('a match created from an empty Discover starts as public', async ({ server, openPhone }) => {
  const user = await createTestUser(server);
  const { page } = await openPhone({ user, path: '/discover' });
  await getField(page, 'City').fill('London');
  await page.keyboard.press('Enter');

  await pressButton(page, 'Create a match');

  await expect(getText(page, 'Anyone nearby can find it and join.')).toBeVisible();
});
