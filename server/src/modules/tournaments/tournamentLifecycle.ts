import { PRE_DRAW_STATUSES, type TournamentDetail } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { assertDeadlineInFuture } from './settingsChecks';
import { assertTournamentStatus, lockTournamentAsOrganizer, type TournamentAction } from './tournamentAccess';
import { publishTournamentUpdate } from './tournamentDetail';
import { updateTournament } from './tournamentQueries';

export function openRegistration(
  context: ServiceContext,
  action: TournamentAction,
): Promise<TournamentDetail> {
  return runInTransaction(context, async (transaction) => {
    const tournament = await lockTournamentAsOrganizer(transaction.database, action);
    assertTournamentStatus(tournament, PRE_DRAW_STATUSES);
    assertDeadlineInFuture(tournament.registrationDeadline, transaction.clock.now());
    await updateTournament(transaction.database, tournament.id, { status: 'registration' });
    return publishTournamentUpdate(transaction, tournament.id);
  });
}
