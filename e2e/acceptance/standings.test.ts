import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestUser } from '@cinque/dev/testing/factories/users';

import { getText, openTab, pressButton } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { getTableRows, openResultSheet, saveScores } from '../support/results';

test('acceptance 7: published standings update without a refresh, by points and then goal difference', async ({
  server,
  openPhone,
}) => {
  const { tournament, organizer, playFixture } = await createDrawnTournament(server, {
    teamNames: ['Pratello', 'Navile', 'Borgo', 'Savena'],
  });
  await playFixture('Pratello', 'Navile', [1, 0]);
  await playFixture('Borgo', 'Navile', [2, 2]);
  const path = `/tournaments/${tournament.id}?tab=standings`;
  const { page: viewerPage } = await openPhone({ user: await createTestUser(server), path });
  const { page } = await openPhone({ user: organizer, path });
  await expect(getText(viewerPage, 'Standings not published yet')).toBeVisible();

  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish standings');
  await expect(getTableRows(viewerPage, 'Table')).toContainText(['Pratello', 'Borgo', 'Navile', 'Savena']);

  await openTab(page, 'Schedule');
  await openResultSheet(page, 'Savena', 'Borgo');
  await saveScores(page, { Savena: 4, Borgo: 1 });

  await expect(getTableRows(viewerPage, 'Table')).toContainText(['Savena', 'Pratello', 'Navile', 'Borgo']);
  await expect(getTableRows(viewerPage, 'Table').first()).toHaveAccessibleName(
    '1st, Savena, 3 points, played 1, difference +3',
  );
});
