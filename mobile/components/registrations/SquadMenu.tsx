import {
  ACTIVE_TOURNAMENT_STATUSES,
  isOrganizer,
  PRE_DRAW_STATUSES,
  type TournamentDetail,
} from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSession } from '../../hooks/session/useSession';
import { useRegistrations, useWithdrawRegistration } from '../../hooks/tournaments/useRegistrations';
import { type DisclosureProps, useDisclosure } from '../../hooks/useDisclosure';
import { useFormSheet } from '../../hooks/useFormSheet';
import { useTranslation } from '../../hooks/useTranslation';
import type { SheetAction } from '../ui/ActionSheet';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { OverflowMenu } from '../ui/OverflowMenu';
import { RefusalSheet } from './RefusalSheet';
import { getRegistrationKey, type RegistrationProps } from './RegistrationRow';
import { RenameTeamSheet } from './RenameTeamSheet';

export function SquadMenu({
  tournament,
  registrationId,
}: {
  tournament: TournamentDetail;
  registrationId: string;
}): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const renameSheet = useFormSheet(`rename-team:${registrationId}`);
  const refusalSheet = useFormSheet(`remove-team:${registrationId}`);
  const withdrawalDialog = useDisclosure();
  const registration = useRegistrations(tournament).data?.find(({ id }) => id === registrationId);
  if (registration === undefined) {
    return null;
  }

  const { teamId, status } = registration;
  const isActive = ACTIVE_TOURNAMENT_STATUSES.includes(tournament.status);
  const isBeforeDraw = PRE_DRAW_STATUSES.includes(tournament.status);
  const canOrganize = isActive && isOrganizer(tournament, userId);
  const canWithdraw = isActive && registration.captainId === userId && status !== 'withdrawn';

  const actions: (SheetAction | false)[] = [
    teamId !== null && {
      icon: 'shirt-outline',
      label: t('registrations.viewTeam'),
      onPress: () => router.push(`/teams/${teamId}`),
    },
    canOrganize &&
      teamId === null && { icon: 'create-outline', label: t('namedTeams.rename'), onPress: renameSheet.open },
    canOrganize &&
      isBeforeDraw &&
      status === 'approved' && {
        icon: 'trash-outline',
        label: t('namedTeams.remove'),
        isDestructive: true,
        // A registered team is owed a reason.
        onPress: teamId === null ? withdrawalDialog.open : refusalSheet.open,
      },
    canWithdraw && {
      icon: 'exit-outline',
      label: t('registrations.withdraw'),
      isDestructive: true,
      disabledReason:
        !isBeforeDraw && status === 'approved' ? t('registrations.withdrawAfterDraw') : undefined,
      onPress: withdrawalDialog.open,
    },
  ];

  return (
    actions.some(Boolean) && (
      <>
        <OverflowMenu title={registration.name} actions={actions} />
        <RenameTeamSheet {...renameSheet.props} tournament={tournament} registration={registration} />
        <RefusalSheet {...refusalSheet.props} tournament={tournament} registration={registration} />
        <WithdrawalDialog {...withdrawalDialog.props} tournament={tournament} registration={registration} />
      </>
    )
  );
}

function WithdrawalDialog({ isOpen, onClose, ...props }: RegistrationProps & DisclosureProps): ReactNode {
  const { t } = useTranslation();
  const withdrawRegistration = useWithdrawRegistration(getRegistrationKey(props));
  const { name, teamId } = props.registration;
  const textKey = teamId === null ? 'namedTeams.remove' : 'registrations.withdraw';

  return (
    <ConfirmDialog
      isOpen={isOpen}
      onClose={onClose}
      isDestructive
      title={t(`${textKey}Title`, { name })}
      message={t(`${textKey}Message`)}
      confirmLabel={t(textKey)}
      isLoading={withdrawRegistration.isPending}
      onConfirm={withdrawRegistration.mutate}
    />
  );
}
