import { isReadyToPlay } from '@cinque/core';
import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';

import { getText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { openResultSheet, saveScores } from '../support/results';

const teamNames = ['Pratello', 'Navile'];

test('a result entered offline survives a restart and is applied once', async ({ server, openPhone }) => {
  const { tournament, organizer, fixtures, listFixtures } = await createDrawnTournament(server, {
    teamNames,
  });
  const { page, setOnline } = await openPhone({
    user: organizer,
    path: `/tournaments/${tournament.id}?tab=schedule`,
  });
  await openResultSheet(page, 'Pratello', 'Navile');
  await page.waitForFunction(
    (id) => localStorage.getItem('cache:query-cache.json')?.includes(id),
    fixtures[0].id,
  );

  await setOnline(false);
  await saveScores(page, { Pratello: 3, Navile: 2 });
  await getText(page, 'Waiting to send').waitFor();
  await page.reload();
  await expect(getText(page, 'Waiting to send')).toBeVisible();
  await setOnline(true);

  await expect(getText(page, 'FT')).toBeVisible();
  expect(await listFixtures()).toMatchObject([{ scoreA: 3, scoreB: 2, version: fixtures[0].version + 1 }]);
});

test('a conflict between organizers shows both scores', async ({ server, openPhone }) => {
  const { tournament, organizer, playFixture, listFixtures } = await createDrawnTournament(server, {
    teamNames,
  });
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/console` });
  await pressButton(page, 'Enter next result');
  await playFixture('Pratello', 'Navile', [5, 4]);

  await saveScores(page, { Pratello: 3, Navile: 2 });

  await expect(page.getByRole('group', { name: 'Your result' })).toContainText(/Pratello3.*Navile2/);
  await expect(page.getByRole('group', { name: 'Already saved' })).toContainText(/Pratello5.*Navile4/);
  await pressButton(page, 'Use my result');
  await expect.poll(listFixtures).toMatchObject([{ scoreA: 3, scoreB: 2 }]);
});

test('the first goal does not move the buttons of the result sheet', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createDrawnTournament(server, {
    format: 'knockout',
    registeredTeamCount: 2,
  });
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/console` });
  await pressButton(page, 'Enter next result');
  const goalButton = page.getByRole('button', { name: 'Increase Real Pratello' });
  const expectedBox = await goalButton.boundingBox();

  await goalButton.click();

  await getText(page, 'Real Pratello wins the tournament.').waitFor();
  expect(await goalButton.boundingBox()).toEqual(expectedBox);
});

for (const { format, tab, rowText } of [
  { format: 'groups', tab: 'schedule', rowText: 'To play' },
  { format: 'knockout', tab: 'bracket', rowText: /^R(64|32)-\d+$/ },
] as const) {
  test(`the ${tab} of 64 teams scrolls to its end with few mounted rows`, async ({ server, openPhone }) => {
    const { tournament, organizer, fixtures } = await createDrawnTournament(server, {
      format,
      namedTeamCount: 64,
    });
    const { teamAId, teamBId } = fixtures.findLast(isReadyToPlay);
    const names = [teamAId, teamBId].map((teamId) => tournament.teams.find(({ id }) => id === teamId).name);
    const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}?tab=${tab}` });
    const lastRow = page.getByRole('button').filter({ hasText: new RegExp(names.join('.*')) });
    await getText(page, rowText).first().hover();

    await expect.poll(() => page.mouse.wheel(0, 200_000).then(() => lastRow.count())).toBe(1);

    expect(await getText(page, rowText).count()).toBeLessThan(30);
  });
}
