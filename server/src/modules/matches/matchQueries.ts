import type { Insertable, Selectable } from 'kysely';

import type { Database } from '../../database/database';
import type { MatchTables } from './matchTables';

export type MatchRow = Selectable<MatchTables['matches']>;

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
    .executeTakeFirstOrThrow();
}

export async function incrementMatchVersion(database: Database, matchId: string): Promise<void> {
  await database
    .updateTable('matches')
    .set((builder) => ({ version: builder('version', '+', 1) }))
    .where('id', '=', matchId)
    .execute();
}
