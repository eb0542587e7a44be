import { listDecidableTies, listTiedNextPlacedIds, type Standings } from '@cinque/core';

import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import { i18n } from '../../locales/i18n';
import { listTeamNames } from '../../utils/fixtureTexts';

export interface TiePrompt {
  teamIds: string[];
  message: string;
  /** True for a tie within a group that only the seed order breaks. */
  isUndecided: boolean;
}

/** A tie within a group comes first, because its decision can change which teams are next-placed. */
export function findTiePrompt(
  view: CompetitionView,
  { groups, unconfirmedQualifiers }: Standings,
): TiePrompt | undefined {
  const groupTie = groups.flatMap(listDecidableTies).find(({ rule }) => rule === 'seed');
  if (groupTie) {
    const message = i18n.t('standings.ties.prompt', { teams: listTeamNames(view, groupTie.teamIds) });
    return { teamIds: groupTie.teamIds, message, isUndecided: true };
  }
  if (unconfirmedQualifiers.length === 0) {
    return undefined;
  }

  const withdrawnTeams = view.tournament.teams.filter(({ status }) => status === 'withdrawn');
  const teamIds = listTiedNextPlacedIds(
    view.plan,
    groups,
    withdrawnTeams.map(({ id }) => id),
  );
  const eliminatedIds = teamIds.filter((id) => !unconfirmedQualifiers.some(({ teamId }) => teamId === id));
  const message = i18n.t('standings.qualifiers.tie', {
    teams: listTeamNames(view, teamIds),
    eliminated: listTeamNames(view, eliminatedIds),
  });
  return teamIds.length > 0 ? { teamIds, message, isUndecided: false } : undefined;
}
