import { TEAM_COLORS } from '@cinque/core';
import { type ComponentProps, memo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { Banner } from '../ui/Banner';
import { Crest } from '../ui/Crest';

const MAX_LARGE_NAME_LENGTH = 22;
const MIN_LARGE_WINDOW_HEIGHT = 640;

interface TeamBannerProps {
  team: ComponentProps<typeof Crest>['team'];
  subtitle: string;
  /** Keeps the small size whatever the name and window, so that banners in a list match. */
  isCompact?: boolean;
}

export const TeamBanner = memo(function TeamBanner({
  team,
  subtitle,
  isCompact,
}: TeamBannerProps): ReactNode {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const isLarge =
    !isCompact && height >= MIN_LARGE_WINDOW_HEIGHT && team.name.length <= MAX_LARGE_NAME_LENGTH;
  // A white trim would merge with a white background or band.
  const hasWhite = [team.primaryColor, team.secondaryColor].includes(TEAM_COLORS.white);
  const trimColor = colors[hasWhite ? 'on-bright' : 'on-dark'];

  return (
    // The border keeps the shape of a banner whose colour equals the surface.
    <View className="rounded-[17px] border border-border">
      <Banner
        isLarge={isLarge}
        title={team.name}
        subtitle={subtitle}
        backgroundColor={team.primaryColor}
        wideBandColor={team.secondaryColor}
        narrowBandColor={trimColor}
        emblem={
          <View className="rounded-[18px] p-[3px]" style={{ backgroundColor: trimColor }}>
            <Crest team={team} size={isLarge ? 58 : 52} />
          </View>
        }
      />
    </View>
  );
});
