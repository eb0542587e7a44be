import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { createTestVenueAt } from '@cinque/dev/testing/factories/venues';

import { getField, getText, openTab } from '../support/actions';
import { hideExistingEvents } from '../support/discover';
import { expect, test } from '../support/fixtures';

test('acceptance 10: with location denied, entering Bologna lists public events within 10 km', async ({
  server,
  openPhone,
}) => {
  await hideExistingEvents(server);
  await createTestMatch(server, {
    title: 'Just inside',
    venueId: await createTestVenueAt(server, { northKm: 9.9 }),
  });
  await createTestMatch(server, {
    title: 'Just outside',
    venueId: await createTestVenueAt(server, { northKm: 10.1 }),
  });
  await createTestMatch(server, { title: 'Friends only', visibility: 'private' });
  await createTestTournament(server, { name: 'Trofeo Savena' });
  const { page } = await openPhone({
    user: await createTestUser(server),
    permissions: { location: 'denied' },
  });

  await openTab(page, 'Discover');
  await getField(page, 'City').fill('Bologna');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('heading', { name: 'Near Bologna 2' })).toBeVisible();
  await expect(getText(page, 'Just inside')).toBeVisible();
  await expect(getText(page, 'Trofeo Savena')).toBeVisible();
});
