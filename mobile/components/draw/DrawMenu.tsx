import type { TournamentDetail } from '@cinque/core';
import type { ReactNode } from 'react';

import { useUndoDraw } from '../../hooks/competition/useCompetitionMutations';
import { useIsDrawLocked } from '../../hooks/competition/useIsDrawLocked';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { returnToSchedule } from '../competition/fixtureNavigation';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { OverflowMenu } from '../ui/OverflowMenu';

export function DrawMenu({ tournament }: { tournament: TournamentDetail }): ReactNode {
  const { t } = useTranslation();
  const undoDialog = useDisclosure();
  const undoDraw = useUndoDraw(tournament.id);
  const isLocked = useIsDrawLocked(tournament);

  return (
    <>
      <OverflowMenu
        title={t('draw.title')}
        actions={[
          {
            icon: 'list-outline',
            label: t('draw.viewSchedule'),
            onPress: () => returnToSchedule(tournament.id),
          },
          {
            icon: 'arrow-undo-outline',
            label: t('draw.undo.action'),
            isDestructive: true,
            disabledReason: isLocked ? t('errors.DRAW_LOCKED') : undefined,
            onPress: undoDialog.open,
          },
        ]}
      />
      <ConfirmDialog
        {...undoDialog.props}
        isDestructive
        title={t('draw.undo.title')}
        message={t('draw.undo.message')}
        confirmLabel={t('draw.undo.action')}
        cancelLabel={t('draw.undo.keep')}
        isLoading={undoDraw.isPending}
        onConfirm={undoDraw.mutate}
      />
    </>
  );
}
