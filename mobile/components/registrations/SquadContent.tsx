import {
  ACTIVE_TOURNAMENT_STATUSES,
  isOrganizer,
  PRE_DRAW_STATUSES,
  type TournamentDetail,
} from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSession } from '../../hooks/session/useSession';
import { useRegistrations } from '../../hooks/tournaments/useRegistrations';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { TeamFixtures } from '../competition/TeamFixtures';
import { TeamProgressCard } from '../competition/TeamProgressCard';
import { TournamentDocumentPrompt } from '../documents/DocumentPrompts';
import { TeamBanner } from '../teams/TeamBanner';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Footer } from '../ui/Footer';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { ScrollBody } from '../ui/ScrollBody';
import { Skeleton } from '../ui/Skeleton';
import { EditSquadSheet } from './EditSquadSheet';
import { RegistrationDecision } from './RegistrationDecision';
import { RegisterFooter } from './RegistrationEntry';
import type { RegistrationProps } from './RegistrationRow';
import { RegistrationStatusCard } from './RegistrationStatusCard';
import { SquadSection } from './SquadSection';

export function SquadContent({
  tournament,
  registrationId,
}: {
  tournament: TournamentDetail;
  registrationId: string;
}): ReactNode {
  const { t } = useTranslation();
  const query = useRegistrations(tournament);
  const registration = query.data?.find(({ id }) => id === registrationId);

  if (registration === undefined) {
    // The cached list may predate this registration, so it counts only after the refetch.
    const isListCurrent = query.isFetchedAfterMount && query.isSuccess && !query.isFetching;
    return (
      <QueryState
        query={{ ...query, data: isListCurrent ? query.data : undefined }}
        skeleton={<Skeleton cardHeights={[106, 84]} rowCount={6} />}
      >
        {() => (
          <ScrollBody>
            <EmptyState icon="shirt-outline" title={t('errors.REGISTRATION_NOT_FOUND')}>
              <Button
                variant="secondary"
                label={t('tournaments.view')}
                onPress={() => router.dismissTo(`/tournaments/${tournament.id}?tab=teams`)}
              />
            </EmptyState>
          </ScrollBody>
        )}
      </QueryState>
    );
  }

  return (
    <>
      <ScrollBody onRefresh={query.refetch}>
        <TeamBanner team={registration} subtitle={tournament.name} />
        <SquadDetails tournament={tournament} registration={registration} />
      </ScrollBody>
      {ACTIVE_TOURNAMENT_STATUSES.includes(tournament.status) && (
        <SquadFooter tournament={tournament} registration={registration} />
      )}
    </>
  );
}

function SquadDetails(props: RegistrationProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { tournament, registration } = props;
  const { status, refusalReason, squad } = registration;
  const isDrawn = !PRE_DRAW_STATUSES.includes(tournament.status);
  const isInSquad = squad.some((member) => member.user.id === userId);

  if (status === 'refused') {
    return (
      <EmptyState
        icon="close-circle-outline"
        title={t('registrations.refusedTitle', { reason: refusalReason })}
        message={t(
          registration.captainId === userId ? 'registrations.refusedHint' : 'registrations.refusalHint',
        )}
      />
    );
  }
  return (
    <>
      {tournament.isOfficial && isInSquad && <TournamentDocumentPrompt tournamentId={tournament.id} />}
      <RegistrationStatusCard {...props} />
      {isDrawn && <TeamProgressCard tournament={tournament} registrationId={registration.id} />}
      {isDrawn && <TeamFixtures tournament={tournament} registrationId={registration.id} />}
      {squad.length > 0 && <SquadSection {...props} />}
      {squad.length === 0 && status === 'approved' && <NoSquad isCompact={isDrawn} />}
    </>
  );
}

function NoSquad({ isCompact }: { isCompact: boolean }): ReactNode {
  const { t } = useTranslation();
  const message = t('namedTeams.noSquadMessage');
  return isCompact ? (
    <Notice icon="people-outline" message={message} />
  ) : (
    <EmptyState icon="people-outline" title={t('namedTeams.noSquadTitle')} message={message} />
  );
}

function SquadFooter(props: RegistrationProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const editSheet = useDisclosure();
  const { tournament, registration } = props;
  const { status, teamId, captainId } = registration;

  if (status === 'pending' && isOrganizer(tournament, userId)) {
    return (
      <Footer>
        <RegistrationDecision {...props} />
      </Footer>
    );
  }
  if (captainId !== userId || teamId === null || status === 'withdrawn') {
    return null;
  }
  if (status === 'refused') {
    return <RegisterFooter tournament={tournament} refusedTeamId={teamId} />;
  }
  // A pending official squad follows the roster, so the picker would offer no choice.
  if (status === 'pending' && tournament.isOfficial) {
    return (
      <Footer>
        <Button
          variant="secondary"
          icon="people-outline"
          label={t('registrations.manageRoster')}
          onPress={() => router.push(`/teams/${teamId}`)}
        />
      </Footer>
    );
  }
  return (
    <Footer>
      <Button
        variant="secondary"
        icon="create-outline"
        label={t('registrations.editSquad')}
        onPress={editSheet.open}
      />
      <EditSquadSheet {...props} {...editSheet.props} teamId={teamId} />
    </Footer>
  );
}
