import { signInCodeCleanupJob } from '../modules/auth/emailSignIn';
import { weeklySeriesJob } from '../modules/matches/weeklySeries';
import { pushDeliveryJob } from '../modules/push/pushDelivery';
import type { QueuedJob, RecurringJob } from './jobTypes';

export const recurringJobs: RecurringJob[] = [signInCodeCleanupJob, weeklySeriesJob];

export const queuedJobs: QueuedJob<object>[] = [pushDeliveryJob];
