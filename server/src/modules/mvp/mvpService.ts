import {
  getMvpDeadline,
  type MvpOutcome,
  type MvpPoll,
  type MvpVoteRequest,
  type TournamentDetail,
} from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { Database } from '../../database/database';
import { runInTransaction, type TransactionContext } from '../../database/transaction';
import { notifyUsers } from '../notifications/notifyUsers';
import {
  assertCanViewTournament,
  lockViewableTournament,
  type TournamentAction,
} from '../tournaments/tournamentAccess';
import { closePoll } from './closeVotes';
import { type Ballot, findPoll, listBallots, type PollRow } from './mvpQueries';

/** Opens the vote to the current members of the approved squads. */
export async function openMvpPoll(
  transaction: TransactionContext,
  tournament: TournamentDetail,
  finishedAt: Date,
): Promise<void> {
  const { database } = transaction;
  const tournamentId = tournament.id;
  await database
    .insertInto('mvpPolls')
    .values({ tournamentId, closesAt: getMvpDeadline(finishedAt) })
    .execute();

  const ballots = await database
    .insertInto('mvpBallots')
    .columns(['tournamentId', 'userId', 'registrationId'])
    .expression(
      database
        .selectFrom('registrations')
        .innerJoin('squadMembers', 'squadMembers.registrationId', 'registrations.id')
        .select(['registrations.tournamentId', 'userId', 'registrationId'])
        .where('registrations.tournamentId', '=', tournamentId)
        .where('status', '=', 'approved'),
    )
    .returning('userId')
    .execute();
  const userIds = ballots.map((ballot) => ballot.userId);
  await notifyUsers(transaction, { type: 'mvp_voting_opened', userIds, tournament });
}

export async function getMvpPoll(context: ServiceContext, action: TournamentAction): Promise<MvpPoll> {
  const { database, clock } = context;
  const { userId, tournamentId } = action;
  await assertCanViewTournament(database, action);

  let poll = await getPollRow(database, tournamentId);
  // The outcome is available from the deadline, also before the recurring job has run.
  if (!poll.isClosed && clock.now() >= poll.closesAt) {
    await closePoll(context, tournamentId);
    poll = await getPollRow(database, tournamentId);
  }

  const ballots = await listBallots(database, tournamentId);
  return {
    closesAt: poll.closesAt.toISOString(),
    candidates: ballots.map(({ user, teamId }) => ({ user, teamId })),
    castVoteCount: ballots.filter((ballot) => ballot.candidateId !== null).length,
    ownCandidateId: ballots.find((ballot) => ballot.user.id === userId)?.candidateId ?? null,
    outcome: poll.isClosed ? buildOutcome(poll, ballots) : null,
  };
}

export async function castMvpVote(
  context: ServiceContext,
  vote: TournamentAction & MvpVoteRequest,
): Promise<MvpPoll> {
  const { userId, tournamentId, candidateId } = vote;

  await runInTransaction(context, async ({ database, clock }) => {
    // The row lock serializes this vote with a second one by userId, and with the count at the deadline.
    await lockViewableTournament(database, vote);
    const poll = await getPollRow(database, tournamentId);
    if (poll.isClosed || clock.now() >= poll.closesAt) {
      const closesAt = poll.closesAt.toISOString();
      throw new ApiError(
        409,
        'MVP_VOTING_CLOSED',
        `voting in tournament ${tournamentId} closed at ${closesAt}`,
      );
    }

    assertVoteAllowed(await listBallots(database, tournamentId), vote);
    await database
      .updateTable('mvpBallots')
      .set({ candidateId })
      .where('tournamentId', '=', tournamentId)
      .where('userId', '=', userId)
      .execute();
  });
  return getMvpPoll(context, vote);
}

async function getPollRow(database: Database, tournamentId: string): Promise<PollRow> {
  const poll = await findPoll(database, tournamentId);
  if (poll === undefined) {
    throw new ApiError(409, 'MVP_VOTING_NOT_OPEN', `tournament ${tournamentId} is not finished`);
  }
  return poll;
}

function assertVoteAllowed(
  ballots: Ballot[],
  { userId, tournamentId, candidateId }: TournamentAction & MvpVoteRequest,
): void {
  const ownBallot = ballots.find((ballot) => ballot.user.id === userId);
  if (ownBallot === undefined) {
    throw new ApiError(
      403,
      'NOT_MVP_VOTER',
      `user ${userId} was in no squad of tournament ${tournamentId} at closing`,
    );
  }
  if (ownBallot.candidateId !== null) {
    throw new ApiError(
      409,
      'ALREADY_VOTED',
      `user ${userId} has already voted in tournament ${tournamentId}`,
    );
  }
  if (candidateId === userId) {
    throw new ApiError(409, 'SELF_VOTE', `candidateId ${candidateId} is the voter`);
  }
  if (!ballots.some((ballot) => ballot.user.id === candidateId)) {
    throw new ApiError(409, 'NOT_MVP_CANDIDATE', `candidateId ${candidateId} was in no squad at closing`);
  }
}

function buildOutcome({ mvpUserId, decidedBy }: PollRow, ballots: Ballot[]): MvpOutcome {
  const tally = ballots
    .filter(({ voteCount }) => voteCount > 0)
    .map(({ user, teamId, voteCount }) => ({ user, teamId, voteCount }))
    .sort(
      (first, second) =>
        second.voteCount - first.voteCount ||
        Number(second.user.id === mvpUserId) - Number(first.user.id === mvpUserId),
    );
  return { winnerId: mvpUserId, decidedBy, tally };
}
