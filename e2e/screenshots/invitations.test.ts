import { createTestInvitations } from '@cinque/dev/testing/factories/notifications';
import { createTestTeam } from '@cinque/dev/testing/factories/teams';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser, createTestUsers } from '@cinque/dev/testing/factories/users';

import { getField, getText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createEveningMatch } from '../support/matches';
import { captureScreen } from '../support/screenshots';

const LONG_NAME = 'Maria Antonietta Montecuccoli degli Erri';
const LONG_TEAM_NAME = 'Polisportiva Lame Corticella Calcio Club';
const LONG_TITLE = 'Il grande calcetto del giovedì a Bologna';

test('the host invites, reminds and withdraws', async ({ server, openPhone }) => {
  const { host, players } = await createEveningMatch(server, { participantCount: 7 });
  await createTestTeam(server, { captain: host, members: players.slice(0, 4) });
  const { match } = await createEveningMatch(server, { host, title: 'The weekly five', participantCount: 4 });
  const { page } = await openPhone({ user: host, path: `/matches/${match.id}` });

  await pressButton(page, /^Invite players/);
  await page.getByRole('checkbox', { name: 'Real Pratello', exact: true }).click();
  await captureScreen(page, 'invitations/sheet');

  await getField(page, 'Search by name or team').fill('Zidane');
  await expect(getText(page, 'Nobody by that name')).toBeVisible();
  await captureScreen(page, 'invitations/sheet-no-results');

  await pressButton(page, 'Invite 4 players');
  await expect(getText(page, '4 invitations sent')).toBeVisible();
  await players[0].api.delete(`/matches/${match.id}/participants/me`);
  await getText(page, 'Out 1').scrollIntoViewIfNeeded();
  await captureScreen(page, 'invitations/answers');

  await pressButton(page, 'Remind 3');
  await expect(getText(page, 'Reminded')).toHaveCount(3);
  await pressButton(page, `Withdraw the invitation of ${players[1].displayName}`);
  await captureScreen(page, 'invitations/withdraw');

  await pressButton(page, 'Withdraw invitation');
  await expect(getText(page, 'No answer yet 2')).toBeVisible();
});

test('the Invite sheet while loading, offline and without contacts', async ({ server, openPhone }) => {
  const { team, invite, captain } = await createTestTeam(server);
  const { page } = await openPhone({ user: captain, path: `/teams/${team.id}` });
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(/invitation-candidates/, (route) => failure.then(() => route.abort()));

  await pressButton(page, 'Invite');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'invitations/sheet-loading');

  failRequests();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'invitations/sheet-error');

  await page.unroute(/invitation-candidates/);
  await pressButton(page, 'Try again');
  await expect(getText(page, 'Start with the link')).toBeVisible();
  await captureScreen(page, 'invitations/sheet-empty');

  await pressButton(page, 'Share link');
  await expect(page.getByText(invite.url)).toBeVisible();
});

test('an organizer invites to a tournament', async ({ server, openPhone }) => {
  const { captain } = await createTestTeam(server, { memberCount: 4 });
  const { tournament } = await createTestTournament(server, { organizer: captain });
  const { page } = await openPhone({ user: captain, path: `/tournaments/${tournament.id}` });

  await pressButton(page, /^Invite players/);
  await page.getByRole('checkbox').last().click();
  await pressButton(page, 'Invite 1 player');
  await pressButton(page, /^Invite players/);

  await expect(getText(page, 'Invited')).toBeVisible();
  await captureScreen(page, 'invitations/sheet-tournament');
});

test('an invitee answers Out and leaves a weekly series', async ({ server, openPhone }) => {
  const { host: user } = await createEveningMatch(server, { title: 'After-work game', participantCount: 8 });
  const { match } = await createEveningMatch(server, {
    title: 'The weekly five',
    participantCount: 7,
    visibility: 'private',
    repeatsWeekly: true,
  });
  await createTestInvitations(server, match, [user]);
  const { page } = await openPhone({ user, permissions: { notifications: undefined } });
  await expect(getText(page, "I'm in")).toBeVisible();
  await captureScreen(page, 'invitations/home-prompt');

  await pressButton(page, /invited you/);
  await expect(getText(page, /In or out\?/)).toBeVisible();
  await captureScreen(page, 'invitations/match-prompt');

  await pressButton(page, "I'm out");
  await expect(getText(page, 'Stop inviting me')).toBeVisible();
  await captureScreen(page, 'invitations/match-declined');

  await pressButton(page, 'Stop inviting me');
  await captureScreen(page, 'invitations/stop-series');
  await pressButton(page, 'Stop inviting me');
  await expect(getText(page, 'Next match')).toBeVisible();
});

test('an invitee goes from a skipped week to the next match', async ({ server, openPhone }) => {
  const user = await createTestUser(server);
  const { match, host } = await createEveningMatch(server, {
    title: 'The weekly five',
    visibility: 'private',
    repeatsWeekly: true,
  });
  await createTestInvitations(server, match, [user]);
  await host.api.post(`/matches/${match.id}/skip`);
  const { page } = await openPhone({ user, path: `/matches/${match.id}` });
  await expect(getText(page, 'Next match')).toBeVisible();
  await captureScreen(page, 'invitations/match-skipped');

  await pressButton(page, 'Next match');
  await expect(getText(page, /In or out\?/)).toBeVisible();
});

test('invitations on a small phone', async ({ server, openPhone }) => {
  const host = await createTestUser(server, { displayName: LONG_NAME });
  const [user, ...teammates] = await createTestUsers(server, 25);
  await createTestTeam(server, { captain: user, name: LONG_TEAM_NAME, members: [host, ...teammates] });
  const { match: fullMatch } = await createEveningMatch(server, {
    host,
    title: LONG_TITLE,
    capacity: 4,
    participantCount: 4,
  });
  await createTestInvitations(server, fullMatch, [user]);
  const { page } = await openPhone({ user, isSmallItalian: true });
  await getText(page, "Lista d'attesa").scrollIntoViewIfNeeded();
  await captureScreen(page, 'invitations/home-prompt-small');

  await pressButton(page, /ti invita/);
  await expect(getText(page, /Ci sei\?/)).toBeVisible();
  await captureScreen(page, 'invitations/match-prompt-small');

  const { match } = await createEveningMatch(server, { host: user, title: LONG_TITLE });
  await page.goto(`/matches/${match.id}`);
  await pressButton(page, /^Invita giocatori/);
  await expect(page.getByRole('checkbox', { name: 'Tutti' })).toBeVisible();
  await captureScreen(page, 'invitations/sheet-small');

  await page.getByRole('checkbox', { name: 'Tutti' }).click();
  await pressButton(page, 'Invita (25)');
  await getText(page, 'Sollecita (25)').evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'invitations/answers-small');
});
