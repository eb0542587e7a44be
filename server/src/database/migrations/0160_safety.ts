import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE user_blocks (
      blocker_id uuid NOT NULL REFERENCES users,
      blocked_id uuid NOT NULL REFERENCES users,
      created_at timestamptz NOT NULL,
      PRIMARY KEY (blocker_id, blocked_id),
      CHECK (blocker_id <> blocked_id)
    );
    CREATE INDEX ON user_blocks (blocked_id);
  `.execute(database);
}
