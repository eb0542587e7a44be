import type { Fixture, TournamentDetail } from '@cinque/core';
import { router } from 'expo-router';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCompetitionView } from '../../hooks/competition/useCompetitionView';
import { useSchedule } from '../../hooks/competition/useSchedule';
import { getRoundName } from '../../utils/fixtureTexts';
import { selectFixtureHighlights } from '../competition/fixtureHighlights';
import { FixtureList } from '../competition/FixtureList';
import { Badge } from '../ui/Badge';
import { CourtBackdrop } from '../ui/CourtBackdrop';
import { PitchCard } from '../ui/PitchCard';
import { ProgressSegments } from '../ui/ProgressSegments';
import { RetryNotice } from '../ui/RetryNotice';
import { Section } from '../ui/Section';
import { SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';

interface CompetitionSummaryProps {
  tournament: TournamentDetail;
  /** Shown between the current round and the fixtures. */
  children: ReactNode;
}

/** The state of play on Overview: the current round, the next fixtures and the latest results. */
export function CompetitionSummary({ tournament, children }: CompetitionSummaryProps): ReactNode {
  const { t } = useTranslation();
  const view = useCompetitionView(tournament);
  const query = useSchedule(tournament.id);
  const fixtures = query.data?.fixtures;
  const { currentFixture, nextFixtures, playedFixtures } = useMemo(
    () => selectFixtureHighlights(fixtures ?? [], view.ownTeamId),
    [fixtures, view.ownTeamId],
  );
  const seeAllAction = {
    label: t('common.seeAll'),
    accessibilityLabel: t('overview.seeAllMatches'),
    onPress: () => router.setParams({ tab: 'schedule' }),
  };

  if (!fixtures?.length) {
    return query.isError ? (
      <RetryNotice message={t('overview.matchesFailed')} query={query} />
    ) : (
      <SkeletonBlock className="h-96" />
    );
  }
  return (
    <>
      {tournament.status === 'running' && (
        <RoundCard tournament={tournament} fixtures={fixtures} currentFixture={currentFixture} />
      )}
      {children}
      {nextFixtures.length > 0 && (
        <Section title={t('overview.nextMatches')} action={seeAllAction}>
          <FixtureList view={view} fixtures={nextFixtures} />
        </Section>
      )}
      {playedFixtures.length > 0 && (
        <Section title={t('overview.latestResults')}>
          <FixtureList view={view} fixtures={playedFixtures} />
        </Section>
      )}
    </>
  );
}

interface RoundCardProps {
  tournament: TournamentDetail;
  fixtures: Fixture[];
  /** Undefined once every fixture is settled. */
  currentFixture: Fixture | undefined;
}

function RoundCard({ tournament, fixtures, currentFixture }: RoundCardProps): ReactNode {
  const { t } = useTranslation();
  const settledCount = fixtures.filter(({ status }) => status !== 'pending').length;
  const progress = t('standings.progress', { settledCount, fixtureCount: fixtures.length });
  const isGroupStage = (currentFixture ?? fixtures.at(-1))?.stage === 'group';

  return (
    <PitchCard className="gap-1 p-4">
      <CourtBackdrop sport={tournament.sport} />
      <View className="flex-row items-center gap-3">
        <Text variant="label" color="pitch-highlight" className="flex-1">
          {t(isGroupStage ? 'overview.groupStage' : 'overview.knockoutStage')}
        </Text>
        <Badge tone="onDark" icon="ellipse" label={t('tournamentPhases.running.label')} />
      </View>
      <Text role="heading" variant="title" color="on-dark">
        {currentFixture ? getRoundName(currentFixture) : t('overview.allPlayed')}
      </Text>
      <Text aria-hidden variant="compact" color="pitch-text" className="pb-2">
        {progress}
      </Text>
      <ProgressSegments isOnPitch filledCount={settledCount} totalCount={fixtures.length} label={progress} />
    </PitchCard>
  );
}
