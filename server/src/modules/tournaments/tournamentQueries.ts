import type { Insertable, Selectable, Updateable } from 'kysely';

import type { Database } from '../../database/database';
import { IS_EXISTING_TEAM } from './registrationQueries';
import type { TournamentTables } from './tournamentTables';

export type TournamentRow = Selectable<TournamentTables['tournaments']>;

export async function insertTournament(
  database: Database,
  tournament: Insertable<TournamentTables['tournaments']>,
): Promise<void> {
  await database.insertInto('tournaments').values(tournament).execute();
}

/** Locks the row until the transaction ends, which serializes all writes to the tournament. Lock a team first. */
export function lockTournament(database: Database, tournamentId: string): Promise<TournamentRow> {
  return database
    .selectFrom('tournaments')
    .selectAll()
    .where('id', '=', tournamentId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
}

export async function updateTournamentRow(
  database: Database,
  tournamentId: string,
  changes: Updateable<TournamentTables['tournaments']>,
): Promise<void> {
  await database.updateTable('tournaments').set(changes).where('id', '=', tournamentId).execute();
}

export async function incrementTournamentVersion(database: Database, tournamentId: string): Promise<void> {
  await database
    .updateTable('tournaments')
    .set((builder) => ({ version: builder('version', '+', 1) }))
    .where('id', '=', tournamentId)
    .execute();
}

export async function insertOrganizer(
  database: Database,
  { tournamentId, userId }: { tournamentId: string; userId: string },
): Promise<void> {
  await database.insertInto('tournamentOrganizers').values({ tournamentId, userId }).execute();
}

export async function listOrganizerIds(database: Database, tournamentId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('tournamentOrganizers')
    .select('userId')
    .where('tournamentId', '=', tournamentId)
    .execute();
  return rows.map((row) => row.userId);
}

/** Returns the organizers and the players of approved squads. */
export async function listTournamentMemberIds(database: Database, tournamentId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('tournamentOrganizers')
    .select('userId')
    .where('tournamentId', '=', tournamentId)
    .union(
      database
        .selectFrom('squadMembers')
        .innerJoin('registrations', 'registrations.id', 'squadMembers.registrationId')
        .select('userId')
        .where('registrations.tournamentId', '=', tournamentId)
        .where('registrations.status', '=', 'approved'),
    )
    .execute();
  return rows.map((row) => row.userId);
}

/** Returns everyone who follows the tournament: organizers, entered squads and captains, and holders of its code. */
export async function listTournamentFollowerIds(database: Database, tournamentId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('tournamentOrganizers')
    .select('userId')
    .where('tournamentId', '=', tournamentId)
    .union([
      database.selectFrom('squadMembers').select('userId').where('tournamentId', '=', tournamentId),
      database.selectFrom('inviteRedemptions').select('userId').where('targetId', '=', tournamentId),
      database
        .selectFrom('registrations')
        .innerJoin('teams', (join) => join.on(IS_EXISTING_TEAM))
        .select('teams.captainId as userId')
        .where('tournamentId', '=', tournamentId)
        .where('status', '!=', 'refused'),
    ])
    .execute();
  return rows.map((row) => row.userId);
}
