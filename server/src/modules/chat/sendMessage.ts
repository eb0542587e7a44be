import { type ChatMessage, getThreadRoute, type SendMessageRequest } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { runInTransaction, type TransactionContext } from '../../database/transaction';
import type { RateLimit } from '../../http/rateLimiter';
import { attachMedia } from '../media/mediaAttachment';
import { pushChatMessage } from '../push/chatPush';
import { appendMessage } from './appendMessage';
import { findMessage } from './messageQueries';
import { requireMembership } from './threadAccess';
import { getThreadOwner } from './threadOwnerQueries';
import { listMutingUserIds } from './threadStatusQueries';

// An outbox that filled during a day offline empties within one window.
export const MESSAGES_PER_USER: RateLimit = { name: 'messages-per-user', maxCount: 300, windowSeconds: 300 };

type SendMessageInput = SendMessageRequest & { userId: string };

/** Sends a message, or returns the one that `userId` already sent with `clientId`. */
export async function sendMessage(context: ServiceContext, input: SendMessageInput): Promise<ChatMessage> {
  const { userId, clientId } = input;
  const sentMessage = await findMessage(context.database, { senderId: userId, clientId });
  if (sentMessage !== undefined) {
    return sentMessage;
  }

  await context.rateLimiter.countAction(MESSAGES_PER_USER, userId);
  try {
    return await runInTransaction(context, (transaction) => createMessage(transaction, input));
  } catch (error) {
    // The unique index rejects a request whose concurrent duplicate committed first.
    const duplicate = await findMessage(context.database, { senderId: userId, clientId });
    if (duplicate === undefined) {
      throw error;
    }
    return duplicate;
  }
}

async function createMessage(transaction: TransactionContext, input: SendMessageInput): Promise<ChatMessage> {
  const { userId, threadId, clientId, text, imageKey } = input;
  await requireMembership(transaction.database, input);
  if (imageKey !== null) {
    await attachMedia(transaction, { key: imageKey, userId, purpose: 'chat_image', ownerId: threadId });
  }
  const { message, recipientIds } = await appendMessage(transaction, {
    threadId,
    clientId,
    text,
    imageKey,
    senderId: userId,
  });
  await pushMessage(transaction, message, recipientIds);
  return message;
}

async function pushMessage(
  transaction: TransactionContext,
  message: ChatMessage,
  recipientIds: string[],
): Promise<void> {
  const { threadId, sender, text } = message;
  const mutingUserIds = new Set(await listMutingUserIds(transaction.database, threadId));
  const owner = await getThreadOwner(transaction.database, threadId);
  await pushChatMessage(transaction, {
    userIds: recipientIds.filter((userId) => userId !== sender?.id && !mutingUserIds.has(userId)),
    threadId,
    threadName: owner.type === 'match' ? owner.title || owner.venueName : owner.name,
    senderId: sender?.id,
    senderName: sender?.displayName ?? '',
    text,
    route: getThreadRoute(owner.type, threadId),
  });
}
