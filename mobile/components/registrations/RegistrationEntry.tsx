import { acceptsReplacementTeams, isOrganizer, type Registration, type TournamentDetail } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/session/useSession';
import { useRegistrations } from '../../hooks/tournaments/useRegistrations';
import { useTournamentProgress } from '../../hooks/tournaments/useTournaments';
import { Button } from '../ui/Button';
import { ListCard } from '../ui/Card';
import { Footer } from '../ui/Footer';
import { RegistrationRow } from './RegistrationRow';

/** Returns the registrations that the user captains or plays in, or undefined until they have loaded. */
function useOwnRegistrations(tournament: TournamentDetail): Registration[] | undefined {
  const { userId } = useSession();
  return useRegistrations(tournament).data?.filter(
    ({ captainId, squad }) => captainId === userId || squad.some((member) => member.user.id === userId),
  );
}

export function OwnRegistrations({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const registrations = useOwnRegistrations(tournament) ?? [];
  if (registrations.length === 0) {
    return null;
  }

  return (
    <ListCard>
      {registrations.map((registration) => (
        <RegistrationRow
          key={registration.id}
          tournament={tournament}
          registration={registration}
          hasStatus
        />
      ))}
    </ListCard>
  );
}

/** Offers Register to anyone whose team is not entered yet. */
export function RegisterFooter({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { phase } = useTournamentProgress(tournament);
  const hasNoTeamEntered = useOwnRegistrations(tournament)?.every(({ status }) => status === 'refused');
  const isForOrganizer = isOrganizer(tournament, userId);
  if (!hasNoTeamEntered || (phase !== 'open' && isForOrganizer)) {
    return null;
  }

  const isReplacement = acceptsReplacementTeams(tournament);
  const note = isReplacement
    ? t('registrations.replacementHint')
    : t(`tournamentPhases.${phase}.description`);
  return (
    <Footer note={phase === 'open' ? undefined : note}>
      <Button
        variant={isForOrganizer || isReplacement ? 'secondary' : 'primary'}
        label={t('registrations.register')}
        isDisabled={phase !== 'open' && !isReplacement}
        onPress={() => router.push(`/tournaments/${tournament.id}/register`)}
      />
    </Footer>
  );
}
