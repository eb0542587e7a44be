import type { TestUser } from '@cinque/dev/testing/factories/users';
import type { Locator, Page } from '@playwright/test';

import { getField, pressButton } from './actions';
import { pickPicture } from './pictures';

export async function sendText(page: Page, text: string) {
  await getField(page, 'Message').fill(text);
  await pressButton(page, 'Send');
}

export async function attachPicture(page: Page, pictureTitle: string) {
  await pressButton(page, 'Send a photo');
  await pickPicture(page, pictureTitle);
  await pressButton(page, 'Add');
}

/** Holds `target` down until its menu opens. */
export async function openLongPressMenu(target: Locator) {
  const page = target.page();
  await target.hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}

/** Lists the messages that the server holds, oldest first, without system lines. */
export async function listStoredMessages(user: TestUser, threadId: string) {
  const { data } = await user.api.get(`/threads/${threadId}/messages`);
  return data.messages.filter((message) => message.event === null).reverse();
}
