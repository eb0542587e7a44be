import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import { useStandings } from '../../hooks/competition/useStandings';
import { useTranslation } from '../../hooks/useTranslation';
import { Notice } from '../ui/Notice';
import { selectPage } from '../ui/PagedScreen';

/** Says why the bracket is still empty after the last group result. */
export function QualifiersNotice({ view }: { view: CompetitionView }): ReactNode {
  const { t } = useTranslation();
  if (!useStandings(view.tournament)?.data?.unconfirmedQualifiers.length) {
    return null;
  }

  return (
    <View className="px-4 pt-4">
      {view.canManage ? (
        <Notice
          tone="success"
          message={t('standings.qualifiers.prompt')}
          action={{
            label: t('tournamentTabs.standings'),
            onPress: () => selectPage('standings'),
          }}
        />
      ) : (
        <Notice icon="hourglass-outline" message={t('bracket.awaitingQualifiers')} />
      )}
    </View>
  );
}
