import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A thread's messages are spread over the whole table, so unread ones are counted from the index alone.
    CREATE INDEX ON messages (thread_id, sequence) INCLUDE (sender_id) WHERE event IS NULL AND NOT is_deleted;
  `.execute(database);
}
