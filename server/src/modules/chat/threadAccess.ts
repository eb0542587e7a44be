import { sql } from 'kysely';

import { ApiError } from '../../apiError';
import type { Database } from '../../database/database';

/** The caller and the thread that a service acts on. */
export interface ThreadAction {
  userId: string;
  threadId: string;
}

interface Membership {
  isModerator: boolean;
}

export function findMembership(
  database: Database,
  { userId, threadId }: ThreadAction,
): Promise<Membership | undefined> {
  return database
    .selectFrom('threadMembers')
    .select(sql<boolean>`bool_or(is_moderator)`.as('isModerator'))
    .where('threadId', '=', threadId)
    .where('userId', '=', userId)
    .groupBy('userId')
    .executeTakeFirst();
}

/** A thread is reported as missing to anyone but its members, so its id reveals nothing. */
export async function requireMembership(database: Database, action: ThreadAction): Promise<Membership> {
  const membership = await findMembership(database, action);
  if (membership === undefined) {
    throw new ApiError(
      404,
      'THREAD_NOT_FOUND',
      `thread ${action.threadId} does not exist or user ${action.userId} is not a member`,
    );
  }
  return membership;
}
