import { randomUUID } from 'node:crypto';

import { createTestMatch, finishTestMatch } from '@cinque/dev/testing/factories/matches';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

const SCORE = { scoreA: 6, scoreB: 4, noShowIds: [] };

describe('PUT /matches/:id/score', () => {
  it('finishes the match from kick-off', async () => {
    const { match, host } = await createTestMatch(server);
    server.clock.setTime(match.startsAt);

    const response = await host.api.put(`/matches/${match.id}/score`, SCORE);

    expect(response.data).toMatchObject({ status: 'finished', scoreA: 6, scoreB: 4 });
  });

  it('rejects a score before kick-off', async () => {
    const { match, host } = await createTestMatch(server);

    const response = await host.api.put(`/matches/${match.id}/score`, SCORE);

    expect(response).toMatchObject({ status: 409, data: { code: 'MATCH_NOT_STARTED' } });
  });

  it('rejects a score for a cancelled match', async () => {
    const { match, host } = await createTestMatch(server);
    await host.api.post(`/matches/${match.id}/cancellation`);
    server.clock.setTime(match.startsAt);

    const response = await host.api.put(`/matches/${match.id}/score`, SCORE);

    expect(response.data.code).toBe('EVENT_CLOSED');
  });

  it.each([-1, 1.5, 300, '6'])('rejects the score %j', async (scoreA) => {
    const { match, host } = await createTestMatch(server);

    const response = await host.api.put(`/matches/${match.id}/score`, { ...SCORE, scoreA });

    expect(response).toMatchObject({ status: 400, data: { details: { field: 'scoreA' } } });
  });

  it('rejects a no-show who is not a participant', async () => {
    const { match } = await createTestMatch(server);

    const operation = finishTestMatch(server, match, { noShowIds: [randomUUID()] });

    await expect(operation).rejects.toMatchObject({ code: 'PARTICIPANT_NOT_FOUND' });
  });

  it('closes the invite code', async () => {
    const { match, host } = await createTestMatch(server);

    await finishTestMatch(server, match);

    expect((await host.api.post('/invite-redemptions', match.invite)).data.code).toBe('EVENT_CLOSED');
  });

  it('notifies those who played, but no no-show', async () => {
    const { match, players } = await createTestMatch(server, { participantCount: 3 });

    await finishTestMatch(server, match, { noShowIds: [match.participants[2].id] });

    expect(await listNotificationsOfType(server, players[0], 'match_finished')).toHaveLength(1);
    expect(await listNotificationsOfType(server, players[1], 'match_finished')).toEqual([]);
  });

  it('keeps finishedAt in a correction', async () => {
    const { match, host } = await createTestMatch(server);
    const { finishedAt } = await finishTestMatch(server, match);
    server.clock.advanceBy({ days: 3 });

    const response = await host.api.put(`/matches/${match.id}/score`, { ...SCORE, scoreB: 5 });

    expect(response.data).toMatchObject({ scoreB: 5, finishedAt });
  });

  it('replaces the no-shows in a correction', async () => {
    const { match, host } = await createTestMatch(server, { participantCount: 3 });
    await finishTestMatch(server, match, { noShowIds: [match.participants[1].id] });

    const response = await host.api.put(`/matches/${match.id}/score`, {
      ...SCORE,
      noShowIds: [match.participants[2].id],
    });

    expect(response.data.participants.map(({ isNoShow }) => isNoShow)).toEqual([false, false, true]);
  });
});
