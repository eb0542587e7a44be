import type { LeaderboardEntry, UserSummary } from '@cinque/core';
import clsx from 'clsx';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useRenderOnLanguageChange } from '../../hooks/useRenderOnLanguageChange';
import { useTranslation } from '../../hooks/useTranslation';
import { formatReputation, joinFacts } from '../../utils/text';
import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { describeReputation } from './leaderboardTexts';

// At this window width, a step holds a long first name only at the default text size.
const UNSCALED_WINDOW_WIDTH = 320;
// On a small phone, this leaves room for the first row under the podium.
const NARROW_SIZE_RATIO = 2 / 3;

/** From left to right. */
const STEPS = [
  { rank: 2, color: 'silver', edgeClassName: 'bg-silver', paddingBottom: 21, avatarSize: 60 },
  { rank: 1, color: 'gold', edgeClassName: 'bg-gold', paddingBottom: 36, avatarSize: 72 },
  { rank: 3, color: 'bronze', edgeClassName: 'bg-bronze', paddingBottom: 9, avatarSize: 60 },
] as const;
type Step = (typeof STEPS)[number];

export const PODIUM_SIZE = STEPS.length;

export const Podium = memo(function Podium({ entries }: { entries: LeaderboardEntry[] }): ReactNode {
  useRenderOnLanguageChange();
  return (
    <View className="flex-row items-end gap-2 pb-3">
      {STEPS.map((step) => {
        const user = entries[step.rank - 1]?.user;
        return user ? (
          <PlayerStep key={step.rank} step={step} user={user} />
        ) : (
          <EmptyStep key={step.rank} step={step} />
        );
      })}
    </View>
  );
});

function PlayerStep({ step, user }: { step: Step; user: UserSummary }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const { width } = useWindowDimensions();
  return (
    <Touchable
      aria-label={joinFacts(
        user.displayName,
        t('leaderboard.rank', { rank: step.rank }),
        describeReputation(user.reputation),
        t('players.ratingCount', { count: user.ratingCount }),
      )}
      className="flex-1 items-center gap-1.5"
      onPress={() => router.push(`/players/${user.id}`)}
    >
      <Avatar
        user={user}
        size={step.avatarSize * (isNarrow ? NARROW_SIZE_RATIO : 1)}
        ringColor={step.color}
      />
      <Text
        variant={isNarrow ? 'caption' : 'compact'}
        weight="semibold"
        color="foreground"
        numberOfLines={2}
        maxFontSizeMultiplier={Math.max(1, width / UNSCALED_WINDOW_WIDTH)}
        className="self-stretch text-center"
      >
        {user.displayName}
      </Text>
      <StepBase step={step}>
        <Text isTabular weight="bold">
          {formatReputation(user.reputation)}
        </Text>
        {!isNarrow && (
          <Text variant="caption" className="text-center">
            {t('players.ratingCount', { count: user.ratingCount })}
          </Text>
        )}
      </StepBase>
    </Touchable>
  );
}

function EmptyStep({ step }: { step: Step }): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View aria-hidden className="flex-1 items-center gap-3">
      <View
        className={clsx(
          'items-center justify-center rounded-full border border-dashed border-border-strong',
          isNarrow ? 'size-10' : 'size-14',
        )}
      >
        <Icon name="person-outline" size={24} color="foreground-muted" />
      </View>
      <StepBase step={step}>
        <View className={isNarrow ? 'h-5' : 'h-9'} />
      </StepBase>
    </View>
  );
}

function StepBase({ step, children }: { step: Step; children: ReactNode }): ReactNode {
  const isNarrow = useIsNarrow();
  return (
    <View className="self-stretch pt-[3px]">
      <View className={clsx('absolute inset-x-0 top-0 h-4 rounded-t-control', step.edgeClassName)} />
      <View
        className="items-center rounded-control border border-border bg-surface pt-2"
        style={{ paddingBottom: step.paddingBottom * (isNarrow ? NARROW_SIZE_RATIO : 1) }}
      >
        <Text variant="title" weight="display">
          {step.rank}
        </Text>
        {children}
      </View>
    </View>
  );
}
