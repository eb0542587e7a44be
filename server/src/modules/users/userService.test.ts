import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const profile = { displayName: 'Sara Conti', sports: ['five_a_side', 'handball'], level: 4 };

describe('PUT /me/profile', () => {
  it('completes the account', async () => {
    const user = await createTestUser(server, { displayName: '' });

    const response = await user.api.put('/me/profile', profile);

    expect(response.data).toMatchObject({ ...profile, hasProfile: true });
  });

  it('rejects a name of only spaces', async () => {
    const user = await createTestUser(server);

    const response = await user.api.put('/me/profile', { ...profile, displayName: '  ' });

    expect(response).toMatchObject({ status: 400, data: { details: { field: 'displayName' } } });
  });

  it('is required before other routes', async () => {
    const user = await createTestUser(server, { displayName: '' });

    const response = await user.api.post('/matches', {});

    expect(response).toMatchObject({ status: 403, data: { code: 'PROFILE_REQUIRED' } });
  });
});
