import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestTeam } from '@cinque/dev/testing/factories/teams';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';

import { chooseMenuAction, getField, getText, openTab, pressButton, pressRow } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';
import { pickVenue } from '../support/venues';

test('create a tournament and add teams by name', async ({ server, openPhone }) => {
  const { page } = await openPhone({ user: await createTestUser(server), path: '/tournaments/new' });
  await getField(page, 'Name').fill('Coppa dei Portici');
  await captureScreen(page, 'tournaments/create');

  await getField(page, 'Advance').fill('5');
  await expect(page.getByRole('button', { name: 'Create tournament' })).toBeDisabled();
  await getText(page, 'Venue').scrollIntoViewIfNeeded();
  await captureScreen(page, 'tournaments/create-impossible-format');
  await getField(page, 'Advance').fill('2');
  await pressButton(page, 'Create tournament');
  await expect(page.getByRole('alert')).toBeInViewport();
  await captureScreen(page, 'tournaments/create-invalid');

  await pickVenue(page);
  await pressButton(page, 'More options');
  await page.getByRole('switch', { name: 'Third-place match' }).click();
  await page.getByRole('group', { name: 'Level' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tournaments/create-more-options');
  await pressButton(page, 'Create tournament');
  await expect(page.getByRole('button', { name: 'Open registration' })).toBeVisible();
  await captureScreen(page, 'tournaments/console-draft');

  await pressRow(page, 'Add teams by name');
  await captureScreen(page, 'tournaments/named-teams-empty');
  await getField(page, 'Team names').fill(
    '1. Real Pratello\n2. Borgo City\n3. Atletico Navile\n4. borgo city\nCirenaica FC, Savena United, Dinamo Barca, Virtus Reno, Fossolo 76, Bar Ciccio',
  );
  await captureScreen(page, 'tournaments/named-teams');
  await pressButton(page, 'Add 9 teams');
  await expect(page.getByRole('button', { name: 'Make the draw' })).toBeVisible();
  await captureScreen(page, 'tournaments/console-ready-to-draw');

  await pressRow(page, '9 teams are in');
  await expect(page.getByRole('heading', { name: 'Teams 9 of 9' })).toBeVisible();
  await captureScreen(page, 'tournaments/teams-named');
  await pressRow(page, 'Borgo City');
  await expect(getText(page, 'No squad listed')).toBeVisible();
  await captureScreen(page, 'tournaments/named-team');
  await chooseMenuAction(page, 'Rename team');
  await getField(page, 'Team name').fill('virtus reno');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'tournaments/named-team-duplicate');

  await pressButton(page, 'Close');
  await chooseMenuAction(page, 'Remove team');
  await pressButton(page.getByRole('dialog', { name: 'Remove Borgo City?' }), 'Remove team');
  await expect(page.getByRole('heading', { name: 'Teams 8 of 9' })).toBeVisible();
});

test('manage a tournament', async ({ server, openPhone }) => {
  const { tournament, organizer, registeredTeams } = await createTestTournament(server, {
    format: 'mixed',
    registeredTeamCount: 3,
  });
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}` });
  await expect(getText(page, '3 of 8 teams')).toBeVisible();
  await captureScreen(page, 'tournaments/overview-organizer');
  await getText(page, organizer.displayName).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tournaments/overview-end');

  await pressRow(page, 'Organizer console');
  await pressRow(page, 'Co-organizers');
  await pressButton(page, 'Appoint a co-organizer');
  const candidateName = registeredTeams[0].captain.displayName;
  await expect(getText(page, candidateName)).toBeVisible();
  await captureScreen(page, 'tournaments/organizer-candidates');
  await pressRow(page, candidateName);
  await pressButton(page, 'Appoint');
  await expect(page.getByRole('button', { name: `Remove, ${candidateName}` })).toBeVisible();
  await captureScreen(page, 'tournaments/organizers');

  await pressButton(page, 'Back');
  await chooseMenuAction(page, 'Edit tournament');
  await getField(page, 'Max teams').fill('2');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeInViewport();
  await captureScreen(page, 'tournaments/edit-refused');
  await getField(page, 'Max teams').fill('12');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Registrations 3 of 12 approved' })).toBeVisible();

  await chooseMenuAction(page, 'Replace invite code');
  await captureScreen(page, 'tournaments/replace-code');
  await pressButton(page, 'Replace code');
  await chooseMenuAction(page, 'Cancel tournament');
  await captureScreen(page, 'tournaments/cancel');
  await pressButton(page, 'Cancel tournament');
  await pressButton(page, 'Back');
  await expect(getText(page, 'Cancelled')).toBeVisible();
  await captureScreen(page, 'tournaments/overview-cancelled');
});

test('a drawn tournament with a late registration', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createDrawnTournament(server, {
    format: 'knockout',
    groupSize: 4,
    namedTeamCount: 4,
  });
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/console` });
  await page.getByRole('switch', { name: 'Accept replacement teams' }).click();
  await getText(page, 'Invite captains').scrollIntoViewIfNeeded();
  await captureScreen(page, 'tournaments/console-replacements');

  const { captain } = await createTestTeam(server, { name: 'Fossolo 76', memberCount: 5 });
  const { page: captainPage } = await openPhone({ user: captain, path: `/join/${tournament.invite.code}` });
  await expect(getText(captainPage, 'Register a team')).toBeVisible();
  await captureScreen(captainPage, 'registrations/overview-replacements');
  await pressButton(captainPage, 'Register a team');
  await pressButton(captainPage, 'Register team');

  await page.getByRole('button', { name: 'Give a spot' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'tournaments/console-late-registration');
  await pressButton(page, 'Give a spot');
  await captureScreen(page, 'registrations/takeover');
  await pressButton(page.getByRole('dialog'), /Dinamo Barca/);
  await captureScreen(page, 'registrations/takeover-confirmation');
  await pressButton(page, 'Replace team');
  await expect(getText(page, 'Dinamo Barca')).toHaveCount(0);

  await chooseMenuAction(page, 'Edit tournament');
  await getField(page, 'Name').fill('Coppa del Reno');
  await captureScreen(page, 'tournaments/edit-after-draw');
  await pressButton(page, 'Save');
  await expect(getText(page, 'Coppa del Reno')).toBeVisible();
});

