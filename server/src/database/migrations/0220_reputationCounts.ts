import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The sum of player_count over equal keys is the number of ranked players with that key. A change appends
    -- rows instead of updating a counter, so concurrent ratings share no row lock.
    CREATE TABLE reputation_counts (
      city_id integer,
      rounded_reputation double precision NOT NULL,
      sports text[] NOT NULL,
      player_count integer NOT NULL
    );
    CREATE INDEX ON reputation_counts (city_id, rounded_reputation);

    -- A ranked player counts under a null city_id, which stands for all cities, and under their home city.
    CREATE FUNCTION list_reputation_counts(player users, player_count integer) RETURNS SETOF reputation_counts
    LANGUAGE sql IMMUTABLE AS $$
      SELECT DISTINCT unnest(ARRAY[NULL, player.home_city_id]), player.rounded_reputation, player.sports, player_count
      WHERE player.rating_count >= 5 AND player.display_name <> '' AND player.suspended_at IS NULL
    $$;

    CREATE FUNCTION append_reputation_counts() RETURNS trigger LANGUAGE plpgsql AS $$
      BEGIN
        INSERT INTO reputation_counts
        SELECT * FROM list_reputation_counts(OLD, -1) UNION ALL SELECT * FROM list_reputation_counts(NEW, 1);
        RETURN NULL;
      END
    $$;
    CREATE TRIGGER append_reputation_counts AFTER INSERT OR UPDATE OR DELETE ON users
    FOR EACH ROW EXECUTE FUNCTION append_reputation_counts();

    INSERT INTO reputation_counts SELECT counts.* FROM users, list_reputation_counts(users, 1) AS counts;
  `.execute(database);
}
