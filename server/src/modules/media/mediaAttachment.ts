import type { MediaPurpose } from '@cinque/core';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';

import { ApiError } from '../../apiError';
import { runInTransaction, type TransactionContext } from '../../database/transaction';
import { enqueueJobs } from '../../jobs/enqueueJobs';
import type { RecurringJob } from '../../jobs/jobTypes';
import { mediaFileDeletionJob } from './mediaFiles';
import type { MediaRow } from './mediaTables';

const UNATTACHED_LIFETIME_HOURS = 24;

interface Attachment {
  userId: string;
  purpose: MediaPurpose;
  /** The id that the read-access check of `purpose` receives. */
  ownerId: string;
}

/** Binds an upload to its owner record. Only its uploader can, once, and for the purpose it was uploaded for. */
export function attachMedia(
  transaction: TransactionContext,
  { key, userId, purpose, ownerId }: Attachment & { key: string },
): Promise<MediaRow> {
  return transaction.database
    .updateTable('mediaFiles')
    .set({ ownerId })
    .where('key', '=', key)
    .where('uploaderId', '=', userId)
    .where('purpose', '=', purpose)
    .where('ownerId', 'is', null)
    .returningAll()
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          409,
          'MEDIA_NOT_ATTACHABLE',
          `media ${key} is not an unattached ${purpose} upload of user ${userId}`,
        ),
    );
}

/** Attaches `key` and deletes `previousKey`, unless they are equal. The caller holds the owner record's lock. */
export async function replaceMedia(
  transaction: TransactionContext,
  { previousKey, key, ...attachment }: Attachment & { previousKey: string | null; key: string | null },
): Promise<void> {
  if (key === previousKey) {
    return;
  }
  if (key !== null) {
    await attachMedia(transaction, { ...attachment, key });
  }
  if (previousKey !== null) {
    await deleteMedia(transaction, [previousKey]);
  }
}

/** Deletes the rows of `keys`. A job deletes their files after the commit, so a rollback loses nothing. */
export async function deleteMedia(transaction: TransactionContext, keys: string[]): Promise<void> {
  const deletedRows = await transaction.database
    .deleteFrom('mediaFiles')
    .where('key', '=', sql<string>`any(${keys}::uuid[])`)
    .returning('key')
    .execute();
  await enqueueJobs(transaction, mediaFileDeletionJob, deletedRows);
}

/** Deletes every file attached to the record `ownerId`, whatever its purpose. */
export async function deleteMediaOfOwner(transaction: TransactionContext, ownerId: string): Promise<void> {
  const rows = await transaction.database
    .selectFrom('mediaFiles')
    .select('key')
    .where('ownerId', '=', ownerId)
    .execute();
  await deleteMedia(
    transaction,
    rows.map((row) => row.key),
  );
}

export const unattachedMediaCleanupJob: RecurringJob = {
  name: 'delete-unattached-media',
  cron: '17 * * * *',
  run: (context) =>
    runInTransaction(context, async (transaction) => {
      const rows = await transaction.database
        .selectFrom('mediaFiles')
        .select('key')
        .where('ownerId', 'is', null)
        .where('createdAt', '<', subHours(context.clock.now(), UNATTACHED_LIFETIME_HOURS))
        // The lock excludes a row that a concurrent transaction is attaching.
        .forUpdate()
        .execute();
      await deleteMedia(
        transaction,
        rows.map((row) => row.key),
      );
    }),
};
