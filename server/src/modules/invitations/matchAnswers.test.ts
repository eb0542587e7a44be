import { createTestMatch } from '@cinque/dev/testing/factories/matches';
import { createTestInvitations, listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { createTestUser, createTestUsers } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

import { continueDueSeries } from '../matches/weeklySeries';

const server = await setUpTestServer();

async function createInvitedMatch(inviteeCount: number, options = {}) {
  const { match, host } = await createTestMatch(server, { visibility: 'private', ...options });
  const invitees = await createTestUsers(server, inviteeCount);
  await createTestInvitations(server, match, invitees);
  return { match, host, invitees };
}

const answerIn = (user, match) => user.api.post(`/matches/${match.id}/waitlist`);
const answerOut = (user, match) => user.api.delete(`/matches/${match.id}/participants/me`);
const sendReminders = (user, match) => user.api.post(`/matches/${match.id}/invitation-reminders`);
const withdrawInvitation = (user, match, invitee) =>
  user.api.delete(`/matches/${match.id}/invitations/${invitee.id}`);
const listInvitations = async (user, match) => (await user.api.get(`/matches/${match.id}/invitations`)).data;
const listInvitedMatches = async (user) => (await user.api.get('/home')).data.invitedMatches;

describe('invitations on Home', () => {
  it('lists an unanswered invitation with its inviter', async () => {
    const { match, host, invitees } = await createInvitedMatch(1);

    expect(await listInvitedMatches(invitees[0])).toMatchObject([{ id: match.id, inviter: { id: host.id } }]);
  });

  it.each([
    { answer: 'In', sendAnswer: answerIn },
    { answer: 'Out', sendAnswer: answerOut },
  ])('omits an invitation that was answered $answer', async ({ sendAnswer }) => {
    const { match, invitees } = await createInvitedMatch(1);

    await sendAnswer(invitees[0], match);

    expect(await listInvitedMatches(invitees[0])).toEqual([]);
  });

  it('omits an invitation whose inviter was blocked afterwards', async () => {
    const { host, invitees } = await createInvitedMatch(1);

    await invitees[0].api.put(`/me/blocks/${host.id}`);

    expect(await listInvitedMatches(invitees[0])).toEqual([]);
  });

  it('omits an invitation after kick-off', async () => {
    const { match, invitees } = await createInvitedMatch(1);

    server.clock.setTime(match.startsAt);

    expect(await listInvitedMatches(invitees[0])).toEqual([]);
  });
});

describe('answers', () => {
  it('puts an invitee who answers In to a full match on the waiting list', async () => {
    const { match, invitees } = await createInvitedMatch(1, { capacity: 2, participantCount: 2 });

    expect((await answerIn(invitees[0], match)).data.waitlist).toMatchObject([{ id: invitees[0].id }]);
  });

  it('lets an invitee change Out to In', async () => {
    const { match, host, invitees } = await createInvitedMatch(1);
    await answerOut(invitees[0], match);

    await answerIn(invitees[0], match);

    expect(await listInvitations(host, match)).toEqual([]);
  });

  it('publishes one match version for a repeated Out', async () => {
    const { match, invitees } = await createInvitedMatch(1);
    await answerOut(invitees[0], match);

    expect((await answerOut(invitees[0], match)).data.version).toBe(match.version + 1);
  });
});

describe('GET /matches/:id/invitations', () => {
  it('shows the host who has not answered, then who is out', async () => {
    const { match, host, invitees } = await createInvitedMatch(3);
    await answerIn(invitees[0], match);
    await answerOut(invitees[1], match);

    expect(await listInvitations(host, match)).toMatchObject([
      { user: { id: invitees[2].id }, isDeclined: false },
      { user: { id: invitees[1].id }, isDeclined: true },
    ]);
  });

  it('shows an invitee only their own invitation', async () => {
    const { match, invitees } = await createInvitedMatch(2);

    expect(await listInvitations(invitees[0], match)).toMatchObject([{ user: { id: invitees[0].id } }]);
  });

  it('reports a private match as missing to a stranger', async () => {
    const { match } = await createInvitedMatch(1);

    expect((await listInvitations(await createTestUser(server), match)).code).toBe('MATCH_NOT_FOUND');
  });
});

describe('POST /matches/:id/invitation-reminders', () => {
  function countReminders(users) {
    return Promise.all(
      users.map(
        async (user) => (await listNotificationsOfType(server, user, 'match_answer_reminder')).length,
      ),
    );
  }

  it('reminds only those who have not answered', async () => {
    const { match, host, invitees } = await createInvitedMatch(3);
    await answerIn(invitees[0], match);
    await answerOut(invitees[1], match);

    await sendReminders(host, match);

    expect(await countReminders(invitees)).toEqual([0, 0, 1]);
  });

  it('reminds each invitee once, a later invitee too', async () => {
    const { match, host, invitees } = await createInvitedMatch(1);
    await sendReminders(host, match);
    const laterInvitee = await createTestUser(server);
    await createTestInvitations(server, match, [laterInvitee]);

    await Promise.all([sendReminders(host, match), sendReminders(host, match)]);

    expect(await countReminders([invitees[0], laterInvitee])).toEqual([1, 1]);
  });

  it('does not remind an invitee who blocked the host', async () => {
    const { match, host, invitees } = await createInvitedMatch(2);
    await invitees[0].api.put(`/me/blocks/${host.id}`);

    await sendReminders(host, match);

    expect(await countReminders(invitees)).toEqual([0, 1]);
  });

  it('refuses anyone but the host', async () => {
    const { match, invitees } = await createInvitedMatch(1);

    expect((await sendReminders(invitees[0], match)).data.code).toBe('NOT_HOST');
  });
});

describe('DELETE /matches/:id/invitations/:userId', () => {
  it('ends view access to a private match when the host withdraws it', async () => {
    const { match, host, invitees } = await createInvitedMatch(1);

    await withdrawInvitation(host, match, invitees[0]);

    expect((await invitees[0].api.get(`/matches/${match.id}`)).status).toBe(404);
  });

  it('stops a weekly series from inviting an invitee who withdrew', async () => {
    const { match, invitees } = await createInvitedMatch(2, { repeatsWeekly: true });
    await withdrawInvitation(invitees[0], match, invitees[0]);
    server.clock.advanceBy({ days: 2 });

    await continueDueSeries(server.context);

    const invitedMatchLists = await Promise.all(invitees.map(listInvitedMatches));
    expect(invitedMatchLists.map((matches) => matches.length)).toEqual([0, 1]);
  });

  it("refuses to withdraw another user's invitation", async () => {
    const { match, invitees } = await createInvitedMatch(2);

    expect((await withdrawInvitation(invitees[0], match, invitees[1])).data.code).toBe('NOT_HOST');
  });
});
