import { TEAM_COLORS } from '@cinque/core';
import { createTestDocuments } from '@cinque/dev/testing/factories/documents';
import {
  createTestRegistration,
  createTestTournament,
  type TestTournamentOptions,
} from '@cinque/dev/testing/factories/tournaments';
import { createTestUser, createTestUsers } from '@cinque/dev/testing/factories/users';
import type { TestServer } from '@cinque/dev/testing/testServer';
import type { Page } from '@playwright/test';

import { getField, pressButton } from './actions';

/** Creates an official tournament in which Cirenaica FC is pending, and only Paolo Bianchi has no documents. */
export async function createIncompleteRegistration(server: TestServer, options: TestTournamentOptions = {}) {
  const { tournament, organizer } = await createTestTournament(server, { isOfficial: true, ...options });
  const playerWithoutDocuments = await createTestUser(server, { displayName: 'Paolo Bianchi' });
  const otherMembers = await createTestUsers(server, tournament.teamSize - 1);
  const registration = await createTestRegistration(server, tournament, {
    name: 'Cirenaica FC',
    primaryColor: TEAM_COLORS.magenta,
    secondaryColor: TEAM_COLORS.white,
    members: [...otherMembers, playerWithoutDocuments],
  });
  for (const player of [registration.captain, ...otherMembers]) {
    await createTestDocuments(server, player, { shareWithTournamentId: tournament.id });
  }
  return { ...registration, tournament, organizer, playerWithoutDocuments };
}

export async function fillDocumentForm(
  page: Page,
  { documentNumber, taxCode }: { documentNumber: string; taxCode: string },
) {
  await getField(page, 'Document number').fill(documentNumber);
  await getField(page, 'Tax code').fill(taxCode);
  await pressButton(page, 'Add a photo');
  await pressButton(page, 'Take a photo');
  await pressButton(page, 'Use photo');
  await page.getByRole('button', { name: 'Change photo' }).waitFor();
}
