import type { Insertable } from 'kysely';

import type { Database } from '../../database/database';
import { type BindValue, precompileQuery } from '../../database/precompileQuery';
import type { AuthTables } from './authTables';

export async function insertSession(
  database: Database,
  session: Insertable<AuthTables['sessions']>,
): Promise<void> {
  await database.insertInto('sessions').values(session).execute();
}

const fetchSessionRows = precompileQuery((database, bindValue: BindValue<{ tokenHash: Buffer }>) =>
  database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'sessions.userId', 'users.displayName'])
    .where('tokenHash', '=', bindValue('tokenHash'))
    .where('users.suspendedAt', 'is', null)
    .where('users.email', 'is not', null),
);

/** Ignores the session of a suspended or deleted user, which a concurrent sign-in can leave behind. */
export async function findSession(
  database: Database,
  tokenHash: Buffer,
): Promise<{ id: string; userId: string; displayName: string } | undefined> {
  const [session] = await fetchSessionRows(database, { tokenHash });
  return session;
}

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export function deleteUserSessions(database: Database, userId: string): Promise<{ id: string }[]> {
  return database.deleteFrom('sessions').where('userId', '=', userId).returning('id').execute();
}
