import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';

import { getText, pressButton, pressRow } from '../support/actions';
import { test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('rulebook', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createTestTournament(server);
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/console` });
  await pressRow(page, 'Rulebook');
  await pressButton(page, 'Choose a PDF');
  await pressRow(page, 'notes.pdf');
  await getText(page, "This file isn't a PDF.").waitFor();
  await captureScreen(page, 'rulebook/wrong-type');

  await pressButton(page, 'Choose a PDF');
  await pressRow(page, 'regolamento.pdf');
  await getText(page, 'Page 1 of 4').waitFor();
  await captureScreen(page, 'rulebook/viewer');
  await pressButton(page, 'Back');
  await getText(page, 'regolamento.pdf · 4 pages').waitFor();

  await page.route('**/api/media/*', (route) => route.abort());
  await pressRow(page, 'Rulebook');
  await getText(page, "Couldn't open the rulebook").waitFor();
  await captureScreen(page, 'rulebook/error');
  await pressButton(page, 'Remove rulebook');
  await captureScreen(page, 'rulebook/remove');
  await pressButton(page, 'Remove');
  await getText(page, 'No rulebook yet').waitFor();

  await page.route(/api\/media/, () => {});
  await pressButton(page, 'Choose a PDF');
  await pressRow(page, 'regolamento.pdf');
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, 'rulebook/uploading');
});
