import type { Insertable } from 'kysely';

import type { Database } from '../../database/database';
import type { MatchTables } from './matchTables';

/** Returns the user ids of the participants in join order. Guests have none. */
export async function listParticipantIds(database: Database, matchId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('matchParticipants')
    .select('userId')
    .where('matchId', '=', matchId)
    .orderBy('joinSequence')
    .execute();
  return rows.flatMap((row) => row.userId ?? []);
}

export async function insertParticipant(
  database: Database,
  participant: Insertable<MatchTables['matchParticipants']>,
): Promise<void> {
  await database.insertInto('matchParticipants').values(participant).execute();
}
