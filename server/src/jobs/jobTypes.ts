import type PgBoss from 'pg-boss';

import type { ServiceContext } from '../context';

/** A job that runs on a schedule, in one process at a time. `run` is idempotent and reads deadlines from columns. */
export interface RecurringJob {
  name: string;
  cron: string;
  run(context: ServiceContext): Promise<void>;
}

/** A job that `enqueueJobs` creates. pg-boss retries it by `retryOptions` when `run` rejects. */
export interface QueuedJob<Data extends object> {
  name: string;
  retryOptions: PgBoss.RetryOptions;
  run(context: ServiceContext, data: Data): Promise<void>;
}
