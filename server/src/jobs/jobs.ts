import { emailCodeCleanupJob } from '../modules/auth/emailCodes';
import { appleTokenRevocationJob } from '../modules/auth/socialIdentities';
import { idempotencyKeyCleanupJob } from '../modules/idempotency/idempotencyService';
import { teamInvitationCleanupJob } from '../modules/invitations/invitationService';
import { reputationCountCompactionJob } from '../modules/leaderboard/reputationCounts';
import { weeklySeriesJob } from '../modules/matches/weeklySeries';
import { unattachedMediaCleanupJob } from '../modules/media/mediaAttachment';
import { mediaFileDeletionJob } from '../modules/media/mediaFiles';
import { mvpVoteClosingJob } from '../modules/mvp/closeVotes';
import { notificationCleanupJob } from '../modules/notifications/notificationService';
import { pushDeliveryJob } from '../modules/push/pushDelivery';
import { fixtureReminderJob } from '../modules/reminders/fixtureReminders';
import { matchReminderJob } from '../modules/reminders/matchReminders';
import { reportMailJob } from '../modules/safety/reportService';
import type { QueuedJob, RecurringJob } from './jobTypes';

export const recurringJobs: RecurringJob[] = [
  emailCodeCleanupJob,
  idempotencyKeyCleanupJob,
  teamInvitationCleanupJob,
  reputationCountCompactionJob,
  weeklySeriesJob,
  unattachedMediaCleanupJob,
  mvpVoteClosingJob,
  notificationCleanupJob,
  fixtureReminderJob,
  matchReminderJob,
];

export const queuedJobs: QueuedJob<object>[] = [
  appleTokenRevocationJob,
  mediaFileDeletionJob,
  pushDeliveryJob,
  reportMailJob,
];
