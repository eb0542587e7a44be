import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createFinishedTournament } from '@cinque/dev/testing/factories/mvp';

import { getField, getText, openTab, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';

test('closing a tournament', async ({ server, openPhone }) => {
  const { tournament, organizer, playFixtures } = await createDrawnTournament(server, {
    format: 'knockout',
    registeredTeamCount: 4,
  });
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}?tab=mvp` });
  await getText(page, "Voting isn't open yet").waitFor();
  await captureScreen(page, 'mvp/not-open');

  await openTab(page, 'Overview');
  await pressButton(page, /^Organizer console/);
  await pressButton(page, /^Close tournament/);
  await getText(page, 'Void 3 matches and close').waitFor();
  await captureScreen(page, 'mvp/close-unplayed');
  await pressButton(page, 'Keep it open');
  await playFixtures();
  await pressButton(page, 'Close tournament');
  await captureScreen(page, 'mvp/close');
  await pressButton(page.getByRole('dialog'), 'Close tournament');
  await getText(page, 'Champions').waitFor();
  await captureScreen(page, 'mvp/champion');

  await pressButton(page, /^MVP voting is open/);
  await getText(page, 'Only the players of this tournament can vote.').waitFor();
  await captureScreen(page, 'mvp/spectator');
  server.clock.advanceBy({ hours: 72 });
  await page.reload();
  await getText(page, 'No MVP this time').waitFor();
  await captureScreen(page, 'mvp/no-votes');
  await captureLoadingAndError(page, 'mvp/poll', '**/api/tournaments/*/mvp');
});

test('closing parallel groups with a tie at the top', async ({ server, openPhone }) => {
  const { tournament, organizer, playFixture, playFixtures } = await createDrawnTournament(server, {
    namedTeamCount: 6,
    groupSize: 2,
  });
  await playFixture(tournament.teams[0].name, tournament.teams[5].name, [2, 2]);
  await playFixtures();
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/console` });
  await pressButton(page, 'Close tournament');
  await getText(page, /are level at the top/).waitFor();
  await captureScreen(page, 'mvp/close-groups');
  await pressButton(page.getByRole('dialog'), 'Close tournament');
  await page.getByRole('heading', { name: 'Group winners' }).waitFor();
  await captureScreen(page, 'mvp/group-winners');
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
  await getText(page, 'Vote for the MVP').waitFor();
  await captureScreen(page, 'mvp/home-prompt');
  await pressButton(page, /^Vote for the MVP/);
  await page.getByRole('radio').nth(1).click();
  await captureScreen(page, 'mvp/ballot');

  await getField(page, 'Search players or teams').fill(players[6].displayName);
  await page.getByRole('radio', { name: players[6].displayName }).click();
  await pressButton(page, 'Vote');
  await getText(page, /^Your vote/).waitFor();
  await pressButton(page, 'Vote');
  await getText(page, 'Already voted').waitFor();
  await captureScreen(page, 'mvp/already-voted');

  server.clock.advanceBy({ hours: 48 });
  await page.reload();
  await getText(page, 'Tournament MVP').waitFor();
  await captureScreen(page, 'mvp/winner');
});

test('the champion and the vote on a small phone in Italian', async ({ server, openPhone }) => {
  const { tournament, players } = await createFinishedTournament(server, {
    name: 'Memorial Internazionale Città di Bologna',
  });
  await players[1].api.put('/me/profile', {
    ...players[1],
    displayName: 'Massimiliano Bentivoglio Dalla Valle III',
  });
  const { page } = await openPhone({
    user: players[0],
    path: `/tournaments/${tournament.id}`,
    isSmallItalian: true,
  });
  await getText(page, 'Campioni').waitFor();
  await captureScreen(page, 'mvp/small-champion');
  await pressButton(page, /^Il voto MVP è aperto/);
  await page.getByRole('radio', { name: 'Massimiliano' }).click();
  await pressButton(page, 'Vota');
  await getText(page, /Il tuo voto/).waitFor();
  await captureScreen(page, 'mvp/small-ballot');
});
