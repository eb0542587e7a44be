import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Rows are never deleted, so a code is never reissued.
    CREATE TABLE invite_codes (
      code text PRIMARY KEY CHECK (code ~ '^[A-Z2-9]{6}$'),
      target_type text NOT NULL CHECK (target_type IN ('match', 'tournament', 'team')),
      target_id uuid NOT NULL,
      status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'replaced', 'closed'))
    );
    CREATE UNIQUE INDEX ON invite_codes (target_id) WHERE status = 'active';

    CREATE TABLE invite_redemptions (
      target_id uuid NOT NULL,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      code text REFERENCES invite_codes,
      redeemed_at timestamptz NOT NULL,
      PRIMARY KEY (target_id, user_id)
    );
    CREATE INDEX ON invite_redemptions (user_id);
  `.execute(database);
}
