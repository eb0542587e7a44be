import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestTournament, type TestTournament } from '@cinque/dev/testing/factories/tournaments';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

function sendNames({ tournament, organizer }: TestTournament, names: string[], canRaiseMaxTeams = false) {
  return organizer.api.post(`/tournaments/${tournament.id}/named-teams`, { names, canRaiseMaxTeams });
}

function renameFirstTeam({ tournament, organizer }: TestTournament, name: string) {
  return organizer.api.put(`/tournaments/${tournament.id}/registrations/${tournament.teams[0].id}/name`, {
    name,
  });
}

describe('POST /tournaments/:id/named-teams', () => {
  it('rejects an abusive name', async () => {
    const response = await sendNames(await createTestTournament(server), ['Sieg Heil FC']);

    expect(response.data.details.issues).toEqual([{ path: 'names.0', message: 'TEXT_ABUSIVE' }]);
  });

  it('enters approved teams in a draft, in the given order', async () => {
    const response = await sendNames(await createTestTournament(server, { isDraft: true }), [
      'Virtus Reno',
      'Borgo City',
    ]);

    expect(response.data.teams).toMatchObject([
      { name: 'Virtus Reno', status: 'approved', teamId: null },
      { name: 'Borgo City', status: 'approved', teamId: null },
    ]);
  });

  it('skips a name that is already entered', async () => {
    const response = await sendNames(await createTestTournament(server, { teamNames: ['Borgo City'] }), [
      ' borgo  city',
    ]);

    expect(response.data.teams).toMatchObject([{ name: 'Borgo City' }]);
  });

  it('rejects a list that exceeds maxTeams', async () => {
    const response = await sendNames(await createTestTournament(server, { maxTeams: 2 }), ['A', 'B', 'C']);

    expect(response.data).toMatchObject({ code: 'TOURNAMENT_FULL', details: { maxTeams: 2 } });
  });

  it('raises maxTeams on request', async () => {
    const response = await sendNames(
      await createTestTournament(server, { maxTeams: 2 }),
      ['A', 'B', 'C'],
      true,
    );

    expect(response.data.maxTeams).toBe(3);
  });

  it('never raises maxTeams above 64', async () => {
    const response = await sendNames(await createTestTournament(server, { namedTeamCount: 64 }), ['A'], true);

    expect(response.data).toMatchObject({ code: 'TOURNAMENT_FULL', details: { maxTeams: 64 } });
  });

  it('rejects an official tournament', async () => {
    const response = await sendNames(await createTestTournament(server, { isOfficial: true }), ['A']);

    expect(response.data.code).toBe('NAMED_TEAMS_NOT_ALLOWED');
  });

  it('rejects a drawn tournament', async () => {
    const response = await sendNames(await createDrawnTournament(server, { namedTeamCount: 2 }), ['A']);

    expect(response.data.code).toBe('TOURNAMENT_STARTED');
  });
});

describe('PUT /tournaments/:id/registrations/:registrationId/name', () => {
  it('corrects a name after the draw', async () => {
    const response = await renameFirstTeam(
      await createDrawnTournament(server, { teamNames: ['Bogro', 'Reno'] }),
      'Borgo',
    );

    expect(response.data.teams).toMatchObject([{ name: 'Borgo' }, { name: 'Reno' }]);
  });

  it("rejects another team's name", async () => {
    const response = await renameFirstTeam(
      await createTestTournament(server, { teamNames: ['Borgo', 'Reno'] }),
      'RENO',
    );

    expect(response.data.code).toBe('NAMED_TEAM_DUPLICATE');
  });

  it('rejects a registered team', async () => {
    const response = await renameFirstTeam(
      await createTestTournament(server, { registeredTeamCount: 1 }),
      'Borgo',
    );

    expect(response.data.code).toBe('REGISTERED_TEAM_NOT_RENAMABLE');
  });
});
