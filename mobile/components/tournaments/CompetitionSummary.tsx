import type { TournamentDetail } from '@cinque/core';
import { type ReactNode, useMemo } from 'react';

import { useCompetitionView } from '../../hooks/competition/useCompetitionView';
import { useSchedule } from '../../hooks/competition/useSchedule';
import { useTranslation } from '../../hooks/useTranslation';
import { selectFixtureHighlights } from '../competition/fixtureHighlights';
import { FixtureList } from '../competition/FixtureList';
import { selectPage } from '../ui/PagedScreen';
import { RetryNotice } from '../ui/RetryNotice';
import { Section } from '../ui/Section';
import { SkeletonBlock } from '../ui/Skeleton';
import { RoundStageCard } from './StageCards';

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
    onPress: () => selectPage('schedule'),
  };

  if (!fixtures?.length) {
    return query.isError ? (
      <RetryNotice message={t('overview.matchesFailed')} query={query} />
    ) : (
      <>
        <SkeletonBlock className="h-[132px]" />
        <SkeletonBlock className="h-96" />
      </>
    );
  }
  return (
    <>
      {tournament.status === 'running' && (
        <RoundStageCard tournament={tournament} fixtures={fixtures} currentFixture={currentFixture} />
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
