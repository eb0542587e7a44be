import { isTeamFixture, type TeamDetail, type TeamHistory, type TournamentDetail } from '@cinque/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { useCompetitionView } from '../../hooks/competition/useCompetitionView';
import { useSchedule } from '../../hooks/competition/useSchedule';
import { useSession } from '../../hooks/session/useSession';
import { useTeamHistory } from '../../hooks/teams/useTeams';
import { useTournament } from '../../hooks/tournaments/useTournaments';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { FixtureRow } from '../competition/FixtureRow';
import { openFixture } from '../competition/fixtureNavigation';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { QueryState } from '../ui/QueryState';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { TeamRecordCard } from './TeamRecordCard';

const FIXTURES_SKELETON = <SkeletonBlock className="h-56" />;

export function TeamMatchesPage({ team }: { team: TeamDetail }): ReactNode {
  const { userId } = useSession();
  const refetchActiveQueries = useRefetchActiveQueries();
  return (
    <QueryState query={useTeamHistory(team.id)} skeleton={<Skeleton cardHeights={[132]} rowCount={4} />}>
      {(history) => (
        <ScrollBody onRefresh={refetchActiveQueries}>
          <TeamMatches {...history} isCaptain={userId === team.captainId} />
        </ScrollBody>
      )}
    </QueryState>
  );
}

/** Shows one tournament at a time, so that a long history loads one schedule. */
function TeamMatches({ tournaments, outcomes, isCaptain }: TeamHistory & { isCaptain: boolean }): ReactNode {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const selected = tournaments.find(({ id }) => id === selectedId) ?? tournaments[0];

  if (selected === undefined) {
    return (
      <EmptyState icon="trophy-outline" title={t('teams.noFixtures')} message={t('teams.noFixturesHint')}>
        {isCaptain && (
          <Button
            variant="secondary"
            label={t('teams.findTournament')}
            onPress={() => router.dismissTo('/discover')}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <>
      {outcomes.length > 0 && <TeamRecordCard outcomes={outcomes} />}
      {tournaments.length > 1 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('tournaments.title')}
          showsHorizontalScrollIndicator={false}
          className="-mx-4 -mb-2 grow-0"
          contentContainerClassName="gap-2 px-4"
        >
          {tournaments.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              isSelected={id === selected.id}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </ScrollView>
      )}
      <TournamentSection key={selected.id} {...selected} />
    </>
  );
}

function TournamentSection({ id, name, registrationId }: TeamHistory['tournaments'][number]): ReactNode {
  const { t } = useTranslation();
  return (
    <Section
      title={name}
      action={{ label: t('common.seeAll'), onPress: () => router.push(`/tournaments/${id}?tab=schedule`) }}
    >
      <QueryState query={useTournament(id)} skeleton={FIXTURES_SKELETON}>
        {(tournament) => <TeamFixtures tournament={tournament} registrationId={registrationId} />}
      </QueryState>
    </Section>
  );
}

function TeamFixtures({
  tournament,
  registrationId,
}: {
  tournament: TournamentDetail;
  registrationId: string;
}): ReactNode {
  const view = useCompetitionView(tournament);
  return (
    <QueryState query={useSchedule(tournament.id)} skeleton={FIXTURES_SKELETON}>
      {({ fixtures }) => (
        <ListCard>
          {fixtures
            .filter((fixture) => isTeamFixture(fixture, registrationId))
            .map((fixture) => (
              <FixtureRow
                key={fixture.id}
                view={view}
                fixture={fixture}
                onEnterResult={() => openFixture(fixture.id, tournament.id)}
              />
            ))}
        </ListCard>
      )}
    </QueryState>
  );
}
