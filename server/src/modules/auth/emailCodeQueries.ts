import type { Database } from '../../database/database';
import type { AuthTables, EmailCodeKey } from './authTables';

export type EmailCodeRow = AuthTables['emailCodes'];

export async function upsertEmailCode(database: Database, row: EmailCodeRow): Promise<void> {
  await database
    .insertInto('emailCodes')
    .values(row)
    .onConflict((conflict) => conflict.columns(['email', 'purpose']).doUpdateSet(row))
    .execute();
}

/** Counts one attempt atomically, so concurrent guesses cannot exceed the limit. */
export function incrementAttemptCount(
  database: Database,
  { email, purpose }: EmailCodeKey,
): Promise<EmailCodeRow | undefined> {
  return database
    .updateTable('emailCodes')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('email', '=', email)
    .where('purpose', '=', purpose)
    .returningAll()
    .executeTakeFirst();
}

/** Returns false if a concurrent request has already deleted or replaced the code. */
export async function deleteEmailCode(database: Database, row: EmailCodeRow): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('emailCodes')
    .where('email', '=', row.email)
    .where('codeHash', '=', row.codeHash)
    .executeTakeFirst();
  return numDeletedRows > 0;
}

export async function deleteExpiredEmailCodes(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('emailCodes').where('expiresAt', '<=', now).execute();
}
