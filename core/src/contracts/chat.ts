import type { UserSummary } from './users';

export type ThreadOwnerType = 'match' | 'tournament' | 'team';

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
  imageKey: string | null;
  /** Set for a system line. */
  event: SystemEvent | null;
  isDeleted: boolean;
  createdAt: string;
}

export interface ChatServerEvents {
  'message.new': (message: ChatMessage) => void;
  'message.deleted': (message: ChatMessage) => void;
}
