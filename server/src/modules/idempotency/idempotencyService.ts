import { randomUUID } from 'node:crypto';

import type { TransactionContext } from '../../database/transaction';

interface IdempotencyClaim {
  /** The id for the record that the request creates; the same for every request with this key. */
  recordId: string;
  /** True if an earlier request with this key committed, so the caller must not write again. */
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
    .values({ userId, idempotencyKey, recordId: newRecordId })
    // DO NOTHING would return no row; this update changes nothing and returns the stored one.
    .onConflict((conflict) => conflict.columns(['userId', 'idempotencyKey']).doUpdateSet({ idempotencyKey }))
    .returning('recordId')
    .executeTakeFirstOrThrow();
  return { recordId, isRetry: recordId !== newRecordId };
}
