import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { selectTextToken } from '../../utils/contrast';
import { Text } from './Text';

const BANDS_HEIGHT = 200;
const BANDS_WIDTH = 130;
const BAND_SLANT_DEGREES = 24;
const SLANT_OFFSET = (BANDS_HEIGHT / 2) * Math.tan((BAND_SLANT_DEGREES * Math.PI) / 180);
const MAX_SHORT_TITLE_LENGTH = 22;
// A banner does not scroll, so larger text would leave a small phone no room for the page.
const MAX_BANNER_FONT_SCALE = 1.15;

interface BannerProps {
  title: string;
  subtitle: string;
  /** A crest or trophy, about 48 to 56 points wide. */
  emblem: ReactNode;
  backgroundColor: string;
  wideBandColor: string;
  narrowBandColor: string;
  isLarge?: boolean;
}

/** The head of a team or tournament: two slanted bands behind its emblem. */
export function Banner({
  title,
  subtitle,
  emblem,
  backgroundColor,
  wideBandColor,
  narrowBandColor,
  isLarge,
}: BannerProps): ReactNode {
  const textColor = selectTextToken(backgroundColor);
  const isNarrow = useIsNarrow();

  return (
    <View
      className="flex-row items-center gap-5 overflow-hidden rounded-card px-4 py-3"
      style={{ backgroundColor, minHeight: isLarge && !isNarrow ? 104 : 76 }}
    >
      <View aria-hidden className="absolute inset-0 justify-center">
        <View style={{ height: BANDS_HEIGHT }}>
          <Svg width={BANDS_WIDTH} height={BANDS_HEIGHT}>
            <Polygon points={getBandPoints(54)} fill={narrowBandColor} />
            <Polygon points={getBandPoints(42)} fill={wideBandColor} />
          </Svg>
        </View>
      </View>
      {emblem}
      <View className="flex-1 gap-0.5">
        <Text
          role="heading"
          variant={selectTitleVariant(title, { isLarge, isNarrow })}
          weight="bold"
          color={textColor}
          maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}
        >
          {title}
        </Text>
        <Text variant="meta" color={textColor} maxFontSizeMultiplier={MAX_BANNER_FONT_SCALE}>
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

/** A long title is set smaller and wraps; it is never truncated. */
function selectTitleVariant(
  title: string,
  { isLarge, isNarrow }: { isLarge?: boolean; isNarrow: boolean },
): 'title' | 'section' | 'body' {
  if (title.length > MAX_SHORT_TITLE_LENGTH) {
    return isNarrow ? 'body' : 'section';
  }
  return isLarge && !isNarrow ? 'title' : 'section';
}

/** Returns the polygon from the left edge to a slanted line that crosses the vertical centre at `edgeX`. */
function getBandPoints(edgeX: number): string {
  return `${-SLANT_OFFSET},0 ${edgeX + SLANT_OFFSET},0 ${edgeX - SLANT_OFFSET},${BANDS_HEIGHT} ${-SLANT_OFFSET},${BANDS_HEIGHT}`;
}
