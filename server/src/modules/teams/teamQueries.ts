import type { Insertable, Updateable } from 'kysely';

import type { Database } from '../../database/database';
import type { TeamTables } from './teamTables';

export async function insertTeam(database: Database, team: Insertable<TeamTables['teams']>): Promise<void> {
  await database.insertInto('teams').values(team).execute();
}

export async function updateTeamRow(
  database: Database,
  teamId: string,
  changes: Updateable<TeamTables['teams']>,
): Promise<void> {
  await database.updateTable('teams').set(changes).where('id', '=', teamId).execute();
}

export async function incrementTeamVersion(database: Database, teamId: string): Promise<void> {
  await database
    .updateTable('teams')
    .set((builder) => ({ version: builder('version', '+', 1) }))
    .where('id', '=', teamId)
    .execute();
}
