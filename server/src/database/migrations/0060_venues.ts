import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE venues (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      name text NOT NULL,
      is_name_generated boolean NOT NULL DEFAULT false,
      address text,
      city_name text NOT NULL,
      search_words tsvector NOT NULL,
      latitude double precision NOT NULL CHECK (latitude BETWEEN -90 AND 90),
      longitude double precision NOT NULL CHECK (longitude BETWEEN -180 AND 180),
      time_zone text NOT NULL,
      is_approximate boolean NOT NULL DEFAULT false,
      sports text[] NOT NULL DEFAULT '{}',
      source text NOT NULL CHECK (source IN ('osm', 'list', 'manual')),
      osm_id text UNIQUE,
      creator_id uuid REFERENCES users,
      created_at timestamptz,
      CHECK ((source = 'osm') = (osm_id IS NOT NULL)),
      CHECK ((source = 'manual') = (num_nonnulls(creator_id, created_at) = 2))
    );
    CREATE INDEX ON venues (latitude, longitude) INCLUDE (id, time_zone);
    CREATE INDEX ON venues USING gin (search_words);
    CREATE INDEX ON venues (creator_id) WHERE creator_id IS NOT NULL;
  `.execute(database);
}
