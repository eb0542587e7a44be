import {
  findUserTeam,
  isOrganizer,
  PRE_DRAW_STATUSES,
  type TournamentDetail,
  type TournamentTeam,
} from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/session/useSession';
import { getRegistrationHref } from '../../hooks/tournaments/useRegistrations';
import { useTournament } from '../../hooks/tournaments/useTournaments';
import { useDisclosure } from '../../hooks/useDisclosure';
import { joinFacts } from '../../utils/text';
import { NamedTeamsSheet } from '../registrations/NamedTeamsSheet';
import { OwnRegistrations, RegistrationOffer } from '../registrations/RegistrationEntry';
import { Badge } from '../ui/Badge';
import { Crest } from '../ui/Crest';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { VirtualCardList } from '../ui/VirtualCardList';

export function TeamsPage({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { refetch } = useTournament(tournament.id);
  const namedTeamsSheet = useDisclosure();
  const { teams, maxTeams, status } = tournament;
  const isBeforeDraw = PRE_DRAW_STATUSES.includes(status);
  const hasRegistration = status === 'registration' || tournament.acceptsReplacements;
  const canAddNamedTeams = isBeforeDraw && !tournament.isOfficial && isOrganizer(tournament, userId);
  const emptyMessage = canAddNamedTeams ? t('registrations.emptyForOrganizer') : t('registrations.empty');

  return (
    <>
      <VirtualCardList
        data={teams}
        keyExtractor={(team) => team.id}
        onRefresh={refetch}
        ListHeaderComponent={
          <>
            {(status === 'registration' || status === 'running') && (
              <OwnRegistrations tournament={tournament} />
            )}
            <Section
              title={t('tournamentTabs.teams')}
              detail={
                isBeforeDraw
                  ? t('tournaments.countOfMaximum', { approvedTeamCount: teams.length, maxTeams })
                  : teams.length
              }
              action={
                canAddNamedTeams ? { label: t('namedTeams.add'), onPress: namedTeamsSheet.open } : undefined
              }
            />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="shirt-outline"
            title={t('registrations.emptyTitle')}
            message={isBeforeDraw ? emptyMessage : undefined}
          />
        }
        renderRow={(item) => <TeamRow tournament={tournament} team={item} />}
      />
      {hasRegistration && <RegistrationOffer tournament={tournament} />}
      <NamedTeamsSheet {...namedTeamsSheet.props} tournament={tournament} />
    </>
  );
}

function TeamRow({ tournament, team }: { tournament: TournamentDetail; team: TournamentTeam }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const isOwnTeam = findUserTeam(tournament, userId)?.id === team.id;

  return (
    <ListRow
      title={team.name}
      titleColor={team.status === 'withdrawn' ? 'foreground-muted' : undefined}
      subtitle={joinFacts(
        team.status === 'withdrawn' && t('registrations.status.withdrawn'),
        team.groupLabel && tournament.groupSize !== null && t('fixtures.group', { label: team.groupLabel }),
        team.playerIds.length > 0 && t('teams.playerCount', { count: team.playerIds.length }),
      )}
      leading={<Crest team={team} size={40} />}
      trailing={isOwnTeam ? <Badge tone="accent" label={t('registrations.ownTeam')} /> : undefined}
      onPress={() =>
        router.push(getRegistrationHref({ tournamentId: tournament.id, registrationId: team.id }))
      }
    />
  );
}
