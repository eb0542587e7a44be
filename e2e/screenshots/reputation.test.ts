import { SPORTS } from '@cinque/core';
import { CITY_IDS } from '@cinque/dev/seed/demoCities';
import { createFinishedTournament } from '@cinque/dev/testing/factories/mvp';
import {
  clearLeaderboard,
  createFinishedMatch,
  createRatedUser,
  ratePlayers,
  setRatingTotals,
} from '@cinque/dev/testing/factories/ratings';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { closeDueVotes } from '@cinque/server/modules/mvp/closeVotes';
import { updateUserRow } from '@cinque/server/modules/users/userQueries';

import { getField, getText, openTab, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { getStar } from '../support/ratings';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';

const LONG_NAME = 'Massimiliano Bentivoglio Dalla Valle III';
const OTHER_LONG_NAMES = [
  'Maria Vittoria Bentivoglio Malvezzi Neri',
  'Gianfrancesco Massimiliano Della Rovere',
  'Alessandra Castiglioni Della Gherardesca',
  'Pierfrancesco Montecuccoli Degli Erri Jr',
];

test('rating teammates', async ({ server, openPhone }) => {
  const { match, host } = await createFinishedMatch(server, { title: 'Thursday five', participantCount: 10 });
  const path = `/matches/${match.id}/ratings`;
  const [first, second] = (await host.api.get(path)).data.ratees.map(({ user }) => user);
  server.clock.advanceBy({ hours: 25 });
  const { page } = await openPhone({ user: host, time: server.clock.now() });
  await getText(page, 'Rate teammates').waitFor();
  await captureScreen(page, 'ratings/home-prompt');
  await pressButton(page, /^Rate teammates/);
  await getStar(page, first, 5).waitFor();
  await captureScreen(page, 'ratings/blank');

  await getStar(page, first, 5).click();
  await pressButton(page, 'Add comment');
  await page.keyboard.insertText('Kept us in it all night');
  await getStar(page, second, 4).click();
  await captureScreen(page, 'ratings/filled');
  await getStar(page, first, 5).click();
  await pressButton(page, 'Submit 1 rating');
  await getText(page, 'Choose stars to send this comment.').waitFor();
  await captureScreen(page, 'ratings/stars-missing');
  await getStar(page, first, 5).click();
  await pressButton(page, 'Submit 2 ratings');
  await getText(page, '2 ratings saved').waitFor();

  await page.goto(`/matches/${match.id}`);
  await getText(page, /^2 of 9 rated/).waitFor();
  await captureScreen(page, 'ratings/match');
  server.clock.advanceBy({ days: 7 });
  await page.clock.setSystemTime(server.clock.now());
  await page.goto(path);
  await getText(page, /^Rating has closed/).waitFor();
  await captureScreen(page, 'ratings/closed');
  await captureLoadingAndError(page, 'ratings/list', `**/api${path}`);
});

test('ratings that are being saved', async ({ server, openPhone }) => {
  const ratee = await createTestUser(server);
  const { match, host } = await createFinishedMatch(server, { players: [ratee] });
  const path = `/matches/${match.id}/ratings`;
  const { page } = await openPhone({ user: host, path, time: server.clock.now() });
  await getStar(page, ratee, 4).click();
  await page.route(`**/api${path}`, () => {});

  await pressButton(page, 'Submit 1 rating');

  await captureScreen(page, 'ratings/saving');
});

test('ratings of a match in which the user did not play', async ({ server, openPhone }) => {
  const { match } = await createFinishedMatch(server, { visibility: 'public' });

  const { page } = await openPhone({
    user: await createTestUser(server),
    path: `/matches/${match.id}/ratings`,
    time: server.clock.now(),
  });

  await getText(page, 'Only those who played in this match can rate.').waitFor();
  await captureScreen(page, 'ratings/refused');
});

test('the leaderboard', async ({ server, openPhone }) => {
  await clearLeaderboard(server);
  const user = await createRatedUser(server, { starSum: 9, ratingCount: 2, homeCityId: CITY_IDS.bologna });
  const { page, setOnline } = await openPhone({ user, path: '/leaderboard' });
  await getText(page, '3 more ratings to be ranked').waitFor();
  await captureScreen(page, 'leaderboard/empty');

  await setRatingTotals(server, user, { starSum: 145, ratingCount: 36 });
  for (const [index, ratingCount] of [84, 53, 70, 61, 112, 27, 48, 16, 39, 22, 57, 31].entries()) {
    const starSum = Math.round(ratingCount * (4.72 - index * 0.05));
    await createRatedUser(server, {
      starSum,
      ratingCount,
      homeCityId: index === 8 ? CITY_IDS.rome : CITY_IDS.bologna,
    });
  }
  await pressButton(page, 'Area, Everywhere');
  await captureScreen(page, 'leaderboard/area-menu');
  await page.getByRole('radio', { name: 'Bologna · 25 km' }).click();
  await page.getByRole('button', { name: /^Rank 12 You/ }).waitFor();
  await captureScreen(page, 'leaderboard/ranked');

  await pressButton(page, /^Area/);
  await page.getByRole('radio', { name: 'Choose a city' }).click();
  await getField(page, 'City').fill('Rome');
  await page.keyboard.press('Enter');
  await getText(page, 'Your home city is outside this area').waitFor();
  await setOnline(false);
  await getText(page, "You're offline").waitFor();
  await captureScreen(page, 'leaderboard/other-area-offline');
  await setOnline(true);
  await captureLoadingAndError(page, 'leaderboard/list', '**/api/leaderboard*');
});

test('player profiles', async ({ server, openPhone }) => {
  const { players, fixtures, castVote } = await createFinishedTournament(server, { registeredTeamCount: 4 });
  const [player, viewer, thirdPlayer] = players;
  await castVote(viewer, player);
  await updateUserRow(server.database, player.id, {
    level: 4,
    sports: ['five_a_side', 'basketball'],
    starSum: 480,
    ratingCount: 110,
  });
  const { page } = await openPhone({ user: viewer, path: `/fixtures/${fixtures[0].id}` });
  await getText(page, 'Rate teammates').waitFor();
  await captureScreen(page, 'ratings/fixture');
  await pressButton(page, /^Rate teammates/);
  await getStar(page, player, 4).click();
  await captureScreen(page, 'ratings/fixture-players');

  const { match } = await createFinishedMatch(server, {
    title: 'Thursday five',
    host: viewer,
    players: [player, thirdPlayer],
  });
  await ratePlayers(viewer, match, [player], { stars: 5, comment: 'Kept us in it all night' });
  await ratePlayers(thirdPlayer, match, [player], {
    stars: 3,
    comment: 'Good going forward, but track back a bit more',
  });
  server.clock.advanceBy({ days: 8 });
  await closeDueVotes(server.context);
  await page.clock.setSystemTime(server.clock.now());
  await page.goto(`/players/${player.id}`);
  await getText(page, 'Recent form').waitFor();
  await captureScreen(page, 'players/other');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'players/menu');
  await pressButton(page, `Block ${player.displayName}`);
  await pressButton(page, 'Block');
  await pressButton(page, 'More actions');
  await getText(page, `Unblock ${player.displayName}`).waitFor();

  const { page: ownPage } = await openPhone({ user: player, path: '/profile', time: server.clock.now() });
  await getText(ownPage, 'What players say').scrollIntoViewIfNeeded();
  await getText(ownPage, 'Kept us in it all night').scrollIntoViewIfNeeded();
  await captureScreen(ownPage, 'players/own-comments');
  await ownPage.getByRole('button', { name: 'Report comment' }).first().click();
  await captureScreen(ownPage, 'players/report-comment');
  await captureLoadingAndError(ownPage, 'players/profile', '**/api/players/*');

  await updateUserRow(server.database, player.id, { suspendedAt: server.clock.now() });
  await page.reload();
  await getText(page, /no longer available/).waitFor();
  await captureScreen(page, 'players/unavailable');
});

