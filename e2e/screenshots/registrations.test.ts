import { TEAM_COLORS } from '@cinque/core';
import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestDocuments } from '@cinque/dev/testing/factories/documents';
import { createTestTeam } from '@cinque/dev/testing/factories/teams';
import {
  createReplacementRegistration,
  createTestRegistration,
  createTestTournament,
} from '@cinque/dev/testing/factories/tournaments';
import { createTestUser, createTestUsers } from '@cinque/dev/testing/factories/users';

import { chooseMenuAction, getField, getText, openTab, pressButton, pressRow } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';
import { createIncompleteRegistration, fillDocumentForm } from '../support/tournaments';

test('register and withdraw a team', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createTestTournament(server, {
    format: 'mixed',
    teamSize: 5,
    registeredTeamCount: 3,
  });
  const captain = await createTestUser(server);
  const { page } = await openPhone({ user: captain, path: `/tournaments/${tournament.id}` });
  await pressButton(page, 'Register a team');
  await expect(getText(page, 'Only a captain can register')).toBeVisible();
  await captureScreen(page, 'registrations/no-team');

  const { members } = await createTestTeam(server, {
    captain,
    name: 'Borgo City',
    primaryColor: TEAM_COLORS.azure,
    memberCount: 7,
  });
  await createTestTeam(server, {
    captain,
    name: 'Fossolo 76',
    primaryColor: TEAM_COLORS.green,
    memberCount: 3,
  });
  await pressButton(page, 'Back');
  await openTab(page, 'Teams');
  await pressButton(page, 'Register a team');
  await page.getByRole('radio', { name: 'Fossolo 76' }).click();
  await expect(getText(page, 'You need 2 more players.')).toBeVisible();
  await captureScreen(page, 'registrations/register-short-roster');
  await page.getByRole('radio', { name: 'Borgo City' }).click();
  await page.getByRole('checkbox', { name: members[1].displayName }).click();
  await captureScreen(page, 'registrations/register');
  await pressButton(page, 'Register team');
  await expect(getText(page, 'Waiting for approval')).toBeVisible();
  await captureScreen(page, 'registrations/squad-pending');

  await pressButton(page, 'Edit squad');
  await page.getByRole('checkbox', { name: members[1].displayName }).click();
  await captureScreen(page, 'registrations/edit-squad');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await expect(getText(page, '7 players')).toBeVisible();
  await captureScreen(page, 'registrations/teams');

  await pressRow(page, 'Borgo City');
  await expect(getText(page, 'Waiting for approval')).toBeVisible();
  const registrationPath = new URL(page.url()).pathname.replace('/teams/', '/registrations/');
  await organizer.api.post(`${registrationPath}/refusal`, { reason: 'Entry fee not paid' });
  await expect(getText(page, 'Register again')).toBeVisible();
  await captureScreen(page, 'registrations/squad-refused');
  await pressButton(page, 'Register again');
  await pressButton(page, 'Register team');
  await expect(getText(page, 'Waiting for approval')).toBeVisible();
  await pressButton(page, 'More actions');
  await captureScreen(page, 'registrations/squad-menu');
  await pressRow(page, 'Withdraw team');
  await captureScreen(page, 'registrations/withdraw');
  const squadUrl = page.url();
  await pressButton(page, 'Withdraw team');
  await expect(page.getByRole('button', { name: 'Register a team' })).toBeVisible();
  await page.goto(squadUrl);
  await expect(getText(page, 'This team is no longer in the tournament.')).toBeVisible();
  await captureScreen(page, 'registrations/squad-not-found');
});

test('register for an official tournament', async ({ server, openPhone }) => {
  const { tournament } = await createTestTournament(server, { isOfficial: true, teamSize: 5 });
  const { captain, members } = await createTestTeam(server, { memberCount: 6 });
  await createTestDocuments(server, members[0]);
  await createTestDocuments(server, members[1]);
  const { page } = await openPhone({ user: captain, path: `/tournaments/${tournament.id}/register` });
  await expect(getText(page, 'Register team')).toBeVisible();
  await captureScreen(page, 'registrations/register-official');

  await pressButton(page, 'Register team');
  await expect(getText(page, 'Add documents')).toBeVisible();
  await captureScreen(page, 'registrations/squad-official');
});

