import { type Fixture, type FixtureScorer, SIDES, type TournamentDetail } from '@cinque/core';

import type { CompetitionView } from '../competition/useCompetitionView';
import { useRegistrations } from '../tournaments/useRegistrations';
import { useFixtureScorers } from './useScorers';

/** Caches an organizer's squads before a result sheet opens, so that scorers can be entered offline. */
export function useSquadPrefetch({ tournament, canManage }: CompetitionView): void {
  useRegistrations(tournament, { enabled: canManage, notifyOnChangeProps: [] });
}

/** Returns the players of both sides with their recorded goals, or undefined until both are loaded. */
export function useScorerCandidates(
  tournament: TournamentDetail,
  fixture: Fixture,
): FixtureScorer[] | undefined {
  const registrations = useRegistrations(tournament).data;
  const recordedScorers = useFixtureScorers(tournament.id, fixture);
  if (registrations === undefined || recordedScorers === undefined) {
    return undefined;
  }

  const otherPlayers = SIDES.flatMap((side) => {
    const squad = registrations.find(({ id }) => id === fixture[`team${side}Id`])?.squad ?? [];
    return squad
      .filter(({ user }) => !recordedScorers.some((scorer) => scorer.user.id === user.id))
      .map(({ user }) => ({ user, side, goalCount: 0 }));
  });
  return [...recordedScorers, ...otherPlayers];
}
