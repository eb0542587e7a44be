import { signInCodeCleanupJob } from '../modules/auth/emailSignIn';
import { weeklySeriesJob } from '../modules/matches/weeklySeries';
import { unattachedMediaCleanupJob } from '../modules/media/mediaAttachment';
import { mediaFileDeletionJob } from '../modules/media/mediaFiles';
import { notificationCleanupJob } from '../modules/notifications/notificationService';
import { pushDeliveryJob } from '../modules/push/pushDelivery';
import type { QueuedJob, RecurringJob } from './jobTypes';

export const recurringJobs: RecurringJob[] = [
  signInCodeCleanupJob,
  weeklySeriesJob,
  unattachedMediaCleanupJob,
  notificationCleanupJob,
];

export const queuedJobs: QueuedJob<object>[] = [mediaFileDeletionJob, pushDeliveryJob];
