import { createTestDocuments, fetchImagePath } from '@cinque/dev/testing/factories/documents';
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
  const { team, captain, members, registrationId } = await createTestRegistration(server, tournament, {
    memberCount: 3,
  });
  const [owner, teammate] = members;
  await createTestDocuments(server, captain);
  await createTestDocuments(server, teammate);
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
  const ownTournamentIds = {
    otherOfficialOrganizer: otherOfficial.tournament.id,
    unofficialOrganizer: unofficial.tournament.id,
  };
  return {
    ...readers,
    ownTournamentIds,
    tournament,
    team,
    imageKey,
    path,
    registrationId,
    registrationPath: `${path}/registrations/${registrationId}`,
  };
}
type Scenario = Awaited<ReturnType<typeof createScenario>>;

type Step = (scenario: Scenario) => Promise<{ status: number }>;

const approveTeam: Step = ({ organizer, registrationPath }) =>
  organizer.api.post(`${registrationPath}/approval`);
const refuseTeam: Step = ({ organizer, registrationPath }) =>
  organizer.api.post(`${registrationPath}/refusal`, { reason: 'Late' });
const withdrawTeam: Step = ({ captain, registrationPath }) => captain.api.delete(registrationPath);
const makeDraw: Step = ({ organizer, path }) => organizer.api.post(`${path}/draw`);
const withdrawDrawnTeam: Step = ({ organizer, path, registrationId }) =>
  organizer.api.post(`${path}/withdrawals`, { teamId: registrationId, mode: 'void' });
const cancelTournament: Step = ({ organizer, path }) => organizer.api.post(`${path}/cancellation`);
const closeTournament: Step = ({ organizer, path }) =>
  organizer.api.post(`${path}/closure`, { shouldVoidUnplayed: true });
const leaveTeam: Step = ({ owner, team }) => owner.api.delete(`/teams/${team.id}/members/me`);
const stopSharing: Step = ({ owner, path }) => owner.api.delete(`${path}/document-consent`);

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

const STATES = [
  { name: 'pending', isActive: true, steps: [] },
  { name: 'approved', isActive: true, steps: [approveTeam] },
  { name: 'drawn', isActive: true, steps: [approveTeam, makeDraw] },
  { name: 'refused', isActive: false, steps: [refuseTeam] },
  { name: 'withdrawn', isActive: false, steps: [withdrawTeam] },
  { name: 'withdrawn after the draw', isActive: false, steps: [approveTeam, makeDraw, withdrawDrawnTeam] },
  { name: 'cancelled', isActive: false, steps: [approveTeam, cancelTournament] },
  { name: 'finished', isActive: false, steps: [approveTeam, makeDraw, closeTournament] },
  { name: 'left by the owner', isActive: false, steps: [approveTeam, leaveTeam] },
  { name: 'no longer shared', isActive: false, steps: [approveTeam, stopSharing] },
];

describe.each(STATES)('documents of a registration that is $name', ({ isActive, steps }) => {
  const allowedReaders = isActive ? ['owner', 'organizer', 'coOrganizer'] : ['owner'];
  let scenario: Scenario;
  let earlierImagePath: string;

  beforeAll(async () => {
    scenario = await createScenario();
    earlierImagePath = await fetchImagePath(scenario.organizer, scenario.imageKey);
    for (const runStep of steps) {
      expect((await runStep(scenario)).status).toBeLessThan(300);
    }
  });

  it(`are ${isActive ? 'served' : 'refused'} through a link that the organizer received earlier`, async () => {
    const response = await server.api.get(earlierImagePath);

    expect(response).toMatchObject(
      isActive ? { status: 200 } : { data: { code: 'DOCUMENTS_NOT_ACCESSIBLE' } },
    );
  });

  it.each(
    READER_NAMES.map((readerName) => [readerName, allowedReaders.includes(readerName) ? 200 : 403] as const),
  )('answer %s with %i', async (readerName, expectedStatus) => {
    const { api } = scenario[readerName];
    const tournamentId = scenario.ownTournamentIds[readerName] ?? scenario.tournament.id;

    const details = await api.get(`/tournaments/${tournamentId}/players/${scenario.owner.id}/documents`);
    const imageLink = await api.get(`/media/${scenario.imageKey}/link`);

    expect({ details: details.status, imageLink: imageLink.status }).toEqual({
      details: expectedStatus,
      imageLink: expectedStatus,
    });
  });
});

describe('documents shared with one tournament', () => {
  it('are refused through another tournament of the same organizer', async () => {
    const { owner, organizer, captain, team } = await createScenario();
    const { tournament } = await createTestTournament(server, { isOfficial: true, organizer });
    await captain.api.post(`/tournaments/${tournament.id}/registrations`, { teamId: team.id });

    const response = await organizer.api.get(`/tournaments/${tournament.id}/players/${owner.id}/documents`);

    expect(response).toMatchObject({ status: 403, data: { code: 'DOCUMENTS_NOT_ACCESSIBLE' } });
  });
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
