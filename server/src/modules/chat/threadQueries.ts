import type { ChatMessage } from '@cinque/core';
import { type AliasedSelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../database/database';
import { hasNotBlocked } from '../blocks/blockQueries';

/** Returns the sequence number for a new message. The thread stays locked until the transaction ends. */
export async function allocateSequence(database: Database, threadId: string, now: Date): Promise<number> {
  const { version } = await database
    .insertInto('chatThreads')
    .values({ id: threadId, version: 1, lastMessageAt: now })
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((builder) => ({ version: builder('chatThreads.version', '+', 1), lastMessageAt: now })),
    )
    .returning('version')
    .executeTakeFirstOrThrow();
  return version;
}

/** Returns the version for a deletion. The thread stays locked until the transaction ends. */
export async function incrementThreadVersion(database: Database, threadId: string): Promise<number> {
  const { version } = await database
    .updateTable('chatThreads')
    .set((builder) => ({ version: builder('version', '+', 1) }))
    .where('id', '=', threadId)
    .returning('version')
    .executeTakeFirstOrThrow();
  return version;
}

/** Returns 0 for a thread without messages. */
export async function getThreadVersion(database: Database, threadId: string): Promise<number> {
  const row = await database
    .selectFrom('chatThreads')
    .select('version')
    .where('id', '=', threadId)
    .executeTakeFirst();
  return row?.version ?? 0;
}

/** A subquery with one row for each thread that `userId` reads. */
export function selectUserThreads(
  database: Database,
  userId: string,
): AliasedSelectQueryBuilder<{ threadId: string }, 'userThreads'> {
  return database
    .selectFrom('threadMembers')
    .select('threadId')
    .distinct()
    .where('userId', '=', userId)
    .as('userThreads');
}

/** Lists the members who receive `message`: all of them for a system line, otherwise those who have not blocked its sender. */
export async function listRecipientIds(database: Database, message: ChatMessage): Promise<string[]> {
  let query = database
    .selectFrom('threadMembers')
    .select('userId')
    .distinct()
    .where('threadId', '=', message.threadId);
  if (message.sender !== null && message.event === null) {
    query = query.where(hasNotBlocked(sql.ref('threadMembers.userId'), message.sender.id));
  }
  return (await query.execute()).map((row) => row.userId);
}
