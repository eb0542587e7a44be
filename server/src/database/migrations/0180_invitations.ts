import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE invitations (
      target_type text NOT NULL CHECK (target_type IN ('match', 'tournament', 'team')),
      target_id uuid NOT NULL,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      inviter_id uuid NOT NULL REFERENCES users,
      is_declined boolean NOT NULL DEFAULT false,
      is_reminded boolean NOT NULL DEFAULT false,
      created_at timestamptz NOT NULL,
      PRIMARY KEY (target_id, user_id)
    );
    CREATE INDEX ON invitations (user_id);
    CREATE INDEX ON invitations (inviter_id);
    CREATE INDEX ON invitations (created_at) WHERE target_type = 'team';
  `.execute(database);
}
