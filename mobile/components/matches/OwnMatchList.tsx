import type { MatchListQuery, MatchSummary } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useHome } from '../../hooks/home/useHome';
import { useOwnMatches } from '../../hooks/matches/useMatches';
import { listUpcomingRows } from '../home/upcomingRows';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { ScrollBody } from '../ui/ScrollBody';
import { Skeleton } from '../ui/Skeleton';
import { VirtualCardList } from '../ui/VirtualCardList';
import { MatchRow } from './MatchRow';

export function OwnMatchList({ period }: Pick<MatchListQuery, 'period'>): ReactNode {
  const { t } = useTranslation();
  const matchesQuery = useOwnMatches(period);
  const home = useHome().data;

  function listRows(matches: MatchSummary[]): ReactElement[] {
    // Coming up also lists the user's tournament fixtures, which Home supplies.
    return period === 'upcoming' && home !== undefined
      ? listUpcomingRows({ ...home, upcomingMatches: matches })
      : matches.map((match) => <MatchRow key={match.id} match={match} />);
  }

  function renderList(rows: ReactElement[]): ReactNode {
    if (rows.length === 0) {
      return (
        <ScrollBody onRefresh={matchesQuery.refetch}>
          <EmptyState
            icon="calendar-outline"
            title={t(`matchList.${period}.emptyTitle`)}
            message={t(`matchList.${period}.emptyMessage`)}
          >
            <Button icon="add" label={t('home.createMatch')} onPress={() => router.push('/matches/new')} />
          </EmptyState>
        </ScrollBody>
      );
    }
    return (
      <VirtualCardList
        data={rows}
        paging={matchesQuery}
        keyExtractor={(row) => String(row.key)}
        renderRow={(row) => row}
        onRefresh={matchesQuery.refetch}
      />
    );
  }

  return (
    <QueryState query={matchesQuery} skeleton={<Skeleton rowCount={7} />}>
      {(matches) => renderList(listRows(matches))}
    </QueryState>
  );
}
