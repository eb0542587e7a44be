import { CompiledQuery } from 'kysely';

import type { TransactionContext } from '../database/transaction';
import type { QueuedJob } from './jobTypes';

// After this time, pg-boss retries a job whose process was killed. Its default is 15 minutes.
const JOB_TIMEOUT_SECONDS = 120;

/** Enqueues one job per element of `dataList` in the open transaction, so a rollback discards them. */
export async function enqueueJobs<Data extends object>(
  transaction: TransactionContext,
  job: QueuedJob<Data>,
  dataList: Data[],
): Promise<void> {
  if (dataList.length === 0) {
    return;
  }
  await transaction.jobQueue.insert(
    dataList.map((data) => ({
      name: job.name,
      data,
      expireInSeconds: JOB_TIMEOUT_SECONDS,
      ...job.retryOptions,
    })),
    {
      db: {
        executeSql: (text, values) => transaction.database.executeQuery(CompiledQuery.raw(text, values)),
      },
    },
  );
}
