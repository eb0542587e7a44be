import { TEAM_COLORS } from '@cinque/core';
import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestRequester, createTestTeam } from '@cinque/dev/testing/factories/teams';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';

import { chooseMenuAction, getField, getText, openTab, pressButton, pressRow } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { pickPicture } from '../support/pictures';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';

test('creating and deleting a team', async ({ server, openPhone }) => {
  const { page } = await openPhone({
    user: await createTestUser(server),
    path: '/teams/new',
    permissions: { photos: 'granted' },
  });
  await pressButton(page, 'Create team');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'teams/new-invalid');

  await getField(page, 'Team name').fill('Due Torri');
  await pressButton(page, /^Main colour/);
  await captureScreen(page, 'teams/new-colours');
  await page.getByRole('radio', { name: 'Red' }).click();
  await pressButton(page, 'Add a crest');
  await pickPicture(page, 'Crest');
  await expect(getText(page, 'Change crest')).toBeVisible();
  await captureScreen(page, 'teams/new-filled');
  await page.getByRole('radio', { name: 'Number 5' }).click();
  await getField(page, 'Shirt number').scrollIntoViewIfNeeded();
  await captureScreen(page, 'teams/new-shirt');

  await pressButton(page, 'Create team');
  await expect(getText(page, 'Roster 1')).toBeVisible();
  await captureScreen(page, 'teams/created');
  await openTab(page, 'Matches');
  await expect(getText(page, 'No fixtures yet')).toBeVisible();
  await captureScreen(page, 'teams/matches-empty');

  const teamUrl = page.url();
  await chooseMenuAction(page, 'Leave and delete team');
  await captureScreen(page, 'teams/delete');
  await pressButton(page, 'Leave and delete team');
  await expect(getText(page, 'No matches yet')).toBeVisible();
  await page.goto(teamUrl);
  await expect(getText(page, 'This team no longer exists.')).toBeVisible();
  await captureScreen(page, 'teams/deleted');
});

test('a team that is being saved', async ({ server, openPhone }) => {
  const { page } = await openPhone({ user: await createTestUser(server), path: '/teams/new' });
  await getField(page, 'Team name').fill('Due Torri');
  await page.route('**/api/teams', () => {});

  await pressButton(page, 'Create team');

  await captureScreen(page, 'teams/new-saving');
});

test('managing a team as its captain', async ({ server, openPhone }) => {
  const { team, captain, members } = await createTestTeam(server, {
    memberCount: 8,
    role: 'midfielder',
    shirtNumber: 10,
  });
  await createTestRequester(server, team);
  const { page } = await openPhone({ user: captain });
  await expect(getText(page, '1 player asks to join')).toBeVisible();
  await captureScreen(page, 'teams/home');
  await pressButton(page, /1 player asks to join/);
  await expect(getText(page, 'Accept')).toBeVisible();
  await captureScreen(page, 'teams/roster-captain');

  await pressButton(page, 'Accept');
  await getField(page, 'Shirt number').fill('10');
  await pressButton(page, 'Add to roster');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'teams/accept-number-taken');
  await pressButton(page, 'Close');
  await pressButton(page, 'Refuse');
  await captureScreen(page, 'teams/refuse');
  await pressButton(page, 'Refuse');

  await pressButton(page, `Edit ${members[0].displayName}`);
  await captureScreen(page, 'teams/member');
  await pressButton(page, 'Remove from team');
  await captureScreen(page, 'teams/member-remove');
  await pressButton(page, 'Remove');

  await pressButton(page, 'More actions');
  await captureScreen(page, 'teams/menu');
  await pressRow(page, 'Edit team');
  await captureScreen(page, 'teams/edit');
  await pressButton(page, 'Save');
  await chooseMenuAction(page, 'Replace invite code');
  await captureScreen(page, 'teams/replace-code');
  await pressButton(page, 'Replace invite code');

  await chooseMenuAction(page, 'Transfer captaincy');
  await captureScreen(page, 'teams/transfer');
  await pressButton(page, new RegExp(members[1].displayName));
  await captureScreen(page, 'teams/transfer-confirm');
  await pressButton(page, 'Make captain');
  await chooseMenuAction(page, 'Leave team');
  await captureScreen(page, 'teams/leave');
});

