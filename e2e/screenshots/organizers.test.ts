import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';

import { getField, getText, pressButton, pressRow } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshots';

test('appointing and removing a co-organizer', async ({ server, openPhone }) => {
  const { tournament, organizer, registeredTeams } = await createTestTournament(server, {
    isOfficial: true,
    registeredTeamCount: 3,
  });
  const candidateName = registeredTeams[0].captain.displayName;
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/organizers` });
  await pressButton(page, 'Appoint a co-organizer');
  await getText(page, candidateName).waitFor();
  await captureScreen(page, 'organizers/candidates');
  await getField(page, 'Search by name').fill('Ludovico');
  await captureScreen(page, 'organizers/candidates-empty');

  await getField(page, 'Search by name').fill(candidateName);
  await pressRow(page, candidateName);
  await captureScreen(page, 'organizers/appoint');
  await pressButton(page, 'Appoint');
  await getText(page, '2 organizers').waitFor();
  await captureScreen(page, 'organizers/list');
  await pressButton(page, `Remove, ${candidateName}`);
  await captureScreen(page, 'organizers/remove');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Step down/);
  await captureScreen(page, 'organizers/step-down');
  await pressButton(page, 'Step down');
  await expect(page).toHaveURL('/');
});
