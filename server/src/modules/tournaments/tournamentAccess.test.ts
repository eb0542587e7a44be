import { randomUUID } from 'node:crypto';

import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { createTestRegistration, createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { subscribeToRoom } from '@cinque/dev/testing/sockets';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

async function createFollower(code: string) {
  const follower = await createTestUser(server);
  await follower.api.post('/invite-redemptions', { code });
  return follower;
}

describe('view access', () => {
  it.each([
    [{ visibility: 'public' }, 200],
    [{ visibility: 'public', isDraft: true }, 404],
    [{ visibility: 'private' }, 404],
  ] as const)('answers a stranger who reads %o with %i', async (options, expectedStatus) => {
    const { tournament } = await createTestTournament(server, options);
    const stranger = await createTestUser(server);

    expect((await stranger.api.get(`/tournaments/${tournament.id}`)).status).toBe(expectedStatus);
  });

  it("refuses a stranger's subscription to a private tournament", async () => {
    const { tournament } = await createTestTournament(server, { visibility: 'private' });

    const { reply } = await subscribeToRoom(server, await createTestUser(server), {
      topic: 'tournament',
      id: tournament.id,
    });

    expect(reply).toMatchObject({ ok: false, error: { code: 'TOURNAMENT_NOT_FOUND' } });
  });

  it('lasts for a holder of the code after the tournament closes', async () => {
    const { tournament, organizer } = await createTestTournament(server, { visibility: 'private' });
    const follower = await createFollower(tournament.invite.code);

    await organizer.api.post(`/tournaments/${tournament.id}/cancellation`);

    expect((await follower.api.get(`/tournaments/${tournament.id}`)).data.status).toBe('cancelled');
  });

  it('ends for a holder of a replaced code', async () => {
    const { tournament, organizer } = await createTestTournament(server, { visibility: 'private' });
    const follower = await createFollower(tournament.invite.code);

    await organizer.api.post(`/tournaments/${tournament.id}/invite-code`);

    expect((await follower.api.get(`/tournaments/${tournament.id}`)).status).toBe(404);
  });

  it('survives a replaced code for a pending squad', async () => {
    const { tournament, organizer } = await createTestTournament(server, { visibility: 'private' });
    const { members } = await createTestRegistration(server, tournament);

    await organizer.api.post(`/tournaments/${tournament.id}/invite-code`);

    expect((await members[0].api.get(`/tournaments/${tournament.id}`)).status).toBe(200);
  });
});

describe('organizer routes', async () => {
  const { tournament } = await createTestTournament(server, { namedTeamCount: 1 });
  const { captain, registrationId } = await createTestRegistration(server, tournament);
  const namedTeamId = tournament.teams[0].id;
  const body = {
    ...tournament,
    venueId: tournament.venue.id,
    names: ['Borgo'],
    reason: 'Late',
    key: randomUUID(),
    fileName: 'a.pdf',
  };

  it.each([
    ['edit', 'put', ''],
    ['open registration', 'post', '/registration-opening'],
    ['accept replacements', 'put', '/replacement-registration'],
    ['stop accepting replacements', 'delete', '/replacement-registration'],
    ['cancel', 'post', '/cancellation'],
    ['replace the code', 'post', '/invite-code'],
    ['set the rulebook', 'put', '/rulebook'],
    ['remove the rulebook', 'delete', '/rulebook'],
    ['list organizer candidates', 'get', '/organizer-candidates'],
    ['appoint an organizer', 'put', `/organizers/${captain.id}`],
    ['remove an organizer', 'delete', `/organizers/${tournament.organizers[0].id}`],
    ['add named teams', 'post', '/named-teams'],
    ['rename a named team', 'put', `/registrations/${namedTeamId}/name`],
    ['remove a named team', 'delete', `/registrations/${namedTeamId}`],
    ['approve', 'post', `/registrations/${registrationId}/approval`],
    ['refuse', 'post', `/registrations/${registrationId}/refusal`],
  ])('do not let a captain %s', async (_action, method, path) => {
    const response = await captain.api.request({
      method,
      url: `/tournaments/${tournament.id}${path}`,
      data: body,
    });

    expect(response).toMatchObject({ status: 403, data: { code: 'NOT_ORGANIZER' } });
  });
});

describe('POST /tournaments/:id/registration-opening', () => {
  it('rejects a draft whose deadline has passed', async () => {
    const { tournament, organizer } = await createTestTournament(server, { isDraft: true });
    server.clock.setTime(tournament.registrationDeadline);

    const response = await organizer.api.post(`/tournaments/${tournament.id}/registration-opening`);

    expect(response.data.code).toBe('DEADLINE_IN_PAST');
  });
});

describe('POST /tournaments/:id/cancellation', () => {
  it('closes the invite code', async () => {
    const { tournament, organizer } = await createTestTournament(server);

    await organizer.api.post(`/tournaments/${tournament.id}/cancellation`);

    expect((await organizer.api.post('/invite-redemptions', tournament.invite)).data.code).toBe(
      'EVENT_CLOSED',
    );
  });

  it('notifies a pending squad once, although the request is repeated', async () => {
    const { tournament, organizer } = await createTestTournament(server);
    const { members } = await createTestRegistration(server, tournament);

    await organizer.api.post(`/tournaments/${tournament.id}/cancellation`);
    await organizer.api.post(`/tournaments/${tournament.id}/cancellation`);

    expect(await listNotificationsOfType(server, members[0], 'tournament_cancelled')).toHaveLength(1);
  });

  it('keeps a cancelled draft hidden from strangers', async () => {
    const { tournament, organizer } = await createTestTournament(server, { isDraft: true });
    const stranger = await createTestUser(server);

    await organizer.api.post(`/tournaments/${tournament.id}/cancellation`);

    expect((await stranger.api.get(`/tournaments/${tournament.id}`)).status).toBe(404);
  });
});
