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

    CREATE TABLE content_reports (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      reporter_id uuid NOT NULL REFERENCES users,
      target_type text NOT NULL CHECK (target_type IN ('message', 'photo', 'comment', 'user')),
      target_id uuid NOT NULL,
      author_id uuid NOT NULL REFERENCES users,
      content_text text NOT NULL,
      media_key uuid,
      reason text NOT NULL,
      note text NOT NULL,
      created_at timestamptz NOT NULL,
      resolved_at timestamptz
    );
    CREATE UNIQUE INDEX ON content_reports (target_id, reporter_id) WHERE resolved_at IS NULL;
    CREATE INDEX ON content_reports (reporter_id);
    CREATE INDEX ON content_reports (author_id);
  `.execute(database);
}