test('a registration that is being saved', async ({ server, openPhone }) => {
  const { tournament } = await createTestTournament(server, { teamSize: 5 });
  const { captain } = await createTestTeam(server, { memberCount: 6 });
  const { page } = await openPhone({ user: captain, path: `/tournaments/${tournament.id}/register` });
  await page.route('**/api/**/registrations', () => {});

  await pressButton(page, 'Register team');

  await captureScreen(page, 'registrations/register-saving');
});

test('approve a team from its screen', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createTestTournament(server, { teamSize: 5 });
  const { registrationId } = await createTestRegistration(server, tournament, { name: 'Savena United' });
  const { page } = await openPhone({
    user: organizer,
    path: `/tournaments/${tournament.id}/teams/${registrationId}`,
  });
  await expect(getText(page, 'Waiting for your decision')).toBeVisible();
  await captureScreen(page, 'registrations/squad-decision');

  await pressButton(page, 'Approve Savena United');
  await expect(getText(page, 'In the tournament')).toBeVisible();
  await captureScreen(page, 'registrations/squad-approved');
});

test('teams added by name', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createTestTournament(server);
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}?tab=teams` });
  await pressButton(page, 'Add by name');
  await captureScreen(page, 'registrations/named-teams-empty');
  await getField(page, 'Team names').fill(
    '1. Real Pratello\n2. Borgo City\n3. Atletico Navile\n4. borgo city\nCirenaica FC, Savena United, Dinamo Barca, Virtus Reno, Fossolo 76, Bar Ciccio',
  );
  await captureScreen(page, 'registrations/named-teams');
  await pressButton(page, 'Add 9 teams');

  await pressRow(page, 'Borgo City');
  await expect(getText(page, 'No squad listed')).toBeVisible();
  await captureScreen(page, 'registrations/named-team');
  await chooseMenuAction(page, 'Rename team');
  await getField(page, 'Team name').fill('Virtus Reno');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'registrations/named-team-duplicate');
  await pressButton(page, 'Close');
  await chooseMenuAction(page, 'Remove team');
  await captureScreen(page, 'registrations/named-team-remove');
});

test('register as a replacement', async ({ server, openPhone }) => {
  const drawnTournament = await createDrawnTournament(server, { format: 'knockout', namedTeamCount: 4 });
  await createReplacementRegistration(server, drawnTournament, { name: 'Bar Ciccio' });
  const { captain } = await createTestTeam(server, { name: 'Fossolo 76', memberCount: 5 });
  const { page } = await openPhone({ user: captain, path: `/tournaments/${drawnTournament.tournament.id}` });

  await expect(getText(page, 'Register a team')).toBeVisible();
  await captureScreen(page, 'registrations/overview-replacements');
});

test('review an official tournament', async ({ server, openPhone }) => {
  const coOrganizers = [await createTestUser(server, { displayName: 'Sara Conti' })];
  const { tournament, organizer, captain, members } = await createIncompleteRegistration(server, {
    teamSize: 5,
    registeredTeamCount: 6,
    coOrganizers,
  });
  const savena = await createTestRegistration(server, tournament, {
    name: 'Savena United',
    primaryColor: TEAM_COLORS.green,
    secondaryColor: TEAM_COLORS.white,
  });
  for (const player of [savena.captain, ...savena.members]) {
    await createTestDocuments(server, player, { shareWithTournamentId: tournament.id });
  }
  await members[0].api.delete(`/tournaments/${tournament.id}/document-consent`);
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/console` });

  await pressButton(page, 'Approve Cirenaica FC');
  await expect(getText(page, /^Can't approve yet/)).toBeVisible();
  await captureScreen(page, 'registrations/console');
  await pressButton(page, 'Refuse Cirenaica FC');
  await page.getByRole('radio', { name: 'Documents missing' }).click();
  await captureScreen(page, 'registrations/refuse');
  await pressButton(page, 'Close');

  await pressRow(page, 'Review documents');
  await expect(getText(page, 'Not shared')).toBeVisible();
  await captureScreen(page, 'documents/review');
  await pressRow(page, 'Cirenaica FC');
  await expect(getText(page, 'Paolo Bianchi')).toBeVisible();
  await captureScreen(page, 'documents/squad');
  await pressRow(page, captain.displayName);
  await expect(getText(page, 'CA48213KX')).toBeVisible();
  await captureScreen(page, 'documents/player');

  await captain.api.delete(`/tournaments/${tournament.id}/document-consent`);
  await expect(getText(page, "These documents aren't shared with you.")).toBeVisible();
  await captureScreen(page, 'documents/player-not-shared');
  await pressButton(page, 'Back to the team');
  await pressButton(page, 'Remind');
  await expect(getText(page, 'Reminder sent to 3 players')).toBeVisible();
});

