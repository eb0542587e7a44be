import { getTestTeamName } from '@cinque/dev/testing/factories/tournaments';
import { expect, type Page } from '@playwright/test';

import { getText } from './actions';
import { captureScreen } from './screenshots';

export const LONG_TOURNAMENT_NAME = 'Memorial Internazionale Città di Bologna';
export const LONG_PLAYER_NAME = 'Massimiliano Bentivoglio Dalla Valle III';

/** 64 names, the longest of 40 characters. */
export const LONG_TEAM_NAMES = Array.from(
  { length: 64 },
  (_, index) => `${getTestTeamName(index)} Associazione Sportiva`,
).sort((first, second) => second.length - first.length);

export async function captureWhenVisible(page: Page, text: string | RegExp, name: string) {
  await expect(getText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}
