import { createHash, randomBytes } from 'node:crypto';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { deleteSession, findSession, insertSession } from './sessionQueries';

const SESSION_TOKEN_BYTES = 32;

export interface Session {
  sessionId: string;
  userId: string;
  hasProfile: boolean;
}

/** Returns the bearer token of a new session. Only its hash is stored. */
export async function createSession(context: ServiceContext, userId: string): Promise<string> {
  const token = randomBytes(SESSION_TOKEN_BYTES).toString('base64url');
  await insertSession(context.database, {
    userId,
    tokenHash: hashToken(token),
    createdAt: context.clock.now(),
  });
  return token;
}

export async function authenticateToken(
  context: ServiceContext,
  token: string | undefined,
): Promise<Session> {
  const row = token === undefined ? undefined : await findSession(context.database, hashToken(token));
  if (row === undefined) {
    throw new ApiError(401, 'UNAUTHENTICATED', 'bearer token is missing, unknown or revoked');
  }
  return { sessionId: row.id, userId: row.userId, hasProfile: row.displayName !== '' };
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

export function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
