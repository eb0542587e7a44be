import { memo, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaImage } from '../media/MediaImage';
import { Initials } from './Initials';

const CORNER_RADIUS_RATIO = 0.26;

interface CrestProps {
  /** Colours are #RRGGBB. */
  team: { name: string; primaryColor: string; secondaryColor: string; crestKey: string | null };
  size?: number;
}

/** A team. It is decorative, because a name always stands beside it. */
export const Crest = memo(function Crest({ team, size = 44 }: CrestProps): ReactNode {
  const borderRadius = size * CORNER_RADIUS_RATIO;
  // The initials stand in until the picture has loaded, and would then show through its transparent parts.
  const [loadedKey, setLoadedKey] = useState<string | null>(null);
  const isPictureLoaded = team.crestKey !== null && team.crestKey === loadedKey;

  return (
    <View
      aria-hidden
      cssInterop={false}
      style={[styles.frame, { width: size, height: size, borderRadius, backgroundColor: team.primaryColor }]}
    >
      <View cssInterop={false} style={[styles.corner, { backgroundColor: team.secondaryColor }]} />
      {!isPictureLoaded && (
        <Initials name={team.name} backgroundColor={team.primaryColor} containerSize={size} />
      )}
      {team.crestKey !== null && (
        <MediaImage
          mediaKey={team.crestKey}
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedKey(team.crestKey)}
        />
      )}
      {/* The outline keeps the shape of a crest whose colour equals the surface. */}
      <View className="absolute inset-0 border border-foreground/10" style={{ borderRadius }} />
    </View>
  );
});

// A schedule mounts dozens of crests. Plain styles cost less than classes, and a rotated view less than an SVG.
const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  corner: {
    position: 'absolute',
    top: '-30%',
    left: '-33%',
    width: '50%',
    height: '110%',
    transform: [{ rotate: '24deg' }],
  },
});
