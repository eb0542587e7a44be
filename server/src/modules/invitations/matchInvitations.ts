import type { MatchDetail } from '@cinque/core';

import type { Database } from '../../database/database';
import type { TransactionContext } from '../../database/transaction';
import { notifyUsers } from '../notifications/notifyUsers';
import { insertInvitations } from './invitationQueries';

/** Invites and notifies those `userIds` who neither play nor are invited yet. The caller checks access. */
export async function inviteToMatch(
  transaction: TransactionContext,
  { match, inviterId, userIds }: { match: MatchDetail; inviterId: string; userIds: string[] },
): Promise<void> {
  const participantIds = new Set(match.participants.map((participant) => participant.user?.id));
  const inviteeIds = await insertInvitations(
    transaction,
    { targetType: 'match', targetId: match.id, inviterId },
    userIds.filter((userId) => !participantIds.has(userId)),
  );
  await notifyUsers(transaction, { type: 'match_invited', match, userIds: inviteeIds, actorId: inviterId });
}

/** Lists everyone who was invited to `targetId`, whatever their answer. */
export async function listInviteeIds(database: Database, targetId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('invitations')
    .select('userId')
    .where('targetId', '=', targetId)
    .execute();
  return rows.map((row) => row.userId);
}

/** Records the answer Out. Returns false if the user has no invitation or has already declined it. */
export async function declineInvitation(
  database: Database,
  { matchId, userId }: { matchId: string; userId: string },
): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('invitations')
    .set({ isDeclined: true })
    .where('targetId', '=', matchId)
    .where('userId', '=', userId)
    .where('isDeclined', '=', false)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Withdraws the invitation of `userId`, and with it their view access. */
export async function deleteInvitation(
  database: Database,
  { targetId, userId }: { targetId: string; userId: string },
): Promise<void> {
  await database
    .deleteFrom('invitations')
    .where('targetId', '=', targetId)
    .where('userId', '=', userId)
    .execute();
}
