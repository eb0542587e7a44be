import {
  ACTIVE_TOURNAMENT_STATUSES,
  findUserTeam,
  isOrganizer,
  PRE_DRAW_STATUSES,
  type TournamentDetail,
} from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSession } from '../../hooks/session/useSession';
import { useTournamentProgress } from '../../hooks/tournaments/useTournaments';
import { useRefetchActiveQueries } from '../../hooks/useRefetchActiveQueries';
import { useTranslation } from '../../hooks/useTranslation';
import { getDisplayName } from '../../utils/text';
import { getTournamentSummary } from '../../utils/tournamentTexts';
import { TournamentDocumentPrompt } from '../documents/DocumentPrompts';
import { InvitePlayersCard } from '../invitations/InvitePlayersCard';
import { InviteCodeCard } from '../invites/InviteCodeCard';
import { TournamentHonours } from '../mvp/TournamentHonours';
import { VenueCard } from '../places/VenueCard';
import { OwnRegistrations, RegistrationOffer } from '../registrations/RegistrationEntry';
import { TopScorersSection } from '../scorers/TopScorers';
import { Avatar } from '../ui/Avatar';
import { Card, ListCard } from '../ui/Card';
import { CountBadge } from '../ui/CountBadge';
import { Deferred } from '../ui/Deferred';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { CompetitionSummary } from './CompetitionSummary';
import { FollowCard } from './FollowCard';
import { PublicPageCard } from './PublicPageCard';
import { RegistrationStageCard } from './StageCards';
import { TournamentFacts } from './TournamentFacts';
import { TournamentPhaseSummary } from './TournamentPhaseSummary';

export function OverviewPage({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { userId } = useSession();
  const refetchQueries = useRefetchActiveQueries();
  const isRegistering = tournament.status === 'registration' || tournament.acceptsReplacements;

  return (
    <>
      <ScrollBody onRefresh={refetchQueries}>
        <TournamentHonours tournament={tournament} />
        {!ACTIVE_TOURNAMENT_STATUSES.includes(tournament.status) && tournament.championId === null && (
          <ClosedStatusCard tournament={tournament} />
        )}
        {isOrganizer(tournament, userId) && <ConsoleLink tournament={tournament} />}
        {tournament.isOfficial && <TournamentDocumentPrompt tournamentId={tournament.id} />}
        <ProgressCards tournament={tournament} />
        {isRegistering && <OwnRegistrations tournament={tournament} />}
        {PRE_DRAW_STATUSES.includes(tournament.status) ? (
          <TournamentFacts tournament={tournament} />
        ) : (
          <Deferred>
            <TopScorersSection tournament={tournament} />
            <TournamentFacts tournament={tournament} />
          </Deferred>
        )}
        <Deferred>
          <ContactCards tournament={tournament} isRegistering={isRegistering} />
        </Deferred>
      </ScrollBody>
      {isRegistering && !isOrganizer(tournament, userId) && <RegistrationOffer tournament={tournament} />}
    </>
  );
}

/** The venue, the ways to share the tournament, and its organizers. */
function ContactCards({
  tournament,
  isRegistering,
}: {
  tournament: TournamentDetail;
  isRegistering: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const canInvite =
    isOrganizer(tournament, userId) || findUserTeam(tournament, userId)?.playerIds.includes(userId);

  return (
    <>
      <VenueCard venue={tournament.venue} />
      {ACTIVE_TOURNAMENT_STATUSES.includes(tournament.status) && (
        <InviteCodeCard invite={tournament.invite} summary={getTournamentSummary(tournament)} />
      )}
      <PublicPageCard tournament={tournament} />
      {isRegistering && canInvite && (
        <InvitePlayersCard
          targetType="tournament"
          targetId={tournament.id}
          invite={tournament.invite}
          summary={getTournamentSummary(tournament)}
        />
      )}
      <Section title={t('organizers.title')} detail={tournament.organizers.length}>
        <ListCard>
          {tournament.organizers.map((organizer) => (
            <ListRow
              key={organizer.id}
              title={getDisplayName(organizer)}
              leading={<Avatar user={organizer} />}
              onPress={() => router.push(`/players/${organizer.id}`)}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}

function ConsoleLink({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const { step } = useTournamentProgress(tournament);
  const pendingCount = step === null ? 0 : tournament.pendingRegistrationCount;

  return (
    <ListCard>
      <ListRow
        title={t('organizerConsole.open')}
        subtitle={step ? t(`organizerConsole.next.${step}`) : undefined}
        leading={<IconTile icon="options" />}
        trailing={
          pendingCount > 0 ? (
            <View aria-label={t('tournaments.pendingCount', { count: pendingCount })}>
              <CountBadge count={pendingCount} />
            </View>
          ) : undefined
        }
        onPress={() => router.push(`/tournaments/${tournament.id}/console`)}
      />
    </ListCard>
  );
}

function ClosedStatusCard({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { phase, approvedTeamCount } = useTournamentProgress(tournament);
  return (
    <Card>
      <TournamentPhaseSummary tournament={tournament} phase={phase} approvedTeamCount={approvedTeamCount} />
    </Card>
  );
}

function ProgressCards({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { userId } = useSession();
  const { status, publicPageUrl } = tournament;
  const isSpectator = !isOrganizer(tournament, userId) && findUserTeam(tournament, userId) === undefined;
  // Following is what gives access to a private or draft tournament, so unfollowing one is not offered.
  const followCard = isSpectator && publicPageUrl !== null && <FollowCard tournament={tournament} />;

  if (status === 'running' || status === 'finished') {
    return <CompetitionSummary tournament={tournament}>{followCard}</CompetitionSummary>;
  }
  return (
    <>
      {status !== 'cancelled' && <RegistrationStageCard tournament={tournament} />}
      {followCard}
    </>
  );
}
