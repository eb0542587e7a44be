import type { Page } from '@playwright/test';

import { getButton, getField, pressButton } from './actions';

/** Opens the result sheet from the row of the fixture between two teams. */
export async function openResultSheet(page: Page, firstName: string, secondName: string) {
  const button = getButton(
    page,
    new RegExp(`^Enter result: (${firstName} v ${secondName}|${secondName} v ${firstName})$`),
  );
  // FlashList can reuse the element for another row while it scrolls, so the click locates it again afterwards.
  await button.click({ trial: true });
  await button.click();
}

/** Types into the open result sheet. A key is a team name, or "Penalties of" and a team name. */
export async function fillScores(page: Page, scores: Record<string, number>) {
  for (const [label, score] of Object.entries(scores)) {
    await getField(page, label).fill(String(score));
  }
}

export async function saveScores(page: Page, scores: Record<string, number>) {
  await fillScores(page, scores);
  await pressButton(page, 'Save result');
}

export function getTableRows(page: Page, tableName: string) {
  return page.getByRole('group', { name: tableName, exact: true }).getByRole('button');
}
