import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createFinishedTournament } from '@cinque/dev/testing/factories/mvp';
import { createTestRegistration, createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';

import { chooseMenuAction, getText, pressButton, pressRow } from '../support/actions';
import { test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';

test('the console before the draw', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createTestTournament(server, {
    isDraft: true,
    maxTeams: 12,
    teamSize: 5,
  });
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/console` });
  await getText(page, 'Open registration').waitFor();
  await captureScreen(page, 'console/draft');
  await pressButton(page, 'Open registration');
  await getText(page, 'Invite captains').waitFor();
  await createTestRegistration(server, tournament, { name: 'Savena United' });
  await getText(page, 'Approve').waitFor();
  await captureScreen(page, 'console/request');
  await pressButton(page, 'Approve Savena United');
  await getText(page, '1 team is in').waitFor();
  await captureScreen(page, 'console/open');

  await pressButton(page, 'More actions');
  await captureScreen(page, 'console/menu');
  await pressRow(page, 'Replace invite code');
  await captureScreen(page, 'console/replace-code');
  await pressButton(page, 'Cancel');
  await chooseMenuAction(page, 'Cancel tournament');
  await captureScreen(page, 'console/cancel');
  await pressButton(page, 'Cancel tournament');
  await getText(page, 'View tournament').waitFor();
  await captureScreen(page, 'console/cancelled');
});

test('the console after the registration deadline', async ({ server, openPhone }) => {
  server.clock.advanceBy({ days: -3 });
  const { tournament, organizer } = await createTestTournament(server, { namedTeamCount: 1 });
  server.clock.resetTime();
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/console` });
  await getText(page, 'Extend the deadline').waitFor();
  await captureScreen(page, 'console/deadline-passed');
  await pressButton(page, 'Extend the deadline');
  await page.getByRole('button', { name: /^Deadline day/ }).waitFor();
  await captureScreen(page, 'console/extend-deadline');
});

test('the console of a finished tournament', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createFinishedTournament(server);
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/console` });
  await getText(page, 'Nothing left to organize').waitFor();
  await captureScreen(page, 'console/finished');
});

test('the console without content', async ({ server, openPhone }) => {
  const { tournament } = await createTestTournament(server);
  const { page } = await openPhone({
    user: await createTestUser(server),
    path: `/tournaments/${tournament.id}/console`,
  });
  await getText(page, 'This page is for the organizers.').waitFor();
  await captureScreen(page, 'console/refused');
  await captureLoadingAndError(page, 'console/tournament', '**/api/tournaments/*');
});

test('closing a tournament', async ({ server, openPhone }) => {
  const { tournament, organizer, playFixtures } = await createDrawnTournament(server, {
    format: 'knockout',
    isOfficial: true,
    registeredTeamCount: 4,
  });
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/console` });
  await pressRow(page, 'Close tournament');
  await getText(page, 'Void 3 matches and close').waitFor();
  await captureScreen(page, 'console/close-unplayed');
  await pressButton(page, 'Keep it open');
  await playFixtures();
  await pressButton(page, 'Close tournament');
  await getText(page, 'Champions').waitFor();
  await captureScreen(page, 'console/close');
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
  await captureScreen(page, 'console/close-groups');
});
