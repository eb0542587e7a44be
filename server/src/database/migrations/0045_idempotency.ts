import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE idempotency_keys (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      idempotency_key uuid NOT NULL,
      record_id uuid NOT NULL,
      PRIMARY KEY (user_id, idempotency_key)
    );
  `.execute(database);
}
