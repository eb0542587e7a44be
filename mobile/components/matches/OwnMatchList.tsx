import type { MatchListQuery, MatchSummary } from '@cinque/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useHome } from '../../hooks/home/useHome';
import { useOwnMatches } from '../../hooks/matches/useMatches';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { i18n } from '../../locales/i18n';
import { formatDate, toLocalDateTime } from '../../utils/dates';
import { findNextEvent, listUpcomingEvents, type OwnEvent } from '../../utils/ownEvents';
import { NextEventCard } from '../home/NextEventCard';
import { Button } from '../ui/Button';
import { CardSegment } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { VirtualList } from '../ui/VirtualList';
import { OwnEventRow } from './OwnEventRow';
import { RecentResultsCard } from './RecentResultsCard';

type PeriodProps = Pick<MatchListQuery, 'period'>;

export function OwnMatchList({ period }: PeriodProps): ReactNode {
  const query = useOwnMatches(period);
  const fixtures = useHome().data?.upcomingFixtures ?? [];
  const now = useNow();

  function renderList(matches: MatchSummary[]): ReactNode {
    const events = period === 'past' ? matches : listUpcomingEvents(matches, fixtures);
    if (events.length === 0) {
      return <NoMatchesState period={period} onRefresh={query.refetch} />;
    }
    if (period === 'past') {
      return <MonthlyList query={query} events={events} header={<RecentResultsCard matches={matches} />} />;
    }
    const nextEvent = findNextEvent(events, now);
    return (
      <MonthlyList
        query={query}
        events={events.filter((event) => event !== nextEvent)}
        header={nextEvent && <NextEventCard event={nextEvent} />}
      />
    );
  }

  return (
    <QueryState
      query={query}
      skeleton={
        <Skeleton rowCount={5}>
          <SkeletonBlock className="h-44" />
          <SkeletonBlock className="mt-1 h-6 w-32" />
        </Skeleton>
      }
    >
      {renderList}
    </QueryState>
  );
}

interface MonthlyListProps {
  query: UseInfiniteQueryResult<MatchSummary[]>;
  events: OwnEvent[];
  header: ReactElement | undefined;
}

/** One card of rows per month. */
function MonthlyList({ query, events, header }: MonthlyListProps): ReactNode {
  const rows = events.map((event) => ({ event, month: formatMonth(event) }));

  return (
    <VirtualList
      data={rows}
      paging={query}
      keyExtractor={({ event }) => event.id}
      ListHeaderComponent={header}
      renderItem={({ item: { event, month }, index }) => {
        const isFirst = month !== rows[index - 1]?.month;
        return (
          <>
            {isFirst && (
              <View className="pt-2">
                <Section title={month} />
              </View>
            )}
            <CardSegment isFirst={isFirst} isLast={month !== rows[index + 1]?.month}>
              <OwnEventRow isUnderMonthHeading event={event} />
            </CardSegment>
          </>
        );
      }}
      onRefresh={query.refetch}
    />
  );
}

function NoMatchesState({
  period,
  onRefresh,
}: PeriodProps & { onRefresh: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollBody onRefresh={onRefresh}>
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

function formatMonth({ startsAt, venue }: OwnEvent): string {
  return startsAt === null
    ? i18n.t('matchList.undated')
    : formatDate(toLocalDateTime(startsAt, venue.timeZone).date, 'MMMM yyyy');
}
