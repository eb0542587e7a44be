import type { ReactNode } from 'react';

import { useCancelTournament } from '../../hooks/tournaments/useTournaments';
import type { DisclosureProps } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface CancelTournamentDialogProps extends DisclosureProps {
  tournament: { id: string; name: string };
}

export function CancelTournamentDialog({
  tournament,
  ...dialogProps
}: CancelTournamentDialogProps): ReactNode {
  const { t } = useTranslation();
  const cancelTournament = useCancelTournament(tournament.id);

  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      title={t('organizerConsole.cancelTitle', { name: tournament.name })}
      message={t('organizerConsole.cancelMessage')}
      confirmLabel={t('organizerConsole.cancel')}
      cancelLabel={t('organizerConsole.keep')}
      isLoading={cancelTournament.isPending}
      onConfirm={() => cancelTournament.mutate(undefined, { onSuccess: dialogProps.onClose })}
    />
  );
}
