import { createTestDocuments } from '@cinque/dev/testing/factories/documents';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { createTestRegistration, createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import type { TestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { collectEvents, subscribeToRoom } from '@cinque/dev/testing/sockets';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

/** Registers a captain and a player with documents on file, and a newcomer without. */
async function createOfficialSquad() {
  const { tournament, organizer } = await createTestTournament(server, { isOfficial: true });
  const { team, captain, members, registrationId } = await createTestRegistration(server, tournament, {
    memberCount: 3,
  });
  const [player, newcomer] = members;
  await createTestDocuments(server, captain);
  await createTestDocuments(server, player);
  const path = `/tournaments/${tournament.id}`;

  async function listStatuses(viewer: TestUser = organizer) {
    const [{ squad }] = (await viewer.api.get(`${path}/registrations`)).data;
    return squad.map((member) => member.documentStatus);
  }
  return {
    tournament,
    organizer,
    team,
    captain,
    player,
    newcomer,
    path,
    registrationPath: `${path}/registrations/${registrationId}`,
    listStatuses,
  };
}

describe('document statuses', () => {
  it.each([
    ['organizer', ['shared', 'not_shared', 'missing']],
    ['captain', ['shared', 'not_shared', 'missing']],
    ['player', [undefined, undefined, undefined]],
  ] as const)('reach the %s as %j', async (viewerName, expectedStatuses) => {
    const squad = await createOfficialSquad();

    expect(await squad.listStatuses(squad[viewerName])).toEqual(expectedStatuses);
  });

  it('become shared for documents saved from the request', async () => {
    const { tournament, newcomer, listStatuses } = await createOfficialSquad();

    await createTestDocuments(server, newcomer, { shareWithTournamentId: tournament.id });

    expect((await listStatuses())[2]).toBe('shared');
  });

  it('need new consent after the documents were deleted', async () => {
    const { captain, listStatuses } = await createOfficialSquad();
    await captain.api.delete('/me/documents');

    await createTestDocuments(server, captain);

    expect((await listStatuses())[0]).toBe('not_shared');
  });

  it('need new consent when a refused team registers again', async () => {
    const { organizer, team, captain, player, path, registrationPath, listStatuses } =
      await createOfficialSquad();
    await player.api.put(`${path}/document-consent`);
    await organizer.api.post(`${registrationPath}/refusal`, { reason: 'Late' });

    await captain.api.post(`${path}/registrations`, { teamId: team.id });

    expect((await listStatuses())[1]).toBe('not_shared');
  });
});

describe('PUT /tournaments/:id/document-consent', () => {
  it('removes the request from Home', async () => {
    const { tournament, player, path } = await createOfficialSquad();
    const requestsBefore = (await player.api.get('/home')).data.documentRequests;

    await player.api.put(`${path}/document-consent`);

    expect(requestsBefore).toMatchObject([{ tournamentId: tournament.id, status: 'not_shared' }]);
    expect((await player.api.get('/home')).data.documentRequests).toEqual([]);
  });

  it('emits tournament.updated, so that an open console refetches', async () => {
    const { tournament, organizer, player, path } = await createOfficialSquad();
    const { socket } = await subscribeToRoom(server, organizer, { topic: 'tournament', id: tournament.id });
    const events = collectEvents(socket, 'tournament.updated');

    await player.api.put(`${path}/document-consent`);

    await expect.poll(() => events).toHaveLength(1);
  });

  it('rejects a player without documents', async () => {
    const { newcomer, path } = await createOfficialSquad();

    expect((await newcomer.api.put(`${path}/document-consent`)).data.code).toBe('DOCUMENTS_NOT_ON_FILE');
  });

  it('rejects an unofficial tournament', async () => {
    const { tournament, registeredTeams } = await createTestTournament(server, { registeredTeamCount: 1 });
    const [{ captain }] = registeredTeams;
    await createTestDocuments(server, captain);

    expect((await captain.api.put(`/tournaments/${tournament.id}/document-consent`)).data.code).toBe(
      'DOCUMENTS_NOT_REQUESTED',
    );
  });
});

describe('POST /tournaments/:id/registrations/:registrationId/document-reminders', () => {
  it('notifies a player again after the request made at registration', async () => {
    const { captain, newcomer, registrationPath } = await createOfficialSquad();

    await captain.api.post(`${registrationPath}/document-reminders`);

    expect(await listNotificationsOfType(server, newcomer, 'documents_requested')).toHaveLength(2);
  });

  it.each([
    { minutes: 59, remindedCount: 0 },
    { minutes: 60, remindedCount: 2 },
  ])(
    'reminds $remindedCount players $minutes minutes after the last reminder',
    async ({ minutes, remindedCount }) => {
      const { organizer, registrationPath } = await createOfficialSquad();
      await organizer.api.post(`${registrationPath}/document-reminders`);
      server.clock.advanceBy({ minutes });

      expect((await organizer.api.post(`${registrationPath}/document-reminders`)).data).toEqual({
        remindedCount,
      });
    },
  );

  it('rejects a player who is not the captain', async () => {
    const { player, registrationPath } = await createOfficialSquad();

    expect((await player.api.post(`${registrationPath}/document-reminders`)).status).toBe(403);
  });
});
