import type { TeamSearchResult } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTeamSearch } from '../../hooks/teams/useTeams';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Icon } from '../ui/Icon';
import { QueryState } from '../ui/QueryState';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { VirtualList } from '../ui/VirtualList';
import { TeamBanner } from './TeamBanner';
import { describeTeam } from './teamTexts';

export function TeamSearchResults({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const searchQuery = useTeamSearch(name);

  return (
    <QueryState query={searchQuery} skeleton={<Skeleton cardHeights={[128, 128, 128]} />}>
      {(teams) => (
        <VirtualList
          data={teams}
          paging={searchQuery}
          keyExtractor={(team) => team.id}
          renderItem={({ item }) => <TeamCard team={item} />}
          ListEmptyComponent={
            <EmptyState icon="search-outline" title={t('teams.noResults')} message={t('teams.noResultsHint')}>
              <Button
                variant="secondary"
                icon="add"
                label={t('teams.start')}
                onPress={() => router.push('/teams/new')}
              />
            </EmptyState>
          }
        />
      )}
    </QueryState>
  );
}

function TeamCard({ team }: { team: TeamSearchResult }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable
      className="mb-3 rounded-card border border-border bg-surface"
      onPress={() => router.push(`/teams/${team.id}`)}
    >
      {/* The negative margin lays the banner's border over the card's. */}
      <View className="-m-px">
        <TeamBanner isCompact team={team} subtitle={describeTeam(team)} />
      </View>
      <View className="flex-row items-center gap-2 px-4 py-3">
        <Icon name="ribbon-outline" size={18} color="foreground-muted" />
        <Text variant="compact" color="foreground-secondary" className="flex-1">
          {t('teams.captainName', { name: team.captainName })}
        </Text>
        <Icon name="chevron-forward" size={18} color="foreground-muted" />
      </View>
    </Touchable>
  );
}
