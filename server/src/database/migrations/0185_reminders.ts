import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE match_reminders (
      match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
      type text NOT NULL CHECK (type IN ('match_kick_off_reminder', 'match_score_reminder')),
      due_at timestamptz NOT NULL,
      PRIMARY KEY (match_id, type, due_at)
    );
    CREATE INDEX ON matches (starts_at) WHERE status = 'open';

    CREATE TABLE fixture_reminders (
      registration_id uuid NOT NULL REFERENCES registrations ON DELETE CASCADE,
      starts_at timestamptz NOT NULL,
      PRIMARY KEY (registration_id, starts_at)
    );
    CREATE INDEX ON fixtures (starts_at) WHERE status = 'pending';
  `.execute(database);
}
