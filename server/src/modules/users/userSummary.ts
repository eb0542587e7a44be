import { computeReputation, type UserSummary } from '@cinque/core';
import { type Expression, expressionBuilder, type RawBuilder } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import type { DatabaseTables } from '../../database/tables';

/** The columns of `users` that `toUserSummary` reads. */
export const USER_SUMMARY_COLUMNS = [
  'users.id',
  'users.displayName',
  'users.photoKey',
  'users.level',
  'users.starSum',
  'users.ratingCount',
] as const;

export type UserSummaryRow = Omit<UserSummary, 'reputation'> & { starSum: number };

/** Returns a subquery that embeds the user of `userId`, a foreign key, in the enclosing row. */
export function selectUserSummary(userId: Expression<string | null>): RawBuilder<UserSummaryRow | null> {
  return jsonObjectFrom(
    expressionBuilder<DatabaseTables>()
      .selectFrom('users')
      .select(USER_SUMMARY_COLUMNS)
      .where('users.id', '=', userId),
  );
}

export function toUserSummary(row: UserSummaryRow): UserSummary {
  return {
    id: row.id,
    displayName: row.displayName,
    photoKey: row.photoKey,
    level: row.level,
    reputation: computeReputation(row.starSum, row.ratingCount),
    ratingCount: row.ratingCount,
  };
}
