import {
  getRatingCutoff,
  idSchema,
  instantSchema,
  type Page,
  type PageQuery,
  type ReceivedComment,
} from '@cinque/core';
import { type RawBuilder, sql } from 'kysely';
import * as z from 'zod';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { buildPage, decodeCursor } from '../../database/pagination';

const sortKeySchema = z.tuple([instantSchema, idSchema]);

/**
 * Lists the comments about `userId` from closed rating windows, latest match first.
 * Those of blocked users stay, because a comment that vanished after a block would identify its rater.
 */
export async function listReceivedComments(
  { database, clock }: ServiceContext,
  { userId, cursor, limit }: PageQuery & { userId: string },
): Promise<Page<ReceivedComment>> {
  const lastKey = decodeCursor(sortKeySchema, cursor);
  let query = database
    .selectFrom('ratings')
    .select(['id', 'stars', 'comment', 'matchFinishedAt'])
    .where(isCommentReadable(userId, clock.now()))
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

/** For a report to the operator; `raterId` must not reach `userId`. */
export function getReceivedComment(
  { database, clock }: ServiceContext,
  userId: string,
  ratingId: string,
): Promise<{ raterId: string; comment: string }> {
  return database
    .selectFrom('ratings')
    .select(['raterId', 'comment'])
    .where('id', '=', ratingId)
    .where(isCommentReadable(userId, clock.now()))
    .executeTakeFirstOrThrow(
      () => new ApiError(404, 'NOT_FOUND', `rating ${ratingId} has no comment that user ${userId} can read`),
    );
}

/** Keeps the stars. The caller checks access. */
export async function eraseComment({ database }: ServiceContext, ratingId: string): Promise<void> {
  await database
    .updateTable('ratings')
    .set({ comment: '' })
    .where('id', '=', ratingId)
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError(404, 'NOT_FOUND', `rating ${ratingId} does not exist`));
}

function isCommentReadable(userId: string, now: Date): RawBuilder<boolean> {
  return sql`(ratee_id = ${userId} AND match_finished_at <= ${getRatingCutoff(now)} AND comment <> '')`;
}
