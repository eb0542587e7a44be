import { MAX_ROSTER_SIZE } from '@cinque/core';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { createTestRequester, createTestTeam } from '@cinque/dev/testing/factories/teams';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();

/** Creates a team, whose captain wears number 1, with one pending request. */
async function createPendingRequest(memberCount = 1) {
  const { team, captain } = await createTestTeam(server, { memberCount });
  const requester = await createTestRequester(server, team);
  const path = `/teams/${team.id}/join-requests`;
  const acceptRequest = (settings = {}, user = requester) =>
    captain.api.post(`${path}/${user.id}/acceptance`, { role: 'forward', ...settings });
  return { team, captain, requester, path, acceptRequest };
}

describe('requesting to join', () => {
  it('notifies the captain once for a repeated request', async () => {
    const { captain, requester, path } = await createPendingRequest();

    await requester.api.post(path);

    expect(await listNotificationsOfType(server, captain, 'team_join_requested')).toHaveLength(1);
  });

  it('leaves an active member on the roster', async () => {
    const { team, captain, path } = await createPendingRequest();

    expect((await captain.api.post(path)).data.members).toEqual(team.members);
  });

  it('shows the captain all requests, oldest first', async () => {
    const { team, captain, requester, path } = await createPendingRequest();
    const laterRequester = await createTestRequester(server, team);

    expect((await captain.api.get(path)).data.map(({ user }) => user.id)).toEqual([
      requester.id,
      laterRequester.id,
    ]);
  });

  it('shows a requester only their own request', async () => {
    const { team, requester, path } = await createPendingRequest();
    await createTestRequester(server, team);

    expect((await requester.api.get(path)).data).toMatchObject([{ user: { id: requester.id } }]);
  });

  it('does not notify a captain who blocked the requester', async () => {
    const { team, captain } = await createTestTeam(server);
    const requester = await createTestUser(server);
    await captain.api.put(`/me/blocks/${requester.id}`);

    const response = await requester.api.post(`/teams/${team.id}/join-requests`);

    expect(response.status).toBe(200);
    expect(await listNotificationsOfType(server, captain, 'team_join_requested')).toEqual([]);
  });

  it('hides the request of a user whom the captain blocked', async () => {
    const { captain, requester, path } = await createPendingRequest();

    await captain.api.put(`/me/blocks/${requester.id}`);

    expect((await captain.api.get(path)).data).toEqual([]);
  });
});

describe('accepting a request', () => {
  it('adds the member with the role and shirt number', async () => {
    const { requester, acceptRequest } = await createPendingRequest();

    const { data } = await acceptRequest({ shirtNumber: 11 });

    expect(data.members[1]).toMatchObject({ user: { id: requester.id }, role: 'forward', shirtNumber: 11 });
  });

  it('names the member who wears a duplicate number', async () => {
    const { captain, acceptRequest } = await createPendingRequest();

    expect(await acceptRequest({ shirtNumber: 1 })).toMatchObject({
      status: 409,
      data: {
        code: 'SHIRT_NUMBER_TAKEN',
        details: { field: 'shirtNumber', displayName: captain.displayName },
      },
    });
  });

  it('leaves the request pending after a duplicate number', async () => {
    const { captain, path, acceptRequest } = await createPendingRequest();

    await acceptRequest({ shirtNumber: 1 });

    expect((await captain.api.get(path)).data).toHaveLength(1);
  });

  it('gives a number to exactly one of 20 concurrent accepts', async () => {
    const { team, acceptRequest } = await createPendingRequest();
    const requesters = await Promise.all(Array.from({ length: 20 }, () => createTestRequester(server, team)));

    const responses = await Promise.all(requesters.map((user) => acceptRequest({ shirtNumber: 7 }, user)));

    expect(responses.map((response) => response.status).sort()).toEqual([200, ...Array(19).fill(409)]);
  });

  it('allows several members without a number', async () => {
    const { team, acceptRequest } = await createPendingRequest();
    await acceptRequest({ shirtNumber: null });

    expect((await acceptRequest({ shirtNumber: null }, await createTestRequester(server, team))).status).toBe(
      200,
    );
  });

  it.each([{ shirtNumber: 0 }, { shirtNumber: 100 }, { shirtNumber: 7.5 }, { role: 'player' }])(
    'rejects %j',
    async (settings) => {
      const { acceptRequest } = await createPendingRequest();

      expect((await acceptRequest(settings)).status).toBe(400);
    },
  );

  it('succeeds without a write when repeated', async () => {
    const { acceptRequest } = await createPendingRequest();
    const { data: team } = await acceptRequest({ shirtNumber: 11 });

    expect(await acceptRequest({ shirtNumber: 11 })).toMatchObject({
      status: 200,
      data: { version: team.version },
    });
  });

  it('notifies the new member', async () => {
    const { requester, acceptRequest } = await createPendingRequest();

    await acceptRequest();

    expect(await listNotificationsOfType(server, requester, 'team_join_accepted')).toHaveLength(1);
  });

  it('posts a system line in the team chat', async () => {
    const { team, requester, acceptRequest } = await createPendingRequest();

    await acceptRequest();

    const { data } = await requester.api.get(`/threads/${team.id}/messages`);
    expect(data.messages).toMatchObject([{ event: { type: 'joined' }, sender: { id: requester.id } }]);
  });

  it('rejects a withdrawn request', async () => {
    const { requester, path, acceptRequest } = await createPendingRequest();
    await requester.api.delete(`${path}/me`);

    expect(await acceptRequest()).toMatchObject({ status: 404, data: { code: 'JOIN_REQUEST_NOT_FOUND' } });
  });

  it('rejects a member beyond the roster limit', async () => {
    const { acceptRequest } = await createPendingRequest(MAX_ROSTER_SIZE);

    expect(await acceptRequest()).toMatchObject({ status: 409, data: { code: 'ROSTER_FULL' } });
  });
});

describe('refusing a request', () => {
  it('notifies the requester', async () => {
    const { captain, requester, path } = await createPendingRequest();

    await captain.api.post(`${path}/${requester.id}/refusal`);

    expect(await listNotificationsOfType(server, requester, 'team_join_refused')).toHaveLength(1);
  });

  it('allows a new request', async () => {
    const { captain, requester, path } = await createPendingRequest();
    await captain.api.post(`${path}/${requester.id}/refusal`);

    await requester.api.post(path);

    expect(await listNotificationsOfType(server, captain, 'team_join_requested')).toHaveLength(2);
  });
});
