import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE DOMAIN sport AS text CHECK (VALUE IN (
      'five_a_side', 'seven_a_side', 'football', 'basketball', 'volleyball', 'beach_volleyball', 'handball'
    ));
    CREATE DOMAIN skill_level AS smallint CHECK (VALUE BETWEEN 1 AND 5);

    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text,
      display_name text NOT NULL DEFAULT '',
      photo_key uuid,
      sports text[] NOT NULL DEFAULT '{}',
      level skill_level NOT NULL DEFAULT 3,
      home_city_id integer REFERENCES cities,
      language text NOT NULL CHECK (language IN ('en', 'it')),
      star_sum integer NOT NULL DEFAULT 0,
      rating_count integer NOT NULL DEFAULT 0,
      -- The SQL counterpart of computeReputation and roundReputation, stored for the leaderboard indexes.
      rounded_reputation double precision NOT NULL
        GENERATED ALWAYS AS (floor((star_sum + 15)::double precision / (rating_count + 5) * 100 + 0.5) / 100) STORED,
      created_at timestamptz NOT NULL,
      suspended_at timestamptz
    );
    -- A partial index keeps email from being a key column, so erasing it waits for no foreign key lock.
    CREATE UNIQUE INDEX ON users (email) WHERE email IS NOT NULL;
    CREATE INDEX ON users (home_city_id);
  `.execute(database);
}
