import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE notifications (
      id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      actor_id uuid REFERENCES users,
      event jsonb NOT NULL,
      is_read boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX ON notifications (user_id, created_at, id);
    CREATE INDEX ON notifications (user_id) WHERE NOT is_read;
    CREATE INDEX ON notifications (created_at);
    CREATE INDEX ON notifications (actor_id) WHERE actor_id IS NOT NULL;

    CREATE TABLE push_devices (
      session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
      gateway text NOT NULL CHECK (gateway IN ('apns', 'apns_sandbox', 'fcm')),
      token text NOT NULL UNIQUE
    );

    CREATE TABLE push_preferences (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      kind text NOT NULL CHECK (kind IN ('invite', 'tournament', 'message')),
      is_enabled boolean NOT NULL,
      PRIMARY KEY (user_id, kind)
    );
  `.execute(database);
}
