import { createTestThread } from '@cinque/dev/testing/factories/chat';

import { getText } from '../support/actions';
import { attachPicture, listStoredMessages, sendText } from '../support/chat';
import { expect, test } from '../support/fixtures';

test('acceptance 12: a message sent offline shows as pending, then sends on reconnect', async ({
  server,
  openPhone,
}) => {
  const { threadId, host, player } = await createTestThread(server);
  const path = `/matches/${threadId}?tab=chat`;
  const recipient = await openPhone({ user: host, path });
  const { page, setOnline } = await openPhone({ user: player, path });
  await expect(getText(page, /joined the match$/)).toBeVisible();

  await setOnline(false);
  await sendText(page, 'I can pick you up at 20:30');

  await expect(getText(page, 'Pending')).toBeVisible();
  await expect(getText(page, "You're offline · 1 message waiting")).toBeVisible();
  expect(await listStoredMessages(host, threadId)).toEqual([]);

  await setOnline(true);

  await expect(getText(recipient.page, 'I can pick you up at 20:30')).toBeVisible();
  await expect(getText(page, 'Pending')).toHaveCount(0);
  await expect(getText(page, 'I can pick you up at 20:30')).toHaveCount(1);
});

test('acceptance 12: pending text and images survive a restart while offline', async ({
  server,
  openPhone,
}) => {
  const { threadId, host, player } = await createTestThread(server);
  const { page, setOnline } = await openPhone({
    user: player,
    path: `/matches/${threadId}?tab=chat`,
    permissions: { photos: 'granted' },
  });
  await page.waitForFunction(() => localStorage.getItem('cache:query-cache.json')?.includes('"joined"'));
  await setOnline(false);
  await sendText(page, 'Found the ball');
  await attachPicture(page, 'Ball');
  await expect(page.getByLabel('Remove photo 1')).toBeVisible();
  await sendText(page, 'Proof');
  await sendText(page, 'See you at nine');

  await page.reload();
  await expect(getText(page, 'Pending')).toHaveCount(3);
  await setOnline(true);

  await expect(getText(page, /^Pending/)).toHaveCount(0);
  expect(await listStoredMessages(host, threadId)).toMatchObject([
    { text: 'Found the ball' },
    { text: 'Proof', image: { key: expect.any(String) } },
    { text: 'See you at nine' },
  ]);
});
