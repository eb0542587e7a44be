import { createDrawnTournament } from '@cinque/dev/testing/factories/competition';
import { createFinishedTournament } from '@cinque/dev/testing/factories/mvp';
import { listNotificationsOfType } from '@cinque/dev/testing/factories/notifications';
import { setRatingTotals } from '@cinque/dev/testing/factories/ratings';
import { createTestUser } from '@cinque/dev/testing/factories/users';
import { setUpTestServer } from '@cinque/dev/testing/setUpTestServer';
import { describe, expect, it } from 'vitest';

import { getTournamentDetail } from '../tournaments/tournamentDetail';
import { updateUserRow } from '../users/userQueries';
import { closeDueVotes } from './closeVotes';

const server = await setUpTestServer();

describe('POST /tournaments/:id/mvp/votes', () => {
  it('counts only the first vote of a player', async () => {
    const { tournament, players, castVote } = await createFinishedTournament(server);
    await castVote(players[0], players[1]);

    const response = await castVote(players[0], players[2]);

    expect(response).toMatchObject({ status: 409, data: { code: 'ALREADY_VOTED' } });
    const poll = (await players[0].api.get(`/tournaments/${tournament.id}/mvp`)).data;
    expect(poll).toMatchObject({ castVoteCount: 1, ownCandidateId: players[1].id });
  });

  it('accepts one of several simultaneous votes by a player', async () => {
    const { players, castVote } = await createFinishedTournament(server);

    const responses = await Promise.all(players.slice(1).map((candidate) => castVote(players[0], candidate)));

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
  });

  it('refuses a vote for oneself', async () => {
    const { players, castVote } = await createFinishedTournament(server);

    expect((await castVote(players[0], players[0])).data.code).toBe('SELF_VOTE');
  });

  it('refuses a voter who is in no squad', async () => {
    const { organizer, players, castVote } = await createFinishedTournament(server);

    expect((await castVote(organizer, players[0])).data.code).toBe('NOT_MVP_VOTER');
  });

  it('refuses a candidate who is in no squad', async () => {
    const { organizer, players, castVote } = await createFinishedTournament(server);

    expect((await castVote(players[0], organizer)).data.code).toBe('NOT_MVP_CANDIDATE');
  });

  it('refuses a voter whose team withdrew', async () => {
    const { tournament, organizer, registeredTeams } = await createDrawnTournament(server, {
      registeredTeamCount: 2,
    });
    const [withdrawnTeam, remainingTeam] = registeredTeams;
    const path = `/tournaments/${tournament.id}`;
    await organizer.api.post(`${path}/withdrawals`, {
      teamId: withdrawnTeam.registrationId,
      mode: 'forfeit',
    });
    await organizer.api.post(`${path}/closure`);

    const response = await withdrawnTeam.captain.api.post(`${path}/mvp/votes`, {
      candidateId: remainingTeam.captain.id,
    });

    expect(response.data.code).toBe('NOT_MVP_VOTER');
  });

  it('accepts a player who left the team after closing', async () => {
    const { registeredTeams, players, castVote } = await createFinishedTournament(server);
    const departure = await players[1].api.delete(`/teams/${registeredTeams[0].team.id}/members/me`);
    expect(departure.status).toBeLessThan(300);

    expect((await castVote(players[1], players[0])).status).toBe(201);
  });

  it('refuses a vote before closing', async () => {
    const { tournament, registeredTeams } = await createDrawnTournament(server, { registeredTeamCount: 2 });
    const [voter, candidate] = registeredTeams.map(({ captain }) => captain);

    const response = await voter.api.post(`/tournaments/${tournament.id}/mvp/votes`, {
      candidateId: candidate.id,
    });

    expect(response.data.code).toBe('MVP_VOTING_NOT_OPEN');
  });

  it('accepts a vote in the last minute', async () => {
    const { players, castVote } = await createFinishedTournament(server);
    server.clock.advanceBy({ hours: 71, minutes: 59 });
    await closeDueVotes(server.context);

    expect((await castVote(players[0], players[1])).status).toBe(201);
  });

  it('refuses a vote after 72 hours although no job has run', async () => {
    const { players, castVote } = await createFinishedTournament(server);
    server.clock.advanceBy({ hours: 72 });

    expect((await castVote(players[0], players[1])).data.code).toBe('MVP_VOTING_CLOSED');
  });
});

