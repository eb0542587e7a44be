import { CITY_IDS } from '@cinque/dev/seed/demoCities';
import {
  clearLeaderboard,
  createFinishedMatch,
  createRatedUser,
  ratePlayers,
} from '@cinque/dev/testing/factories/ratings';

import { getField, getText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getStar } from '../support/ratings';

test('unsent ratings survive a restart and a refusal', async ({ server, openPhone }) => {
  const { match, host, players } = await createFinishedMatch(server);
  const path = `/matches/${match.id}/ratings`;
  const { page } = await openPhone({ user: host, path, time: server.clock.now() });
  await getStar(page, players[0], 5).click();
  await pressButton(page, 'Add comment');
  await page.keyboard.type('Kept us in it');
  await getStar(page, players[1], 3).click();

  await page.reload();
  await expect(getField(page, `Comment for ${players[0].displayName}`)).toHaveValue('Kept us in it');
  await page.route(`**/api${path}`, async (route) => {
    if (route.request().method() === 'POST') {
      await ratePlayers(host, match, [players[1]]);
    }
    await route.continue();
  });
  await pressButton(page, 'Submit 2 ratings');
  await pressButton(page, 'Submit 1 rating');

  await expect(getText(page, 'Rating saved')).toBeVisible();
  const { ratees } = (await host.api.get(path)).data;
  expect(ratees.map(({ ownRating }) => ownRating)).toContainEqual({ stars: 5, comment: 'Kept us in it' });
});

test('the leaderboard pages, filters by area and opens a profile', async ({ server, openPhone }) => {
  await clearLeaderboard(server);
  await Promise.all(Array.from({ length: 32 }, () => createRatedUser(server, { starSum: 45 })));
  const neighbour = await createRatedUser(server, { starSum: 40, homeCityId: CITY_IDS.casalecchio });
  const user = await createRatedUser(server, { starSum: 35, homeCityId: CITY_IDS.bologna });
  const { page } = await openPhone({ user, path: '/leaderboard' });
  await expect(page.getByRole('button', { name: /^Rank 34 You / })).toBeVisible();

  await page.getByRole('button', { name: /^Rank 4 / }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    expect(await getText(page, neighbour.displayName).count()).toBe(1);
  }).toPass();

  await pressButton(page, 'Area, Everywhere');
  await page.getByRole('radio', { name: 'Bologna · 25 km' }).click();
  await expect(page.getByRole('button', { name: /^Rank 2 You / })).toBeVisible();
  await getText(page, neighbour.displayName).click();
  await expect(page.getByRole('heading', { name: neighbour.displayName })).toBeVisible();
});
