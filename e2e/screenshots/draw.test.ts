import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestRegistration, createTestTournament } from '@cinque/dev/testing/factories/tournaments';

import { getField, getText, pressButton, pressRow } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('drawing groups', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createTestTournament(server, {
    format: 'mixed',
    bestNextPlacedCount: 2,
    namedTeamCount: 12,
  });
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/console` });
  await getText(page, '12 teams are in').waitFor();
  await captureScreen(page, 'draw/console');
  await pressButton(page, 'Make the draw');
  await getText(page, 'The plan').waitFor();
  await captureScreen(page, 'draw/plan');
  await pressButton(page, 'Draw and create fixtures');
  await page.getByRole('heading', { name: 'Group A' }).waitFor();
  await captureScreen(page, 'draw/groups');

  await pressButton(page, /seed 1$/);
  await captureScreen(page, 'draw/team-menu');
  await pressButton(page, 'Swap with another team');
  await captureScreen(page, 'draw/swap');
  await pressButton(page, /seed 2$/);
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await pressButton(page, /seed 1$/);
  await pressButton(page, 'Withdraw team');
  await captureScreen(page, 'draw/withdraw');
  await pressButton(page, 'Close');
  await pressButton(page, 'More actions');
  await pressRow(page, 'Undo the draw');
  await captureScreen(page, 'draw/undo');
  await pressButton(page, 'Undo the draw');
  await getText(page, 'The plan').waitFor();
});

test('a draw that the format does not allow', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createTestTournament(server, {
    format: 'knockout',
    hasThirdPlaceMatch: true,
    namedTeamCount: 3,
  });
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/draw` });
  await getText(page, 'Change the format').waitFor();
  await captureScreen(page, 'draw/impossible');
  await pressButton(page, 'Change the format');
  await getField(page, 'Max teams').waitFor();
  await captureScreen(page, 'draw/change-format');
  await page.getByRole('switch', { name: 'Third-place match' }).click();
  await pressButton(page, 'Save');
  await getText(page, 'The plan').waitFor();
});

test('changing the teams of a started knockout', async ({ server, openPhone }) => {
  const { tournament, organizer, playFixtures } = await createDrawnTournament(server, {
    format: 'knockout',
    namedTeamCount: 6,
    teamSize: 5,
  });
  await playFixtures(1);
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/console` });
  await pressRow(page, 'Draw and fixtures');
  await getText(page, 'Quarter-final 2').waitFor();
  await captureScreen(page, 'draw/knockout');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'draw/menu-locked');
  await pressButton(page, 'Close');

  await pressRow(page, 'Sporting Murri');
  await pressButton(page, 'Replace team');
  await page.getByRole('switch', { name: 'Accept replacement teams' }).click();
  await page.getByRole('button', { name: 'Invite captains' }).waitFor();
  await captureScreen(page, 'draw/replace-empty');
  await pressButton(page, 'Close');

  await createTestRegistration(server, tournament, { name: 'Fossolo 76' });
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Give a spot' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'draw/console-replacement');
  await pressButton(page, 'Give a spot');
  await captureScreen(page, 'draw/takeover');
  await pressRow(page, 'Dinamo Barca');
  await captureScreen(page, 'draw/replace');
  await pressButton(page, 'Replace team');
  await expect(getText(page, 'Dinamo Barca')).toHaveCount(0);
});
