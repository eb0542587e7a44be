import type { Sport } from '@cinque/core';
import { type AliasableExpression, expressionBuilder, sql } from 'kysely';

import type { Database } from '../../database/database';
import type { DatabaseTables } from '../../database/tables';
import type { RecurringJob } from '../../jobs/jobTypes';

/** A leaderboard filter whose area is resolved to cities. */
export interface PlayerFilter {
  sport: Sport | undefined;
  cityIds: number[] | undefined;
}

/** Returns a subquery that counts the ranked players who pass the filter and exceed `roundedReputation`. */
export function selectHigherReputationCount(
  { sport, cityIds }: PlayerFilter,
  roundedReputation: number,
): AliasableExpression<number> {
  return expressionBuilder<DatabaseTables>()
    .selectFrom('reputationCounts')
    .select(sql<number>`coalesce(sum(player_count), 0)`.as('playerCount'))
    .where('roundedReputation', '>', roundedReputation)
    .where(cityIds === undefined ? sql<boolean>`city_id IS NULL` : sql<boolean>`city_id = ANY(${cityIds})`)
    .$if(sport !== undefined, (query) => query.where(sql<boolean>`${sport} = ANY(sports)`))
    .$asScalar();
}

/** Replaces the rows of each key with their sum. It is one statement, so a concurrent read sees the same totals. */
export async function compactReputationCounts(database: Database): Promise<void> {
  await sql`
    WITH deleted_counts AS (DELETE FROM reputation_counts RETURNING *)
    INSERT INTO reputation_counts (city_id, rounded_reputation, sports, player_count)
    SELECT city_id, rounded_reputation, sports, sum(player_count) FROM deleted_counts
    GROUP BY city_id, rounded_reputation, sports
    HAVING sum(player_count) <> 0
    ORDER BY city_id, rounded_reputation
  `.execute(database);
}

export const reputationCountCompactionJob: RecurringJob = {
  name: 'compact-reputation-counts',
  cron: '50 * * * *',
  run: ({ database }) => compactReputationCounts(database),
};
