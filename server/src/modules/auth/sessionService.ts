import { createHash, randomBytes } from 'node:crypto';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { getUserRow } from '../users/userQueries';
import { deleteSession, deleteUserSessions, findSession, insertSession } from './sessionQueries';

const SESSION_TOKEN_BYTES = 32;

export interface Session {
  sessionId: string;
  userId: string;
  hasProfile: boolean;
}

/** Returns the bearer token of a new session. Only its hash is stored. */
export async function createSession(context: ServiceContext, userId: string): Promise<string> {
  const { suspendedAt } = await getUserRow(context.database, userId);
  if (suspendedAt !== null) {
    throw new ApiError(403, 'ACCOUNT_SUSPENDED', `user ${userId} is suspended`, {
      supportEmail: context.config.SUPPORT_EMAIL,
    });
  }

  const token = randomBytes(SESSION_TOKEN_BYTES).toString('base64url');
  await insertSession(context.database, {
    userId,
    tokenHash: hashToken(token),
    createdAt: context.clock.now(),
  });
  return token;
}

export async function findTokenSession(
  context: ServiceContext,
  token: string | undefined,
): Promise<Session | undefined> {
  const row = token === undefined ? undefined : await findSession(context.database, hashToken(token));
  return row && { sessionId: row.id, userId: row.userId, hasProfile: row.displayName !== '' };
}

export async function authenticateToken(
  context: ServiceContext,
  token: string | undefined,
): Promise<Session> {
  const session = await findTokenSession(context, token);
  if (session === undefined) {
    throw createUnauthenticatedError();
  }
  return session;
}

export function createUnauthenticatedError(): ApiError {
  return new ApiError(401, 'UNAUTHENTICATED', 'bearer token is missing, unknown or revoked');
}

export function assertHasProfile(session: Session): void {
  if (!session.hasProfile) {
    throw new ApiError(
      403,
      'PROFILE_REQUIRED',
      `user ${session.userId} has no profile; call PUT /me/profile`,
    );
  }
}

export async function endSession(context: ServiceContext, sessionId: string): Promise<void> {
  await deleteSession(context.database, sessionId);
  context.realtime.disconnectSession(sessionId);
}

export async function endUserSessions(context: ServiceContext, userId: string): Promise<void> {
  for (const session of await deleteUserSessions(context.database, userId)) {
    context.realtime.disconnectSession(session.id);
  }
}

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
