import type { DocumentType } from '@cinque/core';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

export const OUTLINE_SIZE = { width: 176, height: 116 };

const CORNERS_PATH =
  'M2 22V10Q2 2 10 2H22M154 2H166Q174 2 174 10V22M174 94V106Q174 114 166 114H154M22 114H10Q2 114 2 106V94';
const PORTRAIT_PATH = 'M6 44Q6 29 19 29Q32 29 32 44Z';

/** The top of the portrait, and the lines of text, on the side that carries the holder's name. */
const LAYOUTS = {
  id_card: { portraitY: 48, textPath: 'M26 27H104M26 37H70M76 54H150M76 65H128M76 76H142M76 87H112' },
  passport: { portraitY: 22, textPath: 'M76 28H150M76 39H122M76 50H140M76 61H110M26 81H150M26 92H150' },
  licence: {
    portraitY: 38,
    textPath: 'M26 26H40M52 26H150M76 44H136M76 55H150M76 66H118M76 77H140M26 93H48',
  },
} satisfies Record<DocumentType, { portraitY: number; textPath: string }>;

/** A document inside a viewfinder, which shows how to frame its photo. For use on a `PitchCard`. */
export function DocumentOutline({ documentType }: { documentType: DocumentType }): ReactNode {
  const { colors } = useTheme();
  const { portraitY, textPath } = LAYOUTS[documentType];
  const color = colors['on-dark'];

  return (
    <Svg aria-hidden {...OUTLINE_SIZE} fill="none" strokeLinecap="round">
      <Path d={CORNERS_PATH} stroke={colors['pitch-highlight']} strokeWidth={3} />
      <Rect
        x={12}
        y={12}
        width={152}
        height={92}
        rx={8}
        fill={color}
        fillOpacity={0.12}
        stroke={color}
        strokeOpacity={0.5}
      />
      <G transform={`translate(24 ${portraitY})`} fill={color}>
        <Rect width={38} height={44} rx={4} fillOpacity={0.16} />
        <Circle cx={19} cy={17} r={8} fillOpacity={0.75} />
        <Path d={PORTRAIT_PATH} fillOpacity={0.75} />
      </G>
      <Path d={textPath} stroke={color} strokeOpacity={0.45} strokeWidth={4} />
    </Svg>
  );
}