describe('GET /tournaments/:id/mvp', () => {
  it('hides the tally from everyone while voting is open', async () => {
    const { tournament, organizer, players, castVote } = await createFinishedTournament(server);
    const before = await organizer.api.get(`/tournaments/${tournament.id}/mvp`);

    await castVote(players[0], players[1]);

    const after = await organizer.api.get(`/tournaments/${tournament.id}/mvp`);
    expect(after.data).toEqual({ ...before.data, castVoteCount: 1 });
  });

  it('shows the winner at the deadline although no job has run', async () => {
    const { tournament, organizer, players, castVote } = await createFinishedTournament(server);
    await castVote(players[0], players[3]);
    await castVote(players[1], players[3]);
    await castVote(players[3], players[0]);
    server.clock.advanceBy({ hours: 72 });

    const { outcome } = (await organizer.api.get(`/tournaments/${tournament.id}/mvp`)).data;

    expect(outcome).toMatchObject({
      winnerId: players[3].id,
      decidedBy: 'votes',
      tally: [{ voteCount: 2 }, { voteCount: 1 }],
    });
  });

  it('reports a private tournament as missing', async () => {
    const { tournament } = await createFinishedTournament(server, { visibility: 'private' });
    const user = await createTestUser(server);

    expect((await user.api.get(`/tournaments/${tournament.id}/mvp`)).status).toBe(404);
  });
});

describe('closeDueVotes', () => {
  it('gives a tie to the higher reputation, long after the deadline', async () => {
    const { tournament, players, castVote } = await createFinishedTournament(server);
    await setRatingTotals(server, players[3], { starSum: 5, ratingCount: 1 });
    await castVote(players[3], players[0]);
    await castVote(players[0], players[3]);
    server.clock.advanceBy({ days: 10 });

    await closeDueVotes(server.context);

    expect((await getTournamentDetail(server.context, tournament.id)).mvp.id).toBe(players[3].id);
    const { outcome } = (await players[0].api.get(`/tournaments/${tournament.id}/mvp`)).data;
    expect(outcome).toMatchObject({ decidedBy: 'reputation', tally: [{ user: { id: players[3].id } }, {}] });
  });

  it('gives a tie of unrated players to the older account', async () => {
    const { tournament, players, castVote } = await createFinishedTournament(server);
    // The name sorts last, so the order of the ballots does not favour this player.
    await updateUserRow(server.database, players[3].id, { displayName: 'Zeno', createdAt: new Date(0) });
    await castVote(players[3], players[0]);
    await castVote(players[0], players[3]);
    server.clock.advanceBy({ hours: 72 });

    await closeDueVotes(server.context);

    expect((await getTournamentDetail(server.context, tournament.id)).mvp.id).toBe(players[3].id);
  });

  it('names no MVP without a vote', async () => {
    const { tournament, organizer } = await createFinishedTournament(server);
    server.clock.advanceBy({ hours: 72 });

    await closeDueVotes(server.context);

    const { outcome } = (await organizer.api.get(`/tournaments/${tournament.id}/mvp`)).data;
    expect(outcome).toEqual({ winnerId: null, decidedBy: null, tally: [] });
  });

  it('announces the winner once when two processes run it', async () => {
    const { players, castVote } = await createFinishedTournament(server);
    await castVote(players[0], players[1]);
    server.clock.advanceBy({ hours: 72 });

    await Promise.all([closeDueVotes(server.context), closeDueVotes(server.context)]);

    expect(await listNotificationsOfType(server, players[1], 'mvp_won')).toHaveLength(1);
    expect(await listNotificationsOfType(server, players[0], 'mvp_decided')).toHaveLength(1);
  });
});

describe('openMvpPolls in GET /home', () => {
  it('prompts only the players who have not voted', async () => {
    const { tournament, players, castVote } = await createFinishedTournament(server);
    await castVote(players[0], players[1]);

    expect((await players[0].api.get('/home')).data.openMvpPolls).toEqual([]);
    expect((await players[1].api.get('/home')).data.openMvpPolls).toMatchObject([
      { tournamentId: tournament.id },
    ]);
  });
});
