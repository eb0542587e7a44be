import type { ChatMessage } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { runInTransaction } from '../../database/transaction';
import { deleteMedia } from '../media/mediaAttachment';
import { getReadableMessage, type MessageAction } from './messageAccess';
import { eraseMessageContent } from './messageQueries';
import { incrementThreadVersion, listRecipientIds } from './threadQueries';

/** Deletes a message for everyone, on behalf of its sender or a moderator of its thread. */
export async function deleteMessage(context: ServiceContext, input: MessageAction): Promise<ChatMessage> {
  const { message, senderId, isModerator } = await getReadableMessage(context.database, input);
  if (senderId !== input.userId && !isModerator) {
    throw new ApiError(
      403,
      'FORBIDDEN',
      `user ${input.userId} neither sent nor moderates message ${message.id}`,
    );
  }
  return eraseMessage(context, message);
}

/** Deletes `message` without an access check. */
export async function eraseMessage(context: ServiceContext, message: ChatMessage): Promise<ChatMessage> {
  if (message.isDeleted) {
    return message;
  }
  return runInTransaction(context, async (transaction) => {
    const { database, realtime } = transaction;
    const version = await incrementThreadVersion(database, message.threadId);
    const deletedMessage = await eraseMessageContent(database, message.id, version);
    if (message.image !== null) {
      await deleteMedia(transaction, [message.image.key]);
    }

    const recipientIds = await listRecipientIds(database, deletedMessage);
    transaction.runAfterCommit(() => realtime.toUsers(recipientIds).emit('message.deleted', deletedMessage));
    return deletedMessage;
  });
}
