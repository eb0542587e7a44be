import { TOPIC_NAMES } from '@cinque/core';

import type { TransactionContext } from '../../database/transaction';

/** Repeats the access check in every room keyed by `tournamentId`. Call it when someone may have lost access. */
export function resetTournamentRooms(transaction: TransactionContext, tournamentId: string): void {
  transaction.runAfterCommit(() => {
    for (const topic of TOPIC_NAMES) {
      transaction.realtime.resetRoom({ topic, id: tournamentId });
    }
  });
}
