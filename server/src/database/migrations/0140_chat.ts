import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The only definition of who reads a thread. A user with two roles has two rows.
    CREATE VIEW thread_members (thread_id, user_id, is_moderator) AS
      SELECT id, host_id, true FROM matches
      UNION ALL
      SELECT match_id, user_id, false FROM match_participants WHERE user_id IS NOT NULL
      UNION ALL
      SELECT team_id, user_id, user_id = captain_id
        FROM team_members JOIN teams ON teams.id = team_id
        WHERE status = 'active'
      UNION ALL
      SELECT tournament_id, user_id, true FROM tournament_organizers
      UNION ALL
      SELECT squad_members.tournament_id, squad_members.user_id, false
        FROM squad_members JOIN registrations ON registrations.id = registration_id
        WHERE registrations.status = 'approved';

    -- id is that of the owning match, tournament or team. The first message creates the row.
    CREATE TABLE chat_threads (
      id uuid PRIMARY KEY,
      version integer NOT NULL,
      last_message_at timestamptz NOT NULL
    );

    CREATE TABLE messages (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      thread_id uuid NOT NULL REFERENCES chat_threads ON DELETE CASCADE,
      sequence integer NOT NULL,
      version integer NOT NULL,
      sender_id uuid REFERENCES users,
      client_id uuid,
      text text NOT NULL DEFAULT '',
      image_key uuid REFERENCES media_files ON DELETE SET NULL,
      event jsonb,
      is_deleted boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL,
      UNIQUE (thread_id, sequence),
      UNIQUE (sender_id, client_id),
      CHECK (event IS NOT NULL OR num_nonnulls(sender_id, client_id) = 2)
    );
    CREATE INDEX ON messages (thread_id, version) WHERE is_deleted;
    CREATE INDEX ON messages (image_key) WHERE image_key IS NOT NULL;

    CREATE TABLE thread_settings (
      thread_id uuid NOT NULL,
      user_id uuid NOT NULL REFERENCES users,
      last_read_sequence integer NOT NULL DEFAULT 0,
      is_muted boolean NOT NULL DEFAULT false,
      PRIMARY KEY (user_id, thread_id)
    );
    CREATE INDEX ON thread_settings (thread_id) WHERE is_muted;
  `.execute(database);
}
