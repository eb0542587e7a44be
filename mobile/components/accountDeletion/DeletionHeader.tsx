import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../hooks/account/useAccount';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslation } from '../../hooks/useTranslation';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** Names the account that is about to be deleted. */
export function DeletionHeader(): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const account = useAccount().data;

  return (
    <View className="gap-3 rounded-card border border-danger/30 bg-danger/10 p-4">
      <View className="flex-row items-center gap-4">
        {account && !isNarrow && (
          <View>
            <Avatar user={account} size={56} />
            <View className="absolute -bottom-1 -right-1 size-6 items-center justify-center rounded-full bg-danger">
              <Icon name="trash" size={14} color="on-danger" />
            </View>
          </View>
        )}
        <View className="flex-1">
          <Text role="heading" variant={isNarrow ? 'section' : 'title'}>
            {t('accountDeletion.heading')}
          </Text>
          <Text variant="meta" color="foreground-secondary">
            {account?.displayName}
          </Text>
        </View>
      </View>
      <Text variant="compact" color="foreground-secondary">
        {t('accountDeletion.introduction')}
      </Text>
    </View>
  );
}
