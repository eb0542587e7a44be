import { randomUUID } from 'node:crypto';

import { createTestMatch, listSystemEvents } from '@cinque/dev/testing/factories/matches';
import { createTestInvitations, listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

describe('DELETE /matches/:id/participants/me', () => {
  it('reopens a full match', async () => {
    const { match, players } = await createTestMatch(server, { capacity: 2, participantCount: 2 });

    const response = await players[0].api.delete(`/matches/${match.id}/participants/me`);

    expect(response.data.status).toBe('open');
  });

  it('succeeds without a write for a retried request', async () => {
    const { match, players } = await createTestMatch(server, { participantCount: 2 });
    await players[0].api.delete(`/matches/${match.id}/participants/me`);

    const response = await players[0].api.delete(`/matches/${match.id}/participants/me`);

    expect(response).toMatchObject({ status: 200, data: { version: match.version + 1 } });
  });

  it('is locked from kick-off', async () => {
    const { match, players } = await createTestMatch(server, { participantCount: 2 });
    server.clock.setTime(match.startsAt);

    const response = await players[0].api.delete(`/matches/${match.id}/participants/me`);

    expect(response).toMatchObject({ status: 409, data: { code: 'MATCH_STARTED' } });
  });

  it('keeps the role of a host who steps out', async () => {
    const { match, host } = await createTestMatch(server, { visibility: 'private' });

    const response = await host.api.delete(`/matches/${match.id}/participants/me`);

    expect(response.data).toMatchObject({ host: { id: host.id }, participants: [] });
  });

  it('notifies the host', async () => {
    const { match, host, players } = await createTestMatch(server, { participantCount: 2 });

    await players[0].api.delete(`/matches/${match.id}/participants/me`);

    expect(await listNotificationsOfType(server, host, 'match_player_left')).toHaveLength(1);
  });

  it('follows the join in the chat', async () => {
    const { match, host, players } = await createTestMatch(server, { participantCount: 2 });

    await players[0].api.delete(`/matches/${match.id}/participants/me`);

    expect(await listSystemEvents(host, match)).toEqual([{ type: 'joined' }, { type: 'left' }]);
  });
});

describe('DELETE /matches/:id/participants/:participantId', () => {
  it('notifies the removed player', async () => {
    const { match, host, players } = await createTestMatch(server, { participantCount: 2 });

    await host.api.delete(`/matches/${match.id}/participants/${match.participants[1].id}`);

    expect(await listNotificationsOfType(server, players[0], 'match_removed')).toHaveLength(1);
  });

  it('revokes the invitation that gave access to a private match', async () => {
    const { match, host } = await createTestMatch(server, { visibility: 'private' });
    const invitee = await createTestUser(server);
    await createTestInvitations(server, match, [invitee]);
    const { participants } = (await invitee.api.post(`/matches/${match.id}/participants`)).data;

    await host.api.delete(`/matches/${match.id}/participants/${participants[1].id}`);

    expect((await invitee.api.get(`/matches/${match.id}`)).status).toBe(404);
  });

  it('removes a guest', async () => {
    const { match, host } = await createTestMatch(server);
    const guestRequest = { name: 'Zio Franco', idempotencyKey: randomUUID() };
    const { participants } = (await host.api.post(`/matches/${match.id}/guests`, guestRequest)).data;

    const response = await host.api.delete(`/matches/${match.id}/participants/${participants[1].id}`);

    expect(response.data.participants).toEqual(match.participants);
  });
});
