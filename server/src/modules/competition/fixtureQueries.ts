import type { Fixture } from '@cinque/core';
import { expressionBuilder, type RawBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { Database } from '../../database/database';
import type { DatabaseTables } from '../../database/tables';

/** The columns of a `Fixture`. `startsAt` has the format of `Date.toISOString`. */
const FIXTURE_COLUMNS = [
  'id',
  'version',
  'sequence',
  'stage',
  'round',
  'groupLabel',
  'roundTeamCount',
  'bracketPosition',
  'teamAId',
  'teamBId',
  'seedA',
  'seedB',
  'feederAId',
  'feederBId',
  'status',
  'scoreA',
  'scoreB',
  'penaltiesA',
  'penaltiesB',
  'isAutomatic',
  'pitchNumber',
  'durationMinutes',
  sql<string | null>`to_char(starts_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`.as('startsAt'),
] as const;

/** Returns a subquery for the fixtures of `tournamentId`, or only for `fixtureIds`, in `sequence` order. */
export function selectFixtures(tournamentId: string, fixtureIds?: string[]): RawBuilder<Fixture[]> {
  return jsonArrayFrom(
    expressionBuilder<DatabaseTables>()
      .selectFrom('fixtures')
      .select(FIXTURE_COLUMNS)
      .where('fixtures.tournamentId', '=', tournamentId)
      .$if(fixtureIds !== undefined, (query) =>
        query.where('fixtures.id', '=', sql<string>`ANY(${fixtureIds})`),
      )
      .orderBy('sequence'),
  );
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
      first_result_at = CASE
        WHEN excluded.status = 'played' THEN coalesce(fixtures.first_result_at, ${now})
        WHEN (excluded.team_a_id, excluded.team_b_id) = (fixtures.team_a_id, fixtures.team_b_id)
          THEN fixtures.first_result_at
      END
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
