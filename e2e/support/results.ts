import type { Page } from '@playwright/test';

import { getField, pressButton } from './actions';

/** Opens the result sheet from the row of the fixture between two teams. */
export function openResultSheet(page: Page, firstName: string, secondName: string) {
  return pressButton(
    page,
    new RegExp(`^Enter result: (${firstName} v ${secondName}|${secondName} v ${firstName})$`),
  );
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
