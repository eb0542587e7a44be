import { randomInt } from 'node:crypto';

import {
  buildInviteUrl,
  type Invite,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  type InviteTarget,
} from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import type { Database } from '../../database/database';
import { runInTransaction, type TransactionContext } from '../../database/transaction';
import type { RateLimit } from '../../http/rateLimiter';
import {
  deactivateInviteCode,
  deleteCodeRedemptions,
  insertInviteCode,
  insertRedemption,
  lockInviteCode,
  upsertRedemptionsWithoutCode,
} from './inviteQueries';

const GUESSES_PER_USER: RateLimit = { name: 'invite-codes-per-user', maxCount: 30, windowSeconds: 600 };

/** Issues a code that was never issued before. `target` must have no active code. */
export async function issueInviteCode(
  transaction: TransactionContext,
  target: InviteTarget,
): Promise<string> {
  let code = generateCode();
  while (!(await insertInviteCode(transaction.database, code, target))) {
    code = generateCode();
  }
  return code;
}

/** Makes the active code of `targetId` answer EVENT_CLOSED. View access that it gave remains. */
export function closeInviteCode(transaction: TransactionContext, targetId: string): Promise<void> {
  return deactivateInviteCode(transaction.database, targetId, 'closed');
}

/**
 * Retires the active code of `target`, revokes the view access that it gave, and returns a new code.
 * The caller stores the code and resets the record's room.
 */
export async function replaceInviteCode(
  transaction: TransactionContext,
  target: InviteTarget,
): Promise<string> {
  await deactivateInviteCode(transaction.database, target.targetId, 'replaced');
  await deleteCodeRedemptions(transaction.database, target.targetId);
  return issueInviteCode(transaction, target);
}

/** Lets `userIds` view the private record `targetId` without its code. */
export async function grantViewAccess(
  transaction: TransactionContext,
  { targetId, userIds }: { targetId: string; userIds: string[] },
): Promise<void> {
  if (userIds.length === 0) {
    return;
  }
  const redeemedAt = transaction.clock.now();
  await upsertRedemptionsWithoutCode(
    transaction.database,
    [...new Set(userIds)].map((userId) => ({ targetId, userId, redeemedAt })),
  );
}

/** Returns the record that `code` opens, and gives `userId` view access to it. */
export async function redeemInviteCode(
  context: ServiceContext,
  { userId, code }: { userId: string; code: string },
): Promise<InviteTarget> {
  await context.rateLimiter.countAction(GUESSES_PER_USER, userId);

  return runInTransaction(context, async ({ database, clock }) => {
    const target = await getInviteTarget(database, code);
    await insertRedemption(database, { targetId: target.targetId, userId, code, redeemedAt: clock.now() });
    return target;
  });
}

/** Returns the record that `code` opens. Throws unless the code is active. */
export async function getInviteTarget(database: Database, code: string): Promise<InviteTarget> {
  const row = await lockInviteCode(database, code);
  if (row === undefined) {
    throw new ApiError(404, 'INVITE_CODE_NOT_FOUND', `invite code ${code} was never issued`);
  }
  if (row.status === 'replaced') {
    throw new ApiError(410, 'INVITE_CODE_REPLACED', `invite code ${code} was replaced by its owner`);
  }
  if (row.status === 'closed') {
    throw new ApiError(410, 'EVENT_CLOSED', `the ${row.targetType} of invite code ${code} is closed`);
  }
  return { targetType: row.targetType, targetId: row.targetId };
}

export function buildInvite(context: ServiceContext, code: string): Invite {
  return { code, url: buildInviteUrl(context.config.PUBLIC_URL, code) };
}

function generateCode(): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}
