import type { UserSummary } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { RateLimit } from '../../http/rateLimiter';
import { getUserRow } from '../users/userQueries';
import { deleteBlock, insertBlock, listBlockedUsers } from './blockQueries';

const BLOCKS_PER_USER: RateLimit = { name: 'blocks-per-user', maxCount: 100, windowSeconds: 3600 };

interface BlockAction {
  userId: string;
  blockedId: string;
}

/** Returns the updated list. The blocked user is not told. */
export async function blockUser(
  context: ServiceContext,
  { userId, blockedId }: BlockAction,
): Promise<UserSummary[]> {
  const { database, clock, rateLimiter } = context;
  if (blockedId === userId) {
    throw new ApiError(400, 'TARGET_IS_SELF', `user ${userId} cannot block their own account`);
  }
  await rateLimiter.countAction(BLOCKS_PER_USER, userId);
  const blockedUser = await getUserRow(database, blockedId);
  await insertBlock(database, { blockerId: userId, blockedId: blockedUser.id, createdAt: clock.now() });
  return listBlockedUsers(database, userId);
}

/** Returns the updated list. */
export async function unblockUser(
  { database }: ServiceContext,
  { userId, blockedId }: BlockAction,
): Promise<UserSummary[]> {
  await deleteBlock(database, userId, blockedId);
  return listBlockedUsers(database, userId);
}
