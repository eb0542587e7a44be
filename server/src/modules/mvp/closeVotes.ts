import { selectMvp } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import type { RecurringJob } from '../../jobs/jobTypes';
import { processRecords } from '../../jobs/processRecords';
import { notifyUsers } from '../notifications/notifyUsers';
import { publishTournamentUpdate } from '../tournaments/tournamentDetail';
import {
  listTournamentMemberIds,
  lockTournament,
  updateTournamentRow,
} from '../tournaments/tournamentQueries';
import { findPoll, listBallots } from './mvpQueries';

export const mvpVoteClosingJob: RecurringJob = {
  name: 'close-mvp-votes',
  cron: '* * * * *',
  run: closeDueVotes,
};

/** Decides every poll whose deadline has passed, however long ago. */
export async function closeDueVotes(context: ServiceContext): Promise<void> {
  const duePolls = await context.database
    .selectFrom('mvpPolls')
    .select('tournamentId')
    .where('isClosed', '=', false)
    .where('closesAt', '<=', context.clock.now())
    .execute();
  await processRecords(context.logger, duePolls, ({ tournamentId }) => closePoll(context, tournamentId));
}

/** Stores and announces the MVP of a poll that is due. Does nothing if another process has done so. */
export function closePoll(context: ServiceContext, tournamentId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    await lockTournament(database, tournamentId);
    if ((await findPoll(database, tournamentId))?.isClosed) {
      return;
    }

    const ballots = await listBallots(database, tournamentId);
    const selection = selectMvp(
      ballots.map(({ user, voteCount, accountCreatedAt }) => ({
        ...user,
        voteCount,
        createdAt: accountCreatedAt,
      })),
    );
    await database
      .updateTable('mvpPolls')
      .set({ isClosed: true, decidedBy: selection?.decidedBy ?? null })
      .where('tournamentId', '=', tournamentId)
      .execute();
    const mvpUserId = selection?.winner.id ?? null;
    await updateTournamentRow(database, tournamentId, { mvpUserId });
    const tournament = await publishTournamentUpdate(transaction, tournamentId);

    if (mvpUserId !== null) {
      const memberIds = await listTournamentMemberIds(database, tournamentId);
      const otherIds = memberIds.filter((memberId) => memberId !== mvpUserId);
      await notifyUsers(transaction, { type: 'mvp_won', userIds: [mvpUserId], tournament });
      await notifyUsers(transaction, { type: 'mvp_decided', userIds: otherIds, tournament });
    }
  });
}
