import { type CloseTournamentRequest, findChampionId, type TournamentDetail } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { postSystemMessage } from '../chat/postSystemMessage';
import { voidUnplayedFixtures } from '../competition/competitionWrites';
import { loadSchedule } from '../competition/scheduleService';
import { loadStandings } from '../competition/standingService';
import { closeInviteCode } from '../invites/inviteService';
import {
  assertTournamentStatus,
  lockTournamentAsOrganizer,
  type TournamentAction,
} from '../tournaments/tournamentAccess';
import { getTournamentDetail, publishTournamentUpdate } from '../tournaments/tournamentDetail';
import { updateTournamentRow } from '../tournaments/tournamentQueries';
import { openMvpPoll } from './mvpService';

/** Makes the results final, publishes the standings, names the champion and opens the MVP vote. */
export function closeTournament(
  context: ServiceContext,
  input: TournamentAction & CloseTournamentRequest,
): Promise<TournamentDetail> {
  const { tournamentId, shouldVoidUnplayed } = input;

  return runInTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const row = await lockTournamentAsOrganizer(database, input);
    // A retried request finds the tournament finished and succeeds without restarting the vote.
    if (row.status === 'finished') {
      return getTournamentDetail(transaction, tournamentId);
    }
    assertTournamentStatus(row, ['running']);

    const { fixtures } = await loadSchedule(transaction, tournamentId);
    const unplayedCount = fixtures.filter(({ status }) => status === 'pending').length;
    if (unplayedCount > 0) {
      if (!shouldVoidUnplayed) {
        const message = `tournament ${tournamentId} has ${unplayedCount} pending fixtures; set shouldVoidUnplayed`;
        throw new ApiError(409, 'UNPLAYED_FIXTURES', message, { unplayedCount });
      }
      await voidUnplayedFixtures(transaction, row);
    }

    const { groups } = await loadStandings(transaction, tournamentId);
    const finishedAt = clock.now();
    await updateTournamentRow(database, tournamentId, {
      status: 'finished',
      finishedAt,
      areStandingsPublished: true,
      championId: findChampionId(fixtures, groups),
    });
    await closeInviteCode(transaction, tournamentId);
    await postSystemMessage(transaction, { threadId: tournamentId, event: { type: 'tournamentFinished' } });

    const tournament = await publishTournamentUpdate(transaction, tournamentId);
    await openMvpPoll(transaction, tournament, finishedAt);
    return tournament;
  });
}
