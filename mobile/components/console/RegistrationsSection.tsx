import type { TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRegistrations } from '../../hooks/tournaments/useRegistrations';
import { useOpenRegistration, useTournamentProgress } from '../../hooks/tournaments/useTournaments';
import { useFormSheet } from '../../hooks/useFormSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { getTournamentSummary } from '../../utils/tournamentTexts';
import { InviteCodeCard } from '../invites/InviteCodeCard';
import { NamedTeamsSheet } from '../registrations/NamedTeamsSheet';
import { RegistrationDecision } from '../registrations/RegistrationDecision';
import { RegistrationRow } from '../registrations/RegistrationRow';
import { CardSegment, ListCard } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';
import { QueryState } from '../ui/QueryState';
import { Section } from '../ui/Section';
import { SkeletonBlock } from '../ui/Skeleton';
import { Spinner } from '../ui/Spinner';
import { TeamSpotsRow } from './TeamSpotsRow';

export function RegistrationsSection({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const namedTeamsSheet = useFormSheet(`console-named-teams:${tournament.id}`);
  const { phase, step, approvedTeamCount } = useTournamentProgress(tournament);
  const { id, teams, maxTeams, status, pendingRegistrationCount } = tournament;

  if (status === 'running') {
    return (
      <Section title={t('registrations.replacementRequests')} detail={pendingRegistrationCount}>
        <PendingRegistrations tournament={tournament} />
      </Section>
    );
  }
  return (
    <Section
      title={t('organizerConsole.registrations')}
      detail={t('organizerConsole.approvedCount', { approvedTeamCount, maxTeams })}
    >
      {pendingRegistrationCount > 0 && <PendingRegistrations tournament={tournament} />}
      <ListCard>
        {(teams.length > 0 || tournament.isOfficial) && <TeamSpotsRow tournament={tournament} />}
        {!tournament.isOfficial && (
          <ListRow
            title={t('namedTeams.title')}
            subtitle={t('namedTeams.rowHint')}
            leading={<IconTile icon="add" />}
            onPress={namedTeamsSheet.open}
          />
        )}
        {step === 'draw' && status === 'draft' && teams.length < maxTeams && (
          <OpenRegistrationRow tournamentId={id} />
        )}
      </ListCard>
      {step === 'enter_teams' && <Notice message={t('organizerConsole.draftHint')} />}
      {phase === 'open' && pendingRegistrationCount === 0 && (
        <>
          <InviteCodeCard invite={tournament.invite} summary={getTournamentSummary(tournament)} />
          {teams.length === 0 && <Notice message={t('organizerConsole.noRequests')} />}
        </>
      )}
      <NamedTeamsSheet {...namedTeamsSheet.props} tournament={tournament} />
    </Section>
  );
}

function OpenRegistrationRow({ tournamentId }: { tournamentId: string }): ReactNode {
  const { t } = useTranslation();
  const openRegistration = useOpenRegistration(tournamentId);
  return (
    <ListRow
      title={t('organizerConsole.openRegistration')}
      subtitle={t('organizerConsole.openRegistrationHint')}
      leading={<IconTile icon="megaphone" tone="accent" />}
      trailing={openRegistration.isPending ? <Spinner /> : null}
      onPress={openRegistration.mutate}
    />
  );
}

function PendingRegistrations({ tournament }: { tournament: TournamentDetail }): ReactNode {
  return (
    <QueryState query={useRegistrations(tournament)} skeleton={<SkeletonBlock className="h-32" />}>
      {(registrations) =>
        registrations
          .filter((registration) => registration.status === 'pending')
          .map((registration) => (
            <CardSegment key={registration.id} isFirst isLast>
              <View className="pt-1">
                <RegistrationRow tournament={tournament} registration={registration} />
              </View>
              <View className="px-4 pb-4">
                <RegistrationDecision tournament={tournament} registration={registration} />
              </View>
            </CardSegment>
          ))
      }
    </QueryState>
  );
}
