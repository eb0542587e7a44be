import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A player's rows are spread over the whole table, so the appearances view reads them from the index alone.
    CREATE INDEX ON match_participants (user_id, match_id) INCLUDE (side, is_no_show, joined_at);
    CREATE INDEX ON fixture_players (user_id) INCLUDE (fixture_id, registration_id);

    -- A search for a common word filters the names in the index.
    CREATE INDEX ON teams (length(name), name, id) INCLUDE (search_name) WHERE deleted_at IS NULL;

    DROP INDEX match_participants_user_id_match_id_idx, fixture_players_user_id_idx, teams_length_name_id_idx;
  `.execute(database);
}
