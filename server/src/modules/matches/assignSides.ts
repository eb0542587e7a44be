import { balanceSides, type MatchDetail, type SideAssignment } from '@cinque/core';

import type { ServiceContext } from '../../context';
import type { TransactionContext } from '../../database/transaction';
import { assertMatchNotClosed, type MatchAction } from './matchAccess';
import { publishMatchUpdate } from './matchDetail';
import { getParticipant, writeMatchAsHost } from './matchWrite';
import { updateParticipants } from './participantQueries';

/** Moves one participant, or several at once, as in a swap. */
export function assignSides(
  context: ServiceContext,
  input: MatchAction & { assignments: SideAssignment[] },
): Promise<MatchDetail> {
  return writeMatchAsHost(context, input, (transaction, match) =>
    saveAssignments(transaction, match, input.assignments),
  );
}

export function assignBalancedSides(context: ServiceContext, action: MatchAction): Promise<MatchDetail> {
  return writeMatchAsHost(context, action, (transaction, match) =>
    saveAssignments(transaction, match, balanceSides(match.participants, match.level)),
  );
}

async function saveAssignments(
  transaction: TransactionContext,
  match: MatchDetail,
  assignments: SideAssignment[],
): Promise<MatchDetail> {
  assertMatchNotClosed(match);
  for (const side of new Set(assignments.map((assignment) => assignment.side))) {
    const participantIds = assignments
      .filter((assignment) => assignment.side === side)
      .map(({ participantId }) => getParticipant(match, participantId).id);
    await updateParticipants(transaction.database, participantIds, { side });
  }
  return publishMatchUpdate(transaction, match.id);
}
