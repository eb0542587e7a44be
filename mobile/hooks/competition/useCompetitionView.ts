import {
  buildFormatPlan,
  findUserTeam,
  type FormatPlan,
  isOrganizer,
  type TournamentDetail,
  type TournamentTeam,
} from '@cinque/core';
import { useMemo } from 'react';

import { useSession } from '../session/useSession';

/** What fixtures and tables need from their tournament, as the signed-in user sees it. */
export interface CompetitionView {
  tournament: TournamentDetail;
  plan: FormatPlan;
  /** By id. The null id of an open slot finds no team. */
  teams: Map<string | null, TournamentTeam>;
  ownTeamId: string | undefined;
  /** True for an organizer while the tournament runs. */
  canManage: boolean;
}

/** The result keeps its identity until `tournament` changes, so that memoized rows can take it as a prop. */
export function useCompetitionView(tournament: TournamentDetail): CompetitionView {
  const { userId } = useSession();
  return useMemo(
    () => ({
      tournament,
      plan: buildFormatPlan(tournament, tournament.teams.length),
      teams: new Map(tournament.teams.map((team) => [team.id, team])),
      ownTeamId: findUserTeam(tournament, userId)?.id,
      canManage: tournament.status === 'running' && isOrganizer(tournament, userId),
    }),
    [tournament, userId],
  );
}
