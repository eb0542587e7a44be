import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE sessions (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      token_hash bytea NOT NULL UNIQUE,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);

    CREATE TABLE email_codes (
      email text NOT NULL,
      purpose text NOT NULL CHECK (purpose IN ('sign_in', 'account_deletion')),
      code_hash bytea NOT NULL,
      attempt_count integer NOT NULL,
      expires_at timestamptz NOT NULL,
      PRIMARY KEY (email, purpose)
    );
  `.execute(database);
}
