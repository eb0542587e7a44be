import { ACTIVE_TOURNAMENT_STATUSES, type TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';

import { useReplaceTournamentCode } from '../../hooks/tournaments/useTournaments';
import { useAdapters } from '../../hooks/useAdapters';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useFormSheet } from '../../hooks/useFormSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { EditTournamentSheet } from '../tournamentForm/EditTournamentSheet';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { OverflowMenu } from '../ui/OverflowMenu';
import { CancelTournamentDialog } from './CancelTournamentDialog';

export function ConsoleMenu({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const editSheet = useFormSheet(`edit-tournament:${tournament.id}`);
  const codeDialog = useDisclosure();
  const cancelDialog = useDisclosure();
  const replaceCode = useReplaceTournamentCode(tournament.id);
  if (!ACTIVE_TOURNAMENT_STATUSES.includes(tournament.status)) {
    return null;
  }

  function announceNewCode({ invite }: TournamentDetail): void {
    codeDialog.close();
    toast.showToast({ text: t('organizerConsole.codeReplaced', { code: invite.code }) });
  }

  return (
    <>
      <OverflowMenu
        title={tournament.name}
        actions={[
          { icon: 'create-outline', label: t('tournamentForm.edit'), onPress: editSheet.open },
          { icon: 'sync-outline', label: t('organizerConsole.replaceCode'), onPress: codeDialog.open },
          {
            icon: 'close-circle-outline',
            label: t('organizerConsole.cancel'),
            isDestructive: true,
            onPress: cancelDialog.open,
          },
        ]}
      />
      <EditTournamentSheet {...editSheet.props} tournament={tournament} />
      <ConfirmDialog
        {...codeDialog.props}
        title={t('organizerConsole.replaceCodeTitle')}
        message={t('organizerConsole.replaceCodeMessage')}
        confirmLabel={t('organizerConsole.replaceCodeConfirm')}
        isLoading={replaceCode.isPending}
        onConfirm={() => replaceCode.mutate(undefined, { onSuccess: announceNewCode })}
      />
      <CancelTournamentDialog {...cancelDialog.props} tournament={tournament} />
    </>
  );
}
