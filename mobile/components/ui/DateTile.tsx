import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDate } from '../../utils/dates';
import { Text } from './Text';

/** The weekday and day of a calendar date (yyyy-MM-dd), at the start of a row. */
export function DateTile({ date }: { date: string }): ReactNode {
  return (
    <View className="min-h-11 min-w-11 items-center justify-center rounded-control bg-surface-inset px-1">
      <Text variant="caption" weight="semibold" className="-mb-0.5 mt-0.5">
        {formatDate(date, 'EEE')}
      </Text>
      <Text variant="section">{formatDate(date, 'd')}</Text>
    </View>
  );
}
