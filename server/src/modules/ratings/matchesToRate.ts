import { getRatingCutoff, type PlayedMatch } from '@cinque/core';
import { sql } from 'kysely';

import type { ServiceContext } from '../../context';
import { type BindValue, precompileQuery } from '../../database/precompileQuery';
import { IS_VISIBLE_USER } from '../users/userQueries';
import { toPlayedMatch } from './playedMatch';

const MATCHES_TO_RATE_LIMIT = 3;

const fetchUnratedAppearances = precompileQuery(
  (database, bindValue: BindValue<{ userId: string; cutoff: Date }>) => {
    const userId = bindValue('userId');
    // PostgreSQL would turn EXISTS into a join, and cannot push a join condition into the view's branches.
    const rateeCount = sql<number>`(
    SELECT count(*) FROM appearances AS others JOIN users ON users.id = others.user_id
    WHERE others.match_id = appearances.match_id AND users.id <> ${userId} AND ${IS_VISIBLE_USER}
  )`;
    const hasRatedNobody = sql<boolean>`NOT EXISTS (
    SELECT FROM ratings WHERE rater_id = ${userId} AND ratings.match_id = appearances.match_id
  )`;

    // The subquery hides the value from the planner, which would otherwise plan every execution anew.
    const cutoff = sql<Date>`(SELECT ${bindValue('cutoff')}::timestamptz)`;

    return database
      .selectFrom('appearances')
      .selectAll()
      .where('userId', '=', userId)
      .where('finishedAt', '>', cutoff)
      .where(hasRatedNobody)
      .where(rateeCount, '>', 0)
      .orderBy('finishedAt', 'desc')
      .limit(MATCHES_TO_RATE_LIMIT);
  },
);

/** Lists the latest matches in which `userId` can rate someone and has rated nobody. */
export async function listMatchesToRate(
  { database, clock }: ServiceContext,
  userId: string,
): Promise<PlayedMatch[]> {
  const rows = await fetchUnratedAppearances(database, { userId, cutoff: getRatingCutoff(clock.now()) });
  return rows.map(toPlayedMatch);
}
