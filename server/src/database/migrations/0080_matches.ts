import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE DOMAIN visibility AS text CHECK (VALUE IN ('private', 'public'));

    CREATE TABLE matches (
      id uuid PRIMARY KEY,
      host_id uuid NOT NULL REFERENCES users,
      title text NOT NULL,
      sport sport NOT NULL,
      starts_at timestamptz NOT NULL,
      duration_minutes integer NOT NULL CHECK (duration_minutes > 0),
      venue_id uuid NOT NULL REFERENCES venues,
      capacity integer NOT NULL CHECK (capacity BETWEEN 2 AND 30),
      level skill_level NOT NULL,
      visibility visibility NOT NULL,
      cost_cents integer CHECK (cost_cents > 0),
      repeats_weekly boolean NOT NULL DEFAULT false,
      usual_settings jsonb,
      next_match_id uuid REFERENCES matches,
      invite_code text NOT NULL REFERENCES invite_codes,
      status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'finished', 'cancelled')),
      score_a integer CHECK (score_a >= 0),
      score_b integer CHECK (score_b >= 0),
      finished_at timestamptz,
      version integer NOT NULL DEFAULT 1,
      created_at timestamptz NOT NULL,
      CHECK ((status = 'finished') = (num_nonnulls(score_a, score_b, finished_at) = 3)),
      CHECK (NOT repeats_weekly OR (status = 'open' AND next_match_id IS NULL))
    );
    CREATE INDEX ON matches (host_id, starts_at);
    CREATE INDEX ON matches (venue_id) WHERE visibility = 'public';
    -- The included columns let Discover filter and rank the matches of a city from the index alone.
    CREATE INDEX ON matches (venue_id, starts_at) INCLUDE (id, sport, level)
      WHERE visibility = 'public' AND status = 'open';
    CREATE INDEX ON matches (starts_at) WHERE repeats_weekly;

    CREATE TABLE match_participants (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
      user_id uuid REFERENCES users,
      guest_name text,
      side text NOT NULL DEFAULT 'none' CHECK (side IN ('A', 'B', 'none')),
      is_no_show boolean NOT NULL DEFAULT false,
      paid_cents integer NOT NULL DEFAULT 0 CHECK (paid_cents >= 0),
      join_sequence bigint GENERATED ALWAYS AS IDENTITY,
      joined_at timestamptz NOT NULL,
      UNIQUE (match_id, user_id),
      CHECK (num_nonnulls(user_id, guest_name) = 1)
    );
    CREATE INDEX ON match_participants (user_id, match_id);

    CREATE TABLE match_waitlist_entries (
      match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      queue_sequence bigint GENERATED ALWAYS AS IDENTITY,
      PRIMARY KEY (match_id, user_id)
    );
    CREATE INDEX ON match_waitlist_entries (user_id);
  `.execute(database);
}
