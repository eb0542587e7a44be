import type { TournamentDetail } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareInvite } from '../../hooks/invites/useInvites';
import { useOpenRegistration, useTournamentProgress } from '../../hooks/tournaments/useTournaments';
import { useDisclosure } from '../../hooks/useDisclosure';
import { getTournamentSummary } from '../../utils/tournamentTexts';
import { NextResultFooter } from '../competition/NextResults';
import { EditTournamentSheet } from '../tournamentForm/EditTournamentSheet';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';

/** The button for the organizer's next step. Pending registrations carry their own buttons instead. */
export function NextStepFooter({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const { id } = tournament;
  const { step } = useTournamentProgress(tournament);
  const openRegistration = useOpenRegistration(id);

  switch (step) {
    case 'enter_teams':
      return (
        <Footer>
          <Button
            label={t('organizerConsole.openRegistration')}
            isLoading={openRegistration.isPending}
            onPress={openRegistration.mutate}
          />
        </Footer>
      );
    case 'approve_teams':
      return tournament.pendingRegistrationCount === 0 && <NoRequestsFooter tournament={tournament} />;
    case 'draw':
      return (
        <Footer>
          <Button
            icon="shuffle"
            label={t('organizerConsole.makeDraw')}
            onPress={() => router.push(`/tournaments/${id}/draw`)}
          />
        </Footer>
      );
    case 'play':
      return <NextResultFooter tournament={tournament} />;
    case null:
      return null;
  }
}

function NoRequestsFooter({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const { phase } = useTournamentProgress(tournament);
  const shareInvite = useShareInvite();
  const editSheet = useDisclosure();

  return (
    <Footer>
      {phase === 'open' ? (
        <Button
          icon="share-outline"
          label={t('organizerConsole.inviteCaptains')}
          onPress={() => shareInvite(tournament.invite, getTournamentSummary(tournament))}
        />
      ) : (
        <Button
          icon="calendar-outline"
          label={t('organizerConsole.extendDeadline')}
          onPress={editSheet.open}
        />
      )}
      <EditTournamentSheet {...editSheet.props} tournament={tournament} />
    </Footer>
  );
}
