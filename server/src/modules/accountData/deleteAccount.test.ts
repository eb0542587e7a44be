import { getMatchEnd } from '@cinque/core';
import { createTestThread, sendTestMessage } from '@cinque/dev/testing/factories/chat';
import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createTestMatch, reloadMatch } from '@cinque/dev/testing/factories/matches';
import { createFinishedTournament } from '@cinque/dev/testing/factories/mvp';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { signInAsIdentity } from '@cinque/dev/testing/factories/socialSignIn';
import { createTestTeam } from '@cinque/dev/testing/factories/teams';
import { createTestTournament } from '@cinque/dev/testing/factories/tournaments';
import { createUserWithHistory } from '@cinque/dev/testing/factories/userHistory';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { buildVenueRequest } from '@cinque/dev/testing/factories/venues';
import { runQueuedJobs } from '@cinque/dev/testing/jobs';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { connectSocket } from '@cinque/dev/testing/sockets';
import { createApiClient } from '@cinque/dev/testing/testServer';
import { describe, expect, it } from 'vitest';

import { createSession } from '../auth/sessionService';
import { appleTokenRevocationJob } from '../auth/socialIdentities';
import { continueDueSeries } from '../matches/weeklySeries';
import { closeDueVotes } from '../mvp/closeVotes';
import { findPoll } from '../mvp/mvpQueries';
import { listOpenReports } from '../safety/reportQueries';
import { updateMemberRow } from '../teams/memberQueries';
import { updateUserRow } from '../users/userQueries';

const server = await setUpTestServer();

describe('GET /me/deletion-preview', () => {
  it('counts what is erased and what is anonymized', async () => {
    const { user } = await createUserWithHistory(server);

    expect((await user.api.get('/me/deletion-preview')).data).toMatchObject({
      hasDocuments: true,
      fileCount: 6,
      upcomingSpotCount: 1,
      messageCount: 1,
      givenRatingCount: 1,
    });
  });

  it('names the successor of a host and of a captain', async () => {
    const { host, players } = await createTestMatch(server, { participantCount: 3 });
    const { members } = await createTestTeam(server, { captain: host, memberCount: 2 });

    expect((await host.api.get('/me/deletion-preview')).data).toMatchObject({
      hostedMatches: [{ successor: { displayName: players[0].displayName } }],
      captainedTeams: [{ successor: { displayName: members[0].displayName } }],
    });
  });

  it('lists only the tournaments without another organizer', async () => {
    const { tournament, organizer } = await createTestTournament(server);
    await createTestTournament(server, { organizer, coOrganizers: [await createTestUser(server)] });

    const { data } = await organizer.api.get('/me/deletion-preview');

    expect(data.blockingTournaments).toEqual([{ id: tournament.id, name: tournament.name }]);
  });
});

