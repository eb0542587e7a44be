import { randomUUID } from 'node:crypto';

import { subDays } from 'date-fns/subDays';

import type { TransactionContext } from '../../database/transaction';
import type { RecurringJob } from '../../jobs/jobTypes';

const KEY_RETENTION_DAYS = 30;

interface IdempotencyClaim {
  /** The id for the record that the request creates; the same for every request with this key. */
  recordId: string;
  /**
   * True if an earlier request with this key committed. A form can be edited after a lost reply, so a create
   * then saves its values to `recordId`. Any other write does nothing.
   */
  isRetry: boolean;
}

/** Claims `idempotencyKey`. A concurrent request with the same key waits on the primary key until this transaction ends. */
export async function claimIdempotencyKey(
  transaction: TransactionContext,
  { userId, idempotencyKey }: { userId: string; idempotencyKey: string },
): Promise<IdempotencyClaim> {
  const newRecordId = randomUUID();
  const { recordId } = await transaction.database
    .insertInto('idempotencyKeys')
    .values({ userId, idempotencyKey, recordId: newRecordId, createdAt: transaction.clock.now() })
    // DO NOTHING would return no row; this update changes nothing and returns the stored one.
    .onConflict((conflict) => conflict.columns(['userId', 'idempotencyKey']).doUpdateSet({ idempotencyKey }))
    .returning('recordId')
    .executeTakeFirstOrThrow();
  return { recordId, isRetry: recordId !== newRecordId };
}

export const idempotencyKeyCleanupJob: RecurringJob = {
  name: 'delete-expired-idempotency-keys',
  cron: '40 * * * *',
  async run({ database, clock }) {
    await database
      .deleteFrom('idempotencyKeys')
      .where('createdAt', '<', subDays(clock.now(), KEY_RETENTION_DAYS))
      .execute();
  },
};
