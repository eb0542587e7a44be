import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ClearingConsent } from '../../hooks/competition/useClearingConsent';
import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import { useSchedule } from '../../hooks/competition/useSchedule';
import { useTranslation } from '../../hooks/useTranslation';
import { getFixtureName } from '../../utils/fixtureTexts';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ResultCard } from './ResultCard';
import type { LoadedSchedule } from './ScheduleQueryState';

interface ClearedResultListProps extends Pick<LoadedSchedule, 'view' | 'fixtures'> {
  fixtureIds: string[];
}

export function ClearedResultList({ view, fixtures, fixtureIds }: ClearedResultListProps): ReactNode {
  return (
    <View className="gap-2">
      {fixtures
        .filter((fixture) => fixtureIds.includes(fixture.id))
        .map((fixture) => (
          <ResultCard
            key={fixture.id}
            view={view}
            fixture={fixture}
            caption={getFixtureName(view.plan, fixture)}
          />
        ))}
    </View>
  );
}

export function ClearedResultsDialog({
  view,
  consent,
}: {
  view: CompetitionView;
  consent: ClearingConsent;
}): ReactNode {
  const { t } = useTranslation();
  const fixtures = useSchedule(view.tournament.id).data?.fixtures ?? [];
  const { fixtureIds, ...dialogProps } = consent;
  const count = fixtureIds.length;
  return (
    <ConfirmDialog
      {...dialogProps}
      isOpen
      isDestructive
      title={t('results.clearing.title', { count })}
      message={t('results.clearing.message', { count })}
      confirmLabel={t('results.clearing.confirm', { count })}
    >
      <ClearedResultList view={view} fixtures={fixtures} fixtureIds={fixtureIds} />
    </ConfirmDialog>
  );
}
