import type { InviteTarget } from '@cinque/core';
import { type Expression, expressionBuilder, sql, type SqlBool } from 'kysely';

import type { Database } from '../../database/database';
import type { DatabaseTables } from '../../database/tables';
import type { TransactionContext } from '../../database/transaction';
import { hasNotBlocked } from '../blocks/blockQueries';
import { IS_VISIBLE_USER } from '../users/userQueries';

export type InviterAction = InviteTarget & { inviterId: string };

/** Returns the new invitees: those `userIds` who have a profile, no invitation yet and no block with the inviter. */
export async function insertInvitations(
  { database, clock }: TransactionContext,
  { targetType, targetId, inviterId }: InviterAction,
  userIds: string[],
): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    INSERT INTO invitations (target_type, target_id, user_id, inviter_id, created_at)
    SELECT ${targetType}, ${targetId}, users.id, ${inviterId}, ${clock.now()}
    FROM users
    WHERE users.id = ANY(${userIds}) AND ${isInvitableBy(inviterId)}
    ORDER BY users.id
    ON CONFLICT DO NOTHING
    RETURNING user_id
  `.execute(database);
  return rows.map((row) => row.userId);
}

/** A condition on `users`: another visible user, with no block in either direction. */
export function isInvitableBy(inviterId: string): Expression<SqlBool> {
  const userId = sql.ref('users.id');
  return sql<boolean>`
    users.id <> ${inviterId} AND ${IS_VISIBLE_USER}
    AND ${hasNotBlocked(userId, inviterId)} AND ${hasNotBlocked(inviterId, userId)}
  `;
}

/** Returns the condition that `userId` has an invitation to `targetId`, declined or not. */
export function hasInvitation(targetId: Expression<string>, userId: string): Expression<SqlBool> {
  const builder = expressionBuilder<DatabaseTables>();
  return builder.exists(
    builder
      .selectFrom('invitations')
      .select('invitations.userId')
      .where('invitations.targetId', '=', targetId)
      .where('invitations.userId', '=', userId),
  );
}

export async function deleteTeamInvitationsBefore(database: Database, cutoff: Date): Promise<void> {
  await database
    .deleteFrom('invitations')
    .where('targetType', '=', 'team')
    .where('createdAt', '<', cutoff)
    .execute();
}
