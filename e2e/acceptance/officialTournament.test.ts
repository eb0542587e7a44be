import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';

import { getText, pressButton, pressRow } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { createIncompleteRegistration } from '../support/tournaments';

test('acceptance 6: approving an official team is blocked, and the member without documents is named', async ({
  server,
  openPhone,
}) => {
  const { tournament, organizer } = await createIncompleteRegistration(server);
  const { page } = await openPhone({ user: organizer, path: `/tournaments/${tournament.id}/console` });

  await pressButton(page, 'Approve Cirenaica FC');

  await expect(getText(page, "Can't approve yet: Paolo Bianchi has no document on file.")).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Registrations 0 of 8 approved' })).toBeVisible();
});

test('acceptance 8: a non-organizer who views a registered team gets no document field', async ({
  server,
  openPhone,
}) => {
  const { tournament, registeredTeams } = await createTestTournament(server, {
    isOfficial: true,
    registeredTeamCount: 2,
  });
  const [viewedTeam, rivalTeam] = registeredTeams;
  const { page } = await openPhone({
    user: rivalTeam.captain,
    path: `/tournaments/${tournament.id}?tab=teams`,
  });

  await pressRow(page, viewedTeam.team.name);

  await expect(getText(page, viewedTeam.members[0].displayName)).toBeVisible();
  await expect(getText(page, /document|tax code|shared|missing|CA48213KX|RSSMRA/i)).toHaveCount(0);
  const [viewedRegistration] = (
    await rivalTeam.captain.api.get(`/tournaments/${tournament.id}/registrations`)
  ).data;
  expect(JSON.stringify(viewedRegistration)).not.toMatch(/document|taxCode|imageKey/i);
});
