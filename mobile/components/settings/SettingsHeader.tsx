import { type Account, DEFAULT_SPORT } from '@cinque/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../hooks/account/useAccount';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslation } from '../../hooks/useTranslation';
import { joinFacts } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { CourtBackdrop } from '../ui/CourtBackdrop';
import { PitchCard } from '../ui/PitchCard';
import { PitchCardAction } from '../ui/PitchCardAction';
import { SkeletonBlock } from '../ui/Skeleton';
import { Text } from '../ui/Text';

/** If the account cannot be loaded, only the row remains; the screen that it opens shows the error. */
export function SettingsHeader(): ReactNode {
  const { t } = useTranslation();
  const { data: account, isPending } = useAccount();

  return (
    <PitchCard>
      <CourtBackdrop sport={account?.sports[0] ?? DEFAULT_SPORT} />
      {isPending && <SkeletonBlock className="m-4 h-16" />}
      {account && <AccountIdentity account={account} />}
      <PitchCardAction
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
    </PitchCard>
  );
}

function AccountIdentity({ account }: { account: Account }): ReactNode {
  const isNarrow = useIsNarrow();
  const emailText = (
    <Text variant="meta" color="pitch-text">
      {account.email}
    </Text>
  );

  return (
    <View accessible className="gap-2 p-4">
      <View className="flex-row items-center gap-4">
        <Avatar user={account} size={isNarrow ? 48 : 64} ringColor="on-dark" />
        <View className="flex-1 gap-0.5">
          <Text variant="section" color="on-dark">
            {account.displayName}
          </Text>
          {!isNarrow && emailText}
        </View>
      </View>
      {isNarrow && emailText}
    </View>
  );
}
