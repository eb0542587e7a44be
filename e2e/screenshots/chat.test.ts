import { DEMO_PICTURES } from '@cinque/dev/pictures/demoPictures';
import { uploadPicture } from '@cinque/dev/pictures/uploadPicture';
import { DEMO_CONVERSATIONS } from '@cinque/dev/seed/demoConversations';
import { createTestThread, sendTestMessage } from '@cinque/dev/testing/factories/chat';
import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestTeam } from '@cinque/dev/testing/factories/teams';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import type { TestServer } from '@cinque/dev/testing/testServer';
import { runInTransaction } from '@cinque/server/database/transaction';
import { postSystemMessage } from '@cinque/server/modules/chat/postSystemMessage';
import { runModerationCommand } from '@cinque/server/modules/safety/moderation';

import { getField, getText, openTab, pressButton, signInByEmail } from '../support/actions';
import { attachPicture, openLongPressMenu, sendText } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';

const LONG_NAME = 'Maria Vittoria Della Rovere Buoncompagni';

async function createConversations(server: TestServer) {
  server.clock.advanceBy({ days: -1 });
  const { match, host, players } = await createTestMatch(server, {
    title: 'Thursday five',
    participantCount: 4,
  });
  const { team } = await createTestTeam(server, { captain: host, members: players });
  const { tournament, registeredTeams } = await createTestTournament(server, {
    organizer: host,
    registeredTeamCount: 2,
  });

  async function postMessage({ id: threadId }, sender, text, picture?) {
    server.clock.advanceBy({ minutes: 2 });
    const imageKey =
      picture && (await uploadPicture(server.context, sender.id, 'chat_image', picture.drawSvg()));
    await sendTestMessage(server, { threadId, sender, text, imageKey });
  }
  await postMessage(team, players[1], 'The new shirts are here', DEMO_PICTURES.changingRoom);
  await postMessage(team, host, 'They look great!');
  await postMessage(team, host, 'Now we only have to learn to defend corners');
  await postMessage(team, players[2], '', DEMO_PICTURES.nightMatch);
  await postMessage(match, players[0], 'Pitch is booked. Whites against bibs, as usual.');
  server.clock.advanceBy({ hours: 23 });
  await postMessage(
    tournament,
    registeredTeams[0].captain,
    'Do back-passes follow the futsal laws on fifa.com?',
  );
  await postMessage(match, players[1], 'Who has the ball from last week?');
  await postMessage(match, host, "It's in my car ⚽");
  await (await createTestUser(server)).api.post(`/matches/${match.id}/participants`);
  await host.api.put(`/threads/${match.id}/read-position`, { sequence: 100 });
  await postMessage(match, players[2], 'I can go in goal for the first half.');
  await postMessage(match, players[2], 'Still short, ask around!');
  await postMessage(match, players[0], 'Anyone driving from the station?');
  server.clock.resetTime();
  return { match, host };
}

test('Chats tab and conversations', async ({ server, openPhone }) => {
  const { host } = await createConversations(server);
  const { page, setOnline } = await openPhone({
    user: host,
    path: '/chats',
    permissions: { photos: 'granted' },
  });
  await openLongPressMenu(getText(page, 'Coppa dei Portici'));
  await captureScreen(page, 'chat/list-menu');
  await pressButton(page, /^Mute chat/);
  await expect(page.getByRole('tab', { name: 'Chats, 5 new' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: /Chat muted/ })).toBeVisible();
  await captureScreen(page, 'chat/list');

  await pressButton(page, /^Coppa dei Portici/);
  await expect(getText(page, 'fifa.com')).toBeVisible();
  await captureScreen(page, 'chat/tournament');
  await pressButton(page, 'More actions');
  await expect(getText(page, 'Unmute chat')).toBeVisible();
  await captureScreen(page, 'chat/menu');
  await pressButton(page, 'Close');

  await pressButton(page, 'Back');
  await pressButton(page, /^Real Pratello/);
  await expect(getText(page, 'They look great!')).toBeVisible();
  await captureScreen(page, 'chat/team');
  await pressButton(page, /Photo · The new shirts/);
  await captureScreen(page, 'chat/image-viewer');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, /^Thursday five/);
  await expect(getText(page, 'New messages')).toBeVisible();
  await setOnline(false);
  await sendText(page, 'I can pick you up at 20:30');
  await captureScreen(page, 'chat/match-offline');
  await attachPicture(page, 'Ball');
  await expect(page.getByLabel('Remove photo 1')).toBeVisible();
  await getField(page, 'Message').fill('Here it is. Pumped up, too, before anyone asks about last week.');
  await captureScreen(page, 'chat/composer-attachment');
  await pressButton(page, 'Send');
  await expect(getText(page, /^Pending/)).toHaveCount(2);
  await captureScreen(page, 'chat/pending-image');
  await pressButton(page, /Here it is/);
  await captureScreen(page, 'chat/pending-menu');
});

