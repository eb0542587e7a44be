import {
  type Expression,
  expressionBuilder,
  type RawBuilder,
  type ShallowDehydrateObject,
  sql,
} from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { DatabaseTables } from '../../database/tables';
import { IS_VISIBLE_USER } from '../users/userQueries';
import type { AppearanceRow } from './playedMatch';

const MATCHES_TO_RATE_LIMIT = 3;

/** Selects the latest matches in which `userId` can rate someone and has rated nobody. */
export function selectMatchesToRate(
  userId: Expression<string>,
  ratingCutoff: Expression<Date>,
): RawBuilder<ShallowDehydrateObject<AppearanceRow>[]> {
  // PostgreSQL would turn EXISTS into a join, and cannot push a join condition into the view's branches.
  const hasRatee = sql<boolean>`(
    SELECT true FROM appearances AS others JOIN users ON users.id = others.user_id
    WHERE others.match_id = appearances.match_id AND users.id <> ${userId} AND ${IS_VISIBLE_USER}
    LIMIT 1
  )`;
  const hasRatedNobody = sql<boolean>`NOT EXISTS (
    SELECT FROM ratings WHERE rater_id = ${userId} AND ratings.match_id = appearances.match_id
  )`;
  // The subquery hides the value from the planner, which would otherwise plan every execution anew.
  const cutoff = sql<Date>`(SELECT ${ratingCutoff}::timestamptz)`;

  return jsonArrayFrom(
    expressionBuilder<DatabaseTables>()
      .selectFrom('appearances')
      .selectAll()
      .where('userId', '=', userId)
      .where('finishedAt', '>', cutoff)
      .where(hasRatedNobody)
      .where(hasRatee)
      .orderBy('finishedAt', 'desc')
      .limit(MATCHES_TO_RATE_LIMIT),
  );
}
