import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { TournamentCard } from '../../../components/tournaments/OwnTournaments';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { Skeleton } from '../../../components/ui/Skeleton';
import { TextButton } from '../../../components/ui/TextButton';
import { VirtualList } from '../../../components/ui/VirtualList';
import { useOwnTournaments } from '../../../hooks/tournaments/useTournaments';
import { useTranslation } from '../../../hooks/useTranslation';

export default function OwnTournamentsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOwnTournaments();

  return (
    <Screen title={t('tournaments.mine')}>
      <QueryState query={query} skeleton={<Skeleton cardHeights={[168, 168, 168]} />}>
        {(tournaments) => (
          <VirtualList
            data={tournaments}
            keyExtractor={(tournament) => tournament.id}
            paging={query}
            onRefresh={query.refetch}
            renderItem={({ item }) => <TournamentCard tournament={item} />}
            ListEmptyComponent={
              <EmptyState
                icon="trophy-outline"
                title={t('tournaments.emptyTitle')}
                message={t('tournaments.emptyMessage')}
              >
                <Button
                  icon="add"
                  label={t('tournamentForm.create')}
                  onPress={() => router.push('/tournaments/new')}
                />
                <TextButton
                  label={t('overview.findTournament')}
                  onPress={() => router.dismissTo('/discover')}
                />
              </EmptyState>
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
