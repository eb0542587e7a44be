import { getTournamentPhase, type TournamentSummary } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { i18n } from '../../locales/i18n';
import { formatDateRange } from '../../utils/dates';
import { describeGroupPosition } from '../../utils/fixtureTexts';
import { joinFacts } from '../../utils/text';
import { ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Touchable } from '../ui/Touchable';
import { TournamentPhaseSummary } from './TournamentPhaseSummary';
import { TournamentRowBadge } from './TournamentRowBadge';
import { TrophyBanner } from './TrophyBanner';

const MAX_HOME_ROWS = 4;

export function OwnTournamentsSection({ tournaments }: { tournaments: TournamentSummary[] }): ReactNode {
  const { t } = useTranslation();
  if (tournaments.length === 0) {
    return null;
  }

  const hasMore = tournaments.length > MAX_HOME_ROWS;
  const seeAllAction = {
    label: t('common.seeAll'),
    accessibilityLabel: t('tournaments.seeAll'),
    onPress: () => router.push('/tournaments'),
  };
  return (
    <Section
      title={t('tournaments.mine')}
      detail={hasMore ? undefined : tournaments.length}
      action={hasMore ? seeAllAction : undefined}
    >
      <ListCard>
        {tournaments.slice(0, MAX_HOME_ROWS).map((tournament) => (
          <TournamentRow key={tournament.id} tournament={tournament} />
        ))}
      </ListCard>
    </Section>
  );
}

export function TournamentCard({ tournament }: { tournament: TournamentSummary }): ReactNode {
  const phase = getTournamentPhase(tournament, useNow());

  return (
    <Touchable
      className="mb-3 rounded-sheet border border-border bg-surface p-2"
      onPress={() => router.push(`/tournaments/${tournament.id}`)}
    >
      <TrophyBanner title={tournament.name} subtitle={describeTournament(tournament)} />
      <View className="px-2 py-3">
        <TournamentPhaseSummary
          tournament={tournament}
          phase={phase}
          approvedTeamCount={tournament.approvedTeamCount}
        />
      </View>
    </Touchable>
  );
}

function TournamentRow({ tournament }: { tournament: TournamentSummary }): ReactNode {
  const phase = getTournamentPhase(tournament, useNow());
  const isClosed = phase === 'finished' || phase === 'cancelled';

  return (
    <ListRow
      title={tournament.name}
      subtitle={describeTournament(tournament)}
      leading={<IconTile icon="trophy" tone={isClosed ? 'neutral' : 'primary'} />}
      trailing={<TournamentRowBadge tournament={tournament} phase={phase} />}
      onPress={() => router.push(`/tournaments/${tournament.id}`)}
    />
  );
}

function describeTournament({
  status,
  ownStanding,
  pendingRegistrationCount,
  startDate,
  endDate,
  cityName,
}: TournamentSummary): string {
  if (ownStanding !== null) {
    const { rank, points, groupLabel } = ownStanding;
    return joinFacts(describeGroupPosition(rank, groupLabel), i18n.t('standings.points', { count: points }));
  }
  return status === 'registration' && pendingRegistrationCount > 0
    ? i18n.t('tournaments.pendingCount', { count: pendingRegistrationCount })
    : joinFacts(formatDateRange(startDate, endDate), cityName);
}
