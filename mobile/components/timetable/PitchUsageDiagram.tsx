import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { TimetableCell, TimetableSummary } from '../../hooks/timetable/useTimetablePreview';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { Text } from '../ui/Text';

const DIAGRAM_HEIGHT = 36;
/** In a view box of one unit per slot and pitch. */
const CELL_INSET = 0.08;
const CELL_SIZE = 1 - 2 * CELL_INSET;

const CELL_STYLES = [
  { kind: 'group', color: 'pitch-highlight' },
  { kind: 'knockout', color: 'on-dark' },
  { kind: 'final', color: 'gold' },
] as const;

/** One row per pitch and one column per slot, so that an idle pitch shows as a gap. */
export function PitchUsageDiagram({ summary }: { summary: TimetableSummary }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { cells, slotCount, pitchCount } = summary;
  const usedStyles = CELL_STYLES.filter(({ kind }) => cells.some((cell) => cell.kind === kind));

  return (
    <View aria-hidden className="gap-1.5">
      <Svg
        width="100%"
        height={DIAGRAM_HEIGHT}
        viewBox={`0 0 ${slotCount} ${pitchCount}`}
        preserveAspectRatio="none"
      >
        {usedStyles.map(({ kind, color }) => (
          <Path
            key={kind}
            d={cells
              .filter((cell) => cell.kind === kind)
              .map(buildCellPath)
              .join('')}
            fill={colors[color]}
          />
        ))}
      </Svg>
      <View className="flex-row justify-center gap-4">
        {usedStyles.map(({ kind, color }) => (
          <View key={kind} className="flex-row items-center gap-1.5">
            <View className="size-2 rounded-full" style={{ backgroundColor: colors[color] }} />
            <Text variant="caption" color="pitch-text">
              {t(`timetable.cellKinds.${kind}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

function buildCellPath({ slotIndex, pitchNumber }: TimetableCell): string {
  return `M${slotIndex + CELL_INSET} ${pitchNumber - 1 + CELL_INSET}h${CELL_SIZE}v${CELL_SIZE}h${-CELL_SIZE}z`;
}
