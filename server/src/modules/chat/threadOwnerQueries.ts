import type { ThreadOwner, ThreadSummary } from '@cinque/core';
import { type Expression, type RawBuilder, sql } from 'kysely';

import type { Database } from '../../database/database';
import { selectUserThreads } from './threadQueries';

interface UserThreadQuery {
  userId: string;
  after: Pick<ThreadSummary, 'lastActivityAt' | 'id'> | undefined;
  limit: number;
}

export async function listUserThreads(
  database: Database,
  { userId, after, limit }: UserThreadQuery,
): Promise<Omit<ThreadSummary, 'lastMessage'>[]> {
  const lastActivityAt = sql<Date>`coalesce(chat_threads.last_message_at, owners.created_at)`;
  let query = database
    .selectFrom(selectUserThreads(database, userId))
    .crossJoinLateral(selectOwner(sql.ref('userThreads.threadId')).as('owners'))
    .leftJoin('chatThreads', 'chatThreads.id', 'userThreads.threadId')
    .select(['userThreads.threadId as id', 'owners.owner', lastActivityAt.as('lastActivityAt')])
    .orderBy('lastActivityAt', 'desc')
    .orderBy('userThreads.threadId', 'desc')
    .limit(limit);
  if (after !== undefined) {
    query = query.where(
      sql<boolean>`(${lastActivityAt}, user_threads.thread_id) < (${after.lastActivityAt}, ${after.id})`,
    );
  }
  return (await query.execute()).map((row) => ({ ...row, lastActivityAt: row.lastActivityAt.toISOString() }));
}

export async function getThreadOwner(database: Database, threadId: string): Promise<ThreadOwner> {
  const { owner } = await database
    .selectFrom(selectOwner(sql.val(threadId)).as('owners'))
    .select('owner')
    .executeTakeFirstOrThrow();
  return owner;
}

function selectOwner(threadId: Expression<unknown>): RawBuilder<{ owner: ThreadOwner; createdAt: Date }> {
  return sql`(
    SELECT matches.created_at, json_build_object(
      'type', 'match', 'title', matches.title, 'sport', matches.sport,
      'startsAt', matches.starts_at, 'timeZone', venues.time_zone, 'venueName', venues.name
    ) AS owner
    FROM matches JOIN venues ON venues.id = matches.venue_id WHERE matches.id = ${threadId}
    UNION ALL
    SELECT created_at, json_build_object(
      'type', 'team', 'name', name, 'crestKey', crest_key,
      'primaryColor', primary_color, 'secondaryColor', secondary_color
    )
    FROM teams WHERE id = ${threadId}
    UNION ALL
    SELECT created_at, json_build_object('type', 'tournament', 'name', name)
    FROM tournaments WHERE id = ${threadId}
  )`;
}
