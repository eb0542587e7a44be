import type { ChatMessage } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { Database } from '../../database/database';
import { findMessage } from './messageQueries';
import { findMembership } from './threadAccess';

export interface MessageAction {
  userId: string;
  messageId: string;
}

/** Returns a message that a user wrote in one of the threads of `userId`. Any other is reported as missing. */
export async function getReadableMessage(
  database: Database,
  { userId, messageId }: MessageAction,
): Promise<{ message: ChatMessage; senderId: string; isModerator: boolean }> {
  const message = await findMessage(database, { id: messageId });
  const membership = message && (await findMembership(database, { userId, threadId: message.threadId }));
  if (!message?.sender || message.event !== null || membership === undefined) {
    throw new ApiError(
      404,
      'MESSAGE_NOT_FOUND',
      `message ${messageId} does not exist or is not visible to user ${userId}`,
    );
  }
  return { message, senderId: message.sender.id, isModerator: membership.isModerator };
}
