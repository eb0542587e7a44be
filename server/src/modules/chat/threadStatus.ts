import type { ThreadStatus } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { requireMembership, type ThreadAction } from './threadAccess';
import { getThreadVersion } from './threadQueries';
import { advanceReadPosition, getThreadStatus, upsertMuteSetting } from './threadStatusQueries';

/** Moves the caller's read position forward to `sequence`; it never moves back. */
export async function markThreadRead(
  context: ServiceContext,
  { sequence, ...action }: ThreadAction & { sequence: number },
): Promise<ThreadStatus> {
  await requireMembership(context.database, action);
  // A position past the end would hide future messages from the unread count.
  const version = await getThreadVersion(context.database, action.threadId);
  await advanceReadPosition(context.database, action, Math.min(sequence, version));
  return publishThreadStatus(context, action);
}

export async function setThreadMuted(
  context: ServiceContext,
  { isMuted, ...action }: ThreadAction & { isMuted: boolean },
): Promise<ThreadStatus> {
  await requireMembership(context.database, action);
  await upsertMuteSetting(context.database, action, isMuted);
  return publishThreadStatus(context, action);
}

async function publishThreadStatus(context: ServiceContext, action: ThreadAction): Promise<ThreadStatus> {
  const status = await getThreadStatus(context.database, action);
  context.realtime.toUsers([action.userId]).emit('thread.status', status);
  return status;
}
