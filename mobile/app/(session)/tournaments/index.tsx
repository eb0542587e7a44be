import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TournamentRow } from '../../../components/tournaments/OwnTournaments';
import { Button } from '../../../components/ui/Button';
import { EmptyState } from '../../../components/ui/EmptyState';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { Skeleton } from '../../../components/ui/Skeleton';
import { VirtualCardList } from '../../../components/ui/VirtualCardList';
import { useOwnTournaments } from '../../../hooks/tournaments/useTournaments';

export default function OwnTournamentsScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useOwnTournaments();

  return (
    <Screen title={t('tournaments.mine')}>
      <QueryState query={query} skeleton={<Skeleton rowCount={6} />}>
        {(tournaments) => (
          <VirtualCardList
            data={tournaments}
            keyExtractor={(tournament) => tournament.id}
            paging={query}
            onRefresh={query.refetch}
            renderRow={(item) => <TournamentRow tournament={item} />}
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
              </EmptyState>
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
