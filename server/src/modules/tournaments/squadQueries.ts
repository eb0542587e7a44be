import type { Selectable } from 'kysely';

import type { Database } from '../../database/database';
import type { DatabaseTables } from '../../database/tables';

export interface TeamWithRoster extends Selectable<DatabaseTables['teams']> {
  /** The active members. */
  rosterIds: string[];
}

export interface SquadKey {
  tournamentId: string;
  registrationId: string;
}

/** The shared lock makes a roster change wait until the squad that copies the roster is committed. */
export async function lockTeamRoster(
  database: Database,
  teamId: string,
): Promise<TeamWithRoster | undefined> {
  const team = await database
    .selectFrom('teams')
    .selectAll()
    .where('id', '=', teamId)
    .forShare()
    .executeTakeFirst();
  const members = await database
    .selectFrom('teamMembers')
    .select('userId')
    .where('teamId', '=', teamId)
    .where('status', '=', 'active')
    .execute();
  return team && { ...team, rosterIds: members.map((member) => member.userId) };
}

export async function listSquadPlayerIds(database: Database, registrationId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('squadMembers')
    .select('userId')
    .where('registrationId', '=', registrationId)
    .execute();
  return rows.map((row) => row.userId);
}

/** Makes `playerIds` the squad. A player who stays keeps their consent; one in another squad is skipped. */
export async function replaceSquad(
  database: Database,
  squadKey: SquadKey,
  playerIds: string[],
): Promise<void> {
  const { tournamentId, registrationId } = squadKey;
  await database
    .deleteFrom('squadMembers')
    .where('registrationId', '=', registrationId)
    .$if(playerIds.length > 0, (query) => query.where('userId', 'not in', playerIds))
    .execute();
  if (playerIds.length > 0) {
    await database
      .insertInto('squadMembers')
      .values(playerIds.map((userId) => ({ tournamentId, registrationId, userId })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

export async function updateDocumentConsent(
  database: Database,
  { tournamentId, userId }: { tournamentId: string; userId: string },
  hasSharedDocuments: boolean,
): Promise<void> {
  await database
    .updateTable('squadMembers')
    .set({ hasSharedDocuments })
    .where('tournamentId', '=', tournamentId)
    .where('userId', '=', userId)
    .execute();
}
