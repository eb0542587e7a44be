import { buildMatchRequest, createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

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
