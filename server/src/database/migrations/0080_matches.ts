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
      invite_code text NOT NULL REFERENCES invite_codes,
      status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'finished', 'cancelled')),
      score_a integer CHECK (score_a >= 0),
      score_b integer CHECK (score_b >= 0),
      finished_at timestamptz,
      version integer NOT NULL DEFAULT 1,
      created_at timestamptz NOT NULL,
      CHECK ((status = 'finished') = (num_nonnulls(score_a, score_b, finished_at) = 3))
    );
    CREATE INDEX ON matches (host_id, starts_at);

    CREATE TABLE match_participants (
      match_id uuid NOT NULL REFERENCES matches ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      side text NOT NULL DEFAULT 'none' CHECK (side IN ('A', 'B', 'none')),
      join_sequence bigint GENERATED ALWAYS AS IDENTITY,
      joined_at timestamptz NOT NULL,
      PRIMARY KEY (match_id, user_id)
    );
    CREATE INDEX ON match_participants (user_id);
  `.execute(database);
}
