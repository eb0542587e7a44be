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
