import type { MatchDetail, MatchPayments } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { assertIsHost, assertMatchNotCancelled, type MatchAction } from './matchAccess';
import { publishMatchUpdate } from './matchDetail';
import { updateMatchRow } from './matchQueries';
import { getMatch } from './matchService';
import { getParticipant, writeMatchAsHost } from './matchWrite';
import { listPaidParticipantIds, updateParticipants } from './participantQueries';

/** Also works on a finished match, because a pitch is often paid for afterwards. */
export function setMatchCost(
  context: ServiceContext,
  input: MatchAction & { costCents: number | null },
): Promise<MatchDetail> {
  return writeMatchAsHost(context, input, async (transaction, match) => {
    assertMatchNotCancelled(match);
    await updateMatchRow(transaction.database, match.id, { costCents: input.costCents });
    return publishMatchUpdate(transaction, match.id);
  });
}

export async function getPayments(context: ServiceContext, action: MatchAction): Promise<MatchPayments> {
  assertIsHost(await getMatch(context, action), action.userId);
  return { paidParticipantIds: await listPaidParticipantIds(context.database, action.matchId) };
}

export function setPayment(
  context: ServiceContext,
  input: MatchAction & { participantId: string; hasPaid: boolean },
): Promise<MatchPayments> {
  return writeMatchAsHost(context, input, async ({ database }, match) => {
    await updateParticipants(database, [getParticipant(match, input.participantId).id], {
      hasPaid: input.hasPaid,
    });
    return { paidParticipantIds: await listPaidParticipantIds(database, match.id) };
  });
}
