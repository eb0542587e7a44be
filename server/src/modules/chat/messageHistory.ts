import { MESSAGE_PAGE_SIZE, type MessagePage, type MessageQuery } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { listDeletedMessages, listMessages } from './messageQueries';
import { requireMembership, type ThreadAction } from './threadAccess';
import { getThreadVersion } from './threadQueries';

export async function getMessagePage(
  { database }: ServiceContext,
  input: ThreadAction & MessageQuery,
): Promise<MessagePage> {
  const { userId, threadId } = input;
  const { isModerator } = await requireMembership(database, input);
  // Reading the version first guarantees that the messages include every change up to it.
  const version = await getThreadVersion(database, threadId);
  const { beforeSequence = version + 1, knownVersion = version } = input;

  const [messages, deletedMessages] = await Promise.all([
    listMessages(database, { userId, threadId, beforeSequence, limit: MESSAGE_PAGE_SIZE + 1 }),
    knownVersion < version
      ? listDeletedMessages(database, { userId, threadId, afterVersion: knownVersion })
      : [],
  ]);
  return {
    messages: messages.slice(0, MESSAGE_PAGE_SIZE),
    hasOlderMessages: messages.length > MESSAGE_PAGE_SIZE,
    version,
    deletedMessages,
    canModerate: isModerator,
  };
}