test('rulebook', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createTestTournament(server);
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/rulebook` });
  await pressButton(page, 'Choose a PDF');
  await pressRow(page, 'notes.pdf');
  await expect(getText(page, "This file isn't a PDF.")).toBeVisible();
  await captureScreen(page, 'tournaments/rulebook-wrong-type');

  await pressButton(page, 'Choose a PDF');
  await pressRow(page, 'regolamento.pdf');
  await expect(getText(page, 'Page 1 of 4')).toBeVisible();
  await captureScreen(page, 'tournaments/rulebook');
  await page.goto(`/tournaments/${tournament.id}/console`);
  await expect(getText(page, 'regolamento.pdf · 4 pages')).toBeVisible();
  await captureScreen(page, 'tournaments/console-rulebook');

  await page.route('**/api/media/*', (route) => route.abort());
  await pressRow(page, 'Rulebook');
  await expect(getText(page, "Couldn't open the rulebook")).toBeVisible();
  await captureScreen(page, 'tournaments/rulebook-error');
  await pressButton(page, 'Remove rulebook');
  await pressButton(page, 'Remove');
  await expect(getText(page, 'No rulebook yet')).toBeVisible();
});

test('tournament states', async ({ server, openPhone }) => {
  const { tournament } = await createTestTournament(server);
  const privateTournament = (await createTestTournament(server, { visibility: 'private' })).tournament;
  const { page, setOnline } = await openPhone({
    user: await createTestUser(server),
    path: `/tournaments/${privateTournament.id}`,
  });
  await expect(getText(page, /is private/)).toBeVisible();
  await captureScreen(page, 'tournaments/private');

  await page.goto(`/tournaments/${tournament.id}/console`);
  await expect(getText(page, 'This page is for the organizers.')).toBeVisible();
  await captureScreen(page, 'tournaments/console-refused');

  await pressButton(page, 'View tournament');
  await openTab(page, 'Teams');
  await setOnline(false);
  await expect(getText(page, "You're offline")).toBeVisible();
  await captureScreen(page, 'tournaments/teams-empty-offline');
  await setOnline(true);
  await captureLoadingAndError(page, 'tournaments/tournament', '**/api/tournaments/*');
});

test('my tournaments', async ({ server, openPhone }) => {
  const organizer = await createTestUser(server);
  const { page } = await openPhone({ user: organizer, path: '/tournaments' });
  await expect(getText(page, 'No tournaments yet')).toBeVisible();
  await captureScreen(page, 'tournaments/list-empty');

  await createTestTournament(server, { organizer, namedTeamCount: 6 });
  await createTestTournament(server, { organizer, name: 'Trofeo Savena', namedTeamCount: 8 });
  await createTestTournament(server, { organizer, name: 'Lega del Giovedì', isDraft: true });
  await page.reload();
  await expect(getText(page, 'Draft')).toBeVisible();
  await captureScreen(page, 'tournaments/list');
  await captureLoadingAndError(page, 'tournaments/list', /api\/me\/tournaments/);
});

test('the largest tournament on a small phone', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createTestTournament(server, {
    name: 'Memorial Gianfranco Bentivoglio Pallavic',
    format: 'mixed',
    legCount: 2,
    hasThirdPlaceMatch: true,
    bestNextPlacedCount: 3,
    maxTeams: 64,
    namedTeamCount: 60,
  });
  const { page } = await openPhone({
    user: organizer,
    path: `/tournaments/${tournament.id}`,
    isSmallItalian: true,
  });
  await expect(getText(page, '60 su 64 squadre')).toBeVisible();
  await captureScreen(page, 'tournaments/overview-small');
  await pressRow(page, 'Console organizzatore');
  await expect(getText(page, '60 squadre iscritte')).toBeVisible();
  await captureScreen(page, 'tournaments/console-small');
  await pressRow(page, 'Aggiungi squadre per nome');
  await getField(page, 'Nomi delle squadre').fill('Polisportiva Dilettantistica San Ruffill\nBar Ciccio');
  await captureScreen(page, 'tournaments/named-teams-small');

  await page.goto(`/tournaments/${tournament.id}/draw`);
  await expect(getText(page, 'La formula')).toBeVisible();
  await captureScreen(page, 'tournaments/draw-plan-small');
  await page.goto(`/tournaments/${tournament.id}/organizers`);
  await expect(getText(page, '1 organizzatore')).toBeVisible();
  await captureScreen(page, 'tournaments/organizers-small');
  await page.goto('/tournaments');
  await expect(getText(page, '60 su 64 squadre')).toBeVisible();
  await captureScreen(page, 'tournaments/list-small');

  await page.goto('/tournaments/new');
  await expect(getField(page, 'Nome')).toBeVisible();
  await captureScreen(page, 'tournaments/create-small');
  await getText(page, 'Inizio').scrollIntoViewIfNeeded();
  await captureScreen(page, 'tournaments/create-dates-small');
});
