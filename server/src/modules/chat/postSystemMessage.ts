import type { SystemEvent } from '@cinque/core';

import type { TransactionContext } from '../../database/transaction';
import { appendMessage } from './appendMessage';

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
  await appendMessage(transaction, { threadId, event, senderId: userId });
}
