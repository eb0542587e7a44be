import { randomUUID } from 'node:crypto';

import { createTestThread, sendTestMessage } from '@cinque/dev/testing/factories/chat';
import { createTestMedia } from '@cinque/dev/testing/factories/media';
import { createTestTeam } from '@cinque/dev/testing/factories/teams';
import { createTestRegistration, createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { collectEvents, connectSocket, flushEvents } from '@cinque/dev/testing/sockets';
import { describe, expect, it } from 'vitest';

const server = await setUpTestServer();
const REFUSAL = { status: 404, data: { code: 'THREAD_NOT_FOUND' } };

async function createMatchThread() {
  const { threadId, match, host, player } = await createTestThread(server);
  const removalPath = `/matches/${threadId}/participants/${match.participants[1].id}`;
  return { threadId, moderator: host, member: player, removeMember: () => host.api.delete(removalPath) };
}

async function createTeamThread() {
  const { team, captain, members } = await createTestTeam(server, { memberCount: 2 });
  const removeMember = () => captain.api.delete(`/teams/${team.id}/members/${members[0].id}`);
  return { threadId: team.id, moderator: captain, member: members[0], removeMember };
}

async function createTournamentThread() {
  const { tournament, organizer, registeredTeams } = await createTestTournament(server, {
    registeredTeamCount: 1,
  });
  const [{ team, captain, members }] = registeredTeams;
  const removeMember = () => captain.api.delete(`/teams/${team.id}/members/${members[0].id}`);
  return { threadId: tournament.id, moderator: organizer, member: members[0], removeMember };
}

describe.each([
  ['match', createMatchThread],
  ['team', createTeamThread],
  ['tournament', createTournamentThread],
])('a %s thread', (_ownerType, createThread) => {
  it("sends nothing more to a removed member's open socket", async () => {
    const { threadId, moderator, member, removeMember } = await createThread();
    const socket = await connectSocket(server, member);
    await flushEvents(server, member, socket);
    const newMessages = collectEvents(socket, 'message.new');
    const deletedMessages = collectEvents(socket, 'message.deleted');
    const earlierMessage = await sendTestMessage(server, { threadId, sender: moderator });

    await removeMember();
    await sendTestMessage(server, { threadId, sender: moderator });
    await moderator.api.delete(`/messages/${earlierMessage.id}`);
    await flushEvents(server, member, socket);

    expect([...newMessages, ...deletedMessages]).toEqual([earlierMessage]);
  });

  it("refuses a removed member's requests", async () => {
    const { threadId, member, removeMember } = await createThread();

    await removeMember();

    const responses = await Promise.all([
      member.api.get(`/threads/${threadId}/messages`),
      member.api.post(`/threads/${threadId}/messages`, { clientId: randomUUID(), text: 'Hello?' }),
      member.api.put(`/threads/${threadId}/read-position`, { sequence: 1 }),
      member.api.put(`/threads/${threadId}/mute`, { isMuted: true }),
    ]);
    expect(responses).toMatchObject(Array(4).fill(REFUSAL));
  });

  it('serves an image to a member until their removal', async () => {
    const { threadId, moderator, member, removeMember } = await createThread();
    const imageKey = await createTestMedia(server, moderator, 'chat_image');
    await sendTestMessage(server, { threadId, sender: moderator, imageKey });
    expect((await member.api.get(`/media/${imageKey}`)).status).toBe(200);

    await removeMember();

    expect((await member.api.get(`/media/${imageKey}`)).status).toBe(404);
    expect((await member.api.get(`/media/${imageKey}/link`)).status).toBe(404);
  });

  it("leaves a removed member's thread list and unread counts", async () => {
    const { threadId, moderator, member, removeMember } = await createThread();
    await sendTestMessage(server, { threadId, sender: moderator });

    await removeMember();

    expect((await member.api.get('/threads')).data.items).toEqual([]);
    expect((await member.api.get('/threads/statuses')).data).toEqual([]);
  });

  it("lets its moderator remove a member's message", async () => {
    const { threadId, moderator, member } = await createThread();
    const message = await sendTestMessage(server, { threadId, sender: member });

    const response = await moderator.api.delete(`/messages/${message.id}`);

    expect(response.data).toMatchObject({ isDeleted: true, text: '' });
  });

  it("forbids a member to remove another's message", async () => {
    const { threadId, moderator, member } = await createThread();
    const message = await sendTestMessage(server, { threadId, sender: moderator });

    expect((await member.api.delete(`/messages/${message.id}`)).status).toBe(403);
  });
});

describe('GET /threads/:id/messages', () => {
  it('refuses a viewer of a public match', async () => {
    const { threadId } = await createTestThread(server);
    const viewer = await createTestUser(server);

    expect(await viewer.api.get(`/threads/${threadId}/messages`)).toMatchObject(REFUSAL);
  });

  it('refuses a user whose join request is pending', async () => {
    const { team } = await createTestTeam(server);
    const requester = await createTestUser(server);
    await requester.api.post(`/teams/${team.id}/join-requests`);

    expect(await requester.api.get(`/threads/${team.id}/messages`)).toMatchObject(REFUSAL);
  });

  it('refuses a squad whose registration is pending', async () => {
    const { tournament } = await createTestTournament(server);
    const { captain } = await createTestRegistration(server, tournament);

    expect(await captain.api.get(`/threads/${tournament.id}/messages`)).toMatchObject(REFUSAL);
  });

  it('admits a host who does not play', async () => {
    const { threadId, host } = await createTestThread(server);
    await host.api.delete(`/matches/${threadId}/participants/me`);

    expect((await host.api.get(`/threads/${threadId}/messages`)).data.canModerate).toBe(true);
  });
});
