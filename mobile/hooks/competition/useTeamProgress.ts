import { type Fixture, isTeamFixture, type TournamentDetail, type TournamentTeam } from '@cinque/core';

import { describeTeamProgress } from '../../utils/teamProgress';
import { useTranslation } from '../useTranslation';
import { useSchedule } from './useSchedule';
import { useStandings } from './useStandings';

/** Returns the function that describes how far a team of `tournament` has come, from the live results. */
export function useTeamProgress(tournament: TournamentDetail): (team: TournamentTeam) => string | null {
  const { t } = useTranslation();
  const fixtures = useSchedule(tournament.id).data?.fixtures ?? [];
  const groups = useStandings(tournament)?.data?.groups ?? [];
  const knockoutFixtures = fixtures.filter(({ stage }) => stage !== 'group');
  return (team) =>
    team.id === tournament.championId
      ? t('teamProgress.champions')
      : describeTeamProgress(team, knockoutFixtures, groups);
}

/** Returns the fixtures of `teamId` in `sequence` order, or none while the schedule loads. */
export function useTeamFixtures(tournamentId: string, teamId: string): Fixture[] {
  const fixtures = useSchedule(tournamentId).data?.fixtures ?? [];
  return fixtures.filter((fixture) => isTeamFixture(fixture, teamId));
}
