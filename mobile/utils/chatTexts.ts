import type { ChatMessage, SystemEvent, ThreadOwner, ThreadOwnerType } from '@cinque/core';

import { i18n } from '../locales/i18n';
import { formatDate, toLocalDateTime } from './dates';
import { getMatchTitle } from './matchTexts';
import { getDisplayName } from './text';

export function getThreadTitle(owner: ThreadOwner): string {
  return owner.type === 'match' ? getMatchTitle(owner) : owner.name;
}

export function describeSystemEvent(
  event: SystemEvent,
  subject: ChatMessage['sender'],
  ownerType: ThreadOwnerType,
): string {
  if (event.type === 'timeChanged') {
    const { date, time } = toLocalDateTime(event.startsAt, event.timeZone);
    return i18n.t('chat.events.timeChanged', { date: formatDate(date), time });
  }
  const replace = { ...event, name: subject && getDisplayName(subject) };
  if (event.type === 'joined' || event.type === 'left' || event.type === 'cancelled') {
    return i18n.t(`chat.events.${event.type}.${ownerType}`, { replace });
  }
  return i18n.t(`chat.events.${event.type}`, { replace });
}

/** Formats a thread's last message for the Chats list, as in "Sara: Who has the ball?". */
export function formatMessagePreview(
  message: ChatMessage,
  ownerType: ThreadOwnerType,
  userId: string,
): string {
  const { event, sender } = message;
  if (event !== null) {
    return describeSystemEvent(event, sender, ownerType);
  }
  if (message.isDeleted || sender === null) {
    return i18n.t('chat.deleted');
  }
  const firstName = getDisplayName({ displayName: sender.displayName.split(' ')[0] ?? '' });
  return `${sender.id === userId ? i18n.t('chat.you') : firstName}: ${formatMessageContent(message)}`;
}

function formatMessageContent({ text, image }: ChatMessage): string {
  const singleLineText = text.replace(/\s+/g, ' ');
  return image === null ? singleLineText : `📷 ${singleLineText || i18n.t('chat.photo')}`;
}
