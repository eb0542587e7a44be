import type { ChatMessage } from '@cinque/core';
import { isSameDay } from 'date-fns/isSameDay';

import type { UnsentEntry } from '../../hooks/useOutboxEntries';
import type { UnsentMessage } from '../../services/chat/messageChannel';

const GROUP_WINDOW_MS = 5 * 60_000;

/** A message that the server has stored, or one in the outbox. */
export type ThreadItem = ChatMessage | UnsentEntry<UnsentMessage>;

export interface MessageRowLayout {
  isFirstOfDay: boolean;
  isFirstUnread: boolean;
  isFirstOfGroup: boolean;
  isLastOfGroup: boolean;
}

export interface MessageRowData extends MessageRowLayout {
  key: string;
  item: ThreadItem;
}

interface RowSource {
  /** Newest first. */
  messages: ChatMessage[];
  /** Oldest first. */
  unsentEntries: UnsentEntry<UnsentMessage>[];
  userId: string;
  /** The read position when the thread was opened, or null if nothing was unread. */
  lastReadSequence: number | null;
}

interface GroupedItem {
  key: string;
  item: ThreadItem;
  createdAt: Date;
  /** Consecutive items with an equal key can share a group. */
  groupKey: string;
}

/** Builds the rows of a thread, newest first. A message keeps its row key when the server confirms it. */
export function buildMessageRows({
  messages,
  unsentEntries,
  userId,
  lastReadSequence,
}: RowSource): MessageRowData[] {
  const sentItems = messages.map(toSentItem);
  const sentKeys = new Set(sentItems.map(({ key }) => key));
  // `message.new` can arrive before the acknowledgement that removes the outbox entry.
  const unsentItems = unsentEntries
    .map((entry) => toUnsentItem(entry, userId))
    .filter(({ key }) => !sentKeys.has(key));
  const firstUnreadMessage = messages.findLast(
    ({ sequence, sender, event }) =>
      lastReadSequence !== null && sequence > lastReadSequence && event === null && sender?.id !== userId,
  );

  function isSameGroup(older: GroupedItem | undefined, newer: GroupedItem | undefined): boolean {
    return (
      older !== undefined &&
      older.groupKey === newer?.groupKey &&
      newer.item !== firstUnreadMessage &&
      newer.createdAt.getTime() - older.createdAt.getTime() < GROUP_WINDOW_MS &&
      isSameDay(older.createdAt, newer.createdAt)
    );
  }

  return [...unsentItems.reverse(), ...sentItems].map((current, index, items) => {
    const older = items[index + 1];
    return {
      key: current.key,
      item: current.item,
      isFirstOfDay: older === undefined || !isSameDay(older.createdAt, current.createdAt),
      isFirstUnread: current.item === firstUnreadMessage,
      isFirstOfGroup: !isSameGroup(older, current),
      isLastOfGroup: !isSameGroup(current, items[index - 1]),
    };
  });
}

function toSentItem(message: ChatMessage): GroupedItem {
  const { id, sender, clientId } = message;
  const createdAt = new Date(message.createdAt);
  return sender === null || clientId === null
    ? { item: message, createdAt, key: id, groupKey: id }
    : { item: message, createdAt, key: `${sender.id}:${clientId}`, groupKey: sender.id };
}

function toUnsentItem(entry: UnsentEntry<UnsentMessage>, userId: string): GroupedItem {
  return {
    item: entry,
    // The server will date the message when it arrives, which is no earlier than now.
    createdAt: new Date(),
    key: `${userId}:${entry.payload.clientId}`,
    groupKey: entry.refusal === null ? 'pending' : entry.key,
  };
}
