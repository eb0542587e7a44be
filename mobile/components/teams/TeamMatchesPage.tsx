import type { TeamDetail, TeamHistory, UndrawnRegistration } from '@cinque/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';

import { useSchedule } from '../../hooks/competition/useSchedule';
import { useSession } from '../../hooks/session/useSession';
import { useTeamHistory } from '../../hooks/teams/useTeams';
import { getRegistrationHref } from '../../hooks/tournaments/useRegistrations';
import { useTournament } from '../../hooks/tournaments/useTournaments';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { useTranslation } from '../../hooks/useTranslation';
import { formatDateRange } from '../../utils/dates';
import { TeamFixtures } from '../competition/TeamFixtures';
import { RegistrationStatusBadge } from '../registrations/RegistrationRow';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { QueryState } from '../ui/QueryState';
import { ScrollBody } from '../ui/ScrollBody';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { TeamRecordCard } from './TeamRecordCard';

const FIXTURES_SKELETON = <SkeletonBlock className="h-56" />;

export function TeamMatchesPage({ team }: { team: TeamDetail }): ReactNode {
  const { userId } = useSession();
  const refetchActiveQueries = useRefetchActiveQueries();
  return (
    <QueryState query={useTeamHistory(team.id)} skeleton={<Skeleton cardHeights={[132]} rowCount={4} />}>
      {({ undrawnRegistrations, tournaments, outcomes }) => (
        <ScrollBody onRefresh={refetchActiveQueries}>
          {outcomes.length > 0 && <TeamRecordCard outcomes={outcomes} />}
          {undrawnRegistrations.length > 0 && <RegistrationList registrations={undrawnRegistrations} />}
          <DrawnTournaments tournaments={tournaments} isCaptain={userId === team.captainId} />
        </ScrollBody>
      )}
    </QueryState>
  );
}

function NoMatches({ isCaptain }: { isCaptain: boolean }): ReactNode {
  const { t } = useTranslation();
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

function RegistrationList({ registrations }: { registrations: UndrawnRegistration[] }): ReactNode {
  return (
    <ListCard>
      {registrations.map((registration) => (
        <ListRow
          key={registration.registrationId}
          title={registration.tournamentName}
          subtitle={formatDateRange(registration.startDate, registration.endDate)}
          leading={<IconTile icon="trophy" />}
          trailing={<RegistrationStatusBadge status={registration.status} />}
          onPress={() => router.push(getRegistrationHref(registration))}
        />
      ))}
    </ListCard>
  );
}

/** Shows one tournament at a time, so that a long history loads one schedule. */
function DrawnTournaments({
  tournaments,
  isCaptain,
}: Pick<TeamHistory, 'tournaments'> & { isCaptain: boolean }): ReactNode {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<string>();
  const selected = tournaments.find(({ id }) => id === selectedId) ?? tournaments[0];

  if (selected === undefined) {
    return <NoMatches isCaptain={isCaptain} />;
  }
  return (
    <>
      {tournaments.length > 1 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={t('tournaments.title')}
          showsHorizontalScrollIndicator={false}
          className="-mx-4 -my-1 grow-0"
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
      <TournamentFixtures key={selected.id} {...selected} />
    </>
  );
}

function TournamentFixtures({ id, name, registrationId }: TeamHistory['tournaments'][number]): ReactNode {
  const { t } = useTranslation();
  const tournamentQuery = useTournament(id);
  const scheduleQuery = useSchedule(id);

  return (
    <>
      <ListCard>
        <ListRow
          title={name}
          subtitle={t('teams.fullSchedule')}
          leading={<IconTile icon="trophy" />}
          onPress={() => router.push(`/tournaments/${id}?tab=schedule`)}
        />
      </ListCard>
      <QueryState query={tournamentQuery} skeleton={FIXTURES_SKELETON}>
        {(tournament) => (
          <QueryState query={scheduleQuery} skeleton={FIXTURES_SKELETON}>
            {() => <TeamFixtures tournament={tournament} registrationId={registrationId} />}
          </QueryState>
        )}
      </QueryState>
    </>
  );
}
