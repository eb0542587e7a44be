import type { UserSummary } from '@cinque/core';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useRemoveFromWaitlist } from '../../hooks/matches/useMatchMutations';
import { useMatchViewer } from '../../hooks/matches/useMatchViewer';
import { useTranslation } from '../../hooks/useTranslation';
import { formatPlayerSkill } from '../../utils/matchTexts';
import { getDisplayName } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { ListCard } from '../ui/Card';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import type { MatchProps } from './matchProps';

export function WaitlistSection({ match }: MatchProps): ReactNode {
  const { t } = useTranslation();
  const { isHost } = useMatchViewer(match);
  const [userToRemove, setUserToRemove] = useState<UserSummary | null>(null);

  return (
    <Section title={t('matchWaitlist.title')} detail={match.waitlist.length}>
      <ListCard>
        {match.waitlist.map((user, index) => (
          <ListRow
            key={user.id}
            title={getDisplayName(user)}
            subtitle={formatPlayerSkill(user)}
            leading={<Avatar user={user} />}
            trailing={
              <Badge
                tone="warning"
                label={t('matchWaitlist.position', { count: index + 1, ordinal: true })}
              />
            }
            action={
              isHost && (
                <IconButton
                  icon="close"
                  color="foreground-muted"
                  label={t('matchWaitlist.remove', { name: getDisplayName(user) })}
                  onPress={() => setUserToRemove(user)}
                />
              )
            }
            onPress={() => router.push(`/players/${user.id}`)}
          />
        ))}
      </ListCard>
      {userToRemove && (
        <RemoveDialog match={match} user={userToRemove} onClose={() => setUserToRemove(null)} />
      )}
    </Section>
  );
}

function RemoveDialog({
  match,
  user,
  onClose,
}: MatchProps & { user: UserSummary; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const removeFromWaitlist = useRemoveFromWaitlist(match.id);

  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('matchPlayers.removeTitle', { name: getDisplayName(user) })}
      message={t('matchWaitlist.removeMessage')}
      confirmLabel={t('common.remove')}
      isLoading={removeFromWaitlist.isPending}
      onConfirm={() => removeFromWaitlist.mutate(user.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
