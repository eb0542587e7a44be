import { createTestThread, insertTestMessages, sendTestMessage } from '@cinque/dev/testing/factories/chat';
import { createTestMedia } from '@cinque/dev/testing/factories/media';

import { getField, getText, openTab, pressButton } from '../support/actions';
import { attachPicture, listStoredMessages, openLongPressMenu, sendText } from '../support/chat';
import { expect, test } from '../support/fixtures';

test('a new message raises the unread badges, and reading it clears them', async ({ server, openPhone }) => {
  const { threadId, host, player } = await createTestThread(server);
  const { page } = await openPhone({ user: player, path: '/chats' });
  await expect(getText(page, 'Thursday five')).toBeVisible();

  await sendTestMessage(server, { threadId, sender: host, text: 'Pitch is booked' });
  await sendTestMessage(server, { threadId, sender: host, text: 'Bring a white shirt' });
  await expect(page.getByRole('tab', { name: 'Chats, 2 new' })).toBeVisible();
  await pressButton(page, /^Thursday five, 2 new.*Bring a white shirt/);

  await expect(getText(page, 'New messages')).toBeVisible();
  await expect.poll(async () => (await player.api.get('/threads/statuses')).data).toEqual([]);
  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Chats', exact: true })).toBeVisible();
});

test('without the socket, sending uses REST, and missed messages and deletions arrive later', async ({
  server,
  openPhone,
}) => {
  const { threadId, host, player } = await createTestThread(server);
  const deletedMessage = await sendTestMessage(server, { threadId, sender: host, text: 'Wrong chat' });
  const { page, setSocketReachable, setOnline } = await openPhone({
    user: player,
    path: `/matches/${threadId}?tab=chat`,
  });
  await expect(getText(page, 'Wrong chat')).toBeVisible();

  await setSocketReachable(false);
  await sendText(page, 'On my way');
  await expect.poll(() => listStoredMessages(host, threadId)).toHaveLength(2);

  await setOnline(false);
  await host.api.delete(`/messages/${deletedMessage.id}`);
  await sendTestMessage(server, { threadId, sender: host, text: 'Pitch 2 tonight' });
  await setOnline(true);

  await expect(getText(page, 'Pitch 2 tonight')).toBeVisible();
  await expect(getText(page, 'Message deleted')).toBeVisible();
  await expect(getText(page, 'Wrong chat')).toHaveCount(0);
});

test('a refused message can be retried once the sender is a member again', async ({ server, openPhone }) => {
  const { threadId, host, player } = await createTestThread(server);
  const { page, setOnline } = await openPhone({ user: player, path: `/matches/${threadId}?tab=chat` });
  await expect(getText(page, /joined the match$/)).toBeVisible();
  await setOnline(false);
  await sendText(page, 'Am I still in?');
  await player.api.delete(`/matches/${threadId}/participants/me`);
  await setOnline(true);
  await expect(getText(page, "Not sent. You're not in this chat.")).toBeVisible();

  await player.api.post(`/matches/${threadId}/participants`);
  await pressButton(page, 'Retry');

  await expect.poll(() => listStoredMessages(host, threadId)).toMatchObject([{ text: 'Am I still in?' }]);
  await expect(getField(page, 'Message')).toBeVisible();
});

test('a draft survives leaving the Chat tab', async ({ server, openPhone }) => {
  const { threadId, player } = await createTestThread(server);
  const { page } = await openPhone({
    user: player,
    path: `/matches/${threadId}?tab=chat`,
    permissions: { photos: 'granted' },
  });
  await attachPicture(page, 'Ball');
  await getField(page, 'Message').fill('Which pitch was it');

  await openTab(page, 'Match');
  await openTab(page, 'Chat');

  await expect(getField(page, 'Message')).toHaveValue('Which pitch was it');
  await expect(page.getByLabel('Remove photo 1')).toBeVisible();
});

test('reporting with a block hides the sender until they are unblocked in Settings', async ({
  server,
  openPhone,
}) => {
  const { threadId, host, player } = await createTestThread(server);
  await sendTestMessage(server, { threadId, sender: player, text: 'Buy followers' });
  const { page } = await openPhone({ user: host, path: `/matches/${threadId}?tab=chat` });

  await openLongPressMenu(getText(page, 'Buy followers'));
  await pressButton(page, 'Report message');
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await page.getByRole('switch', { name: /^Also block/ }).click();
  await pressButton(page, 'Send report');
  await expect(getText(page, "Thanks. We'll look at your report.")).toBeVisible();
  await expect(getText(page, 'Buy followers')).toHaveCount(0);

  await page.goto('/settings');
  await pressButton(page, 'Blocked users');
  await pressButton(page, `Unblock ${player.displayName}`);
  await expect(getText(page, "You haven't blocked anyone")).toBeVisible();
  await page.goto(`/matches/${threadId}?tab=chat`);
  await expect(getText(page, 'Buy followers')).toBeVisible();
});

test('the viewer pages through the photos of a thread, and closes when the visible one is deleted', async ({
  server,
  openPhone,
}) => {
  const { threadId, host, player } = await createTestThread(server);
  const sendPhoto = async (text) =>
    sendTestMessage(server, {
      threadId,
      sender: host,
      text,
      imageKey: await createTestMedia(server, host, 'chat_image'),
    });
  const firstMessage = await sendPhoto('Before');
  await sendPhoto('After');
  const { page } = await openPhone({ user: player, path: `/matches/${threadId}?tab=chat` });
  const viewer = page.getByRole('dialog', { name: 'Photo viewer' });
  await pressButton(page, /Photo · After/);
  await pressButton(page, 'Previous photo');
  await expect(viewer).toContainText('Before');

  await host.api.delete(`/messages/${firstMessage.id}`);

  await expect(viewer).toBeHidden();
});

test('a 10,000-message thread pages upward with a bounded number of mounted rows', async ({
  server,
  openPhone,
}) => {
  const { threadId, host, player } = await createTestThread(server);
  await insertTestMessages(server, { threadId, sender: host, messageCount: 10_000 });
  const { page } = await openPhone({ user: player, path: `/matches/${threadId}?tab=chat` });
  const rows = page.getByText(/^Message \d+$/);
  await getText(page, 'Message 10000').hover();

  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, -1500);
        return Number((await rows.last().innerText()).replace('Message ', ''));
      },
      { intervals: [50], timeout: 30_000 },
    )
    .toBeLessThan(9600);

  expect(await rows.count()).toBeLessThan(160);
  await pressButton(page, /^Jump to latest/);
  await expect(getText(page, 'Message 10000')).toBeInViewport();
});
