import type { InviteTarget } from '@cinque/core';
import { type Expression, expressionBuilder, type Insertable, type Selectable, type SqlBool } from 'kysely';

import type { Database } from '../../database/database';
import type { DatabaseTables } from '../../database/tables';
import type { InviteCodeStatus, InviteTables } from './inviteTables';

/** Returns false if `code` was issued before. */
export async function insertInviteCode(
  database: Database,
  code: string,
  target: InviteTarget,
): Promise<boolean> {
  const row = await database
    .insertInto('inviteCodes')
    .values({ code, ...target })
    .onConflict((conflict) => conflict.column('code').doNothing())
    .returning('code')
    .executeTakeFirst();
  return row !== undefined;
}

/** The shared lock makes a concurrent replacement wait, so that it also revokes this redemption. */
export function lockInviteCode(
  database: Database,
  code: string,
): Promise<Selectable<InviteTables['inviteCodes']> | undefined> {
  return database
    .selectFrom('inviteCodes')
    .selectAll()
    .where('code', '=', code)
    .forShare()
    .executeTakeFirst();
}

export async function deactivateInviteCode(
  database: Database,
  targetId: string,
  status: Exclude<InviteCodeStatus, 'active'>,
): Promise<void> {
  await database
    .updateTable('inviteCodes')
    .set({ status })
    .where('targetId', '=', targetId)
    .where('status', '=', 'active')
    .execute();
}

/** Makes the active code of `fromTargetId` open `toTargetId` instead. */
export async function moveInviteCode(
  database: Database,
  fromTargetId: string,
  toTargetId: string,
): Promise<void> {
  await database
    .updateTable('inviteCodes')
    .set({ targetId: toTargetId })
    .where('targetId', '=', fromTargetId)
    .where('status', '=', 'active')
    .execute();
}

export async function insertRedemption(
  database: Database,
  redemption: Insertable<InviteTables['inviteRedemptions']>,
): Promise<void> {
  await database
    .insertInto('inviteRedemptions')
    .values(redemption)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Also clears the `code` of an existing row, so that it outlasts a replacement of that code. */
export async function upsertRedemptionsWithoutCode(
  database: Database,
  redemptions: Omit<InviteTables['inviteRedemptions'], 'code'>[],
): Promise<void> {
  await database
    .insertInto('inviteRedemptions')
    .values(redemptions)
    .onConflict((conflict) => conflict.columns(['targetId', 'userId']).doUpdateSet({ code: null }))
    .execute();
}

export async function deleteCodeRedemptions(database: Database, targetId: string): Promise<void> {
  await database
    .deleteFrom('inviteRedemptions')
    .where('targetId', '=', targetId)
    .where('code', 'is not', null)
    .execute();
}

export async function deleteRedemption(
  database: Database,
  { targetId, userId }: { targetId: string; userId: string },
): Promise<void> {
  await database
    .deleteFrom('inviteRedemptions')
    .where('targetId', '=', targetId)
    .where('userId', '=', userId)
    .execute();
}

/** Returns the condition that `userId` has redeemed an invite code of `targetId`. */
export function hasRedeemedInvite(
  targetId: Expression<string>,
  userId: Expression<string> | string,
): Expression<SqlBool> {
  const builder = expressionBuilder<DatabaseTables>();
  return builder.exists(
    builder
      .selectFrom('inviteRedemptions')
      .select('inviteRedemptions.userId')
      .where('inviteRedemptions.targetId', '=', targetId)
      .where('inviteRedemptions.userId', '=', userId),
  );
}
