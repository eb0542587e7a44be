import type { QueuedJob } from '@cinque/server/jobs/jobTypes';

import type { TestServer } from './testServer';

/** Runs the queued jobs of `definition`, without starting the job workers. */
export async function runQueuedJobs<Data extends object>(
  { context }: TestServer,
  definition: QueuedJob<Data>,
): Promise<void> {
  for (const job of await context.jobQueue.fetch<Data>(definition.name, { batchSize: 1000 })) {
    await definition.run(context, job.data);
  }
}
