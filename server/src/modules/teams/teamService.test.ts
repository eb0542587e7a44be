import { randomUUID } from 'node:crypto';

import { createTestMedia } from '@cinque/dev/testing/factories/media';
import { buildTeamRequest, createTestRequester, createTestTeam } from '@cinque/dev/testing/factories/teams';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { collectEvents, subscribeToRoom } from '@cinque/dev/testing/sockets';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const user = await createTestUser(server);

describe('POST /teams', () => {
  it('makes the creator the captain and only member', async () => {
    const response = await user.api.post('/teams', buildTeamRequest({ role: 'forward', shirtNumber: 9 }));

    expect(response).toMatchObject({
      status: 201,
      data: { captainId: user.id, members: [{ user: { id: user.id }, role: 'forward', shirtNumber: 9 }] },
    });
  });

  it('returns the same team for a repeated idempotency key', async () => {
    const request = buildTeamRequest({ crestKey: await createTestMedia(server, user, 'crest') });
    const { data: team } = await user.api.post('/teams', request);

    expect((await user.api.post('/teams', request)).data).toEqual({ ...team, version: team.version + 1 });
  });

  it('saves the edits of a repeated request to the first team', async () => {
    const request = buildTeamRequest();
    const { id } = (await user.api.post('/teams', request)).data;
    const teamEdits = { name: 'Borgo City', sport: 'basketball' };
    const memberEdits = { role: 'coach', shirtNumber: 23 };

    const response = await user.api.post('/teams', { ...request, ...teamEdits, ...memberEdits });

    expect(response.data).toMatchObject({ id, ...teamEdits, members: [memberEdits] });
  });

  it.each([
    ['name', { name: ' \u200B ' }],
    ['primaryColor', { primaryColor: 'red' }],
    ['role', { sport: 'volleyball', role: 'goalkeeper' }],
  ])('names the invalid field %s', async (field, overrides) => {
    expect(await user.api.post('/teams', buildTeamRequest(overrides))).toMatchObject({
      status: 400,
      data: { details: { field } },
    });
  });
});

describe('GET /teams/:id', () => {
  it('reports an unknown team as missing', async () => {
    expect(await user.api.get(`/teams/${randomUUID()}`)).toMatchObject({
      status: 404,
      data: { code: 'TEAM_NOT_FOUND' },
    });
  });

  it('orders the roster by role, then by shirt number', async () => {
    const { team } = await createTestTeam(server, { memberCount: 6 });

    const { data } = await user.api.get(`/teams/${team.id}`);

    expect(data.members.map((member) => member.shirtNumber)).toEqual([1, 5, 2, 6, 3, 4]);
  });
});

describe('PUT /teams/:id', () => {
  it('emits team.updated to subscribers', async () => {
    const { team, captain } = await createTestTeam(server);
    const { socket } = await subscribeToRoom(server, user, { topic: 'team', id: team.id });
    const events = collectEvents(socket, 'team.updated');

    await captain.api.put(`/teams/${team.id}`, { ...team, name: 'Borgo City' });

    await expect.poll(() => events).toMatchObject([{ name: 'Borgo City', version: team.version + 1 }]);
  });

  it('replaces the roles that the new sport lacks', async () => {
    const { team, captain } = await createTestTeam(server, { role: 'coach', memberCount: 2 });

    const { data } = await captain.api.put(`/teams/${team.id}`, { ...team, sport: 'basketball' });

    expect(data.members.map((member) => member.role)).toEqual(['player', 'coach']);
  });

  it('rejects a change of sport during a tournament', async () => {
    const {
      registeredTeams: [{ team, captain }],
    } = await createTestTournament(server, { registeredTeamCount: 1 });

    const response = await captain.api.put(`/teams/${team.id}`, { ...team, sport: 'basketball' });

    expect(response).toMatchObject({ status: 409, data: { code: 'TEAM_SPORT_LOCKED' } });
  });

  it('keeps the crest that a former captain uploaded', async () => {
    const crestKey = await createTestMedia(server, user, 'crest');
    const {
      team,
      members: [successor],
    } = await createTestTeam(server, { captain: user, crestKey, memberCount: 2 });
    await user.api.put(`/teams/${team.id}/captain`, { memberId: successor.id });

    expect(await successor.api.put(`/teams/${team.id}`, team)).toMatchObject({
      status: 200,
      data: { crestKey },
    });
  });
});

