import type { NotificationEvent } from '@cinque/core';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface NotificationTables {
  notifications: {
    id: GeneratedAlways<number>;
    userId: string;
    /** `event` holds no person's name, so a deleted account leaves none behind. */
    actorId: string | null;
    event: JSONColumnType<NotificationEvent>;
    isRead: Generated<boolean>;
    createdAt: Date;
  };
}
