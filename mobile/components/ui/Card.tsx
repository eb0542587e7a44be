import clsx from 'clsx';
import { Children, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...props }: ViewProps): ReactNode {
  return <View className={clsx('rounded-card border border-border bg-surface p-4', className)} {...props} />;
}

/** A card of a few rows with dividers. An unbounded list uses `VirtualCardList`. */
export function ListCard({
  children,
  ...props
}: Pick<ViewProps, 'children' | 'role' | 'aria-label'>): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View {...props}>
      {rows.map((row, index) => (
        <CardSegment key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardSegment>
      ))}
    </View>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card; consecutive segments look like one card. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-b border-border bg-surface',
        isFirst && 'rounded-t-card border-t',
        isLast && 'rounded-b-card',
      )}
    >
      {children}
    </View>
  );
}

/** Returns a FlashList item type. A first segment is one point taller, and FlashList keeps an estimate that close. */
export function getSegmentType(isFirst: boolean): string {
  return isFirst ? 'firstSegment' : 'segment';
}
