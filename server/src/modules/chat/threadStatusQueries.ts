import type { ThreadStatus } from '@cinque/core';
import { type AliasedExpression, type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../../database/database';
import type { DatabaseTables } from '../../database/tables';
import { hasNotBlocked } from '../blocks/blockQueries';
import type { ThreadAction } from './threadAccess';
import { selectUserThreads } from './threadQueries';

const MAX_UNREAD_COUNT = 100;

/** Lists the status of each thread of `userId` that is muted or has unread messages. */
export function listThreadStatuses(database: Database, userId: string): Promise<ThreadStatus[]> {
  return selectStatuses(database, userId, selectUserThreads(database, userId))
    .where((builder) => builder('unreadCount', '>', 0).or('isMuted', '=', true))
    .execute();
}

export function getThreadStatus(
  database: Database,
  { userId, threadId }: ThreadAction,
): Promise<ThreadStatus> {
  const thread = database.selectNoFrom(sql<string>`${threadId}::uuid`.as('threadId')).as('userThreads');
  return selectStatuses(database, userId, thread).executeTakeFirstOrThrow();
}

export async function advanceReadPosition(
  database: Database,
  action: ThreadAction,
  sequence: number,
): Promise<void> {
  await database
    .insertInto('threadSettings')
    .values({ ...action, lastReadSequence: sequence })
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'threadId'])
        .doUpdateSet({ lastReadSequence: sequence })
        .where('threadSettings.lastReadSequence', '<', sequence),
    )
    .execute();
}

export async function upsertMuteSetting(
  database: Database,
  action: ThreadAction,
  isMuted: boolean,
): Promise<void> {
  await database
    .insertInto('threadSettings')
    .values({ ...action, isMuted })
    .onConflict((conflict) => conflict.columns(['userId', 'threadId']).doUpdateSet({ isMuted }))
    .execute();
}

export async function listMutingUserIds(database: Database, threadId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('threadSettings')
    .select('userId')
    .where('threadId', '=', threadId)
    .where('isMuted', '=', sql.lit(true))
    .execute();
  return rows.map((row) => row.userId);
}

function selectStatuses(
  database: Database,
  userId: string,
  threads: AliasedExpression<{ threadId: string }, 'userThreads'>,
): SelectQueryBuilder<DatabaseTables & { statuses: ThreadStatus }, 'statuses', ThreadStatus> {
  const lastReadSequence = sql<number>`coalesce(thread_settings.last_read_sequence, 0)`;
  const unreadMessages = database
    .selectFrom('messages')
    .select('sequence')
    .where('messages.threadId', '=', sql.ref<string>('userThreads.threadId'))
    .where('sequence', '>', lastReadSequence)
    .where('senderId', '<>', userId)
    .where('event', 'is', null)
    .where('isDeleted', '=', sql.lit(false))
    .where(hasNotBlocked(userId, sql.ref('messages.senderId')))
    .orderBy('sequence', 'desc')
    .limit(MAX_UNREAD_COUNT)
    .as('unreadMessages');

  const statuses = database
    .selectFrom(threads)
    .leftJoin('chatThreads', 'chatThreads.id', 'userThreads.threadId')
    .leftJoin('threadSettings', (join) =>
      join
        .onRef('threadSettings.threadId', '=', 'userThreads.threadId')
        .on('threadSettings.userId', '=', userId),
    )
    .crossJoinLateral(
      database
        .selectFrom(unreadMessages)
        .select(sql<number>`count(*)`.as('unreadCount'))
        .as('unread'),
    )
    .select([
      'userThreads.threadId',
      'unread.unreadCount',
      lastReadSequence.as('lastReadSequence'),
      sql<number>`coalesce(chat_threads.version, 0)`.as('version'),
      sql<boolean>`coalesce(thread_settings.is_muted, false)`.as('isMuted'),
    ])
    .as('statuses');
  return database.selectFrom(statuses).selectAll();
}
