import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { createTestTeam } from '@cinque/dev/testing/factories/teams';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

import { runModerationCommand } from '../safety/moderation';
import { teamInvitationCleanupJob } from './invitationService';

const server = await setUpTestServer();

/** Creates a private match, and a contact who played in another match of its host. */
async function createMatchAndContact() {
  const { host, players } = await createTestMatch(server, { participantCount: 2 });
  const { match } = await createTestMatch(server, { host, visibility: 'private' });
  return { match, host, contact: players[0], target: { targetType: 'match', targetId: match.id } };
}

function inviteUser(inviter, target, invitee) {
  return inviter.api.post('/invitations', { ...target, userIds: [invitee.id] });
}

async function listCandidates(inviter, target) {
  return (await inviter.api.get('/invitation-candidates', { params: target })).data;
}

function blockUser(blocker, blockedUser) {
  return blocker.api.put(`/me/blocks/${blockedUser.id}`);
}

describe('GET /invitation-candidates', () => {
  it('lists co-players, then teammates without a shared match', async () => {
    const { host, contact, target } = await createMatchAndContact();
    const { team, members } = await createTestTeam(server, { captain: host, memberCount: 2 });

    expect(await listCandidates(host, target)).toMatchObject([
      { user: { id: contact.id }, sharedMatchCount: 1, sharedTeams: [], status: 'available' },
      {
        user: { id: members[0].id },
        sharedMatchCount: 0,
        sharedTeams: [{ name: team.name }],
        status: 'available',
      },
    ]);
  });

  it('marks an invited contact', async () => {
    const { host, contact, target } = await createMatchAndContact();
    await inviteUser(host, target, contact);

    expect(await listCandidates(host, target)).toMatchObject([{ status: 'invited' }]);
  });

  it('marks a contact who already plays', async () => {
    const { match, host } = await createTestMatch(server, { participantCount: 2 });

    expect(await listCandidates(host, { targetType: 'match', targetId: match.id })).toMatchObject([
      { status: 'member' },
    ]);
  });

  it('omits a suspended contact', async () => {
    const { host, contact, target } = await createMatchAndContact();
    await runModerationCommand(server.context, ['suspend', contact.id]);

    expect(await listCandidates(host, target)).toEqual([]);
  });

  it('omits a contact whom the caller blocked', async () => {
    const { host, contact, target } = await createMatchAndContact();
    await blockUser(host, contact);

    expect(await listCandidates(host, target)).toEqual([]);
  });
});

describe('POST /invitations for a match', () => {
  it('gives the invitee view access to a private match', async () => {
    const { match, host, contact, target } = await createMatchAndContact();
    const statusBefore = (await contact.api.get(`/matches/${match.id}`)).status;

    await inviteUser(host, target, contact);

    expect([statusBefore, (await contact.api.get(`/matches/${match.id}`)).status]).toEqual([404, 200]);
  });

  it('notifies once when the request is repeated concurrently', async () => {
    const { host, contact, target } = await createMatchAndContact();

    await Promise.all(Array.from({ length: 5 }, () => inviteUser(host, target, contact)));

    expect(await listNotificationsOfType(server, contact, 'match_invited')).toHaveLength(1);
  });

  it('silently skips a contact who blocked the inviter', async () => {
    const { host, contact, target } = await createMatchAndContact();
    await blockUser(contact, host);

    const response = await inviteUser(host, target, contact);

    expect(response.status).toBe(204);
    expect(await listNotificationsOfType(server, contact, 'match_invited')).toEqual([]);
  });

  it('refuses to invite a stranger', async () => {
    const { host, target } = await createMatchAndContact();

    const response = await inviteUser(host, target, await createTestUser(server));

    expect(response).toMatchObject({ status: 403, data: { code: 'INVITEE_NOT_CONTACT' } });
  });

  it('reports a private match as missing to an inviter who cannot view it', async () => {
    const { host, contact, target } = await createMatchAndContact();

    expect((await inviteUser(contact, target, host)).data.code).toBe('MATCH_NOT_FOUND');
  });

  it('refuses an inviter who is only invited', async () => {
    const { host, contact, target } = await createMatchAndContact();
    await inviteUser(host, target, contact);

    expect((await inviteUser(contact, target, host)).data.code).toBe('INVITER_NOT_MEMBER');
  });

  it('refuses a match that has ended', async () => {
    const { host, contact, target } = await createMatchAndContact();
    server.clock.advanceBy({ days: 2 });

    expect((await inviteUser(host, target, contact)).data.code).toBe('MATCH_ENDED');
  });

  it('limits an inviter to 30 requests an hour', async () => {
    const { host, contact, target } = await createMatchAndContact();
    await Promise.all(Array.from({ length: 30 }, () => inviteUser(host, target, contact)));

    expect((await inviteUser(host, target, contact)).data.code).toBe('RATE_LIMITED');
  });
});

describe('POST /invitations for a team', () => {
  async function createTeamAndContact() {
    const { host, contact } = await createMatchAndContact();
    const { team, captain } = await createTestTeam(server, { captain: host });
    return { captain, contact, target: { targetType: 'team', targetId: team.id } };
  }

  it('refuses an inviter who is not on the roster', async () => {
    const { captain, contact, target } = await createTeamAndContact();

    expect((await inviteUser(contact, target, captain)).data.code).toBe('INVITER_NOT_MEMBER');
  });

  it.each([
    { elapsedDays: 13, expectedCount: 1 },
    { elapsedDays: 15, expectedCount: 2 },
  ])(
    'has sent $expectedCount after a second invitation on day $elapsedDays',
    async ({ elapsedDays, expectedCount }) => {
      const { captain, contact, target } = await createTeamAndContact();
      await inviteUser(captain, target, contact);
      server.clock.advanceBy({ days: elapsedDays });
      await teamInvitationCleanupJob.run(server.context);

      await inviteUser(captain, target, contact);

      expect(await listNotificationsOfType(server, contact, 'team_invited')).toHaveLength(expectedCount);
    },
  );
});

describe('POST /invitations for a tournament', () => {
  async function createTournamentAndContact(options) {
    const { host, contact } = await createMatchAndContact();
    const { tournament, organizer } = await createTestTournament(server, { organizer: host, ...options });
    return { organizer, contact, target: { targetType: 'tournament', targetId: tournament.id } };
  }

  it('gives the invitee view access to a private tournament', async () => {
    const { organizer, contact, target } = await createTournamentAndContact({ visibility: 'private' });

    await inviteUser(organizer, target, contact);

    expect((await contact.api.get(`/tournaments/${target.targetId}`)).status).toBe(200);
  });

  it('keeps the access of an invitee when the code is replaced', async () => {
    const { organizer, contact, target } = await createTournamentAndContact({ visibility: 'private' });
    await inviteUser(organizer, target, contact);

    await organizer.api.post(`/tournaments/${target.targetId}/invite-code`);

    expect((await contact.api.get(`/tournaments/${target.targetId}`)).status).toBe(200);
  });

  it('refuses an inviter who only follows the tournament', async () => {
    const { organizer, contact, target } = await createTournamentAndContact({ visibility: 'public' });

    expect((await inviteUser(contact, target, organizer)).data.code).toBe('INVITER_NOT_MEMBER');
  });

  it('refuses a draft', async () => {
    const { organizer, contact, target } = await createTournamentAndContact({ isDraft: true });

    expect((await inviteUser(organizer, target, contact)).data.code).toBe('TOURNAMENT_NOT_OPEN');
  });
});
