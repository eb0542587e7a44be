import type { Account } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '../../hooks/account/useAccount';
import { joinFacts } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { ListCard } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';

/** If the account cannot be loaded, only the row remains; the screen that it opens shows the error. */
export function SettingsHeader(): ReactNode {
  const { t } = useTranslation();
  const { data: account, isPending } = useAccount();

  return (
    <ListCard>
      {isPending && <SkeletonBlock className="m-4 h-16" />}
      {account && <AccountIdentity account={account} />}
      <ListRow
        icon="create-outline"
        title={t('profile.editTitle')}
        subtitle={
          account &&
          joinFacts(
            t('levels.number', { level: account.level }),
            account.homeCity?.name ?? t('settings.noHomeCity'),
          )
        }
        onPress={() => router.push('/settings/profile')}
      />
    </ListCard>
  );
}

function AccountIdentity({ account }: { account: Account }): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-4 p-4">
      <Avatar user={account} size={64} />
      <View className="flex-1 gap-0.5">
        <Text variant="section">{account.displayName}</Text>
        <Text variant="meta" numberOfLines={1} ellipsizeMode="middle">
          {account.email}
        </Text>
      </View>
    </View>
  );
}
