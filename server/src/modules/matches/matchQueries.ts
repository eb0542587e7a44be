import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';

import { ApiError } from '../../apiError';
import type { Database } from '../../database/database';
import type { MatchTables } from './matchTables';

export type MatchRow = Selectable<MatchTables['matches']>;

/** The SQL counterpart of `getMatchEnd`. */
export const MATCH_END = sql<Date>`matches.starts_at + make_interval(mins => matches.duration_minutes)`;

export async function insertMatch(
  database: Database,
  match: Insertable<MatchTables['matches']>,
): Promise<void> {
  await database.insertInto('matches').values(match).execute();
}

/** Locks the row until the transaction ends, which serializes all writes to the match. */
export function lockMatch(database: Database, matchId: string): Promise<MatchRow> {
  return database
    .selectFrom('matches')
    .selectAll()
    .where('id', '=', matchId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createMatchNotFoundError(matchId));
}

/** The same error covers a missing match and a private one, so an id reveals nothing. */
export function createMatchNotFoundError(matchId: string): ApiError {
  return new ApiError(
    404,
    'MATCH_NOT_FOUND',
    `match ${matchId} does not exist or is not visible to the caller`,
  );
}

export async function updateMatchRow(
  database: Database,
  matchId: string,
  changes: Updateable<MatchTables['matches']>,
): Promise<void> {
  await database.updateTable('matches').set(changes).where('id', '=', matchId).execute();
}

export async function incrementMatchVersion(database: Database, matchId: string): Promise<void> {
  await database
    .updateTable('matches')
    .set((builder) => ({ version: builder('version', '+', 1) }))
    .where('id', '=', matchId)
    .execute();
}
