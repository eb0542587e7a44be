import { getCostShare, getPayerCount, type MatchDetail, type MatchPayments } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { assertIsHost, assertMatchNotCancelled, type MatchAction } from './matchAccess';
import { publishMatchUpdate } from './matchDetail';
import { updateMatchRow } from './matchQueries';
import { getMatch } from './matchService';
import { getParticipant, writeMatchAsHost } from './matchWrite';
import { loadPayments, updateParticipants } from './participantQueries';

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
  return loadPayments(context.database, action.matchId);
}

/** Records that the participant has paid their current share, or nothing. */
export function setPayment(
  context: ServiceContext,
  input: MatchAction & { participantId: string; hasPaid: boolean },
): Promise<MatchPayments> {
  return writeMatchAsHost(context, input, async ({ database }, match) => {
    const participant = getParticipant(match, input.participantId);
    const payerCount = getPayerCount(match, context.clock.now());
    const shareCents = getCostShare(
      match.costCents ?? 0,
      payerCount,
      match.participants.indexOf(participant),
    );
    await updateParticipants(database, [participant.id], { paidCents: input.hasPaid ? shareCents : 0 });
    return loadPayments(database, match.id);
  });
}
