import { ACTIVE_TOURNAMENT_STATUSES } from '@cinque/core';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../../database/database';
import type { TransactionContext } from '../../database/transaction';
import { deleteMedia } from '../media/mediaAttachment';
import { pushDeliveryJob } from '../push/pushDelivery';
import { IS_UNUSED_VENUE } from '../venues/venueQueries';

/** The rows that concern one user only, by the column that identifies that user. */
const PRIVATE_ROW_COLUMNS = [
  ['calendar_feeds', 'user_id'],
  ['document_views', 'owner_id'],
  ['idempotency_keys', 'user_id'],
  ['identity_documents', 'user_id'],
  ['invitations', 'user_id'],
  ['invite_redemptions', 'user_id'],
  ['match_waitlist_entries', 'user_id'],
  ['notifications', 'user_id'],
  ['push_preferences', 'user_id'],
  ['ratings', 'ratee_id'],
  ['thread_settings', 'user_id'],
  ['user_blocks', 'blocker_id'],
] as const;

/** Deletes what is the user's alone, and anonymizes what other users' records depend on. */
export async function erasePersonalData(
  transaction: TransactionContext,
  { userId, email }: { userId: string; email: string },
): Promise<void> {
  await executeStatements(transaction.database, [
    sql`
      UPDATE users
      SET email = NULL, display_name = '', sports = DEFAULT, level = DEFAULT, home_city_id = NULL,
        language = 'en', star_sum = 0, rating_count = 0, suspended_at = NULL
      WHERE id = ${userId}
    `,
    sql`DELETE FROM email_codes WHERE email = ${email}`,
    ...PRIVATE_ROW_COLUMNS.map(
      ([table, column]) => sql`DELETE FROM ${sql.table(table)} WHERE ${sql.ref(column)} = ${userId}`,
    ),
    sql`UPDATE ratings SET comment = '' WHERE rater_id = ${userId}`,
    sql`UPDATE squad_members SET has_shared_documents = false WHERE user_id = ${userId}`,
    // A deleted account cannot win an open poll; those who voted for it can vote again.
    sql`
      DELETE FROM mvp_ballots
      WHERE user_id = ${userId} AND tournament_id IN (SELECT tournament_id FROM mvp_polls WHERE NOT is_closed)
    `,
    // A reported message stays in its chat, so its report stays too. A note may name either party.
    sql`DELETE FROM content_reports WHERE author_id = ${userId} AND target_type <> 'message'`,
    sql`UPDATE content_reports SET note = '' WHERE ${userId} IN (reporter_id, author_id)`,
    sql`DELETE FROM venues WHERE creator_id = ${userId} AND ${IS_UNUSED_VENUE}`,
  ]);
  await eraseUploads(transaction, userId);
}

async function eraseUploads(transaction: TransactionContext, userId: string): Promise<void> {
  const { database } = transaction;
  const files = await database
    .selectFrom('mediaFiles')
    .select('key')
    .where('uploaderId', '=', userId)
    .execute();
  const keys = files.map(({ key }) => key);

  // Foreign keys clear every other reference to a file.
  await executeStatements(database, [
    sql`UPDATE tournaments SET rulebook_file_name = NULL WHERE rulebook_key = ANY(${keys})`,
    sql`UPDATE content_reports SET media_key = NULL WHERE author_id = ${userId}`,
  ]);
  await deleteMedia(transaction, keys);
}

/** Deletes the rendered pushes and the socket payloads that hold copies of the user's name and messages. */
export function deleteQueuedCopies(database: Database, userId: string): Promise<void> {
  const isPushOfUser = sql`
    name = ${pushDeliveryJob.name} AND (
      data->>'actorId' = ${userId}
      OR data->>'sessionId' IN (SELECT id::text FROM sessions WHERE user_id = ${userId})
    )
  `;
  return executeStatements(database, [
    // The API of pg-boss can neither find a job by its data nor delete an archived one.
    sql`DELETE FROM pgboss.job WHERE ${isPushOfUser}`,
    sql`DELETE FROM pgboss.archive WHERE ${isPushOfUser}`,
    sql`DELETE FROM socket_io_attachments WHERE position(${Buffer.from(userId)}::bytea IN payload) > 0`,
  ]);
}

/** Call it once the user has left their teams. A closed tournament keeps the tombstone as its organizer. */
export function deleteMemberships(database: Database, userId: string): Promise<void> {
  return executeStatements(database, [
    sql`DELETE FROM team_members WHERE user_id = ${userId}`,
    sql`
      DELETE FROM tournament_organizers USING tournaments
      WHERE user_id = ${userId} AND tournaments.id = tournament_id AND status = ANY(${ACTIVE_TOURNAMENT_STATUSES})
    `,
  ]);
}

async function executeStatements(database: Database, statements: RawBuilder<unknown>[]): Promise<void> {
  for (const statement of statements) {
    await statement.execute(database);
  }
}
