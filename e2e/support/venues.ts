import type { Page } from '@playwright/test';

import { getField, pressButton } from './actions';

/** Opens the venue field of the visible form, and picks the listed pitch `name`. */
export async function pickVenue(page: Page, name = 'Centro Sportivo Pontelungo') {
  await pressButton(page, /^(Pitch|Venue), /);
  const sheet = page.getByRole('dialog', { name: 'Choose a pitch' });
  await getField(sheet, 'Search by name or street').fill(name);
  await sheet.getByRole('button', { name }).first().click();
}
