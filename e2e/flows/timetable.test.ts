import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createScheduledTournament } from '@cinque/dev/testing/factories/timetables';

import { getField, getText, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';

test('an organizer previews a timetable, saves it, and delays the day', async ({ server, openPhone }) => {
  const { tournament, organizer } = await createDrawnTournament(server, {
    format: 'knockout',
    namedTeamCount: 4,
  });
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/console` });

  await pressButton(page, /^Timetable/);
  await expect(getText(page, /^Ends: .*10:55$/)).toBeVisible();
  await expect(getText(page, '1 match starts after a rest of only 5 min.')).toBeVisible();
  await pressButton(page, 'Add breaks');
  await expect(getText(page, /^Ends: .*11:05$/)).toBeVisible();
  await pressButton(page, 'Save timetable');

  await pressButton(page, /^Running late/);
  await pressButton(page, 'Delay by 10 min');
  await getText(page, 'Remaining matches delayed by 10 min').waitFor();
  await page.goto(`/tournaments/${tournament.id}?tab=schedule`);
  await expect(getText(page, '10:10')).toHaveCount(2);
  await expect(getText(page, '10:50')).toHaveCount(1);
});

test('scorers entered after an offline restart are sent with the result', async ({ server, openPhone }) => {
  const { organizer, fixtures, registeredTeams } = await createDrawnTournament(server, {
    format: 'knockout',
    registeredTeamCount: 2,
  });
  const [{ team, captain }] = registeredTeams;
  const { page, setOnline } = await openPhone({ user: organizer, path: `/fixtures/${fixtures[0].id}` });
  await page.waitForFunction(() =>
    ['"squad"', '"sequence"'].every((field) =>
      localStorage.getItem('cache:query-cache.json')?.includes(field),
    ),
  );

  await setOnline(false);
  await page.reload();
  await pressButton(page, 'Enter result');
  await getField(page, team.name).fill('2');
  await pressButton(page, 'Add scorers');
  const addGoal = page.getByRole('button', { name: `Increase goals by ${captain.displayName}` });
  await addGoal.click();
  await addGoal.click();
  await expect(addGoal).toBeDisabled();
  await pressButton(page, 'Save result');
  await getText(page, /1 result waiting/).waitFor();
  await setOnline(true);

  await expect(page.getByRole('group', { name: 'Scorers' })).toContainText(`${captain.displayName} ×2`);
});

test('the public page follows a result live, and shows markup in a team name as text', async ({
  server,
  page,
}) => {
  const name = '<script>alert(1)</script>; "FC"';
  const { tournament, playFixture } = await createScheduledTournament(server, {
    teamNames: ['Borgo City', name],
    isPublished: true,
  });
  await page.goto(`${server.url}/live/${tournament.id}`);
  await expect(getText(page, '0 of 1 played')).toBeVisible();

  await playFixture(name, 'Borgo City', [4, 1]);

  await expect(getText(page, '1 of 1 played')).toBeVisible();
  await expect(page.getByRole('rowheader').first()).toContainText(name);
  await expect(page.locator('main script')).toHaveCount(0);
});
