import { getSideOutcome, type MatchOutcome, type PlayerProfile } from '@cinque/core';

import type { ServiceContext } from '../../context';
import { type AppearanceRow, toPlayedMatch } from '../ratings/playedMatch';
import { getVisibleUserRow } from '../users/userQueries';
import { toUserSummary } from '../users/userSummary';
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
  const user = await getVisibleUserRow(database, playerId);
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
  return appearance.side === 'none'
    ? null
    : getSideOutcome({ ...appearance, status: 'played' }, appearance.side);
}
