import type { ReactNode } from 'react';

import { useOwnInvitation, useWithdrawInvitation } from '../../hooks/invitations/useInvitations';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useTranslation } from '../../hooks/useTranslation';
import { navigateToStart } from '../../utils/navigation';
import type { MatchProps } from '../matches/matchProps';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { Notice } from '../ui/Notice';

/** Confirms the answer Out, and lets the user leave a weekly series for good. */
export function DeclinedNotice({ match }: MatchProps): ReactNode {
  const { t } = useTranslation();
  const invitation = useOwnInvitation(match);
  const withdrawInvitation = useWithdrawInvitation(match.id, navigateToStart);
  const dialog = useDisclosure();
  if (!invitation?.isDeclined) {
    return null;
  }

  return (
    <>
      <Notice
        icon="close-circle-outline"
        message={t('invitations.answeredOut')}
        action={
          match.repeatsWeekly ? { label: t('invitations.stopInviting'), onPress: dialog.open } : undefined
        }
      />
      <ConfirmDialog
        {...dialog.props}
        title={t('invitations.stopTitle')}
        message={t('invitations.stopMessage')}
        confirmLabel={t('invitations.stopInviting')}
        isLoading={withdrawInvitation.isPending}
        onConfirm={() => withdrawInvitation.mutate(invitation.user.id)}
      />
    </>
  );
}
