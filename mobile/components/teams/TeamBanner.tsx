import type { TeamSettings } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { selectTextToken } from '../../utils/contrast';
import { Banner } from '../ui/Banner';
import { Crest } from '../ui/Crest';
import { describeTeam } from './teamTexts';

interface TeamBannerProps {
  team: TeamSettings;
  memberCount: number;
}

export function TeamBanner({ team, memberCount }: TeamBannerProps): ReactNode {
  const { colors } = useTheme();
  const contrastColor = colors[selectTextToken(team.primaryColor)];

  return (
    // The border keeps the shape of a banner whose colour equals the surface.
    <View className="rounded-[17px] border border-border">
      <Banner
        isLarge
        title={team.name}
        subtitle={describeTeam({ sport: team.sport, memberCount })}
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
