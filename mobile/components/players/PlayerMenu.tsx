import type { ReactNode } from 'react';

import { type NamedUser, useBlockedUsers, useUnblockUser } from '../../hooks/safety/useSafety';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { BlockDialog } from '../safety/BlockDialog';
import { ReportSheet } from '../safety/ReportSheet';
import { OverflowMenu } from '../ui/OverflowMenu';

export function PlayerMenu({ player }: { player: NamedUser }): ReactNode {
  const { t } = useTranslation();
  const isBlocked = useBlockedUsers().data?.some(({ id }) => id === player.id);
  const unblockUser = useUnblockUser();
  const reportSheet = useDisclosure();
  const blockDialog = useDisclosure();
  const name = player.displayName;

  return (
    <>
      <OverflowMenu
        title={name}
        actions={[
          { label: t('safety.reportTitle.user'), icon: 'flag-outline', onPress: reportSheet.open },
          isBlocked
            ? {
                label: t('safety.unblockUser', { name }),
                icon: 'lock-open-outline',
                onPress: () => unblockUser.mutate(player),
              }
            : {
                label: t('safety.block', { name }),
                icon: 'ban-outline',
                isDestructive: true,
                onPress: blockDialog.open,
              },
        ]}
      />
      <ReportSheet
        {...reportSheet.props}
        target={{ targetType: 'user', targetId: player.id }}
        user={player}
      />
      <BlockDialog {...blockDialog.props} user={player} />
    </>
  );
}
