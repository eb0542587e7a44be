import { ApiError } from '../../apiError';
import type { Database } from '../../database/database';
import { hasRedeemedInvite } from '../invites/inviteQueries';

/** The caller and the match that a service acts on. */
export interface MatchAction {
  userId: string;
  matchId: string;
}

/** A private match is reported as missing, so its id reveals nothing. */
export async function assertCanViewMatch(
  database: Database,
  { userId, matchId }: MatchAction,
): Promise<void> {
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
        hasRedeemedInvite(builder.ref('matches.id'), userId),
      ]),
    )
    .executeTakeFirst();
  if (row === undefined) {
    throw new ApiError(
      404,
      'MATCH_NOT_FOUND',
      `match ${matchId} does not exist or is not visible to user ${userId}`,
    );
  }
}
