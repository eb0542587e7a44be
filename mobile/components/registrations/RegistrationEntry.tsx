import { isOrganizer, type Registration, type TournamentDetail } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSession } from '../../hooks/session/useSession';
import { useRegistrations } from '../../hooks/tournaments/useRegistrations';
import { useTournamentProgress } from '../../hooks/tournaments/useTournaments';
import { useTranslation } from '../../hooks/useTranslation';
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

/** After the draw, lists only the user's teams that are outside it. */
export function OwnRegistrations({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const registrations = (useOwnRegistrations(tournament) ?? []).filter(
    ({ status }) => tournament.status === 'registration' || status === 'pending' || status === 'refused',
  );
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
export function RegistrationOffer({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { userId } = useSession();
  const { phase } = useTournamentProgress(tournament);
  const registrations = useOwnRegistrations(tournament);
  const hasNoTeamEntered = registrations?.every(({ status }) => status === 'refused');
  const isOpen = phase === 'open' || tournament.acceptsReplacements;
  if (!hasNoTeamEntered || (!isOpen && isOrganizer(tournament, userId))) {
    return null;
  }
  return <RegisterFooter tournament={tournament} refusedTeamId={registrations?.[0]?.teamId ?? undefined} />;
}

interface RegisterFooterProps {
  tournament: TournamentDetail;
  /** The team that registers again. */
  refusedTeamId?: string;
}

/** Opens the registration form. While registration is closed, it is disabled and gives the reason. */
export function RegisterFooter({ tournament, refusedTeamId }: RegisterFooterProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { phase } = useTournamentProgress(tournament);
  const { acceptsReplacements } = tournament;
  const note = t(
    acceptsReplacements ? 'registrations.replacementHint' : `tournamentPhases.${phase}.description`,
  );

  return (
    <Footer note={phase === 'open' ? undefined : note}>
      <Button
        variant={isOrganizer(tournament, userId) ? 'secondary' : 'primary'}
        label={t(refusedTeamId ? 'registrations.registerAgain' : 'registrations.register')}
        isDisabled={phase !== 'open' && !acceptsReplacements}
        onPress={() =>
          router.push({
            pathname: `/tournaments/${tournament.id}/register`,
            params: { teamId: refusedTeamId },
          })
        }
      />
    </Footer>
  );
}
