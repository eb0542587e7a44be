import type { TeamDetail } from '@cinque/core';
import type { ReactNode } from 'react';

import { useMuteAction } from '../../hooks/chat/useMuteAction';
import { useSession } from '../../hooks/session/useSession';
import { useLeaveTeam, useReplaceTeamCode } from '../../hooks/teams/useTeamMutations';
import { type DisclosureProps, useDisclosure } from '../../hooks/useDisclosure';
import { useFormSheet } from '../../hooks/useFormSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { OverflowMenu } from '../ui/OverflowMenu';
import { CaptaincySheet } from './CaptaincySheet';
import { EditTeamSheet } from './EditTeamSheet';

/** The overflow menu of a member. */
export function TeamMenu({ team }: { team: TeamDetail }): ReactNode {
  const { t } = useTranslation();
  const isCaptain = useSession().userId === team.captainId;
  const hasTeammates = team.members.length > 1;
  const replaceCode = useReplaceTeamCode(team.id);
  const muteAction = useMuteAction(team.id);
  const editSheet = useFormSheet(`edit-team:${team.id}`);
  const captaincySheet = useDisclosure();
  const codeDialog = useDisclosure();
  const leaveDialog = useDisclosure();

  return (
    <>
      <OverflowMenu
        title={team.name}
        actions={[
          isCaptain && {
            label: t('teams.edit'),
            icon: 'create-outline',
            description: t('teams.editHint'),
            isFeatured: true,
            onPress: editSheet.open,
          },
          isCaptain &&
            hasTeammates && {
              label: t('teams.transfer'),
              icon: 'ribbon-outline',
              description: t('teams.transferHint'),
              isFeatured: true,
              onPress: captaincySheet.open,
            },
          isCaptain && { label: t('teams.replaceCode'), icon: 'sync-outline', onPress: codeDialog.open },
          muteAction,
          {
            label: t(hasTeammates ? 'teams.leave.action' : 'teams.delete.action'),
            icon: 'exit-outline',
            isDestructive: true,
            disabledReason: isCaptain && hasTeammates ? t('errors.CAPTAIN_MUST_TRANSFER') : undefined,
            onPress: leaveDialog.open,
          },
        ]}
      />
      <EditTeamSheet {...editSheet.props} team={team} />
      <CaptaincySheet {...captaincySheet.props} team={team} />
      <ConfirmDialog
        {...codeDialog.props}
        title={t('teams.replaceCodeTitle')}
        message={t('teams.replaceCodeMessage')}
        confirmLabel={t('teams.replaceCode')}
        isLoading={replaceCode.isPending}
        onConfirm={() => replaceCode.mutate(undefined, { onSuccess: codeDialog.close })}
      />
      <LeaveDialog {...leaveDialog.props} team={team} />
    </>
  );
}

function LeaveDialog({ team, ...dialogProps }: DisclosureProps & { team: TeamDetail }): ReactNode {
  const { t } = useTranslation();
  const leaveTeam = useLeaveTeam(team.id);
  const outcome = team.members.length > 1 ? 'leave' : 'delete';

  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive
      title={t(`teams.${outcome}.title`, { name: team.name })}
      message={t(`teams.${outcome}.message`)}
      confirmLabel={t(`teams.${outcome}.action`)}
      isLoading={leaveTeam.isPending}
      onConfirm={() => leaveTeam.mutate()}
    />
  );
}
