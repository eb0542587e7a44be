import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDate } from '../../utils/dates';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface MatchDayTileProps {
  date: string;
  isSkipped: boolean;
  onPress: () => void;
}

/** A date of a weekly league. Five tiles fill a row. */
export function MatchDayTile({ date, isSkipped, onPress }: MatchDayTileProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-label={formatDate(date, 'EEEE d MMMM')}
      aria-checked={!isSkipped}
      className="w-1/5 p-1"
      onPress={onPress}
    >
      <View className="items-center gap-0.5 overflow-hidden rounded-control border border-border bg-surface pb-1.5">
        <View
          className={clsx(
            'items-center self-stretch py-0.5',
            isSkipped ? 'bg-surface-inset' : 'bg-pitch-start',
          )}
        >
          <Text variant="caption" weight="semibold" color={isSkipped ? 'foreground-muted' : 'on-dark'}>
            {formatDate(date, 'MMM')}
          </Text>
        </View>
        <Text variant="section" color={isSkipped ? 'foreground-muted' : 'foreground'} isTabular>
          {formatDate(date, 'd')}
        </Text>
        <Icon
          name={isSkipped ? 'close' : 'checkmark-circle'}
          size={16}
          color={isSkipped ? 'foreground-muted' : 'success-text'}
        />
      </View>
    </Touchable>
  );
}
