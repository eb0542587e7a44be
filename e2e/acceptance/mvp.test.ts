import { createFinishedTournament } from '@cinque/dev/testing/factories/mvp';

import { getText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('acceptance 9: only the first MVP vote counts, and the second shows "Already voted"', async ({
  server,
  openPhone,
}) => {
  const [voter, firstChoice, secondChoice] = (await createFinishedTournament(server)).players;
  const { page } = await openPhone({ user: voter });
  await pressButton(page, /^Vote for the MVP/);

  await page.getByRole('radio', { name: firstChoice.displayName }).click();
  await pressButton(page, 'Vote');
  await expect(getText(page, `You voted for ${firstChoice.displayName}.`)).toBeVisible();
  await page.getByRole('radio', { name: secondChoice.displayName }).click();
  await pressButton(page, 'Vote');
  await expect(getText(page, 'Already voted')).toBeVisible();

  server.clock.advanceBy({ hours: 72 });
  await page.reload();
  await expect(page.getByRole('heading', { name: firstChoice.displayName })).toBeVisible();
  await expect(getText(page, /· 1 vote$/)).toBeVisible();
  await expect(getText(page, secondChoice.displayName)).toHaveCount(0);
});
