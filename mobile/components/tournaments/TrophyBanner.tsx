import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';

/** A `Banner` with the colours and emblem that all tournaments share. */
export const TrophyBanner = memo(function TrophyBanner({
  title,
  subtitle,
}: {
  title: string;
  subtitle: string;
}): ReactNode {
  const { colors } = useTheme();

  return (
    <Banner
      title={title}
      subtitle={subtitle}
      backgroundColor={colors['tournament-banner']}
      wideBandColor={colors.primary}
      narrowBandColor={colors.accent}
      emblem={
        <View className="size-12 items-center justify-center rounded-control border border-on-dark/15 bg-on-bright">
          <Icon name="trophy" size={24} color="gold" />
        </View>
      }
    />
  );
});
