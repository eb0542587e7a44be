import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createFinishedTournament } from '@cinque/dev/testing/factories/mvp';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { closeDueVotes } from '@cinque/server/modules/mvp/closeVotes';
import type { Route } from '@playwright/test';

import { getField, getText, openTab, pressButton } from '../support/actions';
import { captureWhenVisible, LONG_PLAYER_NAME, LONG_TOURNAMENT_NAME } from '../support/competition';
import { test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';

test('a spectator sees the champions and the poll', async ({ server, openPhone }) => {
  const { tournament, organizer, playFixtures } = await createDrawnTournament(server, {
    format: 'knockout',
    registeredTeamCount: 4,
  });
  const path = `/tournaments/${tournament.id}`;
  const { page } = await openPhone({ user: await createTestUser(server), path: `${path}?tab=mvp` });
  await captureWhenVisible(page, "Voting isn't open yet", 'mvp/not-open');

  await openTab(page, 'Overview');
  await playFixtures();
  await organizer.api.post(`${path}/closure`);
  await captureWhenVisible(page, 'Champions', 'mvp/champion');
  await openTab(page, 'Teams');
  await captureWhenVisible(page, 'Runners-up', 'mvp/teams');

  await openTab(page, 'MVP vote');
  await captureWhenVisible(page, 'Only the players of this tournament can vote.', 'mvp/spectator');
  server.clock.advanceBy({ hours: 72 });
  await page.reload();
  await captureWhenVisible(page, 'No MVP this time', 'mvp/no-votes');
  await captureLoadingAndError(page, 'mvp/poll', '**/api/tournaments/*/mvp');
});

test('the winners of parallel groups', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createFinishedTournament(server, {
    format: 'groups',
    registeredTeamCount: 0,
    namedTeamCount: 6,
    groupSize: 2,
  });
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}` });
  await captureWhenVisible(page, 'Group winners', 'mvp/group-winners');
});

test('voting for the MVP', async ({ server, openPhone }) => {
  const { players, castVote } = await createFinishedTournament(server, {
    registeredTeamCount: 4,
    teamSize: 5,
  });
  for (const [index, voter] of players.slice(8, 19).entries()) {
    await castVote(voter, players[[1, 6, 6, 1, 3][index % 5]]);
  }
  server.clock.advanceBy({ hours: 25, minutes: 42 });
  const { page } = await openPhone({ user: players[0], time: server.clock.now() });
  await captureWhenVisible(page, 'Vote for the MVP', 'mvp/home-prompt');
  await pressButton(page, /^Vote for the MVP/);
  await page.getByRole('radio').nth(1).click();
  await captureScreen(page, 'mvp/ballot');

  await getField(page, 'Search players or teams').fill(players[6].displayName);
  await page.getByRole('radio', { name: players[6].displayName }).click();
  const heldRequest = new Promise<Route>((resolve) => void page.route('**/mvp/votes', resolve, { times: 1 }));
  await pressButton(page, 'Vote');
  await captureScreen(page, 'mvp/vote-saving');
  await (await heldRequest).continue();
  await getText(page, /^Your vote/).waitFor();
  await pressButton(page, 'Vote');
  await captureWhenVisible(page, 'Already voted', 'mvp/already-voted');

  server.clock.advanceBy({ hours: 48 });
  await page.reload();
  await captureWhenVisible(page, 'Tournament MVP', 'mvp/winner');
});

test('the vote and the MVP with long names on a small phone', async ({ server, openPhone }) => {
  const { tournament, players } = await createFinishedTournament(server, { name: LONG_TOURNAMENT_NAME });
  await players[1].api.put('/me/profile', { ...players[1], displayName: LONG_PLAYER_NAME });
  const { page } = await openPhone({
    user: players[0],
    path: `/tournaments/${tournament.id}`,
    isSmallItalian: true,
  });
  await pressButton(page, /^Il voto MVP è aperto/);
  await page.getByRole('radio', { name: LONG_PLAYER_NAME }).click();
  await pressButton(page, 'Vota');
  await captureWhenVisible(page, /Il tuo voto/, 'mvp/small-ballot');

  server.clock.advanceBy({ hours: 72 });
  await closeDueVotes(server.context);
  await page.reload();
  await captureWhenVisible(page, 'MVP del torneo', 'mvp/small-winner');
  await openTab(page, 'Panoramica');
  await getText(page, LONG_PLAYER_NAME).scrollIntoViewIfNeeded();
  await captureScreen(page, 'mvp/small-champion');
});
