import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { ListCard } from './Card';

interface SkeletonProps {
  /** The heights of the cards above the rows, in points. */
  cardHeights?: number[];
  rowCount?: number;
  /** `SkeletonBlock`s for a shape that cards and rows do not cover. */
  children?: ReactNode;
}

/** The loading state, in the shape of the content. */
export function Skeleton({ cardHeights = [], rowCount = 0, children }: SkeletonProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-busy
      aria-label={t('common.loading')}
      className="shrink grow gap-3 overflow-hidden p-4"
    >
      {children}
      {cardHeights.map((height, index) => (
        <View key={index} className="rounded-card bg-foreground-muted/15" style={{ height }} />
      ))}
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 px-4 py-3">
            <SkeletonBlock className="size-11" />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-3.5 w-40" />
              <SkeletonBlock className="h-3 w-24" />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

export function SkeletonBlock({ className }: { className: string }): ReactNode {
  return <View className={clsx('rounded-control bg-foreground-muted/15', className)} />;
}
