import {
  getRatingCutoff,
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
  type PlayedMatch,
  type ReceivedComment,
} from '@cinque/core';
import { sql } from 'kysely';
import * as z from 'zod';

import type { ServiceContext } from '../../context';
import { buildPage, decodeCursor } from '../../database/pagination';
import { IS_VISIBLE_USER } from '../users/userQueries';
import { toPlayedMatch } from './playedMatch';

const MATCHES_TO_RATE_LIMIT = 3;

const commentCursorSchema = z.tuple([instantSchema, idSchema]);

/** Lists the latest matches in which `userId` can rate someone and has rated nobody. */
export async function listMatchesToRate(
  { database, clock }: ServiceContext,
  userId: string,
): Promise<PlayedMatch[]> {
  // PostgreSQL would turn EXISTS into a join, and cannot push a join condition into the view's branches.
  const rateeCount = sql<number>`(
    SELECT count(*) FROM appearances AS others JOIN users ON users.id = others.user_id
    WHERE others.match_id = appearances.match_id AND users.id <> ${userId} AND ${IS_VISIBLE_USER}
  )`;
  const hasRatedNobody = sql<boolean>`NOT EXISTS (
    SELECT FROM ratings WHERE rater_id = ${userId} AND ratings.match_id = appearances.match_id
  )`;

  const rows = await database
    .selectFrom('appearances')
    .selectAll()
    .where('userId', '=', userId)
    .where('finishedAt', '>', getRatingCutoff(clock.now()))
    .where(hasRatedNobody)
    .where(rateeCount, '>', 0)
    .orderBy('finishedAt', 'desc')
    .limit(MATCHES_TO_RATE_LIMIT)
    .execute();
  return rows.map(toPlayedMatch);
}

/**
 * Lists the comments about `userId` from closed rating windows, latest match first.
 * Those of blocked users stay, because a comment that vanished after a block would identify its rater.
 */
export async function listReceivedComments(
  { database, clock }: ServiceContext,
  { userId, cursor, limit }: PageQuery & { userId: string },
): Promise<Page<ReceivedComment>> {
  const lastKey = decodeCursor(commentCursorSchema, cursor);
  let query = database
    .selectFrom('ratings')
    .select(['id', 'stars', 'comment', 'matchFinishedAt'])
    .where('rateeId', '=', userId)
    .where('matchFinishedAt', '<=', getRatingCutoff(clock.now()))
    .where('comment', '!=', '')
    .orderBy('matchFinishedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (lastKey !== undefined) {
    const [lastFinishedAt, lastId] = lastKey;
    query = query.where(sql`(match_finished_at, id)`, '<', sql`(${new Date(lastFinishedAt)}, ${lastId})`);
  }

  const rows = await query.execute();
  const comments = rows.map((row) => ({ ...row, matchFinishedAt: row.matchFinishedAt.toISOString() }));
  return buildPage(comments, limit, ({ matchFinishedAt, id }) => [matchFinishedAt, id]);
}
