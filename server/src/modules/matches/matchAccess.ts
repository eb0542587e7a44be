import { getMatchPhase, type MatchDetail } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { Database } from '../../database/database';
import { hasInvitation } from '../invitations/invitationQueries';
import { hasRedeemedInvite } from '../invites/inviteQueries';
import { createMatchNotFoundError } from './matchQueries';

/** The caller and the match that a service acts on. */
export interface MatchAction {
  userId: string;
  matchId: string;
}

export async function canViewMatch(database: Database, { userId, matchId }: MatchAction): Promise<boolean> {
  const row = await database
    .selectFrom('matches')
    .select('id')
    .where('id', '=', matchId)
    .where((builder) =>
      builder.or([
        builder('visibility', '=', 'public'),
        builder('hostId', '=', userId),
        builder.exists(
          builder
            .selectFrom('matchParticipants')
            .select('userId')
            .where('matchId', '=', matchId)
            .where('userId', '=', userId),
        ),
        builder.exists(
          builder
            .selectFrom('matchWaitlistEntries')
            .select('userId')
            .where('matchId', '=', matchId)
            .where('userId', '=', userId),
        ),
        hasRedeemedInvite(builder.ref('matches.id'), userId),
        hasInvitation(builder.ref('matches.id'), userId),
      ]),
    )
    .executeTakeFirst();
  return row !== undefined;
}

export async function assertCanViewMatch(database: Database, action: MatchAction): Promise<void> {
  if (!(await canViewMatch(database, action))) {
    throw createMatchNotFoundError(action.matchId);
  }
}

export function assertIsHost(match: MatchDetail, userId: string): void {
  if (match.host.id !== userId) {
    throw new ApiError(403, 'NOT_HOST', `user ${userId} is not the host of match ${match.id}`);
  }
}

export function assertMatchNotCancelled(match: MatchDetail): void {
  if (match.status === 'cancelled') {
    throw new ApiError(409, 'EVENT_CLOSED', `match ${match.id} is cancelled`);
  }
}

export function assertMatchNotClosed(match: MatchDetail): void {
  assertMatchNotCancelled(match);
  if (match.status === 'finished') {
    throw new ApiError(409, 'EVENT_CLOSED', `match ${match.id} is finished`);
  }
}

export function assertMatchNotEnded(match: MatchDetail, now: Date): void {
  assertMatchNotClosed(match);
  if (getMatchPhase(match, now) === 'ended') {
    throw new ApiError(409, 'MATCH_ENDED', `match ${match.id} is past its scheduled end`);
  }
}
