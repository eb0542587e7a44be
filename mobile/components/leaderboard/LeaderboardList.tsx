import { type LeaderboardEntry, MIN_RANKED_RATING_COUNT } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { useLeaderboard } from '../../hooks/leaderboard/useLeaderboard';
import { useSession } from '../../hooks/session/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { resetLeaderboardFilters, useLeaderboardStore } from '../../store/leaderboardStore';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScrollBody } from '../ui/ScrollBody';
import { VirtualCardList } from '../ui/VirtualCardList';
import { Podium, PODIUM_SIZE } from './Podium';
import { RankRow } from './RankRow';

interface LeaderboardListProps {
  entries: LeaderboardEntry[];
  paging: ReturnType<typeof useLeaderboard>;
  onRefresh: () => Promise<unknown>;
}

export function LeaderboardList({ entries, paging, onRefresh }: LeaderboardListProps): ReactNode {
  const { userId } = useSession();
  if (entries.length === 0) {
    return (
      <ScrollBody onRefresh={onRefresh}>
        <EmptyLeaderboard />
      </ScrollBody>
    );
  }

  const rows = entries.slice(PODIUM_SIZE);
  return (
    <VirtualCardList
      data={rows}
      // A player whose reputation falls between two page requests can be on both pages; a rank cannot.
      keyExtractor={({ rank }) => String(rank)}
      paging={paging}
      onRefresh={onRefresh}
      ListHeaderComponent={<Podium entries={entries} />}
      renderRow={(item) => (
        <View className={item.user.id === userId ? 'bg-surface-inset' : 'bg-surface'}>
          <RankRow {...item} />
        </View>
      )}
    />
  );
}

function EmptyLeaderboard(): ReactNode {
  const { t } = useTranslation();
  const isFiltered = useLeaderboardStore(({ sport, city }) => sport !== null || city !== null);
  return (
    <EmptyState
      icon="podium-outline"
      title={t('leaderboard.emptyTitle')}
      message={t(isFiltered ? 'leaderboard.emptyFilteredMessage' : 'leaderboard.emptyMessage', {
        count: MIN_RANKED_RATING_COUNT,
      })}
    >
      {isFiltered ? (
        <Button label={t('leaderboard.clearFilters')} onPress={resetLeaderboardFilters} />
      ) : (
        <Button
          icon="compass-outline"
          label={t('home.findGame')}
          onPress={() => router.navigate('/discover')}
        />
      )}
    </EmptyState>
  );
}
