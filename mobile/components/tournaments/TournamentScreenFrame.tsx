import { isOrganizer, type TournamentDetail } from '@cinque/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useSession } from '../../hooks/session/useSession';
import { useTournament } from '../../hooks/tournaments/useTournaments';
import { useTranslation } from '../../hooks/useTranslation';
import { getAccessibleData } from '../../services/requestError';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { Screen } from '../ui/Screen';
import { ScrollBody } from '../ui/ScrollBody';
import { Skeleton } from '../ui/Skeleton';

interface TournamentScreenFrameProps {
  title: string;
  isForOrganizers?: boolean;
  renderAction?: (tournament: TournamentDetail) => ReactNode;
  children: (tournament: TournamentDetail) => ReactNode;
}

/** A screen under `/tournaments/[id]`. It loads the tournament and renders the states without content. */
export function TournamentScreenFrame({
  title,
  isForOrganizers,
  renderAction,
  children,
}: TournamentScreenFrameProps): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { userId } = useSession();
  const query = useTournament(id);
  const tournament = getAccessibleData(query);
  const isAllowed = tournament !== undefined && (!isForOrganizers || isOrganizer(tournament, userId));

  return (
    <Screen title={title} action={isAllowed && renderAction?.(tournament)}>
      <QueryState query={query} skeleton={<Skeleton cardHeights={[124]} rowCount={4} />}>
        {() =>
          isAllowed ? (
            children(tournament)
          ) : (
            <ScrollBody>
              <EmptyState icon="lock-closed-outline" title={t('tournaments.organizersOnly')}>
                <Button
                  variant="secondary"
                  label={t('tournaments.view')}
                  onPress={() => router.dismissTo(`/tournaments/${id}`)}
                />
              </EmptyState>
            </ScrollBody>
          )
        }
      </QueryState>
    </Screen>
  );
}
