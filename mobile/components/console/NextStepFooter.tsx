import type { OrganizerStep, TournamentDetail } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useShareInvite } from '../../hooks/invites/useInvites';
import { useOpenRegistration, useTournamentProgress } from '../../hooks/tournaments/useTournaments';
import { useFormSheet } from '../../hooks/useFormSheet';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { getTournamentSummary } from '../../utils/tournamentTexts';
import { EditTournamentSheet } from '../tournamentForm/EditTournamentSheet';
import { Button } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { NextResultFooter } from './NextResults';

/** The button for the organizer's next step. Pending registrations carry their own buttons instead. */
export function NextStepFooter({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { step } = useTournamentProgress(tournament);
  if (step === 'play') {
    return <NextResultFooter tournament={tournament} />;
  }
  if (step === null || (step === 'approve_teams' && tournament.pendingRegistrationCount > 0)) {
    return null;
  }
  return (
    <Footer>
      <NextStepButton tournament={tournament} step={step} />
    </Footer>
  );
}

function NextStepButton({
  tournament,
  step,
}: {
  tournament: TournamentDetail;
  step: Exclude<OrganizerStep, 'play'>;
}): ReactNode {
  const { t } = useTranslation();
  const { id } = tournament;
  const shareInvite = useShareInvite();
  const openRegistration = useOpenRegistration(id);
  const hasDeadlinePassed = useNow() >= new Date(tournament.registrationDeadline);

  if (step === 'draw') {
    return (
      <Button
        icon="shuffle"
        label={t('organizerConsole.makeDraw')}
        onPress={() => router.push(`/tournaments/${id}/draw`)}
      />
    );
  }
  if (hasDeadlinePassed) {
    return <ExtendDeadlineButton tournament={tournament} />;
  }
  if (step === 'enter_teams') {
    return (
      <Button
        label={t('organizerConsole.openRegistration')}
        isLoading={openRegistration.isPending}
        onPress={openRegistration.mutate}
      />
    );
  }
  return (
    <Button
      icon="share-outline"
      label={t('organizerConsole.inviteCaptains')}
      onPress={() => shareInvite(tournament.invite, getTournamentSummary(tournament))}
    />
  );
}

function ExtendDeadlineButton({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const editSheet = useFormSheet(`extend-deadline:${tournament.id}`);

  return (
    <>
      <Button icon="calendar-outline" label={t('organizerConsole.extendDeadline')} onPress={editSheet.open} />
      <EditTournamentSheet {...editSheet.props} tournament={tournament} initialPage="registration" />
    </>
  );
}
