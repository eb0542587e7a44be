import type { DocumentView, Page, PageQuery } from '@cinque/core';
import * as z from 'zod';

import type { ServiceContext } from '../../context';
import { buildPage, decodeCursor } from '../../database/pagination';
import { selectUserSummary, toUserSummary } from '../users/userSummary';

/** Lists the organizers' reads of the documents of `userId`, latest first. */
export async function listDocumentViews(
  { database }: ServiceContext,
  { userId, cursor, limit }: PageQuery & { userId: string },
): Promise<Page<DocumentView>> {
  const rows = await database
    .selectFrom('documentViews')
    .innerJoin('tournaments', 'tournaments.id', 'documentViews.tournamentId')
    .select((builder) => [
      'documentViews.id',
      'part',
      'viewedAt',
      'tournaments.name as tournamentName',
      selectUserSummary(builder.ref('viewerId')).$notNull().as('viewer'),
    ])
    .where('ownerId', '=', userId)
    .where('documentViews.id', '<', decodeCursor(z.int(), cursor) ?? Number.MAX_SAFE_INTEGER)
    .orderBy('documentViews.id', 'desc')
    .limit(limit + 1)
    .execute();

  const views = rows.map((row) => ({
    ...row,
    viewer: toUserSummary(row.viewer),
    viewedAt: row.viewedAt.toISOString(),
  }));
  return buildPage(views, limit, (view) => view.id);
}
