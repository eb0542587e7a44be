import { type ChatMessage, MESSAGE_PAGE_SIZE, type MessagePage } from '@cinque/core';
import { replaceEqualDeep } from '@tanstack/react-query';

/** The loaded part of a thread, newest first. It lacks no change up to `version`, and may hold later ones. */
export type ThreadHistory = Omit<MessagePage, 'deletedMessages'>;

/** Applies a sent or deleted message. `version` advances only if no change before this one is missing. */
export function mergeMessage(history: ThreadHistory, message: ChatMessage): ThreadHistory {
  const version = message.version === history.version + 1 ? message.version : history.version;
  const messages = anonymizeDeletedSender(history.messages, message.sender);
  return applyChanges({ ...history, messages, version }, [message]);
}

/** Account deletion changes no message version; an open thread learns of it from the member's departure line. */
function anonymizeDeletedSender(messages: ChatMessage[], sender: ChatMessage['sender']): ChatMessage[] {
  if (sender?.displayName !== '') {
    return messages;
  }
  return messages.map((message) => (message.sender?.id === sender.id ? { ...message, sender } : message));
}

/** Applies the latest page. Older messages stay loaded only if no gap separates them from it. */
export function mergeLatestPage(history: ThreadHistory | undefined, page: MessagePage): ThreadHistory {
  const { deletedMessages, ...pageHistory } = page;
  if (history === undefined) {
    return pageHistory;
  }

  const firstSequence = getFirstSequence(page);
  const hasGap = firstSequence > history.version + 1;
  const olderMessages = hasGap ? [] : history.messages.filter(({ sequence }) => sequence < firstSequence);
  // Reusing an equal object keeps its row from rendering again.
  const pageMessages = page.messages.map((message) =>
    replaceEqualDeep(
      history.messages.find(({ id }) => id === message.id),
      message,
    ),
  );
  const changesDuringRequest = history.messages.filter(({ version }) => version > page.version);

  return applyChanges(
    {
      ...pageHistory,
      messages: [...pageMessages, ...olderMessages],
      hasOlderMessages: olderMessages.length > 0 ? history.hasOlderMessages : page.hasOlderMessages,
      version: Math.max(page.version, history.version),
    },
    [...deletedMessages, ...changesDuringRequest],
  );
}

/** Appends the page before `beforeSequence`, unless `history` no longer starts there. */
export function mergeOlderPage(
  history: ThreadHistory,
  page: MessagePage,
  beforeSequence: number,
): ThreadHistory {
  if (getFirstSequence(history) !== beforeSequence) {
    return history;
  }
  return {
    ...history,
    messages: [...history.messages, ...page.messages],
    hasOlderMessages: page.hasOlderMessages,
    // A deletion that arrived during the request may concern this page.
    version: Math.min(history.version, page.version),
  };
}

export function trimToLatestPage(history: ThreadHistory): ThreadHistory {
  return history.messages.length > MESSAGE_PAGE_SIZE
    ? { ...history, messages: history.messages.slice(0, MESSAGE_PAGE_SIZE), hasOlderMessages: true }
    : history;
}

/** Returns the lowest sequence number that `history` covers. */
export function getFirstSequence({ messages, hasOlderMessages }: ThreadHistory): number {
  return hasOlderMessages ? (messages.at(-1)?.sequence ?? 0) : 0;
}

function applyChanges(history: ThreadHistory, changedMessages: ChatMessage[]): ThreadHistory {
  const firstSequence = getFirstSequence(history);
  const messagesById = new Map(history.messages.map((message) => [message.id, message]));
  for (const message of changedMessages) {
    if (message.sequence >= firstSequence && message.version > (messagesById.get(message.id)?.version ?? 0)) {
      messagesById.set(message.id, message);
    }
  }
  return {
    ...history,
    messages: [...messagesById.values()].sort((first, second) => second.sequence - first.sequence),
  };
}
