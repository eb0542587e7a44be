import type { PushMessage, TemporaryFailure } from '../../adapters/pushTransport';
import type { ServiceContext } from '../../context';
import type { QueuedJob } from '../../jobs/jobTypes';
import { deleteDeviceByToken, findDevice } from './pushDeviceQueries';

export interface PushDelivery {
  sessionId: string;
  message: PushMessage;
  /** The number of earlier attempts that ended in a temporary failure. */
  retryCount: number;
  /** The user whom `message` may name. Deleting that account deletes the job. */
  actorId?: string;
}

// FCM asks for at least a minute between a 429 and the next attempt.
const FIRST_RETRY_DELAY_SECONDS = 60;
const MAX_RETRY_COUNT = 5;

/** One job per device, so a retry never repeats a push that another device received. */
export const pushDeliveryJob: QueuedJob<PushDelivery> = {
  name: 'deliver-push',
  // Covers a database error or a crashed worker. `scheduleRetry` handles gateway failures.
  retryOptions: { retryLimit: MAX_RETRY_COUNT, retryDelay: FIRST_RETRY_DELAY_SECONDS },
  run: deliverPush,
};

async function deliverPush(context: ServiceContext, delivery: PushDelivery): Promise<void> {
  const { sessionId, message, retryCount } = delivery;
  // The session may have ended, or its token may have moved to another account, since the job was enqueued.
  const device = await findDevice(context.database, sessionId);
  if (device === undefined) {
    return;
  }

  const outcome = await context.pushTransport[device.gateway]?.sendMessage(device.token, message);
  if (outcome?.status === 'invalid_token') {
    await deleteDeviceByToken(context.database, device.token);
  }
  if (outcome?.status === 'refused') {
    context.logger.warn('push refused', { gateway: device.gateway, sessionId, reason: outcome.reason });
  }
  if (outcome?.status === 'unavailable') {
    context.logger.warn('push failed', {
      gateway: device.gateway,
      sessionId,
      retryCount,
      reason: outcome.reason,
    });
    await scheduleRetry(context, delivery, outcome);
  }
}

/** Enqueues a new job, because pg-boss cannot set the delay of a single retry. */
async function scheduleRetry(
  { jobQueue }: ServiceContext,
  delivery: PushDelivery,
  { retryAfterSeconds = 0 }: TemporaryFailure,
): Promise<void> {
  if (delivery.retryCount >= MAX_RETRY_COUNT) {
    return;
  }
  const backoffSeconds = FIRST_RETRY_DELAY_SECONDS * 2 ** delivery.retryCount;
  await jobQueue.send(
    pushDeliveryJob.name,
    { ...delivery, retryCount: delivery.retryCount + 1 },
    { ...pushDeliveryJob.retryOptions, startAfter: Math.max(backoffSeconds, retryAfterSeconds) },
  );
}
