import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE social_identities (
      provider text NOT NULL CHECK (provider IN ('apple', 'google')),
      subject text NOT NULL,
      user_id uuid NOT NULL REFERENCES users,
      encrypted_refresh_token bytea CHECK (provider = 'apple' OR encrypted_refresh_token IS NULL),
      created_at timestamptz NOT NULL,
      PRIMARY KEY (provider, subject)
    );
    CREATE INDEX ON social_identities (user_id);
  `.execute(database);
}
