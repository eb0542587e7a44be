import {
  ACTIVE_TOURNAMENT_STATUSES,
  type GroupStanding,
  type Standings,
  type TournamentDetail,
} from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type CompetitionView, useCompetitionView } from '../../hooks/competition/useCompetitionView';
import { useStandings } from '../../hooks/competition/useStandings';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { formatRelativeTime } from '../../utils/dates';
import { getKnockoutText } from '../../utils/fixtureTexts';
import { joinFacts } from '../../utils/text';
import { NotDrawnState } from '../competition/ScheduleQueryState';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { useIsFirstFrame } from '../ui/Deferred';
import { EmptyState } from '../ui/EmptyState';
import { selectPage } from '../ui/PagedScreen';
import { QueryState } from '../ui/QueryState';
import { ScrollBody } from '../ui/ScrollBody';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { GroupDecisionCard } from './GroupDecisionCard';
import { GroupTable } from './GroupTable';
import { PublishRow } from './PublishRow';
import { QUALIFICATION_CLASS_NAMES } from './StandingRowView';
import { TieNotes } from './TieNotes';

const VIEWPORT_ROW_COUNT = 12;

export function StandingsPage({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const view = useCompetitionView(tournament);
  const query = useStandings(tournament);

  if (query === null) {
    const isActive = ACTIVE_TOURNAMENT_STATUSES.includes(tournament.status);
    return (
      <ScrollBody>
        <EmptyState
          icon="podium-outline"
          title={t('standings.notPublished')}
          message={isActive ? t('standings.notPublishedHint') : undefined}
        >
          {tournament.status === 'running' && (
            <Button
              variant="secondary"
              label={t('overview.seeAllMatches')}
              onPress={() => selectPage('schedule')}
            />
          )}
        </EmptyState>
      </ScrollBody>
    );
  }
  return (
    <QueryState query={query} skeleton={<Skeleton cardHeights={[24, 224, 224]} />}>
      {(standings) =>
        standings.groups.length === 0 ? (
          <NotDrawnState tournament={tournament} />
        ) : (
          <ScrollBody onRefresh={query.refetch}>
            {view.canManage && !tournament.areStandingsPublished ? (
              <PublishRow tournamentId={tournament.id} />
            ) : (
              <StandingsStatus tournament={tournament} standings={standings} />
            )}
            {view.canManage && <GroupDecisionCard view={view} />}
            <GroupTables view={view} groups={standings.groups} />
            <QualificationLegend view={view} />
          </ScrollBody>
        )
      }
    </QueryState>
  );
}

function GroupTables({ view, groups }: { view: CompetitionView; groups: GroupStanding[] }): ReactNode {
  return (useIsFirstFrame() ? selectFirstRows(groups) : groups).map((group) => (
    <View key={group.label} className="gap-2">
      <GroupTable view={view} group={group} />
      <TieNotes view={view} group={group} />
    </View>
  ));
}

/** Returns the leading groups and rows that fill the viewport. Group sizes differ by one at most. */
function selectFirstRows(groups: GroupStanding[]): GroupStanding[] {
  return groups
    .filter(({ rows }, index) => index * rows.length < VIEWPORT_ROW_COUNT)
    .map((group) => ({ ...group, rows: group.rows.slice(0, VIEWPORT_ROW_COUNT) }));
}

function StandingsStatus({
  tournament,
  standings,
}: {
  tournament: TournamentDetail;
  standings: Standings;
}): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const isNarrow = useIsNarrow();
  const { groups, updatedAt } = standings;
  const settledCount = groups.reduce((sum, group) => sum + group.settledCount, 0);
  const fixtureCount = groups.reduce((sum, group) => sum + group.fixtureCount, 0);
  const isLive = tournament.status === 'running' && settledCount < fixtureCount;

  return (
    <View className="flex-row items-center gap-3">
      {isLive ? (
        <Badge tone="danger" icon="ellipse" label={t('standings.live')} />
      ) : (
        <Badge label={t('standings.final')} />
      )}
      <Text variant="meta" className="flex-1 text-right">
        {joinFacts(
          t('standings.progress', { settledCount, fixtureCount }),
          isLive &&
            !isNarrow &&
            updatedAt &&
            t('standings.updated', { time: formatRelativeTime(updatedAt, now) }),
        )}
      </Text>
    </View>
  );
}

function QualificationLegend({ view: { plan } }: { view: CompetitionView }): ReactNode {
  const { t } = useTranslation();
  if (plan.knockoutTeamCount === 0) {
    return null;
  }
  const round =
    plan.byeCount > 0
      ? t('standings.knockoutStage')
      : getKnockoutText('destination', { roundTeamCount: plan.knockoutTeamCount });
  const qualifications =
    plan.bestNextPlacedCount > 0 ? (['direct', 'next_placed'] as const) : (['direct'] as const);

  return qualifications.map((qualification) => (
    <View key={qualification} className="flex-row items-center gap-3.5 pl-1.5">
      <View className={`h-4 w-[3px] ${QUALIFICATION_CLASS_NAMES[qualification]}`} />
      <Text variant="meta" className="flex-1">
        {t(`standings.legend.${qualification}`, { round })}
      </Text>
    </View>
  ));
}
