import type { TournamentDetail } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Takes the place of the next step in the console of a finished or cancelled tournament. */
export function EndedState({ tournament: { id, status } }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={status === 'finished' ? 'trophy-outline' : 'close-circle-outline'}
      title={t('organizerConsole.endedTitle')}
      message={t(status === 'finished' ? 'organizerConsole.finishedHint' : 'organizerConsole.cancelledHint')}
    >
      <Button
        variant="secondary"
        label={t('tournaments.view')}
        onPress={() => router.dismissTo(`/tournaments/${id}`)}
      />
    </EmptyState>
  );
}
