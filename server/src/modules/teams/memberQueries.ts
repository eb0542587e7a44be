import { getDefaultRole, type Sport, SPORT_DEFINITIONS, TEAM_ROLES } from '@cinque/core';
import { sql } from 'kysely';

import type { Database } from '../../database/database';
import type { TeamTables } from './teamTables';

type MemberRow = TeamTables['teamMembers'];
export type NamedMember = MemberRow & { displayName: string };

/** Returns the members that have `status`, from the one who has had it longest. */
export function listTeamMembers(
  database: Database,
  teamId: string,
  status: MemberRow['status'] = 'active',
): Promise<NamedMember[]> {
  return database
    .selectFrom('teamMembers')
    .innerJoin('users', 'users.id', 'teamMembers.userId')
    .selectAll('teamMembers')
    .select('users.displayName')
    .where('teamId', '=', teamId)
    .where('teamMembers.status', '=', status)
    .orderBy('statusChangedAt')
    .orderBy('userId')
    .execute();
}

export async function upsertMember(database: Database, member: MemberRow): Promise<void> {
  await database
    .insertInto('teamMembers')
    .values(member)
    .onConflict((conflict) => conflict.columns(['teamId', 'userId']).doUpdateSet(member))
    .execute();
}

export async function updateMemberRow(
  database: Database,
  { teamId, userId }: Pick<MemberRow, 'teamId' | 'userId'>,
  changes: Partial<MemberRow>,
): Promise<void> {
  await database
    .updateTable('teamMembers')
    .set(changes)
    .where('teamId', '=', teamId)
    .where('userId', '=', userId)
    .execute();
}

/** Gives the default role of `sport` to each member whose role it lacks. */
export async function replaceUnsupportedRoles(
  database: Database,
  teamId: string,
  sport: Sport,
): Promise<void> {
  await database
    .updateTable('teamMembers')
    .set({ role: getDefaultRole(sport) })
    .where('teamId', '=', teamId)
    .where('role', 'not in', SPORT_DEFINITIONS[sport].roles)
    .execute();
}

export async function findMemberStatus(
  database: Database,
  { teamId, userId }: Pick<MemberRow, 'teamId' | 'userId'>,
): Promise<MemberRow['status'] | undefined> {
  const row = await database
    .selectFrom('teamMembers')
    .select('status')
    .where('teamId', '=', teamId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.status;
}

/** Sorts the enclosing query's rows of `team_members` in line-up order. */
export const ROLE_ORDER = sql`array_position(${TEAM_ROLES}::text[], team_members.role)`;