test('Chats and Sign out with an unsent message', async ({ server, openPhone }) => {
  const { host } = await createConversations(server);
  const { page, setOnline } = await openPhone({ user: host, path: '/chats' });
  await pressButton(page, /^Thursday five/);
  await expect(getText(page, 'Still short, ask around!')).toBeVisible();
  await setOnline(false);
  await sendText(page, 'I can pick you up at 20:30');
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: /^Coppa dei Portici/ })).toBeVisible();
  await captureScreen(page, 'chat/list-offline');

  await openTab(page, 'Profile');
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  await expect(getText(page, /^1 message or result/)).toBeVisible();
  await captureScreen(page, 'account/sign-out-unsent');
});

test('message menu, report and block', async ({ server, openPhone }) => {
  const { match, host } = await createConversations(server);
  const { page } = await openPhone({ user: host, path: `/matches/${match.id}` });
  await expect(page.getByRole('tab', { name: 'Chat, 3 new' })).toBeVisible();
  await openTab(page, 'Chat');

  await openLongPressMenu(getText(page, 'Still short, ask around!'));
  await captureScreen(page, 'chat/message-menu');
  await pressButton(page, 'Remove message');
  await captureScreen(page, 'chat/delete-dialog');
  await pressButton(page, 'Delete');
  await expect(getText(page, 'Message deleted')).toBeVisible();
  await captureScreen(page, 'chat/deleted');

  await openLongPressMenu(getText(page, 'Anyone driving from the station?'));
  await pressButton(page, 'Report message');
  await pressButton(page, 'Send report');
  await captureScreen(page, 'safety/report-invalid');
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await captureScreen(page, 'safety/report');
  await pressButton(page, 'Close');

  await openLongPressMenu(getText(page, 'Anyone driving from the station?'));
  await pressButton(page, /^Block /);
  await captureScreen(page, 'safety/block-dialog');
  await pressButton(page, 'Block');
  await expect(getText(page, / is blocked$/)).toBeVisible();
  await page.goto('/settings/blocked-users');
  await expect(getText(page, 'Unblock')).toBeVisible();
  await captureScreen(page, 'safety/blocked-users');
  await pressButton(page, /^Unblock /);
  await expect(getText(page, "You haven't blocked anyone")).toBeVisible();
  await captureScreen(page, 'safety/blocked-users-empty');
  await captureLoadingAndError(page, 'safety/blocked-users', '**/api/me/blocks');
});

