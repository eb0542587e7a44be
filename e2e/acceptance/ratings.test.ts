import {
  clearLeaderboard,
  createFinishedMatch,
  ratePlayers,
  setRatingTotals,
} from '@cinque/dev/testing/factories/ratings';

import { getText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getStar } from '../support/ratings';

test('acceptance 3: a rating is saved, a second one is refused, and nobody can rate themselves', async ({
  server,
  openPhone,
}) => {
  const {
    match,
    host: ratee,
    players: [rater],
  } = await createFinishedMatch(server, { participantCount: 4 });
  const { page } = await openPhone({ user: rater, path: `/matches/${match.id}`, time: server.clock.now() });
  await pressButton(page, 'Rate teammates');
  await expect(page.getByRole('radiogroup')).toHaveCount(3);
  await expect(getStar(page, rater, 4)).toHaveCount(0);

  await getStar(page, ratee, 4).click();
  await pressButton(page, 'Submit 1 rating');
  await expect(getText(page, /^1 of 3 rated/)).toBeVisible();

  await page.goto(`/matches/${match.id}/ratings`);
  // The restart can precede the write of the cache file, whose list then shows until the refetch.
  await expect(getStar(page, ratee, 4)).toBeChecked();
  await getStar(page, ratee, 2).click();
  await expect(getText(page, `You've already rated ${ratee.displayName} for this match.`)).toBeVisible();
  await expect(getStar(page, ratee, 4)).toBeChecked();
  expect((await ratePlayers(rater, match, [ratee])).data.code).toBe('ALREADY_RATED');
});

test('acceptance 4: one 5-star rating gives a reputation of 3.33 and no leaderboard entry', async ({
  server,
  openPhone,
}) => {
  const {
    host: ratee,
    players: [rater],
  } = await createFinishedMatch(server);
  await clearLeaderboard(server);
  await setRatingTotals(server, rater, { starSum: 15, ratingCount: 5 });
  const { page: raterPage } = await openPhone({ user: rater, time: server.clock.now() });
  await pressButton(raterPage, /^Rate teammates/);
  await getStar(raterPage, ratee, 5).click();
  await pressButton(raterPage, 'Submit 1 rating');
  await expect(getText(raterPage, 'Rating saved')).toBeVisible();
  await expect(getText(raterPage, 'Rate teammates')).toHaveCount(0);

  const { page } = await openPhone({ user: ratee, path: '/leaderboard', time: server.clock.now() });
  await expect(getText(page, rater.displayName)).toBeVisible();
  await expect(getText(page, ratee.displayName)).toHaveCount(0);
  await expect(getText(page, '4 more ratings to be ranked')).toBeVisible();
  await openTab(page, 'Profile');
  await expect(getText(page, '3.33')).toBeVisible();
});
