import type { ChatMessage } from '@cinque/core';
import type { Insertable } from 'kysely';

import type { TransactionContext } from '../../database/transaction';
import type { ChatTables } from './chatTables';
import { insertMessage } from './messageQueries';
import { allocateSequence, listRecipientIds } from './threadQueries';

type NewMessage = Omit<Insertable<ChatTables['messages']>, 'sequence' | 'version' | 'createdAt'>;

/** Stores a message at the end of its thread, and emits it after the commit. */
export async function appendMessage(
  transaction: TransactionContext,
  newMessage: NewMessage,
): Promise<{ message: ChatMessage; recipientIds: string[] }> {
  const { database, clock, realtime } = transaction;
  const createdAt = clock.now();
  const sequence = await allocateSequence(database, newMessage.threadId, createdAt);
  const message = await insertMessage(database, { ...newMessage, sequence, version: sequence, createdAt });

  const recipientIds = await listRecipientIds(database, message);
  transaction.runAfterCommit(() => realtime.toUsers(recipientIds).emit('message.new', message));
  return { message, recipientIds };
}
