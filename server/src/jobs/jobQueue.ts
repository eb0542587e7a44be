import PgBoss from 'pg-boss';

import type { ServerDependencies, ServiceContext } from '../context';
import { acquireAdvisoryLock } from '../database/advisoryLock';
import { logError } from '../logger';
import { queuedJobs, recurringJobs } from './jobs';

const JOB_POOL_SIZE = 2;
const JOB_BATCH_SIZE = 100;
const POLLING_INTERVAL_SECONDS = 0.5;

export async function startJobQueue({ config, database, logger }: ServerDependencies): Promise<PgBoss> {
  const jobQueue = new PgBoss({ connectionString: config.DATABASE_URL, max: JOB_POOL_SIZE });
  jobQueue.on('error', (error) => logError(logger, 'job queue failed', error));
  await database.transaction().execute(async (transaction) => {
    // Concurrent `createQueue` calls deadlock, so processes start their queues one at a time.
    await acquireAdvisoryLock(transaction, 'job_queues');
    await jobQueue.start();
    // pg-boss silently drops a job whose queue does not exist.
    for (const job of [...recurringJobs, ...queuedJobs]) {
      await jobQueue.createQueue(job.name);
    }
  });
  return jobQueue;
}

export async function startJobWorkers(context: ServiceContext): Promise<void> {
  const { jobQueue, logger } = context;

  // pg-boss fails a whole batch when its handler rejects, so each job is failed on its own.
  async function settleJob(job: PgBoss.Job, execution: Promise<void>): Promise<void> {
    try {
      await execution;
    } catch (error) {
      logError(logger, `job ${job.name} failed`, error);
      await jobQueue.fail(job.name, job.id);
    }
  }

  for (const definition of recurringJobs) {
    await jobQueue.schedule(definition.name, definition.cron);
    await jobQueue.work<object>(definition.name, (jobs) =>
      Promise.all(jobs.map((job) => settleJob(job, definition.run(context)))),
    );
  }
  for (const definition of queuedJobs) {
    await jobQueue.work<object>(
      definition.name,
      { batchSize: JOB_BATCH_SIZE, pollingIntervalSeconds: POLLING_INTERVAL_SECONDS },
      (jobs) => Promise.all(jobs.map((job) => settleJob(job, definition.run(context, job.data)))),
    );
  }
}
