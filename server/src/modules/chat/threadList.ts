import { idSchema, instantSchema, type Page, type PageQuery, type ThreadSummary } from '@cinque/core';
import * as z from 'zod';

import type { ServiceContext } from '../../context';
import { buildPage, decodeCursor } from '../../database/pagination';
import { listLastMessages } from './messageQueries';
import { listUserThreads } from './threadOwnerQueries';

const sortKeySchema = z.object({ lastActivityAt: instantSchema, id: idSchema });

/** Lists the threads of `userId`, most recently active first. */
export async function listThreads(
  { database }: ServiceContext,
  { userId, cursor, limit }: PageQuery & { userId: string },
): Promise<Page<ThreadSummary>> {
  const threads = await listUserThreads(database, {
    userId,
    after: decodeCursor(sortKeySchema, cursor),
    limit: limit + 1,
  });
  const lastMessages = await listLastMessages(
    database,
    userId,
    threads.map((thread) => thread.id),
  );

  const summaries = threads.map((thread) => ({
    ...thread,
    lastMessage: lastMessages.find((message) => message.threadId === thread.id) ?? null,
  }));
  return buildPage(summaries, limit, ({ lastActivityAt, id }) => ({ lastActivityAt, id }));
}
