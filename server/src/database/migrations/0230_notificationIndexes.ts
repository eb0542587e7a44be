import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- One event inserts hundreds of rows, and each index adds to that. The primary key now serves the list and
    -- the unread count; the daily cleanup scans the table.
    ALTER TABLE notifications
      DROP CONSTRAINT notifications_pkey,
      ADD PRIMARY KEY (user_id, created_at, id) INCLUDE (is_read);
    DROP INDEX notifications_user_id_created_at_id_idx, notifications_user_id_idx, notifications_created_at_idx;
  `.execute(database);
}
