import type { Insertable } from 'kysely';

import type { Database } from '../../database/database';
import type { AuthTables } from './authTables';

export async function insertSession(
  database: Database,
  session: Insertable<AuthTables['sessions']>,
): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

export function findSession(
  database: Database,
  tokenHash: Buffer,
): Promise<{ id: string; userId: string; displayName: string } | undefined> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'sessions.userId', 'users.displayName'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}
