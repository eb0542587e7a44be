import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE idempotency_keys (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      idempotency_key uuid NOT NULL,
      record_id uuid NOT NULL,
      created_at timestamptz NOT NULL,
      PRIMARY KEY (user_id, idempotency_key)
    );
    CREATE INDEX ON idempotency_keys (created_at);
  `.execute(database);
}
