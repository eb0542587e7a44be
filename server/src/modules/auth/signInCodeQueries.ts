import type { Database } from '../../database/database';
import type { AuthTables } from './authTables';

type SignInCodeRow = AuthTables['signInCodes'];

export async function upsertSignInCode(database: Database, row: SignInCodeRow): Promise<void> {
  await database
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('email').doUpdateSet(row))
    .execute();
}

/** Counts one attempt atomically, so concurrent guesses cannot exceed the limit. */
export function incrementAttemptCount(database: Database, email: string): Promise<SignInCodeRow | undefined> {
  return database
    .updateTable('signInCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .returningAll()
    .executeTakeFirst();
}

/** Returns false if a concurrent request has already deleted or replaced the code. */
export async function deleteSignInCode(database: Database, row: SignInCodeRow): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('email', '=', row.email)
    .where('codeHash', '=', row.codeHash)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function deleteExpiredSignInCodes(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
}
