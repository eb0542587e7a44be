import type { TransactionContext } from '../../database/transaction';
import { createPushService } from './pushService';

// Both gateways limit a payload to 4096 bytes; a code point takes at most 4.
const MAX_PREVIEW_CODE_POINTS = 200;

interface ChatPush {
  /** The thread's readers, without the sender and those who muted the thread or blocked the sender. */
  userIds: string[];
  threadId: string;
  threadName: string;
  senderId?: string;
  senderName: string;
  /** Empty for an image without a caption. */
  text: string;
  route: string;
}

/** Pushes a chat message. It adds no row to the notification list, since the Chats tab counts messages. */
export function pushChatMessage(transaction: TransactionContext, chatPush: ChatPush): Promise<void> {
  const { userIds, threadId, threadName, senderName, route } = chatPush;
  const preview = truncatePreview(chatPush.text);
  return createPushService(transaction).send(userIds, 'message', {
    route,
    groupId: threadId,
    actorId: chatPush.senderId,
    textByLanguage: {
      en: { title: threadName, body: `${senderName}: ${preview || '📷 Photo'}` },
      it: { title: threadName, body: `${senderName}: ${preview || '📷 Foto'}` },
    },
  });
}

function truncatePreview(text: string): string {
  const codePoints = [...text];
  return codePoints.length > MAX_PREVIEW_CODE_POINTS
    ? `${codePoints.slice(0, MAX_PREVIEW_CODE_POINTS).join('')}…`
    : text;
}