test('my documents', async ({ server, openPhone }) => {
  const {
    tournament,
    organizer,
    playerWithoutDocuments: player,
  } = await createIncompleteRegistration(server);
  const { page } = await openPhone({
    user: player,
    path: '/settings/documents/views',
    permissions: { camera: 'granted' },
  });
  await expect(getText(page, 'Nobody has viewed them')).toBeVisible();
  await captureScreen(page, 'documents/views-empty');
  await page.goto('/settings');
  await pressRow(page, 'My documents');
  await expect(getText(page, 'No documents on file')).toBeVisible();
  await captureScreen(page, 'documents/empty');

  await page.goto('/');
  await expect(getText(page, 'Share your documents')).toBeVisible();
  await captureScreen(page, 'documents/home-prompt');
  await pressButton(page, 'Add documents');
  await expect(getField(page, 'Tax code')).toBeVisible();
  await captureScreen(page, 'documents/form');
  await pressButton(page, 'Save and share');
  await expect(getText(page, 'Add a photo of the document.')).toBeVisible();
  await captureScreen(page, 'documents/form-incomplete');
  await fillDocumentForm(page, { documentNumber: 'CA48213KX', taxCode: 'RSSMRA85T10A562X' });
  await pressButton(page, 'Save and share');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'documents/form-invalid');
  await getField(page, 'Tax code').fill('RSSMRA85T10A562S');
  await pressButton(page, 'Save and share');
  await expect(getText(page, /^Shared with the organizers/)).toBeVisible();

  const { data: documents } = await organizer.api.get(
    `/tournaments/${tournament.id}/players/${player.id}/documents`,
  );
  await organizer.api.get(`/media/${documents.imageKey}/link`);
  await page.goto('/settings/documents');
  await expect(page.getByRole('switch')).toBeChecked();
  await captureScreen(page, 'documents/own');
  await pressButton(page, 'Show photo');
  await expect(page.getByRole('img', { name: 'Document photo' })).toHaveJSProperty('complete', true);
  await captureScreen(page, 'documents/photo');
  await pressButton(page, 'Close');
  await pressRow(page, 'Who viewed my documents');
  await expect(getText(page, 'Photo')).toBeVisible();
  await captureScreen(page, 'documents/views');

  await pressButton(page, 'Back');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'documents/menu');
  await pressRow(page, 'Delete documents');
  await captureScreen(page, 'documents/delete');
  await pressButton(page, 'Delete documents');
  await expect(getText(page, 'No documents on file')).toBeVisible();
  await captureLoadingAndError(page, 'documents/own', '**/api/me/documents');
});

