import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

describe('POST /invite-redemptions', () => {
  it('returns the target of a pasted link', async () => {
    const { match } = await createTestMatch(server);
    const user = await createTestUser(server);

    const response = await user.api.post('/invite-redemptions', { code: `Join us: ${match.invite.url}` });

    expect(response.data).toEqual({ targetType: 'match', targetId: match.id });
  });

  it('gives view access to a private match', async () => {
    const { match } = await createTestMatch(server, { visibility: 'private' });
    const user = await createTestUser(server);

    await user.api.post('/invite-redemptions', { code: match.invite.code });

    expect((await user.api.get(`/matches/${match.id}`)).status).toBe(200);
  });

  it('reports an unknown code', async () => {
    const user = await createTestUser(server);

    const response = await user.api.post('/invite-redemptions', { code: 'AAAAAA' });

    expect(response).toMatchObject({ status: 404, data: { code: 'INVITE_CODE_NOT_FOUND' } });
  });

  it('limits the guesses of one user', async () => {
    const user = await createTestUser(server);
    await Promise.all(
      Array.from({ length: 30 }, () => user.api.post('/invite-redemptions', { code: 'AAAAAA' })),
    );

    const response = await user.api.post('/invite-redemptions', { code: 'AAAAAA' });

    expect(response).toMatchObject({ status: 429, data: { details: { retryAfterMinutes: 10 } } });
  });
});
