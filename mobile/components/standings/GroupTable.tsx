import type { GroupStanding } from '@cinque/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';

import type { CompetitionView } from '../../hooks/competition/useCompetitionView';
import { useTranslation } from '../../hooks/useTranslation';
import { getGroupName } from '../../utils/fixtureTexts';
import { Text } from '../ui/Text';
import { useStandingColumns } from './standingColumns';
import { type StandingRowProps, StandingRowView } from './StandingRowView';

// Reanimated skips a layout transition when the system asks for reduced motion.
const ROW_TRANSITION = LinearTransition.duration(260);

export function GroupTable({ view, group }: { view: CompetitionView; group: GroupStanding }): ReactNode {
  const { t } = useTranslation();
  const columns = useStandingColumns();
  const title = getGroupName(view.plan, group.label) ?? t('standings.table');

  return (
    <View
      role="group"
      aria-label={title}
      className="overflow-hidden rounded-card border border-border bg-surface"
    >
      <View className="min-h-10 flex-row items-center bg-surface-inset pl-4 pr-2.5">
        <Text role="heading" variant="label" color="foreground" className="flex-1">
          {title}
        </Text>
        {columns.map(({ name, style }) => (
          <Text key={name} aria-hidden variant="caption" color="foreground-secondary" style={style}>
            {t(`standings.shortColumns.${name}`)}
          </Text>
        ))}
      </View>
      {group.rows.map((row, index) => (
        <AnimatedRow key={row.teamId} view={view} row={row} rank={index + 1} columns={columns} />
      ))}
    </View>
  );
}

const AnimatedRow = memo(function AnimatedRow(props: StandingRowProps): ReactNode {
  return (
    <Animated.View layout={ROW_TRANSITION}>
      <StandingRowView {...props} />
    </Animated.View>
  );
});
