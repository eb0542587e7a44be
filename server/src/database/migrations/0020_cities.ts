import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE cities (
      id integer PRIMARY KEY,
      name text NOT NULL,
      region_name text,
      country_code text NOT NULL,
      latitude double precision NOT NULL,
      longitude double precision NOT NULL,
      population integer NOT NULL,
      time_zone text NOT NULL
    );
    CREATE INDEX ON cities (latitude, longitude);

    -- The C collation lets a prefix search use the index, and the included columns rank it without a join.
    -- city_id has no foreign key: both tables are written once, together, and the check would dominate the load.
    CREATE TABLE city_names (
      search_name text COLLATE "C" NOT NULL,
      city_id integer NOT NULL,
      country_code text NOT NULL,
      weight real NOT NULL
    );
    CREATE INDEX ON city_names (search_name) INCLUDE (city_id, country_code, weight);
  `.execute(database);
}
