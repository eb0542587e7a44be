import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTeamSearch } from '../../hooks/teams/useTeams';
import { Button } from '../ui/Button';
import { CardSegment } from '../ui/Card';
import { Crest } from '../ui/Crest';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { Skeleton } from '../ui/Skeleton';
import { VirtualList } from '../ui/VirtualList';
import { describeTeam } from './teamTexts';

export function TeamSearchResults({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const searchQuery = useTeamSearch(name);

  return (
    <QueryState query={searchQuery} skeleton={<Skeleton rowCount={3} />}>
      {(teams) => (
        <VirtualList
          data={teams}
          paging={searchQuery}
          keyExtractor={(team) => team.id}
          renderItem={({ item: team, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === teams.length - 1}>
              <ListRow
                title={team.name}
                subtitle={`${describeTeam(team)}\n${t('teams.captainName', { name: team.captainName })}`}
                leading={<Crest team={team} />}
                onPress={() => router.push(`/teams/${team.id}`)}
              />
            </CardSegment>
          )}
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
