import { createTestDocuments } from '@cinque/dev/testing/factories/documents';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import {
  createTestRegistration,
  createTestTournament,
  type TestTournamentOptions,
} from '@cinque/dev/testing/factories/tournaments';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

async function createPendingRegistration(options?: TestTournamentOptions) {
  const { tournament, organizer } = await createTestTournament(server, options);
  const registration = await createTestRegistration(server, tournament);
  const path = `/tournaments/${tournament.id}/registrations/${registration.registrationId}`;
  return { ...registration, tournament, organizer, path };
}

describe('POST /tournaments/:id/registrations/:registrationId/approval', () => {
  it('approves after the deadline', async () => {
    const { tournament, organizer, registrationId, path } = await createPendingRegistration();
    server.clock.setTime(tournament.registrationDeadline);

    const response = await organizer.api.post(`${path}/approval`);

    expect(response.data).toMatchObject({ teams: [{ id: registrationId }], pendingRegistrationCount: 0 });
  });

  it('notifies the squad once, although the request is repeated', async () => {
    const { organizer, members, path } = await createPendingRegistration();

    await Promise.all([organizer.api.post(`${path}/approval`), organizer.api.post(`${path}/approval`)]);

    expect(await listNotificationsOfType(server, members[0], 'registration_approved')).toHaveLength(1);
  });

  it('approves exactly maxTeams of 12 concurrent approvals', async () => {
    const { tournament, organizer } = await createTestTournament(server, { maxTeams: 3, teamSize: 1 });
    const registrations = await Promise.all(
      Array.from({ length: 12 }, () => createTestRegistration(server, tournament)),
    );

    const responses = await Promise.all(
      registrations.map(({ registrationId }) =>
        organizer.api.post(`/tournaments/${tournament.id}/registrations/${registrationId}/approval`),
      ),
    );

    expect(responses.map((response) => response.data.code ?? response.status).sort()).toEqual([
      200,
      200,
      200,
      ...Array(9).fill('TOURNAMENT_FULL'),
    ]);
  });

  it('rejects an approval after the draw', async () => {
    const { tournament, organizer, path } = await createPendingRegistration({ namedTeamCount: 2 });
    await organizer.api.post(`/tournaments/${tournament.id}/draw`);

    expect((await organizer.api.post(`${path}/approval`)).data.code).toBe('TOURNAMENT_STARTED');
  });

  it('rejects a squad that has shrunk below teamSize', async () => {
    const { organizer, team, members, path } = await createPendingRegistration();
    await members[0].api.delete(`/teams/${team.id}/members/me`);

    expect((await organizer.api.post(`${path}/approval`)).data.code).toBe('SQUAD_TOO_SMALL');
  });

  it('rejects a refused registration', async () => {
    const { organizer, path } = await createPendingRegistration();
    await organizer.api.post(`${path}/refusal`, { reason: 'No spots left' });

    expect((await organizer.api.post(`${path}/approval`)).data.code).toBe('REGISTRATION_NOT_ACTIVE');
  });

  it("rejects another tournament's registration", async () => {
    const { registrationId } = await createPendingRegistration();
    const { tournament, organizer } = await createTestTournament(server);

    const response = await organizer.api.post(
      `/tournaments/${tournament.id}/registrations/${registrationId}/approval`,
    );

    expect(response).toMatchObject({ status: 404, data: { code: 'REGISTRATION_NOT_FOUND' } });
  });

  it('names the player without documents in an official tournament', async () => {
    const { organizer, captain, members, path } = await createPendingRegistration({ isOfficial: true });
    await createTestDocuments(server, captain);

    const response = await organizer.api.post(`${path}/approval`);

    expect(response.data).toMatchObject({
      code: 'SQUAD_DOCUMENTS_MISSING',
      details: { playerNames: members[0].displayName },
    });
  });

  it('approves an official squad whose documents are on file but not shared', async () => {
    const { organizer, captain, members, path } = await createPendingRegistration({ isOfficial: true });
    await createTestDocuments(server, captain);
    await createTestDocuments(server, members[0]);

    expect((await organizer.api.post(`${path}/approval`)).status).toBe(200);
  });
});

describe('POST /tournaments/:id/registrations/:registrationId/refusal', () => {
  it('requires a reason', async () => {
    const { organizer, path } = await createPendingRegistration();

    const response = await organizer.api.post(`${path}/refusal`, { reason: ' ' });

    expect(response).toMatchObject({ status: 400, data: { details: { field: 'reason' } } });
  });

  it('shows the reason to the captain', async () => {
    const { tournament, organizer, captain, path } = await createPendingRegistration();

    await organizer.api.post(`${path}/refusal`, { reason: 'No spots left' });

    expect((await captain.api.get(`/tournaments/${tournament.id}/registrations`)).data).toMatchObject([
      { status: 'refused', refusalReason: 'No spots left' },
    ]);
  });

  it("notifies the other players with their team's route", async () => {
    const { organizer, team, members, path } = await createPendingRegistration();

    await organizer.api.post(`${path}/refusal`, { reason: 'No spots left' });

    expect(await listNotificationsOfType(server, members[0], 'registration_refused')).toMatchObject([
      { route: `/teams/${team.id}` },
    ]);
  });

  it('notifies the captain', async () => {
    const { organizer, captain, path } = await createPendingRegistration();

    await organizer.api.post(`${path}/refusal`, { reason: 'No spots left' });

    expect(await listNotificationsOfType(server, captain, 'registration_refused')).toHaveLength(1);
  });
});
