import { createTestDocuments } from '@cinque/dev/testing/factories/documents';
import { createTestRegistration, createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser, createTestUsers } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { beforeAll, describe, expect, it } from 'vitest';

const server = await setUpTestServer();

/** Creates a pending official registration whose player has shared documents, and one user per kind of reader. */
async function createScenario() {
  const [coOrganizer, removedCoOrganizer] = await createTestUsers(server, 2);
  const { tournament, organizer } = await createTestTournament(server, {
    isOfficial: true,
    teamSize: 1,
    registeredTeamCount: 2,
    coOrganizers: [coOrganizer, removedCoOrganizer],
  });
  const { team, captain, members, registrationId } = await createTestRegistration(server, tournament, { memberCount: 3 });
  const [owner, teammate] = members;
  const { imageKey } = await createTestDocuments(server, owner, { shareWithTournamentId: tournament.id });

  const path = `/tournaments/${tournament.id}`;
  await organizer.api.delete(`${path}/organizers/${removedCoOrganizer.id}`);
  const otherOfficial = await createTestTournament(server, { isOfficial: true });
  const unofficial = await createTestTournament(server);
  await captain.api.post(`/tournaments/${otherOfficial.tournament.id}/registrations`, { teamId: team.id });
  await captain.api.post(`/tournaments/${unofficial.tournament.id}/registrations`, { teamId: team.id });

  const readers = {
    owner,
    teammate,
    captain,
    organizer,
    coOrganizer,
    removedCoOrganizer,
    otherOfficialOrganizer: otherOfficial.organizer,
    unofficialOrganizer: unofficial.organizer,
    stranger: await createTestUser(server),
  };
  const ownTournamentIds = { otherOfficialOrganizer: otherOfficial.tournament.id, unofficialOrganizer: unofficial.tournament.id };
  return { ...readers, ownTournamentIds, tournament, team, imageKey, path, registrationId, registrationPath: `${path}/registrations/${registrationId}` };
}
type Scenario = Awaited<ReturnType<typeof createScenario>>;

async function approveAndDraw({ organizer, path, registrationPath }: Scenario) {
  await organizer.api.post(`${registrationPath}/approval`);
  return organizer.api.post(`${path}/draw`);
}

const READER_NAMES = [
  'owner',
  'teammate',
  'captain',
  'organizer',
  'coOrganizer',
  'removedCoOrganizer',
  'otherOfficialOrganizer',
  'unofficialOrganizer',
  'stranger',
] as const;

const STATES: { name: string; isActive: boolean; enter?: (scenario: Scenario) => Promise<{ status: number }> }[] = [
  { name: 'pending', isActive: true },
  { name: 'approved', isActive: true, enter: ({ organizer, registrationPath }) => organizer.api.post(`${registrationPath}/approval`) },
  { name: 'drawn', isActive: true, enter: approveAndDraw },
  { name: 'refused', isActive: false, enter: ({ organizer, registrationPath }) => organizer.api.post(`${registrationPath}/refusal`, { reason: 'Late' }) },
  { name: 'withdrawn', isActive: false, enter: ({ captain, registrationPath }) => captain.api.delete(registrationPath) },
  {
    name: 'withdrawn after the draw',
    isActive: false,
    async enter(scenario) {
      await approveAndDraw(scenario);
      return scenario.organizer.api.post(`${scenario.path}/withdrawals`, { teamId: scenario.registrationId, mode: 'void' });
    },
  },
  { name: 'cancelled', isActive: false, enter: ({ organizer, path }) => organizer.api.post(`${path}/cancellation`) },
  {
    name: 'finished',
    isActive: false,
    async enter(scenario) {
      await approveAndDraw(scenario);
      return scenario.organizer.api.post(`${scenario.path}/closure`, { shouldVoidUnplayed: true });
    },
  },
  { name: 'left by the owner', isActive: false, enter: ({ owner, team }) => owner.api.delete(`/teams/${team.id}/members/me`) },
  { name: 'no longer shared', isActive: false, enter: ({ owner, path }) => owner.api.delete(`${path}/document-consent`) },
];

describe.each(STATES)('documents of a registration that is $name', ({ name, isActive, enter }) => {
  const allowedReaders = isActive ? ['owner', 'organizer', 'coOrganizer'] : ['owner'];
  let scenario: Scenario;

  beforeAll(async () => {
    scenario = await createScenario();
    const response = await enter?.(scenario);
    if (response !== undefined && response.status >= 300) {
      throw new Error(`entering state "${name}" failed with status ${response.status}`);
    }
  });

  it.each(READER_NAMES.map((readerName) => [readerName, allowedReaders.includes(readerName) ? 200 : 403] as const))(
    'answer %s with %i',
    async (readerName, expectedStatus) => {
      const { api } = scenario[readerName];
      const tournamentId = scenario.ownTournamentIds[readerName] ?? scenario.tournament.id;

      const details = await api.get(`/tournaments/${tournamentId}/players/${scenario.owner.id}/documents`);
      const imageLink = await api.get(`/media/${scenario.imageKey}/link`);

      expect({ details: details.status, imageLink: imageLink.status }).toEqual({ details: expectedStatus, imageLink: expectedStatus });
    },
  );
});

describe('GET /me/document-views', () => {
  it('lists each read by an organizer and no other, latest first', async () => {
    const { owner, organizer, coOrganizer, captain, tournament, imageKey, path } = await createScenario();

    await organizer.api.get(`${path}/players/${owner.id}/documents`);
    await coOrganizer.api.get(`/media/${imageKey}/link`);
    await owner.api.get(`/media/${imageKey}/link`);
    await captain.api.get(`/media/${imageKey}/link`);

    expect((await owner.api.get('/me/document-views')).data.items).toMatchObject([
      { viewer: { id: coOrganizer.id }, part: 'image', tournamentName: tournament.name },
      { viewer: { id: organizer.id }, part: 'details', tournamentName: tournament.name },
    ]);
  });
});
