import { MAX_ORGANIZER_COUNT } from '@cinque/core';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { createTestTeam } from '@cinque/dev/testing/factories/teams';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser, createTestUsers } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { collectEvents, subscribeToRoom } from '@cinque/dev/testing/sockets';
import { describe, expect, it } from 'vitest';

import { runModerationCommand } from '../safety/moderation';

const server = await setUpTestServer();

describe('PUT /tournaments/:id/organizers/:organizerId', () => {
  it('appoints a holder of the code', async () => {
    const { tournament, organizer } = await createTestTournament(server);
    const follower = await createTestUser(server);
    await follower.api.post('/invite-redemptions', tournament.invite);

    const response = await organizer.api.put(`/tournaments/${tournament.id}/organizers/${follower.id}`);

    expect(response.data.organizers).toMatchObject([{ id: organizer.id }, { id: follower.id }]);
  });

  it('notifies an appointed teammate', async () => {
    const { captain, members } = await createTestTeam(server, { memberCount: 2 });
    const { tournament } = await createTestTournament(server, { organizer: captain });

    await captain.api.put(`/tournaments/${tournament.id}/organizers/${members[0].id}`);

    expect(await listNotificationsOfType(server, members[0], 'organizer_assigned')).toHaveLength(1);
  });

  it('rejects a stranger', async () => {
    const { tournament, organizer } = await createTestTournament(server);
    const stranger = await createTestUser(server);

    const response = await organizer.api.put(`/tournaments/${tournament.id}/organizers/${stranger.id}`);

    expect(response).toMatchObject({ status: 404, data: { code: 'ORGANIZER_CANDIDATE_NOT_FOUND' } });
  });

  it('rejects a suspended teammate', async () => {
    const { captain, members } = await createTestTeam(server, { memberCount: 2 });
    const { tournament } = await createTestTournament(server, { organizer: captain });
    await runModerationCommand(server.context, ['suspend', members[0].id]);

    const response = await captain.api.put(`/tournaments/${tournament.id}/organizers/${members[0].id}`);

    expect(response).toMatchObject({ status: 404, data: { code: 'ORGANIZER_CANDIDATE_NOT_FOUND' } });
  });

  it('rejects a teammate who blocked the caller', async () => {
    const { captain, members } = await createTestTeam(server, { memberCount: 2 });
    const { tournament } = await createTestTournament(server, { organizer: captain });
    await members[0].api.put(`/me/blocks/${captain.id}`);

    const response = await captain.api.put(`/tournaments/${tournament.id}/organizers/${members[0].id}`);

    expect(response.data.code).toBe('ORGANIZER_CANDIDATE_NOT_FOUND');
  });

  it('rejects an appointment beyond MAX_ORGANIZER_COUNT', async () => {
    const coOrganizers = await createTestUsers(server, MAX_ORGANIZER_COUNT - 1);
    const { tournament, organizer, registeredTeams } = await createTestTournament(server, {
      coOrganizers,
      registeredTeamCount: 1,
    });

    const response = await organizer.api.put(
      `/tournaments/${tournament.id}/organizers/${registeredTeams[0].captain.id}`,
    );

    expect(response.data.code).toBe('TOO_MANY_ORGANIZERS');
  });
});

describe('DELETE /tournaments/:id/organizers/:organizerId', () => {
  it('rejects the last organizer', async () => {
    const { tournament, organizer } = await createTestTournament(server);

    const response = await organizer.api.delete(`/tournaments/${tournament.id}/organizers/${organizer.id}`);

    expect(response).toMatchObject({ status: 409, data: { code: 'LAST_ORGANIZER' } });
  });

  it('leaves one organizer when two remove each other concurrently', async () => {
    const coOrganizer = await createTestUser(server);
    const { tournament, organizer } = await createTestTournament(server, { coOrganizers: [coOrganizer] });

    await Promise.all([
      organizer.api.delete(`/tournaments/${tournament.id}/organizers/${coOrganizer.id}`),
      coOrganizer.api.delete(`/tournaments/${tournament.id}/organizers/${organizer.id}`),
    ]);

    expect((await organizer.api.get(`/tournaments/${tournament.id}`)).data.organizers).toHaveLength(1);
  });

  it('removes the former organizer from the room of the unpublished standings', async () => {
    const coOrganizer = await createTestUser(server);
    const { tournament, organizer } = await createTestTournament(server, { coOrganizers: [coOrganizer] });
    const room = { topic: 'standing', id: tournament.id } as const;
    const { socket } = await subscribeToRoom(server, coOrganizer, room);
    const resets = collectEvents(socket, 'room.reset');

    await organizer.api.delete(`/tournaments/${tournament.id}/organizers/${coOrganizer.id}`);

    await expect.poll(() => resets).toEqual([room]);
  });
});
