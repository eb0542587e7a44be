import { PRE_DRAW_STATUSES, type TournamentPhase, type TournamentSummary } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { describeTournamentPhase } from '../../utils/tournamentTexts';
import { ProgressSegments } from '../ui/ProgressSegments';
import { Text } from '../ui/Text';
import { TournamentPhaseBadge } from './TournamentPhaseBadge';

interface TournamentPhaseSummaryProps {
  tournament: Pick<TournamentSummary, 'status' | 'maxTeams' | 'registrationDeadline'>;
  phase: TournamentPhase;
  approvedTeamCount: number;
}

/** The phase and team count, with a bar of the filled spots until the draw. */
export function TournamentPhaseSummary({
  tournament,
  phase,
  approvedTeamCount,
}: TournamentPhaseSummaryProps): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { maxTeams, status } = tournament;
  const isBeforeDraw = PRE_DRAW_STATUSES.includes(status);
  const teamCountText = isBeforeDraw
    ? t('tournaments.teamsEntered', { approvedTeamCount, maxTeams })
    : t('tournaments.teamCount', { count: approvedTeamCount });

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 gap-0.5">
          <Text weight="semibold">{describeTournamentPhase(tournament, phase, now)}</Text>
          <Text variant="meta">{teamCountText}</Text>
        </View>
        <TournamentPhaseBadge phase={phase} />
      </View>
      {isBeforeDraw && (
        <ProgressSegments filledCount={approvedTeamCount} totalCount={maxTeams} label={teamCountText} />
      )}
    </View>
  );
}