test('thread states', async ({ server, openPhone }) => {
  const { match, host } = await createTestMatch(server);
  const path = `/matches/${match.id}?tab=chat`;
  const hostPhone = await openPhone({ user: host, path });
  await expect(getText(hostPhone.page, 'No messages yet')).toBeVisible();
  await captureScreen(hostPhone.page, 'chat/empty');
  await captureLoadingAndError(hostPhone.page, 'chat/thread', /\/api\/threads\/.*\/messages/);

  const user = await createTestUser(server);
  const { page, setOnline } = await openPhone({ user, path });
  await expect(getText(page, 'The chat is for the players')).toBeVisible();
  await captureScreen(page, 'chat/members-only');

  await user.api.post(`/matches/${match.id}/participants`);
  await expect(getText(page, /joined the match$/)).toBeVisible();
  await setOnline(false);
  await sendText(page, 'Running ten minutes late');
  await user.api.delete(`/matches/${match.id}/participants/me`);
  await setOnline(true);
  await expect(getText(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'chat/refused');
});

test('changes of plan in a thread', async ({ server, openPhone }) => {
  const { threadId, match, host, player } = await createTestThread(server);
  const postEvent = (event) =>
    runInTransaction(server.context, (transaction) => postSystemMessage(transaction, { threadId, event }));
  await sendTestMessage(server, {
    threadId,
    sender: host,
    text: 'They double-booked us. Looking for another pitch.',
  });
  await postEvent({ type: 'timeChanged', startsAt: match.startsAt, timeZone: match.venue.timeZone });
  await postEvent({ type: 'venueChanged', venueName: 'Centro Sportivo Arcoveggio' });
  await sendTestMessage(server, { threadId, sender: player, text: 'Even closer for me 👍' });
  await postEvent({ type: 'finalScore', scoreA: 6, scoreB: 4 });

  const { page } = await openPhone({ user: player, path: `/matches/${threadId}?tab=chat` });
  await expect(getText(page, 'Final score: 6–4')).toBeVisible();
  await captureScreen(page, 'chat/events');
});

test('jump to latest', async ({ server, openPhone }) => {
  const { threadId, host, player } = await createTestThread(server);
  for (const [, senderIndex, text] of DEMO_CONVERSATIONS.flatMap(({ messages }) => messages)) {
    await sendTestMessage(server, { threadId, sender: senderIndex % 2 === 0 ? player : host, text });
  }
  const { page } = await openPhone({ user: host, path: `/matches/${threadId}?tab=chat` });
  await getText(page, 'They look great!').scrollIntoViewIfNeeded();
  await expect(page.getByLabel('Jump to latest')).toBeVisible();
  await sendTestMessage(server, { threadId, sender: player });
  await expect(page.getByLabel('Jump to latest, 1 new')).toBeVisible();
  await captureScreen(page, 'chat/jump-to-latest');
});

test('Chats tab states', async ({ server, openPhone }) => {
  const { page } = await openPhone({ user: await createTestUser(server), path: '/chats' });
  await expect(getText(page, 'No chats yet')).toBeVisible();
  await captureScreen(page, 'chat/list-empty');
  await captureLoadingAndError(page, 'chat/list', '**/api/threads');
});

test('suspended account', async ({ server, openPhone }) => {
  const user = await createTestUser(server, { email: 'dario.leone@example.com' });
  await runModerationCommand(server.context, ['suspend', user.id]);
  const { page } = await openPhone();
  await signInByEmail(page, server, user.email);
  await expect(getText(page, /^This account is suspended/)).toBeVisible();
  await captureScreen(page, 'safety/suspended');
});

test('chat on a small phone', async ({ server, openPhone }) => {
  const sender = await createTestUser(server, { displayName: LONG_NAME });
  const { team, captain } = await createTestTeam(server, {
    name: 'Polisportiva San Giovanni in Persiceto B',
    members: [sender],
  });
  await sendTestMessage(server, {
    threadId: team.id,
    sender,
    text: 'Prenotate su https://example.com/prenotazioni/centro-sportivo-pontelungo?campo=2',
  });
  const { page } = await openPhone({ user: captain, path: '/chats', isSmallItalian: true });
  await expect(getText(page, team.name)).toBeVisible();
  await captureScreen(page, 'chat/list-small');

  await getText(page, team.name).click();
  await expect(getText(page, /^Prenotate/)).toBeVisible();
  await captureScreen(page, 'chat/team-small');
  await openLongPressMenu(getText(page, /^Prenotate/));
  await captureScreen(page, 'chat/message-menu-small');
  await pressButton(page, 'Segnala messaggio');
  await captureScreen(page, 'safety/report-small');
  await pressButton(page, 'Chiudi');
  await getField(page, 'Messaggio').fill('Forza ragazzi! '.repeat(140));
  await expect(page.getByRole('button', { name: 'Invia', exact: true })).toBeDisabled();
  await captureScreen(page, 'chat/too-long-small');
  await getField(page, 'Messaggio').fill('Sei un mongoloide');
  await expect(page.getByRole('button', { name: 'Invia', exact: true })).toBeDisabled();
  await captureScreen(page, 'safety/abusive-text-small');

  await captain.api.put(`/me/blocks/${sender.id}`);
  await page.goto('/settings/blocked-users');
  await expect(getText(page, LONG_NAME)).toBeVisible();
  await captureScreen(page, 'safety/blocked-users-small');
});
