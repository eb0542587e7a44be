import * as z from 'zod';

import type { Sport } from '../rules/sports';
import { createMultilineSchema, idSchema, rejectAbusiveText } from './common';
import type { SocketRequest } from './errors';
import type { UserSummary } from './users';

export const MAX_MESSAGE_LENGTH = 2000;
export const MESSAGE_PAGE_SIZE = 50;

export const messageContentSchema = z
  .object({
    /** A repeated `clientId` returns the first message instead of creating another. */
    clientId: idSchema,
    text: createMultilineSchema(MAX_MESSAGE_LENGTH).check(rejectAbusiveText).default(''),
    imageKey: idSchema.nullable().default(null),
  })
  .refine(({ text, imageKey }) => text !== '' || imageKey !== null, {
    path: ['text'],
    error: 'text is required without imageKey',
  });

export const sendMessageSchema = messageContentSchema.safeExtend({ threadId: idSchema });
export type SendMessageRequest = z.infer<typeof sendMessageSchema>;

const sequenceSchema = z.int32().nonnegative();

export const messageQuerySchema = z.object({
  /** Selects the page before this message instead of the latest one. */
  beforeSequence: z.coerce.number().pipe(sequenceSchema).optional(),
  /** The thread version that the client holds; the reply then lists the messages deleted since. */
  knownVersion: z.coerce.number().pipe(sequenceSchema).optional(),
});
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const readPositionSchema = z.object({ sequence: sequenceSchema });
export const muteThreadSchema = z.object({ isMuted: z.boolean() });

/** What a system line reports. The app writes its text, in the reader's language. */
export type SystemEvent =
  | { type: 'joined' | 'left' | 'removed' | 'hostChanged' | 'captainChanged' | 'cancelled' }
  | { type: 'timeChanged'; startsAt: string; timeZone: string }
  | { type: 'venueChanged'; venueName: string }
  | { type: 'finalScore'; scoreA: number; scoreB: number }
  | { type: 'teamEntered' | 'teamWithdrew'; teamName: string }
  | { type: 'fixturesDrawn' | 'tournamentFinished' };

export interface ChatMessage {
  id: string;
  /** A thread has the id of the match, tournament or team that owns it. */
  threadId: string;
  /** The thread's version when the message was sent. It orders the thread. */
  sequence: number;
  /** The thread's version when the message was sent or, later, deleted. */
  version: number;
  /** Null for a system line. */
  clientId: string | null;
  /** For a system line, the user that it names, if any. */
  sender: Pick<UserSummary, 'id' | 'displayName' | 'photoKey'> | null;
  text: string;
  image: { key: string; width: number; height: number } | null;
  /** Set for a system line. */
  event: SystemEvent | null;
  isDeleted: boolean;
  createdAt: string;
}

export interface MessagePage {
  /** Newest first. */
  messages: ChatMessage[];
  hasOlderMessages: boolean;
  /** The page reflects every change to the thread up to this version. */
  version: number;
  deletedMessages: ChatMessage[];
  /** True for the host, the captain and organizers, who can remove any message. */
  canModerate: boolean;
}

export type ThreadOwner =
  | { type: 'match'; title: string; sport: Sport; startsAt: string; timeZone: string; venueName: string }
  | { type: 'team'; name: string; primaryColor: string; secondaryColor: string; crestKey: string | null }
  | { type: 'tournament'; name: string };
export type ThreadOwnerType = ThreadOwner['type'];

export interface ThreadSummary {
  id: string;
  owner: ThreadOwner;
  lastMessage: ChatMessage | null;
  /** The time of the last message, or of the owner's creation. */
  lastActivityAt: string;
}

/** One member's position in a thread. */
export interface ThreadStatus {
  threadId: string;
  /** `unreadCount` covers the messages up to this version. */
  version: number;
  lastReadSequence: number;
  /** Excludes system lines and the member's own messages. Counting stops at 100. */
  unreadCount: number;
  isMuted: boolean;
}

export interface ChatClientEvents {
  'message.send': SocketRequest<SendMessageRequest, ChatMessage>;
}

export interface ChatServerEvents {
  'message.new': (message: ChatMessage) => void;
  'message.deleted': (message: ChatMessage) => void;
  /** Sent to the devices of the member who read or muted the thread. */
  'thread.status': (status: ThreadStatus) => void;
}

export type ChatErrorCode = 'THREAD_NOT_FOUND' | 'MESSAGE_NOT_FOUND';
