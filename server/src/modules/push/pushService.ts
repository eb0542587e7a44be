import { randomUUID } from 'node:crypto';

import type { Language, NotificationText, PushKind } from '@cinque/core';

import type { TransactionContext } from '../../database/transaction';
import { enqueueJobs } from '../../jobs/enqueueJobs';
import { pushDeliveryJob } from './pushDelivery';
import { listRecipientDevices } from './pushDeviceQueries';

interface PushPayload {
  textByLanguage: Record<Language, NotificationText>;
  route: string;
  groupId: string;
  actorId?: string;
}

/** The server half of push. The app's `PushAdapter` has `register` and `onReceive`. */
interface PushService {
  /** Enqueues a push to each device of the users whose `kind` toggle is on, in two statements for any number of users. */
  send(userId: string | string[], kind: PushKind, payload: PushPayload): Promise<void>;
}

/** The pushes join `transaction`, so a rollback discards them and a slow gateway never delays a request. */
export function createPushService(transaction: TransactionContext): PushService {
  return {
    async send(userId, kind, { textByLanguage, route, groupId, actorId }) {
      const devices = await listRecipientDevices(transaction.database, [userId].flat(), kind);
      const id = randomUUID();
      await enqueueJobs(
        transaction,
        pushDeliveryJob,
        devices
          .filter((device) => transaction.pushTransport[device.gateway] !== undefined)
          .map(({ sessionId, language }) => ({
            sessionId,
            actorId,
            message: { id, kind, route, groupId, ...textByLanguage[language] },
            retryCount: 0,
          })),
      );
    },
  };
}
