import { createTestMedia } from '@cinque/dev/testing/factories/media';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { createTestRequester, createTestTeam } from '@cinque/dev/testing/factories/teams';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

import { runModerationCommand } from '../safety/moderation';

const server = await setUpTestServer();

/** Creates a team whose captain wears number 1 and whose other member wears number 2. */
async function createTeamOfTwo() {
  const { team, captain, members } = await createTestTeam(server, { memberCount: 2 });
  return { team, captain, member: members[0], path: `/teams/${team.id}` };
}

describe('a member who is not the captain', async () => {
  const { team, captain, member, path } = await createTeamOfTwo();

  it.each([
    ['put', ''],
    ['post', '/invite-code'],
    ['put', '/captain'],
    ['put', '/members/:memberId'],
    ['delete', '/members/:memberId'],
    ['post', '/join-requests/:memberId/acceptance'],
    ['post', '/join-requests/:memberId/refusal'],
  ])('cannot %s /teams/:id%s', async (method, route) => {
    const data = { ...team, memberId: member.id, role: 'coach' };

    const response = await member.api.request({
      method,
      url: path + route.replace(':memberId', captain.id),
      data,
    });

    expect(response).toMatchObject({ status: 403, data: { code: 'NOT_TEAM_CAPTAIN' } });
  });
});

describe('editing a member', () => {
  it('changes the role while the member keeps their number', async () => {
    const { captain, member, path } = await createTeamOfTwo();

    const { data } = await captain.api.put(`${path}/members/${member.id}`, { role: 'coach', shirtNumber: 2 });

    expect(data.members[1]).toMatchObject({ role: 'coach', shirtNumber: 2 });
  });

  it("rejects another member's number", async () => {
    const { captain, member, path } = await createTeamOfTwo();

    const { data } = await captain.api.put(`${path}/members/${member.id}`, { role: 'coach', shirtNumber: 1 });

    expect(data.code).toBe('SHIRT_NUMBER_TAKEN');
  });
});

describe('removing a member', () => {
  it('frees their shirt number', async () => {
    const { captain, member, path } = await createTeamOfTwo();

    await captain.api.delete(`${path}/members/${member.id}`);

    expect(
      (await captain.api.put(`${path}/members/${captain.id}`, { role: 'coach', shirtNumber: 2 })).status,
    ).toBe(200);
  });

  it('notifies them', async () => {
    const { captain, member, path } = await createTeamOfTwo();

    await captain.api.delete(`${path}/members/${member.id}`);

    expect(await listNotificationsOfType(server, member, 'team_removed')).toHaveLength(1);
  });

  it('rejects the captain', async () => {
    const { captain, path } = await createTeamOfTwo();

    expect((await captain.api.delete(`${path}/members/${captain.id}`)).data.code).toBe(
      'CAPTAIN_MUST_TRANSFER',
    );
  });

  it('ends their squad membership in an active tournament', async () => {
    const { tournament, registeredTeams } = await createTestTournament(server, { registeredTeamCount: 1 });
    const { team, captain, members } = registeredTeams[0];

    await captain.api.delete(`/teams/${team.id}/members/${members[0].id}`);

    expect((await captain.api.get(`/tournaments/${tournament.id}`)).data.teams[0].playerIds).toEqual([
      captain.id,
    ]);
  });
});

describe('transferring the captaincy', () => {
  it('lets the former captain leave', async () => {
    const { captain, member, path } = await createTeamOfTwo();
    await captain.api.put(`${path}/captain`, { memberId: member.id });

    const { data } = await captain.api.delete(`${path}/members/me`);

    expect(data).toMatchObject({ captainId: member.id, members: [{ user: { id: member.id } }] });
  });

  it('rejects a suspended member', async () => {
    const { captain, member, path } = await createTeamOfTwo();
    await runModerationCommand(server.context, ['suspend', member.id]);

    expect((await captain.api.put(`${path}/captain`, { memberId: member.id })).data.code).toBe(
      'PLAYER_NOT_FOUND',
    );
  });

  it('rejects a user whose request is pending', async () => {
    const { team, captain, path } = await createTeamOfTwo();
    const requester = await createTestRequester(server, team);

    expect((await captain.api.put(`${path}/captain`, { memberId: requester.id })).data.code).toBe(
      'TEAM_MEMBER_NOT_FOUND',
    );
  });

  it('keeps the captain on the roster when the successor leaves concurrently', async () => {
    const { captain, member, path } = await createTeamOfTwo();

    await Promise.all([
      captain.api.put(`${path}/captain`, { memberId: member.id }),
      member.api.delete(`${path}/members/me`),
    ]);

    const { data } = await captain.api.get(path);
    expect(data.members.map(({ user }) => user.id)).toContain(data.captainId);
  });
});

describe('leaving', () => {
  it('rejects a captain who has teammates', async () => {
    const { captain, path } = await createTeamOfTwo();

    expect(await captain.api.delete(`${path}/members/me`)).toMatchObject({
      status: 409,
      data: { code: 'CAPTAIN_MUST_TRANSFER' },
    });
  });

  it('rejects a stranger to a team of one', async () => {
    const { team } = await createTestTeam(server);
    const stranger = await createTestUser(server);

    expect((await stranger.api.delete(`/teams/${team.id}/members/me`)).data.code).toBe(
      'TEAM_MEMBER_NOT_FOUND',
    );
  });

  it('ends squad membership in an active tournament', async () => {
    const { tournament, registeredTeams } = await createTestTournament(server, { registeredTeamCount: 1 });
    const { team, captain, members } = registeredTeams[0];

    await members[0].api.delete(`/teams/${team.id}/members/me`);

    expect((await captain.api.get(`/tournaments/${tournament.id}`)).data.teams[0].playerIds).toEqual([
      captain.id,
    ]);
  });
});

describe('a team whose last member left', async () => {
  const captain = await createTestUser(server);
  const crestKey = await createTestMedia(server, captain, 'crest');
  const { team, invite } = await createTestTeam(server, { captain, crestKey, name: 'Meteore' });
  const requester = await createTestRequester(server, team);
  await captain.api.delete(`/teams/${team.id}/members/me`);

  it('is reported as missing', async () => {
    expect((await captain.api.get(`/teams/${team.id}`)).status).toBe(404);
  });

  it('is absent from the search', async () => {
    expect((await captain.api.get('/teams?name=Meteore')).data.items).toEqual([]);
  });

  it("is absent from a requester's teams", async () => {
    expect((await requester.api.get('/me/teams')).data).toEqual([]);
  });

  it('has a closed invite code', async () => {
    expect((await requester.api.post('/invite-redemptions', invite)).data.code).toBe('EVENT_CLOSED');
  });

  it('has no crest', async () => {
    expect((await captain.api.get(`/media/${crestKey}`)).status).toBe(404);
  });
});