test('a document photo with the camera denied', async ({ server, openPhone }) => {
  const { page } = await openPhone({
    user: await createTestUser(server),
    path: '/settings/documents/edit',
    permissions: { camera: 'denied' },
  });

  await pressButton(page, 'Add a photo');
  await pressButton(page, 'Take a photo');

  await expect(getText(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'documents/camera-denied');
});

test('the document review without teams', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createTestTournament(server, { isOfficial: true });

  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/documents` });

  await expect(getText(page, 'No teams yet')).toBeVisible();
  await captureScreen(page, 'documents/review-empty');
});

test('a squad offline after a restart', async ({ server, openPhone }) => {
  const { tournament, registeredTeams } = await createTestTournament(server, {
    teamSize: 5,
    registeredTeamCount: 1,
  });
  const [{ captain, registrationId }] = registeredTeams;
  const { page, setOnline } = await openPhone({
    user: captain,
    path: `/tournaments/${tournament.id}/teams/${registrationId}`,
  });
  await page.waitForFunction(() => localStorage.getItem('cache:query-cache.json')?.includes('"squad"'));

  await setOnline(false);
  await page.reload();

  await expect(getText(page, captain.displayName)).toBeVisible();
  await captureScreen(page, 'registrations/squad-offline');
});

for (const [name, pathTemplate, apiPattern] of [
  ['registrations/console', '/tournaments/:id/console', '**/api/**/registrations'],
  ['registrations/squad', '/tournaments/:id/teams/:registrationId', '**/api/**/registrations'],
  ['registrations/register', '/tournaments/:id/register', '**/api/me/teams'],
  ['tournaments/organizers', '/tournaments/:id/organizers', '**/api/tournaments/*'],
  ['documents/review', '/tournaments/:id/documents', '**/api/**/registrations'],
  ['documents/player', '/tournaments/:id/documents/:playerId', '**/api/**/documents'],
  ['documents/form', '/settings/documents/edit', '**/api/me/documents'],
  ['documents/views', '/settings/documents/views', '**/api/me/document-views*'],
]) {
  test(`${name} while loading and after an error`, async ({ server, openPhone }) => {
    const { tournament, organizer, captain, registrationId } = await createIncompleteRegistration(server);
    const path = pathTemplate
      .replace(':id', tournament.id)
      .replace(':registrationId', registrationId)
      .replace(':playerId', captain.id);
    const { page } = await openPhone({ user: organizer, path });

    await captureLoadingAndError(page, name, apiPattern);

    await expect(getText(page, "Couldn't load this")).toBeVisible();
  });
}

test('an official squad with long names on a small phone', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createTestTournament(server, {
    name: 'Memorial Gianfranco Bentivoglio Malvezzi',
    isOfficial: true,
  });
  const player = await createTestUser(server, { displayName: 'Massimiliano Della Rovere Montefeltro Jr' });
  const teamName = 'Polisportiva Dilettantistica San Donnino';
  const { captain } = await createTestRegistration(server, tournament, { name: teamName, members: [player] });
  await createTestDocuments(server, player, { shareWithTournamentId: tournament.id });
  const { page } = await openPhone({
    user: organizer,
    path: `/tournaments/${tournament.id}/console`,
    isSmallItalian: true,
  });

  await pressButton(page, `Approva ${teamName}`);
  await expect(getText(page, /^Non puoi ancora approvare/)).toBeVisible();
  await getText(page, 'Approva').scrollIntoViewIfNeeded();
  await captureScreen(page, 'registrations/console-small');
  await pressRow(page, teamName);
  await expect(getText(page, captain.displayName)).toBeVisible();
  await captureScreen(page, 'documents/squad-small');
  await page.goto('/settings/documents/edit');
  await expect(getField(page, 'Codice fiscale')).toBeVisible();
  await captureScreen(page, 'documents/form-small');
  await page.goto(`/tournaments/${tournament.id}/documents/${player.id}`);
  await expect(getText(page, 'Codice fiscale')).toBeVisible();
  await captureScreen(page, 'documents/player-small');

  const playerPhone = await openPhone({
    user: player,
    path: '/settings/documents/views',
    isSmallItalian: true,
  });
  await expect(getText(playerPhone.page, tournament.name)).toBeVisible();
  await captureScreen(playerPhone.page, 'documents/views-small');
});

test('a squad of 30 with long names on a small phone', async ({ server, openPhone }) => {
  const { tournament } = await createTestTournament(server, {
    name: 'Memorial Gianfranco Bentivoglio Malvezzi',
    teamSize: 5,
  });
  const captain = await createTestUser(server, { displayName: 'Gianfrancesco Massimiliano Della Rovere' });
  const members = await createTestUsers(server, 29);
  await createTestTeam(server, { captain, members, name: 'Polisportiva Dilettantistica San Donnino' });
  await createTestRegistration(server, tournament, { name: 'Borgo City', members: members.slice(0, 4) });
  const { page } = await openPhone({
    user: captain,
    path: `/tournaments/${tournament.id}/register`,
    isSmallItalian: true,
  });

  await getText(page, 'In porta').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(page, 'registrations/register-small');
  await pressButton(page, 'Iscrivi la squadra');
  await expect(getText(page, /Borgo City/)).toBeVisible();
  await captureScreen(page, 'registrations/register-refused-small');
});