describe("a team's invite code", async () => {
  const { team, invite, captain, members } = await createTestTeam(server, { memberCount: 3 });
  const [member, removedMember] = members;
  const requester = await createTestRequester(server, team);
  await captain.api.delete(`/teams/${team.id}/members/${removedMember.id}`);

  it('is readable by a member', async () => {
    expect((await member.api.get(`/teams/${team.id}/invite`)).data).toEqual(invite);
  });

  it.each([
    ['a stranger', user],
    ['a requester', requester],
    ['a removed member', removedMember],
  ])('is not readable by %s', async (_role, reader) => {
    expect(await reader.api.get(`/teams/${team.id}/invite`)).toMatchObject({
      status: 403,
      data: { code: 'NOT_TEAM_MEMBER' },
    });
  });

  it('is absent from the record that any user can read', async () => {
    const response = await user.api.get(`/teams/${team.id}`);

    expect(response.data).toMatchObject({ id: team.id });
    expect(JSON.stringify(response.data)).not.toContain(invite.code);
  });
});

describe('POST /teams/:id/invite-code', () => {
  it('issues a code that opens the team', async () => {
    const { team, captain } = await createTestTeam(server);

    await captain.api.post(`/teams/${team.id}/invite-code`);

    const { data: invite } = await captain.api.get(`/teams/${team.id}/invite`);
    expect((await user.api.post('/invite-redemptions', invite)).data).toEqual({
      targetType: 'team',
      targetId: team.id,
    });
  });

  it('invalidates the previous code', async () => {
    const { team, invite, captain } = await createTestTeam(server);

    await captain.api.post(`/teams/${team.id}/invite-code`);

    expect((await user.api.post('/invite-redemptions', invite)).data.code).toBe('INVITE_CODE_REPLACED');
  });
});

describe('GET /teams', async () => {
  for (const name of ['Città d’Oro F.C.', '🔥🔥', 'Lupi Grigi', 'Lupi', 'Lupi']) {
    await createTestTeam(server, { name });
  }

  it.each([
    ["  CITTA D'ORO ", ['Città d’Oro F.C.']],
    ['oro fc', ['Città d’Oro F.C.']],
    ['🔥', ['🔥🔥']],
    ['%', []],
    ['\\', []],
    ['lupi', ['Lupi', 'Lupi', 'Lupi Grigi']],
  ])('finds %j in %j', async (name, expectedNames) => {
    const { data } = await user.api.get('/teams', { params: { name } });

    expect(data.items.map((team) => team.name)).toEqual(expectedNames);
  });

  it('continues after the cursor among equal names', async () => {
    const { data: firstPage } = await user.api.get('/teams', { params: { name: 'lupi', limit: 1 } });

    const { data } = await user.api.get('/teams', { params: { name: 'lupi', cursor: firstPage.nextCursor } });

    expect(data).toMatchObject({ items: [{ name: 'Lupi' }, { name: 'Lupi Grigi' }], nextCursor: null });
  });
});

describe('GET /me/teams', async () => {
  const {
    team,
    captain,
    members: [member],
  } = await createTestTeam(server, { memberCount: 2 });
  const requester = await createTestRequester(server, team);

  it.each([
    { role: 'captain', viewer: captain, status: 'active', joinRequestCount: 1 },
    { role: 'member', viewer: member, status: 'active', joinRequestCount: 0 },
    { role: 'requester', viewer: requester, status: 'requested', joinRequestCount: 0 },
  ])(
    'gives the $role status $status and $joinRequestCount requests',
    async ({ viewer, status, joinRequestCount }) => {
      expect((await viewer.api.get('/me/teams')).data).toMatchObject([
        { id: team.id, memberCount: 2, status, joinRequestCount },
      ]);
    },
  );
});
