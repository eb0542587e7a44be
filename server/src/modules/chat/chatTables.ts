import type { SystemEvent } from '@cinque/core';
import type { Generated } from 'kysely';

export interface ChatTables {
  /** A view over the tables of matches, teams and tournaments. */
  threadMembers: { threadId: string; userId: string; isModerator: boolean };
  chatThreads: { id: string; version: number; lastMessageAt: Date };
  messages: {
    id: Generated<string>;
    threadId: string;
    sequence: number;
    version: number;
    senderId: string | null;
    clientId: string | null;
    text: Generated<string>;
    imageKey: string | null;
    event: SystemEvent | null;
    isDeleted: Generated<boolean>;
    createdAt: Date;
  };
  threadSettings: {
    threadId: string;
    userId: string;
    lastReadSequence: Generated<number>;
    isMuted: Generated<boolean>;
  };
}