test('finding a team and asking to join', async ({ server, openPhone }) => {
  await createTestTeam(server, {
    name: 'Savena Rovers',
    memberCount: 7,
    primaryColor: TEAM_COLORS.green,
    secondaryColor: TEAM_COLORS.white,
  });
  await createTestTeam(server, {
    name: 'Savena Volley',
    sport: 'volleyball',
    memberCount: 9,
    primaryColor: TEAM_COLORS.sky,
    secondaryColor: TEAM_COLORS.navy,
  });
  const { page, setOnline } = await openPhone({ user: await createTestUser(server) });
  await pressButton(page, 'Find a team');
  await expect(getField(page, 'Team name')).toBeVisible();
  await captureScreen(page, 'teams/search-start');
  await getField(page, 'Team name').fill('savona');
  await expect(getText(page, 'No team by that name')).toBeVisible();
  await captureScreen(page, 'teams/search-empty');
  await getField(page, 'Team name').fill('savena');
  await expect(getText(page, 'Savena Rovers')).toBeVisible();
  await captureScreen(page, 'teams/search-results');

  await pressButton(page, /Savena Rovers/);
  await expect(getText(page, 'Request to join')).toBeVisible();
  await captureScreen(page, 'teams/roster-visitor');
  await pressButton(page, 'Request to join');
  await expect(getText(page, 'Withdraw request')).toBeVisible();
  await setOnline(false);
  await captureScreen(page, 'teams/requested-offline');
  await setOnline(true);
  await captureLoadingAndError(page, 'teams/roster', '**/api/teams/**');
});

test("a team's matches", async ({ server, openPhone }) => {
  const { registeredTeams, playFixture } = await createDrawnTournament(server, {
    registeredTeamCount: 1,
    teamSize: 5,
    teamNames: ['Borgo City', 'Virtus Reno', 'Dinamo Barca', 'Cirenaica FC'],
  });
  const { team, captain } = registeredTeams[0];
  await playFixture(team.name, 'Cirenaica FC', [1, 2]);
  await playFixture(team.name, 'Dinamo Barca', [2, 2]);
  await playFixture(team.name, 'Virtus Reno', [5, 1]);
  const { tournament: nextTournament } = await createTestTournament(server, { name: 'Trofeo Savena' });
  await captain.api.post(`/tournaments/${nextTournament.id}/registrations`, { teamId: team.id });
  const { page } = await openPhone({ user: captain, path: `/teams/${team.id}?tab=matches` });
  await expect(getText(page, 'Borgo City')).toBeVisible();
  await captureScreen(page, 'teams/matches');
  await getText(page, 'Cirenaica FC').scrollIntoViewIfNeeded();
  await captureScreen(page, 'teams/matches-results');
  await captureLoadingAndError(page, 'teams/matches', '**/api/teams/*/history');
});

test('a large team on a small phone', async ({ server, openPhone }) => {
  const { team, captain } = await createTestTeam(server, {
    captain: await createTestUser(server, { displayName: 'Maria Vittoria Bentivoglio Malvezzi Neri' }),
    name: 'Polisportiva Dilettantistica San Donnino',
    primaryColor: TEAM_COLORS.white,
    secondaryColor: TEAM_COLORS.black,
    memberCount: 30,
  });
  await createTestRequester(server, team, 'Gianfrancesco Massimiliano Della Rovere');
  const { page } = await openPhone({ user: captain, path: `/teams/${team.id}`, isSmallItalian: true });
  await expect(getText(page, 'Accetta')).toBeVisible();
  await captureScreen(page, 'teams/requests-small');
  await pressButton(page, 'Accetta');
  await captureScreen(page, 'teams/accept-small');
  await pressButton(page, 'Chiudi');
  await getText(page, 'Rosa 30').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'teams/roster-small');
  await page.goto('/teams/search');
  await getField(page, 'Nome della squadra').fill(team.name);
  await expect(page.getByRole('button', { name: captain.displayName })).toBeVisible();
  await captureScreen(page, 'teams/search-small');
});
