import type { TestServer } from '@cinque/dev/testing/testServer';
import type { Locator, Page } from '@playwright/test';

/** Finds a button of the visible screen, or of the topmost sheet if one is open. */
export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function pressButton(scope: Page | Locator, name: string | RegExp) {
  return getButton(scope, name).click();
}

/** Presses the list row whose text starts with `title`. */
export function pressRow(page: Page, title: string) {
  return page
    .getByRole('button', { name: new RegExp(`^${title}`) })
    .first()
    .click();
}

export async function chooseMenuAction(page: Page, label: string) {
  await pressButton(page, 'More actions');
  await pressRow(page, label);
}

export function getTab(page: Page, name: string) {
  return page.getByRole('tab', { name: new RegExp(`^${name}(,|$)`) });
}

export function openTab(page: Page, name: string) {
  return getTab(page, name).click();
}

export function getField(scope: Page | Locator, name: string) {
  return scope.getByRole('textbox', { name, exact: true });
}

/** Finds text on the visible screen; screens lower in the stack stay in the page, hidden. */
export function getText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export async function requestSignInCode(page: Page, server: TestServer, email: string) {
  await getField(page, 'Your email').fill(email);
  await pressButton(page, 'Send me a code');
  await getText(page, 'Check your email').waitFor();
  return server.mailer.getLatestCode(email);
}

export async function signInByEmail(page: Page, server: TestServer, email: string) {
  await page.keyboard.type(await requestSignInCode(page, server, email));
}