test('reputation on a small phone in Italian', async ({ server, openPhone }) => {
  await clearLeaderboard(server);
  const options = { sports: [...SPORTS], level: 5, ratingCount: 1203 };
  const [leader] = await Promise.all(
    [LONG_NAME, ...OTHER_LONG_NAMES].map((displayName, index) =>
      createRatedUser(server, { ...options, displayName, starSum: 5880 - index * 70 }),
    ),
  );
  const host = await createTestUser(server);
  const { match } = await createFinishedMatch(server, { host, players: [leader] });
  const { page } = await openPhone({
    user: host,
    path: '/profile',
    isSmallItalian: true,
    time: server.clock.now(),
  });
  await getText(page, 'Reputazione').waitFor();
  await captureScreen(page, 'players/small-unrated');
  await openTab(page, 'Classifica');
  await getText(page, 'Tu').waitFor();
  await captureScreen(page, 'leaderboard/small');
  await getText(page, LONG_NAME).first().click();
  await page.getByRole('heading', { name: LONG_NAME }).waitFor();
  await captureScreen(page, 'players/small');

  await page.goto(`/matches/${match.id}`);
  await getText(page, /^Valutati 0 su 1/).waitFor();
  await captureScreen(page, 'ratings/small-match');
  await pressButton(page, 'Valuta i compagni');
  await getStar(page, leader, 4).click();
  await captureScreen(page, 'ratings/small');
});
