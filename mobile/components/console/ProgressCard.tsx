import { ORGANIZER_STEPS, type TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTournamentProgress } from '../../hooks/tournaments/useTournaments';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { describeTournamentPhase } from '../../utils/tournamentTexts';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ProgressSegments } from '../ui/ProgressSegments';
import { Text } from '../ui/Text';

export function ProgressCard({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const { phase, step } = useTournamentProgress(tournament);
  const stepCount = ORGANIZER_STEPS.length;
  const completedCount = step === null ? stepCount : ORGANIZER_STEPS.indexOf(step);
  const isNarrow = useIsNarrow();
  const badge = tournament.isOfficial && <Badge tone="accent" label={t('tournaments.official')} />;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon="trophy" />
        <View className="flex-1 items-start gap-0.5">
          <Text role="heading" weight="semibold">
            {tournament.name}
          </Text>
          <Text variant="meta">{describeTournamentPhase(tournament, phase, now)}</Text>
          {isNarrow && badge}
        </View>
        {!isNarrow && badge}
      </View>
      {phase !== 'cancelled' && (
        <ProgressSegments
          filledCount={completedCount}
          totalCount={stepCount}
          label={t('organizerConsole.progress')}
        />
      )}
      {step !== null && (
        <Text variant="meta">
          <Text variant="meta" weight="semibold" color="foreground">
            {t(`organizerConsole.next.${step}`)}
          </Text>
          {` · ${t('organizerConsole.step', { stepNumber: completedCount + 1, stepCount })}`}
        </Text>
      )}
    </Card>
  );
}
