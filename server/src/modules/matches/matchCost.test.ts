import { createTestMatch, finishTestMatch } from '@cinque/dev/testing/factories/matches';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

describe('PUT /matches/:id/cost', () => {
  it.each([7250, null])('sets the cost of a finished match to %j', async (costCents) => {
    const { match, host } = await createTestMatch(server, { costCents: 7000 });
    await finishTestMatch(server, match);

    const response = await host.api.put(`/matches/${match.id}/cost`, { costCents });

    expect(response.data.costCents).toBe(costCents);
  });

  it.each([0, -100, 70.5, 2 ** 31])('rejects %d cents', async (costCents) => {
    const { match, host } = await createTestMatch(server);

    const response = await host.api.put(`/matches/${match.id}/cost`, { costCents });

    expect(response).toMatchObject({ status: 400, data: { details: { field: 'costCents' } } });
  });
});

describe('PUT /matches/:id/payments/:participantId', () => {
  it('keeps the latest value of each participant', async () => {
    const { match, host } = await createTestMatch(server, { costCents: 7000, participantCount: 3 });
    const [first, second] = match.participants;

    await host.api.put(`/matches/${match.id}/payments/${first.id}`, { hasPaid: true });
    await host.api.put(`/matches/${match.id}/payments/${second.id}`, { hasPaid: true });
    await host.api.put(`/matches/${match.id}/payments/${first.id}`, { hasPaid: false });

    expect((await host.api.get(`/matches/${match.id}/payments`)).data).toEqual({
      paidCentsById: { [second.id]: 700 },
    });
  });

  it('keeps the paid amount when the shares rise at kick-off', async () => {
    const { match, host } = await createTestMatch(server, { costCents: 7000, participantCount: 2 });
    const [{ id }] = match.participants;
    await host.api.put(`/matches/${match.id}/payments/${id}`, { hasPaid: true });

    server.clock.setTime(match.startsAt);

    expect((await host.api.get(`/matches/${match.id}/payments`)).data.paidCentsById).toEqual({ [id]: 700 });
  });

  it('records the share among the participants from kick-off', async () => {
    const { match, host } = await createTestMatch(server, { costCents: 7000, participantCount: 2 });
    const [{ id }] = match.participants;
    server.clock.setTime(match.startsAt);

    const response = await host.api.put(`/matches/${match.id}/payments/${id}`, { hasPaid: true });

    expect(response.data.paidCentsById).toEqual({ [id]: 3500 });
  });

  it('changes nothing that players can read', async () => {
    const { match, host, players } = await createTestMatch(server, { costCents: 7000, participantCount: 2 });

    await host.api.put(`/matches/${match.id}/payments/${match.participants[0].id}`, { hasPaid: true });

    expect((await players[0].api.get(`/matches/${match.id}`)).data).toEqual(match);
  });
});
