import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { formatRelativeDate, toLocalDateTime } from '../../utils/dates';
import { Icon } from '../ui/Icon';
import { PitchCard } from '../ui/PitchCard';
import { Text } from '../ui/Text';

export interface LabelledInstant {
  label: string;
  instant: Date | string;
  note?: string;
}

interface TimeRangeCardProps {
  /** Without a range, the card shows only `caption`. */
  range: { start: LabelledInstant; end: LabelledInstant } | undefined;
  timeZone: string;
  caption: string;
  className?: string;
  children?: ReactNode;
}

export function TimeRangeCard({
  range,
  timeZone,
  caption,
  className,
  children,
}: TimeRangeCardProps): ReactNode {
  return (
    <PitchCard accessible className={clsx('justify-center gap-2 p-3', className)}>
      {range && (
        <View className="flex-row items-center">
          <Endpoint {...range.start} timeZone={timeZone} />
          <Icon name="arrow-forward" color="pitch-highlight" />
          <Endpoint {...range.end} timeZone={timeZone} />
        </View>
      )}
      <Text variant="meta" color="pitch-text" className="text-center">
        {caption}
      </Text>
      {children}
    </PitchCard>
  );
}

function Endpoint({ label, instant, note, timeZone }: LabelledInstant & { timeZone: string }): ReactNode {
  const now = useNow();
  const { date, time } = toLocalDateTime(instant, timeZone);
  return (
    <View className="flex-1 items-center">
      <Text variant="label" color="pitch-highlight">
        {label}
      </Text>
      <Text variant="headline" color="on-dark" isTabular>
        {time}
      </Text>
      <Text variant="compact" weight="semibold" color="on-dark">
        {formatRelativeDate(date, timeZone, now)}
      </Text>
      {note ? (
        <Text variant="meta" color="pitch-text">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
