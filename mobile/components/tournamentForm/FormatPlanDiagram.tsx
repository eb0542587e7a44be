import type { FormatPlan } from '@cinque/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import type { ColorToken } from '../../constants/colors';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { buildBracketPath, layOutGroups, type RowOutcome, type Size } from '../../utils/formatPlanLayout';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const SINGLE_STAGE_SIZE = { width: 290, height: 88 };
const PAIRED_STAGE_SIZE = { width: 130, height: 88 };

const ROW_STYLES: { outcome: RowOutcome; color: ColorToken; opacity: number }[] = [
  { outcome: 'qualified', color: 'pitch-highlight', opacity: 1 },
  { outcome: 'bestNextPlaced', color: 'gold', opacity: 1 },
  { outcome: 'other', color: 'on-dark', opacity: 0.35 },
];

interface StageDrawingProps {
  plan: FormatPlan;
  size: Size;
}

/** The stages of `plan`, for a `PitchCard`. Its height is constant, so a stepper below it does not move. */
export function FormatPlanDiagram({ plan }: { plan: FormatPlan }): ReactNode {
  const { t } = useTranslation();
  const hasGroups = plan.groupSizes.length > 0;
  const hasBracket = plan.knockoutTeamCount > 0;
  const size = hasGroups && hasBracket ? PAIRED_STAGE_SIZE : SINGLE_STAGE_SIZE;
  const bracketMatchCount = hasBracket ? plan.knockoutTeamCount - 1 + Number(plan.hasThirdPlaceMatch) : 0;

  return (
    <View className="flex-row gap-1">
      {hasGroups && (
        <Stage
          title={t('formatPlan.groupCount', { count: plan.groupSizes.length })}
          matchCount={plan.matchCount - bracketMatchCount}
          size={size}
        >
          <GroupTables plan={plan} size={size} />
        </Stage>
      )}
      {hasGroups && hasBracket && (
        <View className="justify-center" style={{ height: size.height }}>
          <Icon name="chevron-forward" size={16} color="pitch-highlight" />
        </View>
      )}
      {hasBracket && (
        <>
          <Stage title={t('tournamentTabs.bracket')} matchCount={bracketMatchCount} size={size}>
            <BracketLines plan={plan} size={size} />
          </Stage>
          <View className="justify-center" style={{ height: size.height }}>
            <Icon name="trophy" size={22} color="gold" />
          </View>
        </>
      )}
    </View>
  );
}

interface StageProps {
  title: string;
  matchCount: number;
  size: Size;
  /** SVG elements within `size`. */
  children: ReactNode;
}

function Stage({ title, matchCount, size: { width, height }, children }: StageProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-1">
      <Svg aria-hidden width="100%" height={height} viewBox={`0 0 ${width} ${height}`}>
        {children}
      </Svg>
      <Text variant="compact" weight="bold" color="on-dark" className="pt-2 text-center">
        {title}
      </Text>
      <Text variant="caption" color="pitch-text" className="text-center">
        {t('formatPlan.matches', { count: matchCount })}
      </Text>
    </View>
  );
}

function GroupTables({ plan, size }: StageDrawingProps): ReactNode {
  const { colors } = useTheme();
  const { tables, rows, rowThickness } = layOutGroups(plan, size);
  return (
    <>
      {tables.map((table, index) => (
        <Rect key={index} {...table} rx={5} fill={colors.overlay} fillOpacity={0.25} />
      ))}
      {ROW_STYLES.map(({ outcome, color, opacity }) => (
        <Path
          key={outcome}
          d={rows
            .filter((row) => row.outcome === outcome)
            .map((row) => row.path)
            .join('')}
          stroke={colors[color]}
          strokeOpacity={opacity}
          strokeWidth={rowThickness}
          strokeLinecap="round"
        />
      ))}
    </>
  );
}

function BracketLines({ plan, size }: StageDrawingProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Path
      d={buildBracketPath(plan.knockoutTeamCount, size)}
      fill="none"
      stroke={colors['pitch-text']}
      strokeWidth={Math.min(2, size.height / plan.knockoutTeamCount / 2)}
      strokeLinejoin="round"
    />
  );
}
