import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LeaderboardFilterBar } from '../../../components/leaderboard/LeaderboardFilterBar';
import { LeaderboardList } from '../../../components/leaderboard/LeaderboardList';
import { OwnRankRow } from '../../../components/leaderboard/OwnRankRow';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { Skeleton } from '../../../components/ui/Skeleton';
import { useLeaderboard, useOwnRank } from '../../../hooks/leaderboard/useLeaderboard';
import { useTranslation } from '../../../hooks/useTranslation';
import { useLeaderboardStore } from '../../../store/leaderboardStore';

export default function LeaderboardScreen(): ReactNode {
  const { t } = useTranslation();
  const filters = useLeaderboardStore();
  const entriesQuery = useLeaderboard(filters);
  const ownRankQuery = useOwnRank(filters);

  return (
    <Screen isRoot title={t('tabs.leaderboard')}>
      <LeaderboardFilterBar />
      <View className="flex-1">
        <QueryState query={entriesQuery} skeleton={<Skeleton cardHeights={[216]} rowCount={5} />}>
          {(entries) => (
            // The key resets the scroll position when a filter changes.
            <LeaderboardList
              key={JSON.stringify(filters)}
              entries={entries}
              paging={entriesQuery}
              onRefresh={() => Promise.all([entriesQuery.refetch(), ownRankQuery.refetch()])}
            />
          )}
        </QueryState>
      </View>
      {entriesQuery.data && ownRankQuery.data && (
        <View className="border-t border-border bg-surface-inset px-4">
          <OwnRankRow ownRank={ownRankQuery.data} />
        </View>
      )}
    </Screen>
  );
}
