import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/ui/Avatar';
import { IconButton } from '../../../components/ui/IconButton';
import { PitchCard } from '../../../components/ui/PitchCard';
import { QueryState } from '../../../components/ui/QueryState';
import { Screen } from '../../../components/ui/Screen';
import { ScrollBody } from '../../../components/ui/ScrollBody';
import { Skeleton } from '../../../components/ui/Skeleton';
import { Text } from '../../../components/ui/Text';
import { useAccount } from '../../../hooks/account/useAccount';
import { formatReputation, joinFacts } from '../../../utils/text';

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  const accountQuery = useAccount();

  return (
    <Screen
      isRoot
      title={t('tabs.profile')}
      action={
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => router.push('/settings')}
        />
      }
    >
      <QueryState query={accountQuery} skeleton={<Skeleton cardHeights={[200]} />}>
        {(account) => (
          <ScrollBody onRefresh={accountQuery.refetch}>
            <PitchCard className="items-center gap-2 p-5">
              <Avatar user={account} size={88} ringColor="on-dark" />
              <Text variant="title" color="on-dark" className="text-center">
                {account.displayName}
              </Text>
              <Text color="pitch-text">
                {joinFacts(
                  t('levels.number', { level: account.level }),
                  formatReputation(account.reputation),
                )}
              </Text>
            </PitchCard>
          </ScrollBody>
        )}
      </QueryState>
    </Screen>
  );
}
