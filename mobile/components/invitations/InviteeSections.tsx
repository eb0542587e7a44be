import type { MatchInvitation, UserSummary } from '@cinque/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import {
  useMatchInvitations,
  useRemindInvitees,
  useWithdrawInvitation,
} from '../../hooks/invitations/useInvitations';
import { useMatchViewer } from '../../hooks/matches/useMatchViewer';
import { useAdapters } from '../../hooks/useAdapters';
import { useTranslation } from '../../hooks/useTranslation';
import { formatPlayerSkill } from '../../utils/matchTexts';
import { getDisplayName } from '../../utils/text';
import type { MatchProps } from '../matches/matchProps';
import { Avatar } from '../ui/Avatar';
import { ListCard } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

/** Shows the host and the players who has not answered and who is out. */
export function InviteeSections({ match }: MatchProps): ReactNode {
  const { t } = useTranslation();
  const { toast } = useAdapters();
  const { isHost } = useMatchViewer(match);
  const invitations = useMatchInvitations(match);
  const remindInvitees = useRemindInvitees(match.id);

  const unanswered = invitations.filter(({ isDeclined }) => !isDeclined);
  const declined = invitations.filter(({ isDeclined }) => isDeclined);
  const remindableCount = unanswered.filter(({ isReminded }) => !isReminded).length;
  const remindAction = {
    label: t('invitations.remind', { count: remindableCount }),
    icon: 'notifications-outline',
    isLoading: remindInvitees.isPending,
    onPress: () =>
      remindInvitees.mutate(undefined, {
        onSuccess: () => toast.showToast({ text: t('invitations.reminderSent') }),
      }),
  } as const;

  return (
    <>
      {unanswered.length > 0 && (
        <Section
          title={t('invitations.noAnswer')}
          detail={unanswered.length}
          action={isHost && remindableCount > 0 ? remindAction : undefined}
        >
          <InviteeList match={match} invitations={unanswered} />
        </Section>
      )}
      {declined.length > 0 && (
        <Section title={t('invitations.declined')} detail={declined.length}>
          <InviteeList match={match} invitations={declined} />
        </Section>
      )}
    </>
  );
}

function InviteeList({ match, invitations }: MatchProps & { invitations: MatchInvitation[] }): ReactNode {
  const { t } = useTranslation();
  const { isHost } = useMatchViewer(match);
  const [selectedUser, setSelectedUser] = useState<UserSummary | null>(null);

  return (
    <>
      <ListCard>
        {invitations.map(({ user, isReminded, isDeclined }) => (
          <ListRow
            key={user.id}
            title={getDisplayName(user)}
            subtitle={isReminded && !isDeclined ? t('invitations.reminded') : formatPlayerSkill(user)}
            leading={<Avatar user={user} />}
            action={
              isHost && (
                <IconButton
                  icon="close"
                  color="foreground-muted"
                  label={t('invitations.withdrawFrom', { name: getDisplayName(user) })}
                  onPress={() => setSelectedUser(user)}
                />
              )
            }
            onPress={() => router.push(`/players/${user.id}`)}
          />
        ))}
      </ListCard>
      {selectedUser && (
        <WithdrawDialog match={match} user={selectedUser} onClose={() => setSelectedUser(null)} />
      )}
    </>
  );
}

function WithdrawDialog({
  match,
  user,
  onClose,
}: MatchProps & { user: UserSummary; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const withdrawInvitation = useWithdrawInvitation(match.id, onClose);

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('invitations.withdrawTitle')}
      message={t('invitations.withdrawMessage', { name: getDisplayName(user) })}
      confirmLabel={t('invitations.withdraw')}
      isLoading={withdrawInvitation.isPending}
      onConfirm={() => withdrawInvitation.mutate(user.id)}
      onClose={onClose}
    />
  );
}
