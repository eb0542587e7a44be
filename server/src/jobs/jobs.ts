import { signInCodeCleanupJob } from '../modules/auth/emailSignIn';
import { pushDeliveryJob } from '../modules/push/pushDelivery';
import type { QueuedJob, RecurringJob } from './jobTypes';

export const recurringJobs: RecurringJob[] = [signInCodeCleanupJob];

export const queuedJobs: QueuedJob<object>[] = [pushDeliveryJob];
