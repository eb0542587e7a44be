import { CITY_IDS } from '@cinque/dev/seed/demoCities';
import { createTestMatch } from '@cinque/dev/testing/factories/matches';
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

describe('home city', () => {
  it('is saved with the profile', async () => {
    const user = await createTestUser(server);

    await user.api.put('/me/profile', { ...profile, homeCityId: CITY_IDS.modena });

    expect((await user.api.get('/me')).data.homeCity).toMatchObject({ name: 'Modena', countryCode: 'IT' });
  });

  it('is removed by null', async () => {
    const user = await createTestUser(server, { homeCityId: CITY_IDS.modena });

    const response = await user.api.put('/me/profile', { ...profile, homeCityId: null });

    expect(response.data.homeCity).toBeNull();
  });

  it('must exist', async () => {
    const user = await createTestUser(server);

    const response = await user.api.put('/me/profile', { ...profile, homeCityId: 1 });

    expect(response).toMatchObject({ status: 404, data: { code: 'CITY_NOT_FOUND' } });
  });

  it('is not sent to other users', async () => {
    const host = await createTestUser(server, { homeCityId: CITY_IDS.modena });
    const { match, players } = await createTestMatch(server, { host, participantCount: 2 });

    const response = await players[0].api.get(`/matches/${match.id}`);

    expect(response.status).toBe(200);
    expect(JSON.stringify(response.data)).not.toMatch(/homeCity|Modena/);
  });
});
