import type { Ratee } from '@cinque/core';
import type { Insertable } from 'kysely';

import type { Database } from '../../database/database';
import { IS_VISIBLE_USER } from '../users/userQueries';
import { toUserSummary, USER_SUMMARY_COLUMNS } from '../users/userSummary';
import type { AppearanceRow } from './playedMatch';
import type { RatingTables } from './ratingTables';

/** Lists the other players of the match in `raterAppearance`, each with the rating that its user gave. */
export async function listRatees(database: Database, raterAppearance: AppearanceRow): Promise<Ratee[]> {
  const { userId, matchId, side } = raterAppearance;
  const rows = await database
    .selectFrom('appearances')
    .innerJoin('users', 'users.id', 'appearances.userId')
    .leftJoin('ratings', (join) =>
      join
        .on('ratings.raterId', '=', userId)
        .on('ratings.matchId', '=', matchId)
        .onRef('ratings.rateeId', '=', 'users.id'),
    )
    .select([...USER_SUMMARY_COLUMNS, 'side', 'stars', 'comment'])
    .where('appearances.matchId', '=', matchId)
    .where('users.id', '!=', userId)
    .where(IS_VISIBLE_USER)
    .orderBy((builder) => builder('side', '=', side), 'desc')
    .orderBy('side')
    .orderBy('users.displayName')
    .orderBy('users.id')
    .execute();

  return rows.map(({ stars, comment, ...row }) => ({
    user: toUserSummary(row),
    side: row.side,
    ownRating: stars === null ? null : { stars, comment: comment ?? '' },
  }));
}

/** Locks the rows in id order, so that two requests with players in common cannot deadlock. */
export async function lockPlayers(database: Database, userIds: string[]): Promise<void> {
  await database
    .selectFrom('users')
    .select('id')
    .where('id', 'in', userIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

/** Inserts `ratings`, at most one per ratee, and adds them to the ratees' totals in the same statement. */
export async function insertRatings(
  database: Database,
  ratings: Insertable<RatingTables['ratings']>[],
): Promise<void> {
  await database
    .with('newRatings', (query) =>
      query.insertInto('ratings').values(ratings).returning(['rateeId', 'stars']),
    )
    .updateTable('users')
    .from('newRatings')
    .set((builder) => ({
      starSum: builder('starSum', '+', builder.ref('newRatings.stars')),
      ratingCount: builder('ratingCount', '+', 1),
    }))
    .whereRef('users.id', '=', 'newRatings.rateeId')
    .execute();
}
