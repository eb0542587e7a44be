import { createTestMatch, finishTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

describe('PUT /matches/:id/sides', () => {
  it('swaps two players in one write', async () => {
    const { match, host } = await createTestMatch(server, { participantCount: 3 });
    const [first, second] = match.participants;

    const response = await host.api.put(`/matches/${match.id}/sides`, {
      assignments: [
        { participantId: first.id, side: 'B' },
        { participantId: second.id, side: 'A' },
      ],
    });

    expect(response.data).toMatchObject({
      version: match.version + 1,
      participants: [{ side: 'B' }, { side: 'A' }, { side: 'A' }],
    });
  });
});

describe('POST /matches/:id/sides/balance', () => {
  it('pairs the strongest player with the weakest', async () => {
    const [host, ...players] = await Promise.all(
      [5, 1, 4, 2].map((level) => createTestUser(server, { level })),
    );
    const { match } = await createTestMatch(server, { host, players });

    const { participants } = (await host.api.post(`/matches/${match.id}/sides/balance`)).data;

    const hostSide = participants.filter(({ side }) => side === participants[0].side);
    expect(hostSide.map(({ user }) => user.level)).toEqual([5, 1]);
  });

  it('rejects a finished match', async () => {
    const { match, host } = await createTestMatch(server);
    await finishTestMatch(server, match);

    const response = await host.api.post(`/matches/${match.id}/sides/balance`);

    expect(response.data.code).toBe('EVENT_CLOSED');
  });
});
