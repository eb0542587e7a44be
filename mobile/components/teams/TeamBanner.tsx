import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { selectTextToken } from '../../utils/contrast';
import { Banner } from '../ui/Banner';
import { Crest } from '../ui/Crest';

interface TeamBannerProps {
  team: ComponentProps<typeof Crest>['team'];
  subtitle: string;
}

export function TeamBanner({ team, subtitle }: TeamBannerProps): ReactNode {
  const { colors } = useTheme();
  const contrastColor = colors[selectTextToken(team.primaryColor)];

  return (
    // The border keeps the shape of a banner whose colour equals the surface.
    <View className="rounded-[17px] border border-border">
      <Banner
        isLarge
        title={team.name}
        subtitle={subtitle}
        backgroundColor={team.primaryColor}
        wideBandColor={team.secondaryColor}
        narrowBandColor={contrastColor}
        emblem={
          <View className="rounded-[18px] p-[3px]" style={{ backgroundColor: contrastColor }}>
            <Crest team={team} size={58} />
          </View>
        }
      />
    </View>
  );
}
