import { buildMatchRequest, createTestMatch, finishTestMatch } from '@cinque/dev/testing/factories/matches';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

import { runModerationCommand } from '../safety/moderation';

const server = await setUpTestServer();

describe('POST /matches', () => {
  it('creates an open match in which the host plays', async () => {
    const host = await createTestUser(server);

    const response = await host.api.post('/matches', await buildMatchRequest(server));

    expect(response.data).toMatchObject({
      status: 'open',
      host: { id: host.id },
      participants: [{ user: { id: host.id } }],
    });
  });

  it('creates one match for concurrent requests with the same idempotency key', async () => {
    const host = await createTestUser(server);
    const request = await buildMatchRequest(server);

    const [first, second] = await Promise.all([
      host.api.post('/matches', request),
      host.api.post('/matches', request),
    ]);

    expect(second).toMatchObject({ status: 201, data: { id: first.data.id } });
  });

  it('saves the edits of a repeated request to the first match', async () => {
    const host = await createTestUser(server);
    const request = await buildMatchRequest(server);
    const { id } = (await host.api.post('/matches', request)).data;
    const edits = { title: 'Derby', capacity: 12, costCents: 6000, repeatsWeekly: true };

    const response = await host.api.post('/matches', { ...request, ...edits });

    expect(response.data).toMatchObject({ id, ...edits });
  });

  it('rejects a repeated request after the match was handed over', async () => {
    const request = await buildMatchRequest(server);
    const { match, host, players } = await createTestMatch(server, { ...request, participantCount: 2 });
    await host.api.put(`/matches/${match.id}/host`, { userId: players[0].id });

    expect((await host.api.post('/matches', { ...request, title: 'Derby' })).data.code).toBe('NOT_HOST');
  });

  it('rejects a start in the past', async () => {
    const host = await createTestUser(server);

    const response = await host.api.post(
      '/matches',
      await buildMatchRequest(server, { startsAt: '2020-01-01T20:00:00Z' }),
    );

    expect(response).toMatchObject({ status: 400, data: { code: 'START_IN_PAST' } });
  });
});

describe('GET /matches/:id', () => {
  it('hides a private match from a user who knows only its id', async () => {
    const { match } = await createTestMatch(server, { visibility: 'private' });
    const stranger = await createTestUser(server);

    const response = await stranger.api.get(`/matches/${match.id}`);

    expect(response).toMatchObject({ status: 404, data: { code: 'MATCH_NOT_FOUND' } });
  });
});

describe('Play again', () => {
  it('invites the players of the previous match', async () => {
    const { match, host, players } = await createTestMatch(server, { participantCount: 2 });
    await finishTestMatch(server, match);

    await players[0].api.post('/matches', await buildMatchRequest(server, { previousMatchId: match.id }));

    expect(await listNotificationsOfType(server, host, 'match_invited')).toHaveLength(1);
  });

  it('refuses a user who neither hosted nor played in it', async () => {
    const { match } = await createTestMatch(server);
    const stranger = await createTestUser(server);

    const response = await stranger.api.post(
      '/matches',
      await buildMatchRequest(server, { previousMatchId: match.id }),
    );

    expect(response).toMatchObject({ status: 403, data: { code: 'FORBIDDEN' } });
  });
});

describe('POST /matches/:id/invite-code', () => {
  it('retires the previous code', async () => {
    const { match, host } = await createTestMatch(server);

    await host.api.post(`/matches/${match.id}/invite-code`);

    expect((await host.api.post('/invite-redemptions', match.invite)).data.code).toBe('INVITE_CODE_REPLACED');
  });

  it('returns a code that opens the match', async () => {
    const { match, host } = await createTestMatch(server);

    const { invite } = (await host.api.post(`/matches/${match.id}/invite-code`)).data;

    expect((await host.api.post('/invite-redemptions', invite)).data.targetId).toBe(match.id);
  });
});

describe('PUT /matches/:id/host', () => {
  it('changes the host and keeps the participants', async () => {
    const { match, host, players } = await createTestMatch(server, { participantCount: 2 });

    const response = await host.api.put(`/matches/${match.id}/host`, { userId: players[0].id });

    expect(response.data).toMatchObject({ host: { id: players[0].id }, participants: match.participants });
  });

  it('rejects a suspended participant', async () => {
    const { match, host, players } = await createTestMatch(server, { participantCount: 2 });
    await runModerationCommand(server.context, ['suspend', players[0].id]);

    const response = await host.api.put(`/matches/${match.id}/host`, { userId: players[0].id });

    expect(response.data.code).toBe('PLAYER_NOT_FOUND');
  });

  it('notifies the new host', async () => {
    const { match, host, players } = await createTestMatch(server, { participantCount: 2 });

    await host.api.put(`/matches/${match.id}/host`, { userId: players[0].id });

    expect(await listNotificationsOfType(server, players[0], 'match_host_assigned')).toHaveLength(1);
  });
});
