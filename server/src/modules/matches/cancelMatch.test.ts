import { createTestMatch, finishTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestInvitations, listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

describe('POST /matches/:id/cancellation', () => {
  it('notifies players, waiting users and invitees once, despite a retry', async () => {
    const { match, host, players } = await createTestMatch(server, { capacity: 2, participantCount: 3 });
    const invitee = await createTestUser(server);
    await createTestInvitations(server, match, [invitee]);

    await host.api.post(`/matches/${match.id}/cancellation`);
    const retryResponse = await host.api.post(`/matches/${match.id}/cancellation`);

    expect(retryResponse.data.status).toBe('cancelled');
    for (const user of [...players, invitee]) {
      expect(await listNotificationsOfType(server, user, 'match_cancelled')).toHaveLength(1);
    }
  });

  it('locks joining', async () => {
    const { match, host } = await createTestMatch(server);
    const user = await createTestUser(server);

    await host.api.post(`/matches/${match.id}/cancellation`);

    expect((await user.api.post(`/matches/${match.id}/participants`)).data.code).toBe('EVENT_CLOSED');
  });

  it('closes the invite code, also that of a weekly series', async () => {
    const { match, host } = await createTestMatch(server, { repeatsWeekly: true });

    await host.api.post(`/matches/${match.id}/cancellation`);

    expect((await host.api.post('/invite-redemptions', match.invite)).data.code).toBe('EVENT_CLOSED');
  });

  it('rejects a finished match', async () => {
    const { match, host } = await createTestMatch(server);
    await finishTestMatch(server, match);

    const response = await host.api.post(`/matches/${match.id}/cancellation`);

    expect(response).toMatchObject({ status: 409, data: { code: 'EVENT_CLOSED' } });
  });
});
