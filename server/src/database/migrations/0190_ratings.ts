import { type Kysely, sql } from 'kysely';

const LEADERBOARD_SPORTS = [
  'five_a_side',
  'seven_a_side',
  'football',
  'basketball',
  'volleyball',
  'beach_volleyball',
  'handball',
];

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- match_id is a match or a fixture. It has no foreign key, so a rating outlasts an undone draw.
    CREATE TABLE ratings (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      match_id uuid NOT NULL,
      rater_id uuid NOT NULL REFERENCES users,
      ratee_id uuid NOT NULL REFERENCES users CHECK (ratee_id <> rater_id),
      stars smallint NOT NULL CHECK (stars BETWEEN 1 AND 5),
      comment text NOT NULL DEFAULT '',
      match_finished_at timestamptz(3) NOT NULL,
      created_at timestamptz NOT NULL,
      UNIQUE (rater_id, match_id, ratee_id)
    );
    CREATE INDEX ON ratings (ratee_id, match_finished_at);

    CREATE TABLE fixture_players (
      fixture_id uuid NOT NULL REFERENCES fixtures ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users,
      registration_id uuid NOT NULL REFERENCES registrations ON DELETE CASCADE,
      PRIMARY KEY (fixture_id, user_id)
    );
    CREATE INDEX ON fixture_players (user_id);
    CREATE INDEX ON fixture_players (registration_id);

    CREATE VIEW appearances AS
      SELECT
        match_participants.user_id, match_participants.side, 'match' AS match_type, matches.id AS match_id,
        matches.title, matches.sport, matches.visibility, NULL::text AS team_a_name, NULL::text AS team_b_name,
        matches.score_a, matches.score_b, NULL::smallint AS penalties_a, NULL::smallint AS penalties_b,
        matches.finished_at
      FROM match_participants
      JOIN matches ON matches.id = match_participants.match_id
      WHERE matches.status = 'finished' AND match_participants.user_id IS NOT NULL
        AND NOT match_participants.is_no_show
    UNION ALL
      SELECT
        fixture_players.user_id, CASE fixture_players.registration_id WHEN fixtures.team_a_id THEN 'A' ELSE 'B' END,
        'fixture', fixtures.id, tournaments.name, tournaments.sport, tournaments.visibility,
        (SELECT name FROM registrations WHERE id = fixtures.team_a_id),
        (SELECT name FROM registrations WHERE id = fixtures.team_b_id),
        fixtures.score_a::integer, fixtures.score_b::integer, fixtures.penalties_a, fixtures.penalties_b,
        fixtures.first_result_at
      FROM fixture_players
      JOIN fixtures ON fixtures.id = fixture_players.fixture_id
      JOIN tournaments ON tournaments.id = fixtures.tournament_id
      WHERE fixtures.status = 'played';
  `.execute(database);

  // With one index for all sports, a page of a rare sport would scan every ranked player.
  const sportConditions = LEADERBOARD_SPORTS.map((sport) => sql`${sql.lit(sport)} = ANY(sports)`);
  for (const condition of [sql`true`, ...sportConditions]) {
    await sql`
      CREATE INDEX ON users (rounded_reputation, rating_count, id) INCLUDE (home_city_id)
      WHERE rating_count >= 5 AND display_name <> '' AND suspended_at IS NULL AND ${condition}
    `.execute(database);
  }
}
