import {
  ACTIVE_TOURNAMENT_STATUSES,
  findUserTeam,
  isOrganizer,
  PRE_DRAW_STATUSES,
  type TournamentDetail,
} from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSession } from '../../hooks/session/useSession';
import { useTournament, useTournamentProgress } from '../../hooks/tournaments/useTournaments';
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
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { ScrollBody } from '../ui/ScrollBody';
import { Section } from '../ui/Section';
import { CompetitionSummary } from './CompetitionSummary';
import { FollowCard } from './FollowCard';
import { PublicPageCard } from './PublicPageCard';
import { OverviewBanner } from './TournamentBanner';
import { TournamentFacts } from './TournamentFacts';
import { TournamentPhaseSummary } from './TournamentPhaseSummary';

export function OverviewPage({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { refetch } = useTournament(tournament.id);
  const isRegistering = tournament.status === 'registration' || tournament.acceptsReplacements;
  const canInvite =
    isOrganizer(tournament, userId) || findUserTeam(tournament, userId)?.playerIds.includes(userId);

  return (
    <>
      <ScrollBody onRefresh={refetch}>
        <OverviewBanner tournament={tournament} />
        <TournamentHonours tournament={tournament} />
        {isOrganizer(tournament, userId) && <ConsoleLink tournament={tournament} />}
        {tournament.isOfficial && <TournamentDocumentPrompt tournamentId={tournament.id} />}
        <StatusCards tournament={tournament} />
        {isRegistering && <OwnRegistrations tournament={tournament} />}
        {!PRE_DRAW_STATUSES.includes(tournament.status) && <TopScorersSection tournament={tournament} />}
        <TournamentFacts tournament={tournament} />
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
      </ScrollBody>
      {isRegistering && !isOrganizer(tournament, userId) && <RegistrationOffer tournament={tournament} />}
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

function StatusCards({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { userId } = useSession();
  const { phase, approvedTeamCount } = useTournamentProgress(tournament);
  const isSpectator = !isOrganizer(tournament, userId) && findUserTeam(tournament, userId) === undefined;
  // Without a public page, following is also what gives access, so the switch would lock the spectator out.
  const followCard = isSpectator && tournament.publicPageUrl !== null && (
    <FollowCard tournamentId={tournament.id} />
  );

  return (
    <>
      {phase !== 'running' && tournament.championId === null && (
        <Card>
          <TournamentPhaseSummary
            tournament={tournament}
            phase={phase}
            approvedTeamCount={approvedTeamCount}
          />
        </Card>
      )}
      {phase === 'running' || phase === 'finished' ? (
        <CompetitionSummary tournament={tournament}>{followCard}</CompetitionSummary>
      ) : (
        followCard
      )}
    </>
  );
}
