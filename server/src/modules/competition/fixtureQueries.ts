import type { Fixture, TableFixture } from '@cinque/core';
import { type Expression, sql, type SqlBool } from 'kysely';

import type { Database } from '../../database/database';
import { selectIsoInstant } from '../../database/subqueries';

/** Lists the fixtures of `tournamentId` that meet `condition`, in `sequence` order. */
export async function listFixtures(
  database: Database,
  tournamentId: string,
  condition: Expression<SqlBool> = sql.lit(true),
): Promise<Fixture[]> {
  // The aliases replace CamelCasePlugin, which would copy each of up to 4,096 rows key by key.
  const { rows } = await sql<Fixture>`
    SELECT
      id, version, sequence, stage, round, group_label AS "groupLabel", round_team_count AS "roundTeamCount",
      bracket_position AS "bracketPosition", team_a_id AS "teamAId", team_b_id AS "teamBId",
      seed_a AS "seedA", seed_b AS "seedB", feeder_a_id AS "feederAId", feeder_b_id AS "feederBId", status,
      score_a AS "scoreA", score_b AS "scoreB", penalties_a AS "penaltiesA", penalties_b AS "penaltiesB",
      is_automatic AS "isAutomatic", pitch_number AS "pitchNumber", duration_minutes AS "durationMinutes",
      ${selectIsoInstant('starts_at')} AS "startsAt"
    FROM fixtures
    WHERE tournament_id = ${tournamentId} AND (${condition})
    ORDER BY sequence
  `.execute(database.withoutPlugins());
  return rows;
}

/** Like `listFixtures`, at a third of the cost per row. */
export async function listTableFixtures(
  database: Database,
  tournamentId: string,
  condition: Expression<SqlBool>,
): Promise<TableFixture[]> {
  const { rows } = await sql<TableFixture>`
    SELECT
      sequence, group_label AS "groupLabel", team_a_id AS "teamAId", team_b_id AS "teamBId", status,
      score_a AS "scoreA", score_b AS "scoreB"
    FROM fixtures
    WHERE tournament_id = ${tournamentId} AND (${condition})
    ORDER BY sequence
  `.execute(database.withoutPlugins());
  return rows;
}

/** Inserts `fixtures`, or updates their teams and results, in one statement with a fixed parameter count. */
export async function upsertFixtures(
  database: Database,
  { tournamentId, fixtures, now }: { tournamentId: string; fixtures: Fixture[]; now: Date },
): Promise<void> {
  await sql`
    INSERT INTO fixtures (
      tournament_id, id, version, sequence, stage, round, group_label, round_team_count, bracket_position,
      team_a_id, team_b_id, seed_a, seed_b, feeder_a_id, feeder_b_id,
      status, score_a, score_b, penalties_a, penalties_b, is_automatic
    )
    SELECT ${tournamentId}, * FROM json_to_recordset(${JSON.stringify(fixtures)}) AS (
      id uuid, version int, sequence int, stage text, round int, "groupLabel" text, "roundTeamCount" int,
      "bracketPosition" int, "teamAId" uuid, "teamBId" uuid, "seedA" int, "seedB" int, "feederAId" uuid,
      "feederBId" uuid, status text, "scoreA" int, "scoreB" int, "penaltiesA" int, "penaltiesB" int,
      "isAutomatic" boolean
    )
    ON CONFLICT (id) DO UPDATE SET
      version = excluded.version,
      team_a_id = excluded.team_a_id,
      team_b_id = excluded.team_b_id,
      status = excluded.status,
      score_a = excluded.score_a,
      score_b = excluded.score_b,
      penalties_a = excluded.penalties_a,
      penalties_b = excluded.penalties_b,
      is_automatic = excluded.is_automatic,
      result_key = NULL,
      first_result_at = CASE WHEN excluded.status = 'played' THEN coalesce(fixtures.first_result_at, ${now}) END
  `.execute(database);
}

export async function getResultKey(database: Database, fixtureId: string): Promise<string | null> {
  const { resultKey } = await database
    .selectFrom('fixtures')
    .select('resultKey')
    .where('id', '=', fixtureId)
    .executeTakeFirstOrThrow();
  return resultKey;
}

export async function setResultKey(database: Database, fixtureId: string, resultKey: string): Promise<void> {
  await database.updateTable('fixtures').set({ resultKey }).where('id', '=', fixtureId).execute();
}

export async function deleteFixtures(database: Database, tournamentId: string): Promise<void> {
  await database.deleteFrom('fixtures').where('tournamentId', '=', tournamentId).execute();
}
