import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';

import { ApiError } from '../../apiError';
import type { Database } from '../../database/database';
import type { UserTables } from './userTables';

export type UserRow = Selectable<UserTables['users']>;

/** A query condition on `users` that excludes deleted and suspended accounts, and those without a profile. */
export const IS_VISIBLE_USER = sql<boolean>`(users.display_name <> '' AND users.suspended_at IS NULL)`;

export function getUserRow(database: Database, userId: string): Promise<UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => new ApiError(404, 'NOT_FOUND', `user ${userId} does not exist`));
}

/** A suspended or deleted account, or one without a profile, is reported as missing. */
export function getVisibleUserRow(database: Database, userId: string): Promise<UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where(IS_VISIBLE_USER)
    .executeTakeFirstOrThrow(
      () => new ApiError(404, 'PLAYER_NOT_FOUND', `user ${userId} does not exist or has no visible profile`),
    );
}

/** Inserts `user`, or returns the unchanged row that already has its email. */
export function insertUserIfAbsent(
  database: Database,
  user: Insertable<UserTables['users']>,
): Promise<UserRow> {
  return database
    .insertInto('users')
    .values(user)
    .onConflict((conflict) =>
      conflict.column('email').where('email', 'is not', null).doUpdateSet({ email: user.email }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateUserRow(
  database: Database,
  userId: string,
  changes: Updateable<UserTables['users']>,
): Promise<UserRow> {
  return database
    .updateTable('users')
    .set(changes)
    .where('id', '=', userId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function lockUser(database: Database, userId: string): Promise<UserRow> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

/**
 * Serializes a write with the deletion of its caller's account, and rejects it if the deletion came first.
 * This lock precedes every match, team and tournament lock.
 */
export async function lockActiveUser(database: Database, userId: string): Promise<void> {
  assertUserNotDeleted(await lockUser(database, userId));
}

/** A request that was authenticated before the deletion can still be in flight after it. */
export function assertUserNotDeleted(row: UserRow): asserts row is UserRow & { email: string } {
  if (row.email === null) {
    throw new ApiError(401, 'UNAUTHENTICATED', `user ${row.id} is deleted`);
  }
}
