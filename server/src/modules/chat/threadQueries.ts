import { sql } from 'kysely';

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

/** Lists the members of a thread, without those who blocked `authorId`. A system line has no author. */
export async function listRecipientIds(
  database: Database,
  threadId: string,
  authorId: string | null,
): Promise<string[]> {
  const rows = await database
    .selectFrom('threadMembers')
    .select('userId')
    .distinct()
    .where('threadId', '=', threadId)
    .where(hasNotBlocked(sql.ref('threadMembers.userId'), sql.val(authorId)))
    .execute();
  return rows.map((row) => row.userId);
}
