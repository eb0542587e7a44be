import { createScheduledTournament } from '@cinque/dev/testing/factories/timetables';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';

import { getText, openTab, pressRow } from '../support/actions';
import { captureWhenVisible, LONG_TEAM_NAMES, LONG_TOURNAMENT_NAME } from '../support/competition';
import { test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';

test('a spectator opens a running tournament', async ({ server, openPhone }) => {
  const { tournament, organizer, playFixtures } = await createScheduledTournament(server, {
    format: 'mixed',
    namedTeamCount: 8,
    isPublished: true,
  });
  await playFixtures(8);
  const { page } = await openPhone({
    user: await createTestUser(server),
    path: `/tournaments/${tournament.id}`,
  });
  await captureWhenVisible(page, 'Up next', 'tournamentScreen/overview-running');
  await getText(page, organizer.displayName).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tournamentScreen/overview-end');

  await openTab(page, 'Teams');
  await captureWhenVisible(page, /^1st in Group A/, 'tournamentScreen/teams-drawn');
  await pressRow(page, 'Real Pratello');
  await captureWhenVisible(page, 'Won', 'tournamentScreen/team-results');
});

test('a tournament before the draw, then cancelled', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createTestTournament(server, {
    format: 'mixed',
    registeredTeamCount: 3,
    namedTeamCount: 2,
  });
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}?tab=teams` });
  await captureWhenVisible(page, 'Virtus Reno', 'tournamentScreen/teams');
  await openTab(page, 'Overview');
  await captureWhenVisible(page, '5 of 8 teams', 'tournamentScreen/overview-organizer');

  await organizer.api.post(`/tournaments/${tournament.id}/cancellation`);
  await captureWhenVisible(page, 'Cancelled', 'tournamentScreen/overview-cancelled');
  await openTab(page, 'MVP vote');
  await captureWhenVisible(page, 'A cancelled tournament has no MVP vote.', 'tournamentScreen/mvp-cancelled');
});

test('states of the tournament screen', async ({ server, openPhone }) => {
  const { tournament } = await createTestTournament(server);
  const privateTournament = (await createTestTournament(server, { visibility: 'private' })).tournament;
  const { page, setOnline } = await openPhone({
    user: await createTestUser(server),
    path: `/tournaments/${privateTournament.id}`,
  });
  await captureWhenVisible(page, /is private/, 'tournamentScreen/private');

  await page.goto(`/tournaments/${tournament.id}?tab=schedule`);
  await captureWhenVisible(page, 'No draw yet', 'tournamentScreen/schedule-empty');
  await openTab(page, 'Teams');
  await getText(page, 'Register a team').waitFor();
  await setOnline(false);
  await captureWhenVisible(page, "You're offline", 'tournamentScreen/teams-empty-offline');
  await setOnline(true);
  await captureLoadingAndError(page, 'tournamentScreen/tournament', '**/api/tournaments/*');
});

test('my tournaments', async ({ server, openPhone }) => {
  const organizer = await createTestUser(server);
  const { page } = await openPhone({ user: organizer, path: '/tournaments' });
  await captureWhenVisible(page, 'No tournaments yet', 'tournamentScreen/list-empty');

  await createTestTournament(server, { organizer, namedTeamCount: 6 });
  await createScheduledTournament(server, { organizer, name: LONG_TOURNAMENT_NAME, namedTeamCount: 4 });
  await createTestTournament(server, { organizer, name: 'Lega del Giovedì', isDraft: true });
  await page.reload();
  await captureWhenVisible(page, 'Draft', 'tournamentScreen/list');
  await captureLoadingAndError(page, 'tournamentScreen/list', /api\/me\/tournaments/);
});

test('overview and teams of 64 long names on a small phone', async ({ server, openPhone }) => {
  const { tournament, playFixtures } = await createScheduledTournament(server, {
    name: LONG_TOURNAMENT_NAME,
    format: 'knockout',
    teamNames: LONG_TEAM_NAMES,
  });
  await playFixtures(3);
  const { page } = await openPhone({
    user: await createTestUser(server),
    path: `/tournaments/${tournament.id}`,
    isSmallItalian: true,
  });
  await captureWhenVisible(page, 'In arrivo', 'tournamentScreen/small-overview');
  await openTab(page, 'Squadre');
  await captureWhenVisible(page, 'Ai sedicesimi', 'tournamentScreen/small-teams');
});
