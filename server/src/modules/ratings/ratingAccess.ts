import type { PlayedMatchReference } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { Database } from '../../database/database';
import { getFixtureReference } from '../competition/scheduleService';
import { assertCanViewMatch } from '../matches/matchAccess';
import type { AppearanceRow } from './playedMatch';

/** The caller and the match or fixture that a service acts on. */
export interface RatingAction extends PlayedMatchReference {
  userId: string;
}

/** Returns the appearance of `userId` in the match, and throws an `ApiError` if there is none. */
export async function getRaterAppearance(
  database: Database,
  { userId, matchType, matchId }: RatingAction,
): Promise<AppearanceRow> {
  const appearances = await database
    .selectFrom('appearances')
    .selectAll()
    .where('matchType', '=', matchType)
    .where('matchId', '=', matchId)
    .execute();
  // Having played is sufficient: a player who left the squad may no longer view a private tournament.
  const ownAppearance = appearances.find((appearance) => appearance.userId === userId);
  if (ownAppearance !== undefined) {
    return ownAppearance;
  }

  if (matchType === 'match') {
    await assertCanViewMatch(database, { userId, matchId });
  } else {
    await getFixtureReference(database, { userId, fixtureId: matchId });
  }
  if (appearances.length === 0) {
    throw new ApiError(409, 'RATING_NOT_OPEN', `${matchType} ${matchId} has no played result or no players`);
  }
  throw new ApiError(403, 'NOT_RATER', `user ${userId} did not play in ${matchType} ${matchId}`);
}
