import type { UserSummary } from '@cinque/core';
import { type Expression, type RawBuilder, sql } from 'kysely';

import type { Database } from '../../database/database';
import { executeSubquery } from '../../database/subqueries';
import { toUserSummary, USER_SUMMARY_COLUMNS } from '../users/userSummary';
import type { BlockTables } from './blockTables';

/** A user id, or a column that holds one, as in `sql.ref('photos.uploaderId')`. */
type UserIdOperand = string | Expression<unknown>;

/** A query condition: true unless `blockerId` has blocked `blockedId`. */
export function hasNotBlocked(blockerId: UserIdOperand, blockedId: UserIdOperand): RawBuilder<boolean> {
  return sql<boolean>`NOT EXISTS (
    SELECT FROM user_blocks WHERE blocker_id = ${blockerId} AND blocked_id = ${blockedId}
  )`;
}

export async function hasBlocked(database: Database, blockerId: string, blockedId: string): Promise<boolean> {
  return !(await executeSubquery(database, hasNotBlocked(blockerId, blockedId)));
}

/** Lists the users whom `blockerId` has blocked, latest first. */
export async function listBlockedUsers(database: Database, blockerId: string): Promise<UserSummary[]> {
  const rows = await database
    .selectFrom('userBlocks')
    .innerJoin('users', 'users.id', 'userBlocks.blockedId')
    .select(USER_SUMMARY_COLUMNS)
    .where('blockerId', '=', blockerId)
    .orderBy('userBlocks.createdAt', 'desc')
    .execute();
  return rows.map(toUserSummary);
}

export async function insertBlock(database: Database, block: BlockTables['userBlocks']): Promise<void> {
  await database
    .insertInto('userBlocks')
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(database: Database, blockerId: string, blockedId: string): Promise<void> {
  await database
    .deleteFrom('userBlocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}
