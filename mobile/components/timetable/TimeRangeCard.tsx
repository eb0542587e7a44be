import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { formatRelativeDate, toLocalDateTime } from '../../utils/dates';
import { Icon } from '../ui/Icon';
import { PitchCard } from '../ui/PitchCard';
import { Text } from '../ui/Text';

interface LabelledInstant {
  label: string;
  instant: Date | string;
}

interface TimeRangeCardProps {
  /** Without a range, the card shows only `caption`. */
  range: { start: LabelledInstant; end: LabelledInstant } | undefined;
  timeZone: string;
  caption: string;
}

export function TimeRangeCard({ range, timeZone, caption }: TimeRangeCardProps): ReactNode {
  return (
    // The minimum height keeps the content below in place while range is undefined.
    <PitchCard accessible aria-live="polite" className="min-h-32 justify-center gap-2 px-4 py-3">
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
    </PitchCard>
  );
}

function Endpoint({ label, instant, timeZone }: LabelledInstant & { timeZone: string }): ReactNode {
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
    </View>
  );
}
