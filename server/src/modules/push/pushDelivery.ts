import type { PushMessage } from '../../adapters/pushTransport';
import type { ServiceContext } from '../../context';
import type { QueuedJob } from '../../jobs/jobTypes';
import { deleteDeviceByToken, findDevice } from './pushDeviceQueries';

export interface PushDelivery {
  sessionId: string;
  message: PushMessage;
  /** The user whom `message` may name. Deleting that account deletes the job. */
  actorId?: string;
}

// FCM asks for at least a minute between a 429 and the next attempt.
const FIRST_RETRY_DELAY_SECONDS = 60;
const MAX_RETRY_COUNT = 5;

/** One job per device, so a retry never repeats a push that another device received. */
export const pushDeliveryJob: QueuedJob<PushDelivery> = {
  name: 'push-delivery',
  retryOptions: { retryLimit: MAX_RETRY_COUNT, retryDelay: FIRST_RETRY_DELAY_SECONDS, retryBackoff: true },
  run: deliverPush,
};

async function deliverPush(context: ServiceContext, { sessionId, message }: PushDelivery): Promise<void> {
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
    throw new Error(`push gateway ${device.gateway} is unavailable: ${outcome.reason}`);
  }
}