describe('DELETE /me and sessions', () => {
  it('ends the session on another phone', async () => {
    const user = await createTestUser(server);
    const otherPhone = createApiClient(server.url, await createSession(server.context, user.id));

    await user.api.delete('/me');

    expect((await otherPhone.get('/me')).status).toBe(401);
  });

  it('disconnects the sockets', async () => {
    const user = await createTestUser(server);
    const socket = await connectSocket(server, { token: await createSession(server.context, user.id) });

    await user.api.delete('/me');

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('ignores a session that a concurrent sign-in created', async () => {
    const user = await createTestUser(server);
    await user.api.delete('/me');

    const lateClient = createApiClient(server.url, await createSession(server.context, user.id));

    expect((await lateClient.get('/me/deletion-preview')).status).toBe(401);
  });

  it('lets the same email and identity create a new account', async () => {
    const user = await createTestUser(server);
    const identity = { subject: 'returning-user', verifiedEmail: user.email };
    await signInAsIdentity(server, 'google', identity);
    await user.api.delete('/me');

    const { data } = await signInAsIdentity(server, 'google', identity);

    expect(data.account.id).not.toBe(user.id);
  });

  it("revokes Apple's latest refresh token", async () => {
    const user = await createTestUser(server);
    const identity = { subject: 'revoked-user', verifiedEmail: user.email };
    await signInAsIdentity(server, 'apple', { ...identity, refreshToken: 'first-token' });
    await signInAsIdentity(server, 'apple', { ...identity, refreshToken: 'second-token' });

    await user.api.delete('/me');
    await runQueuedJobs(server, appleTokenRevocationJob);

    expect(server.identityVerifier.apple.revokedTokens).toEqual(['second-token']);
  });
});

describe('DELETE /me and matches', () => {
  it('hands an upcoming match to its earliest participant', async () => {
    const { match, host, players } = await createTestMatch(server, { participantCount: 3 });

    await host.api.delete('/me');

    expect(await reloadMatch(server, match)).toMatchObject({
      host: { id: players[0].id },
      participants: players.map(({ id }) => ({ user: { id } })),
    });
  });

  it('does not hand a match to a suspended participant', async () => {
    const { match, host, players } = await createTestMatch(server, { participantCount: 3 });
    await updateUserRow(server.database, players[0].id, { suspendedAt: server.clock.now() });

    await host.api.delete('/me');

    expect((await reloadMatch(server, match)).host.id).toBe(players[1].id);
  });

  it('cancels a weekly match that has no other participant', async () => {
    const { match, host } = await createTestMatch(server, { repeatsWeekly: true });

    await host.api.delete('/me');

    expect(await reloadMatch(server, match)).toMatchObject({ status: 'cancelled', repeatsWeekly: false });
  });

  it('continues a series that is due under the new host', async () => {
    const { match, host, players } = await createTestMatch(server, {
      repeatsWeekly: true,
      participantCount: 2,
    });
    server.clock.setTime(getMatchEnd(match));

    await host.api.delete('/me');
    await continueDueSeries(server.context);

    const { nextMatchId } = await reloadMatch(server, match);
    expect((await reloadMatch(server, { id: nextMatchId })).host.id).toBe(players[0].id);
  });

  it('gives the freed spot to the waiting list', async () => {
    const { match, players } = await createTestMatch(server, { capacity: 2, participantCount: 3 });

    await players[0].api.delete('/me');

    expect((await reloadMatch(server, match)).participants[1].user.id).toBe(players[1].id);
  });

  it('keeps a typed venue that a match uses', async () => {
    const host = await createTestUser(server);
    const { data: venue } = await host.api.post('/venues', buildVenueRequest());
    const { match } = await createTestMatch(server, { host, venueId: venue.id, participantCount: 2 });

    expect((await host.api.delete('/me')).status).toBe(204);
    expect((await reloadMatch(server, match)).venue).toEqual(venue);
  });

  it('hands a match to the remaining player when host and successor are deleted concurrently', async () => {
    const { match, host, players } = await createTestMatch(server, { participantCount: 3 });

    await Promise.all([host.api.delete('/me'), players[0].api.delete('/me')]);

    expect((await reloadMatch(server, match)).host.id).toBe(players[1].id);
  });

  it('stores no later notification for the tombstone in a line-up', async () => {
    const { match, host, players } = await createTestMatch(server, { participantCount: 3 });
    server.clock.setTime(match.startsAt);
    await players[0].api.delete('/me');

    await host.api.post(`/matches/${match.id}/cancellation`);

    expect(await listNotificationsOfType(server, players[0], 'match_cancelled')).toHaveLength(0);
    expect(await listNotificationsOfType(server, players[1], 'match_cancelled')).toHaveLength(1);
  });

  it('keeps the open report of a chat message', async () => {
    const { threadId, host, player } = await createTestThread(server);
    const { id: targetId } = await sendTestMessage(server, { threadId, sender: player });
    await host.api.post('/reports', { targetType: 'message', targetId, reason: 'spam', note: '' });

    await player.api.delete('/me');

    expect(await listOpenReports(server.database)).toContainEqual(expect.objectContaining({ targetId }));
  });
});

describe('DELETE /me and teams', () => {
  it('passes the captaincy to the longest-serving member', async () => {
    const { team, captain, members } = await createTestTeam(server, { memberCount: 3 });
    await updateMemberRow(
      server.database,
      { teamId: team.id, userId: members[1].id },
      { statusChangedAt: new Date(0) },
    );

    await captain.api.delete('/me');

    expect((await members[0].api.get(`/teams/${team.id}`)).data.captainId).toBe(members[1].id);
  });

  it('deletes a team that has no other member', async () => {
    const { team, captain } = await createTestTeam(server);
    const viewer = await createTestUser(server);

    await captain.api.delete('/me');

    expect((await viewer.api.get(`/teams/${team.id}`)).data.code).toBe('TEAM_NOT_FOUND');
  });

  it('keeps the results of a running tournament when a whole team is deleted concurrently', async () => {
    const { registeredTeams, playFixtures, listFixtures } = await createDrawnTournament(server, {
      registeredTeamCount: 2,
    });
    await playFixtures();
    const expectedFixtures = await listFixtures();
    const { captain, members } = registeredTeams[0];

    const responses = await Promise.all([captain, ...members].map((user) => user.api.delete('/me')));

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
    expect(await listFixtures()).toEqual(expectedFixtures);
  });
});

describe('DELETE /me and tournaments', () => {
  it('rejects the only organizer of an active tournament, and names it', async () => {
    const { organizer } = await createTestTournament(server, { name: 'Trofeo Savena' });

    expect(await organizer.api.delete('/me')).toMatchObject({
      status: 409,
      data: { code: 'SOLE_ORGANIZER', details: { tournamentNames: 'Trofeo Savena' } },
    });
  });

  it('erases nothing when it rejects', async () => {
    const { organizer } = await createTestTournament(server);

    await organizer.api.delete('/me');

    expect((await organizer.api.get('/me')).data.displayName).toBe(organizer.displayName);
  });

  it('accepts the only organizer of a cancelled tournament', async () => {
    const { tournament, organizer } = await createTestTournament(server);
    await organizer.api.post(`/tournaments/${tournament.id}/cancellation`);

    expect((await organizer.api.delete('/me')).status).toBe(204);
  });

  it('accepts only one of two organizers who are deleted concurrently', async () => {
    const coOrganizer = await createTestUser(server);
    const { organizer } = await createTestTournament(server, { coOrganizers: [coOrganizer] });

    const responses = await Promise.all([organizer.api.delete('/me'), coOrganizer.api.delete('/me')]);

    expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  it('withdraws the candidate from an open MVP poll', async () => {
    const { tournament, players, castVote } = await createFinishedTournament(server);
    await castVote(players[1], players[0]);
    await castVote(players[2], players[0]);
    await castVote(players[3], players[1]);

    await players[0].api.delete('/me');
    server.clock.advanceBy({ days: 4 });
    await closeDueVotes(server.context);

    expect((await findPoll(server.database, tournament.id)).mvpUserId).toBe(players[1].id);
  });
});
