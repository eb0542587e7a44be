import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useTeamSearch } from '../../hooks/teams/useTeams';
import { Button } from '../ui/Button';
import { Crest } from '../ui/Crest';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { Skeleton } from '../ui/Skeleton';
import { VirtualCardList } from '../ui/VirtualCardList';
import { describeTeam } from './teamTexts';

export function TeamSearchResults({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const searchQuery = useTeamSearch(name);

  return (
    <QueryState query={searchQuery} skeleton={<Skeleton rowCount={3} />}>
      {(teams) => (
        <VirtualCardList
          data={teams}
          paging={searchQuery}
          keyExtractor={(team) => team.id}
          renderRow={(team) => (
            <ListRow
              title={team.name}
              subtitle={`${describeTeam(team)}\n${t('teams.captainName', { name: team.captainName })}`}
              leading={<Crest team={team} />}
              onPress={() => router.push(`/teams/${team.id}`)}
            />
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
