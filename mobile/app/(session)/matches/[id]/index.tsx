import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MatchMenu } from '../../../../components/matches/MatchMenu';
import { MatchPage, MatchTabs } from '../../../../components/matches/MatchPages';
import { QueryState } from '../../../../components/ui/QueryState';
import { Screen } from '../../../../components/ui/Screen';
import { Skeleton } from '../../../../components/ui/Skeleton';
import { useMatch } from '../../../../hooks/matches/useMatches';
import { getAccessibleData } from '../../../../services/requestError';

export default function MatchScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const matchQuery = useMatch(id);
  const visibleMatch = getAccessibleData(matchQuery);

  return (
    <Screen
      title={t('matches.title')}
      action={visibleMatch && <MatchMenu match={visibleMatch} />}
      subheader={visibleMatch && <MatchTabs match={visibleMatch} tab={tab} />}
    >
      <QueryState
        query={matchQuery}
        skeleton={<Skeleton cardHeights={[32, 56, 216, 72, 160]} rowCount={1} />}
      >
        {(match) => <MatchPage match={match} tab={tab} />}
      </QueryState>
    </Screen>
  );
}
