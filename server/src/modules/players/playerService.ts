import { getWinningSide, type MatchOutcome, type PlayerProfile } from '@cinque/core';

import { ApiError } from '../../apiError';
import type { ServiceContext } from '../../context';
import { type AppearanceRow, toPlayedMatch } from '../ratings/playedMatch';
import { IS_VISIBLE_USER } from '../users/userQueries';
import { toUserSummary, USER_SUMMARY_COLUMNS } from '../users/userSummary';
import {
  countPublicGoals,
  listPlayerTeams,
  listPublicAppearances,
  listPublicMvpAwards,
} from './playerQueries';

const RECENT_RESULT_COUNT = 5;

export async function getPlayerProfile(
  { database }: ServiceContext,
  playerId: string,
): Promise<PlayerProfile> {
  const user = await database
    .selectFrom('users')
    .select([...USER_SUMMARY_COLUMNS, 'sports'])
    .where('id', '=', playerId)
    .where(IS_VISIBLE_USER)
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(404, 'PLAYER_NOT_FOUND', `user ${playerId} does not exist or has no visible profile`),
    );
  const appearances = await listPublicAppearances(database, playerId);
  const results = appearances.map((appearance) => ({
    ...toPlayedMatch(appearance),
    side: appearance.side,
    outcome: getPlayerOutcome(appearance),
  }));

  return {
    ...toUserSummary(user),
    sports: user.sports,
    matchCount: results.length,
    winCount: results.filter(({ outcome }) => outcome === 'won').length,
    goalCount: await countPublicGoals(database, playerId),
    recentResults: results.slice(0, RECENT_RESULT_COUNT),
    teams: await listPlayerTeams(database, playerId),
    mvpAwards: await listPublicMvpAwards(database, playerId),
  };
}

function getPlayerOutcome(appearance: AppearanceRow): MatchOutcome | null {
  if (appearance.side === 'none') {
    return null;
  }
  const winningSide = getWinningSide({ ...appearance, status: 'played' });
  if (winningSide === null) {
    return 'drawn';
  }
  return winningSide === appearance.side ? 'won' : 'lost';
}
