import type { Fixture, TournamentDetail } from '@cinque/core';
import { type ReactNode, useState } from 'react';

import { type CompetitionView, useCompetitionView } from '../../hooks/competition/useCompetitionView';
import { useTeamFixtures } from '../../hooks/competition/useTeamProgress';
import { useTranslation } from '../../hooks/useTranslation';
import { Section } from '../ui/Section';
import { FixtureList } from './FixtureList';
import { compareKickOffs } from './scheduleItems';

const COLLAPSED_FIXTURE_COUNT = 3;

export interface TournamentTeamProps {
  tournament: TournamentDetail;
  registrationId: string;
}

/** The upcoming fixtures of one team, soonest first, and its results, latest first. */
export function TeamFixtures({ tournament, registrationId }: TournamentTeamProps): ReactNode {
  const { t } = useTranslation();
  const view = useCompetitionView(tournament);
  const fixtures = useTeamFixtures(tournament.id, registrationId).sort(compareKickOffs);

  return (
    <>
      <FixtureSection
        title={t('teamProgress.upcoming')}
        view={view}
        fixtures={fixtures.filter(({ status }) => status === 'pending')}
      />
      <FixtureSection
        title={t('teamProgress.results')}
        view={view}
        fixtures={fixtures.filter(({ status }) => status !== 'pending').reverse()}
      />
    </>
  );
}

interface FixtureSectionProps {
  title: string;
  view: CompetitionView;
  fixtures: Fixture[];
}

function FixtureSection({ title, view, fixtures }: FixtureSectionProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  if (fixtures.length === 0) {
    return null;
  }

  const shownFixtures = isExpanded ? fixtures : fixtures.slice(0, COLLAPSED_FIXTURE_COUNT);
  const seeAllAction = { label: t('common.seeAll'), onPress: () => setIsExpanded(true) };
  return (
    <Section
      title={title}
      detail={fixtures.length}
      action={shownFixtures.length < fixtures.length ? seeAllAction : undefined}
    >
      <FixtureList view={view} fixtures={shownFixtures} />
    </Section>
  );
}
