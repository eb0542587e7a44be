import type { SystemEvent } from '@cinque/core';

import type { TransactionContext } from '../../database/transaction';
import { insertMessage } from './messageQueries';
import { allocateSequence, listRecipientIds } from './threadQueries';

interface SystemMessage {
  /** The id of the match, tournament or team. */
  threadId: string;
  event: SystemEvent;
  /** The user that the line names: who joined, left, was removed, or became host or captain. */
  userId?: string;
}

/** Adds a system line to a thread. Call it after a membership change, because it goes to the current members. */
export async function postSystemMessage(
  transaction: TransactionContext,
  { threadId, event, userId }: SystemMessage,
): Promise<void> {
  const { database, clock, realtime } = transaction;
  const createdAt = clock.now();
  const sequence = await allocateSequence(database, threadId, createdAt);
  const message = await insertMessage(database, {
    threadId,
    sequence,
    version: sequence,
    senderId: userId,
    event,
    createdAt,
  });
  const recipientIds = await listRecipientIds(database, threadId, null);
  transaction.runAfterCommit(() => realtime.toUsers(recipientIds).emit('message.new', message));
}
