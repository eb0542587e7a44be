import type { Sport } from '@cinque/core';
import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

interface CourtSize {
  width: number;
  height: number;
}

interface CourtLinesProps extends CourtSize {
  sport: Sport;
  color: string;
  opacity?: number;
}

/** The markings of a sport's court, lengthwise from the origin, for use inside an `Svg`. */
export function CourtLines({ sport, width, height, color, opacity = 1 }: CourtLinesProps): ReactNode {
  const endPath = getEndPath(sport, { width, height });
  const hasNet = sport === 'volleyball' || sport === 'beach_volleyball';

  return (
    <G fill="none" stroke={color} strokeWidth={1.5} opacity={opacity}>
      <Rect width={width} height={height} rx={6} />
      <Path d={`M${width / 2} 0V${height}`} strokeWidth={hasNet ? 4 : 1.5} />
      {!hasNet && <Circle cx={width / 2} cy={height / 2} r={width * 0.095} />}
      <Path d={endPath} />
      <Path d={endPath} transform={`translate(${width} 0) scale(-1 1)`} />
    </G>
  );
}

/** Returns the markings of the left half, sized in hundredths of the court's length. */
function getEndPath(sport: Sport, { width, height }: CourtSize): string {
  const unit = width / 100;
  const middle = height / 2;

  function drawBox(depth: number, halfWidth: number): string {
    return `M0 ${middle - halfWidth * unit}h${depth * unit}v${2 * halfWidth * unit}H0`;
  }
  function drawArc(offset: number, depth: number, halfWidth: number): string {
    return `M${offset * unit} ${middle - halfWidth * unit}a${depth * unit} ${halfWidth * unit} 0 0 1 0 ${2 * halfWidth * unit}`;
  }

  switch (sport) {
    case 'five_a_side':
      return drawArc(0, 15, 18);
    case 'seven_a_side':
      return drawBox(16, 17) + drawBox(2, 6);
    case 'football':
      return drawBox(15, 18) + drawBox(5, 8) + drawArc(15, 4, 7);
    case 'basketball':
      return drawBox(19, 8) + drawArc(19, 6, 6) + drawArc(0, 31, 24);
    case 'handball':
      return drawArc(0, 15, 18) + drawArc(0, 23, 26) + drawBox(2, 4);
    case 'volleyball':
      return `M${width / 3} 0V${height}`;
    case 'beach_volleyball':
      return `M0 ${middle}h${2 * unit}`;
  }
}
