import { buildResultRequest } from '@cinque/dev/testing/factories/competition';
import { createScheduledTournament } from '@cinque/dev/testing/factories/timetables';
import { createTestUser } from '@cinque/dev/testing/factories/users';

import { getText, pressButton } from '../support/actions';
import { captureWhenVisible, LONG_PLAYER_NAME } from '../support/competition';
import { test } from '../support/fixtures';
import { captureLoadingAndError, captureScreen } from '../support/screenshots';

test('scorers', async ({ server, openPhone }) => {
  const { tournament, organizer, fixtures, registeredTeams } = await createScheduledTournament(server, {
    format: 'knockout',
    registeredTeamCount: 2,
    teamSize: 5,
  });
  const [first, second] = registeredTeams;
  const user = await createTestUser(server);
  const path = `/tournaments/${tournament.id}`;
  const { page } = await openPhone({ user, path: `${path}/scorers` });
  await captureWhenVisible(page, 'No scorers yet', 'scorers/empty');

  await organizer.api.put(`/fixtures/${fixtures[0].id}/result`, {
    ...buildResultRequest(fixtures[0], [4, 2]),
    scorers: [
      { userId: first.captain.id, side: 'A', goalCount: 3 },
      { userId: first.members[0].id, side: 'A', goalCount: 1 },
      { userId: second.captain.id, side: 'B', goalCount: 1 },
      { userId: second.members[1].id, side: 'B', goalCount: 1 },
    ],
  });
  await page.goto(`/fixtures/${fixtures[0].id}`);
  await captureWhenVisible(page, 'Scorers', 'scorers/fixture');

  await page.goto(path);
  await getText(page, first.captain.displayName).scrollIntoViewIfNeeded();
  await captureScreen(page, 'scorers/overview');
  await pressButton(page, 'See all scorers');
  await captureWhenVisible(page, 'Top scorer', 'scorers/list');
  await captureLoadingAndError(page, 'scorers/list', '**/api/tournaments/*/scorers');

  await first.captain.api.put('/me/profile', { ...first.captain, displayName: LONG_PLAYER_NAME });
  const smallPhone = await openPhone({ user, path: `${path}/scorers`, isSmallItalian: true });
  await captureWhenVisible(smallPhone.page, LONG_PLAYER_NAME, 'scorers/small-list');
});
