import {
  doScorersExceedScore,
  type Fixture,
  listFixtureTeamIds,
  type ScorerEntry,
  type Sport,
  supportsScorers,
} from '@cinque/core';
import { sql } from 'kysely';

import { ApiError } from '../../apiError';
import type { Database } from '../../database/database';

/** Replaces the scorers of `fixture`, which holds the new result. The tournament must be locked. */
export async function replaceScorers(
  database: Database,
  { sport, fixture, scorers }: { sport: Sport; fixture: Fixture; scorers: ScorerEntry[] },
): Promise<void> {
  if (scorers.length > 0 && !supportsScorers(sport)) {
    throw new ApiError(400, 'SCORERS_NOT_SUPPORTED', `sport ${sport} is not scored in goals`);
  }
  if (doScorersExceedScore(fixture, scorers)) {
    throw new ApiError(
      400,
      'SCORERS_EXCEED_SCORE',
      `goalCount values exceed the score of fixture ${fixture.id}`,
    );
  }

  const players = await listEligiblePlayers(database, fixture);
  const rows = scorers.map(({ userId, side, goalCount }) => {
    const player = players.find(
      (row) => row.userId === userId && row.registrationId === fixture[`team${side}Id`],
    );
    if (player === undefined) {
      throw new ApiError(
        409,
        'SCORER_NOT_IN_SQUAD',
        `user ${userId} is not in squad ${side} of fixture ${fixture.id}`,
      );
    }
    return { ...player, fixtureId: fixture.id, goalCount };
  });

  await database.deleteFrom('fixtureScorers').where('fixtureId', '=', fixture.id).execute();
  if (rows.length > 0) {
    await database.insertInto('fixtureScorers').values(rows).execute();
  }
}

/** Deletes a team's scorers from each of `fixtureIds` whose stored result no longer covers their goals. */
export async function deleteOutdatedScorers(database: Database, fixtureIds: string[]): Promise<void> {
  await sql`
    DELETE FROM fixture_scorers WHERE (fixture_id, registration_id) IN (
      SELECT fixtures.id, registration_id
      FROM fixture_scorers JOIN fixtures ON fixtures.id = fixture_id
      WHERE fixture_id = ANY(${fixtureIds})
      GROUP BY fixtures.id, registration_id
      HAVING status <> 'played'
        OR sum(goal_count) > CASE registration_id WHEN team_a_id THEN score_a WHEN team_b_id THEN score_b ELSE 0 END
    )
  `.execute(database);
}

/** Returns both squads, and the recorded scorers, who may have left their squad since. */
function listEligiblePlayers(
  database: Database,
  fixture: Fixture,
): Promise<{ userId: string; registrationId: string }[]> {
  return database
    .selectFrom('squadMembers')
    .select(['userId', 'registrationId'])
    .where('registrationId', 'in', listFixtureTeamIds(fixture))
    .union(
      database
        .selectFrom('fixtureScorers')
        .select(['userId', 'registrationId'])
        .where('fixtureId', '=', fixture.id),
    )
    .execute();
}
