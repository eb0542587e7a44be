import { sql } from 'kysely';

import type { TransactionContext } from '../../database/transaction';

/** The records that the deletion of an account may change. */
export interface LockedRecords {
  matchIds: string[];
  teamIds: string[];
  tournamentIds: string[];
}

/**
 * Locks matches, then teams, then tournaments, each in id order. Taking all locks before the first write
 * keeps that order across records, and serializes the deletions of two users who share one.
 */
export async function lockAffectedRecords(
  { database }: TransactionContext,
  userId: string,
): Promise<LockedRecords> {
  const fileOwnerIds = sql`SELECT owner_id FROM media_files WHERE uploader_id = ${userId}`;
  const memberTeamIds = sql`SELECT team_id FROM team_members WHERE user_id = ${userId}`;

  const matches = await sql<{ id: string }>`
    SELECT id FROM matches
    WHERE status = 'open' AND id IN (
      SELECT id FROM matches WHERE host_id = ${userId}
      UNION SELECT match_id FROM match_participants WHERE user_id = ${userId}
      UNION SELECT match_id FROM match_waitlist_entries WHERE user_id = ${userId}
      UNION SELECT target_id FROM invitations WHERE user_id = ${userId}
    )
    ORDER BY id FOR NO KEY UPDATE
  `.execute(database);
  const teams = await sql<{ id: string }>`
    SELECT id FROM teams
    WHERE deleted_at IS NULL AND id IN (${memberTeamIds} UNION ${fileOwnerIds})
    ORDER BY id FOR NO KEY UPDATE
  `.execute(database);
  const tournaments = await sql<{ id: string }>`
    SELECT id FROM tournaments
    WHERE id IN (
      SELECT tournament_id FROM tournament_organizers WHERE user_id = ${userId}
      UNION SELECT tournament_id FROM registrations WHERE team_id IN (${memberTeamIds})
      UNION ${fileOwnerIds}
    )
    ORDER BY id FOR NO KEY UPDATE
  `.execute(database);

  return {
    matchIds: matches.rows.map(({ id }) => id),
    teamIds: teams.rows.map(({ id }) => id),
    tournamentIds: tournaments.rows.map(({ id }) => id),
  };
}
