import { type InvitationCandidate, MAX_INVITATION_CANDIDATES } from '@cinque/core';
import { type AliasedRawBuilder, sql } from 'kysely';

import type { Database } from '../../database/database';
import { toUserSummary, USER_SUMMARY_COLUMNS } from '../users/userSummary';
import { isInvitableBy } from './invitationQueries';

const RECENT_MATCH_COUNT = 100;

type ContactRow = Pick<InvitationCandidate, 'sharedTeams' | 'sharedMatchCount'> & { userId: string };

/** A contact is an active teammate of `userId`, or the host or a player of one of their latest matches. */
function selectContacts(userId: string): AliasedRawBuilder<ContactRow, 'contacts'> {
  return sql<ContactRow>`(
    WITH recent_matches AS (
      SELECT id, host_id FROM matches
      WHERE status <> 'cancelled' AND id IN (
        SELECT match_id FROM match_participants WHERE user_id = ${userId}
        UNION SELECT id FROM matches WHERE host_id = ${userId}
      )
      ORDER BY starts_at DESC LIMIT ${RECENT_MATCH_COUNT}
    ),
    co_players AS (
      SELECT user_id, count(*) AS match_count FROM (
        SELECT match_id, user_id FROM match_participants WHERE match_id IN (SELECT id FROM recent_matches)
        UNION SELECT id, host_id FROM recent_matches
      ) AS match_members
      GROUP BY user_id
    ),
    teammates AS (
      SELECT other.user_id, json_agg(json_build_object('id', teams.id, 'name', teams.name) ORDER BY teams.name) AS teams
      FROM team_members AS own
      JOIN teams ON teams.id = own.team_id
      JOIN team_members AS other ON other.team_id = own.team_id AND other.status = 'active'
      WHERE own.user_id = ${userId} AND own.status = 'active'
      GROUP BY other.user_id
    )
    SELECT user_id, coalesce(teams, '[]') AS shared_teams, coalesce(match_count, 0) AS shared_match_count
    FROM co_players FULL JOIN teammates USING (user_id)
  )`.as('contacts');
}

/** Returns those `userIds` who are contacts of `userId`. */
export async function filterContactIds(
  database: Database,
  userId: string,
  userIds: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom(selectContacts(userId))
    .select('userId')
    .where('userId', 'in', userIds)
    .execute();
  return rows.map((row) => row.userId);
}

/** Lists the contacts whom `userId` may invite, most frequent co-players first. */
export async function listInvitableContacts(
  database: Database,
  userId: string,
): Promise<Omit<InvitationCandidate, 'status'>[]> {
  const rows = await database
    .selectFrom(selectContacts(userId))
    .innerJoin('users', 'users.id', 'contacts.userId')
    .select([...USER_SUMMARY_COLUMNS, 'sharedTeams', 'sharedMatchCount'])
    .where(isInvitableBy(userId))
    .orderBy('sharedMatchCount', 'desc')
    .orderBy('displayName')
    .limit(MAX_INVITATION_CANDIDATES)
    .execute();
  return rows.map((row) => ({
    user: toUserSummary(row),
    sharedTeams: row.sharedTeams,
    sharedMatchCount: row.sharedMatchCount,
  }));
}
