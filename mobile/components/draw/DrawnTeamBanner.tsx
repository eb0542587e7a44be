import { isTeamFixture } from '@cinque/core';
import type { ReactNode } from 'react';

import { useSchedule } from '../../hooks/competition/useSchedule';
import { useTranslation } from '../../hooks/useTranslation';
import { getGroupName } from '../../utils/fixtureTexts';
import { joinFacts } from '../../utils/text';
import { TeamBanner } from '../teams/TeamBanner';
import type { DrawnTeamProps } from './drawnTeamProps';

/** The team that a sheet acts on, with the counts of the fixtures that the action affects. */
export function DrawnTeamBanner({ view, team }: Omit<DrawnTeamProps, 'onClose'>): ReactNode {
  const { t } = useTranslation();
  const fixtures = useSchedule(view.tournament.id).data?.fixtures ?? [];
  const teamFixtures = fixtures.filter(
    (fixture) => isTeamFixture(fixture, team.id) && fixture.status !== 'bye',
  );
  const counts = t('standings.progress', {
    settledCount: teamFixtures.filter(({ status }) => status !== 'pending').length,
    fixtureCount: teamFixtures.length,
  });

  return (
    <TeamBanner
      isCompact
      team={team}
      subtitle={joinFacts(getGroupName(view.plan, team.groupLabel), counts)}
    />
  );
}
