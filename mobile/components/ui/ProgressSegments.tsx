import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

// With more segments than this, each would be thinner than the gap beside it.
const MAX_SEGMENT_COUNT = 32;

interface ProgressSegmentsProps {
  filledCount: number;
  totalCount: number;
  label: string;
  isOnPitch?: boolean;
}

/** A bar with one segment per spot or step. */
export function ProgressSegments({
  filledCount,
  totalCount,
  label,
  isOnPitch,
}: ProgressSegmentsProps): ReactNode {
  const filledClassName = isOnPitch ? 'bg-pitch-highlight' : 'bg-success';
  const emptyClassName = isOnPitch ? 'bg-on-dark/15' : 'bg-foreground-muted/25';

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={filledCount}
      className="flex-row gap-[3px]"
    >
      {totalCount > MAX_SEGMENT_COUNT ? (
        <View className={clsx('h-1.5 flex-1 rounded-full', emptyClassName)}>
          <View
            className={clsx('h-1.5 rounded-full', filledClassName)}
            style={{ width: `${(100 * filledCount) / totalCount}%` }}
          />
        </View>
      ) : (
        Array.from({ length: totalCount }, (_, index) => (
          <View
            key={index}
            className={clsx(
              'h-1.5 flex-1 rounded-full',
              index < filledCount ? filledClassName : emptyClassName,
            )}
          />
        ))
      )}
    </View>
  );
}
