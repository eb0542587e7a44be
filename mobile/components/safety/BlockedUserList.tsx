import type { UserSummary } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useUnblockUser } from '../../hooks/safety/useSafety';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslation } from '../../hooks/useTranslation';
import { getDisplayName } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { FeatureCard } from '../ui/FeatureCard';
import { ListRow } from '../ui/ListRow';
import { ScrollBody } from '../ui/ScrollBody';
import { VirtualCardList } from '../ui/VirtualCardList';

interface BlockedUserListProps {
  users: UserSummary[];
  onRefresh: () => Promise<unknown>;
}

export function BlockedUserList({ users, onRefresh }: BlockedUserListProps): ReactNode {
  const { t } = useTranslation();
  if (users.length === 0) {
    return (
      <ScrollBody onRefresh={onRefresh}>
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('safety.noBlockedUsers')}
          message={t('safety.noBlockedUsersHint')}
        />
      </ScrollBody>
    );
  }

  return (
    <VirtualCardList
      data={users}
      keyExtractor={(user) => user.id}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <View className="pb-3">
          <FeatureCard
            icon="shield-checkmark"
            title={t('safety.blockedUserCount', { count: users.length })}
            message={t('safety.blockedUsersHint')}
          />
        </View>
      }
      renderRow={(user) => <BlockedUserRow key={user.id} user={user} />}
    />
  );
}

function BlockedUserRow({ user }: { user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const unblockUser = useUnblockUser();
  const isNarrow = useIsNarrow();
  const name = getDisplayName(user);
  const unblockButton = (
    <Button
      isCompact
      variant="secondary"
      label={t('safety.unblock')}
      accessibilityLabel={t('safety.unblockUser', { name })}
      isLoading={unblockUser.isPending}
      onPress={() => unblockUser.mutate(user)}
    />
  );

  return (
    <>
      <ListRow
        title={name}
        leading={<Avatar user={user} />}
        action={!isNarrow && unblockButton}
        onPress={() => router.push(`/players/${user.id}`)}
      />
      {isNarrow && <View className="px-4 pb-3">{unblockButton}</View>}
    </>
  );
}
