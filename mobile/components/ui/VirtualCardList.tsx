import type { ReactNode } from 'react';

import { CardSegment, getSegmentType } from './Card';
import { VirtualList, type VirtualListProps } from './VirtualList';

interface VirtualCardListProps<Item> extends Omit<VirtualListProps<Item>, 'data' | 'renderItem'> {
  data: Item[];
  renderRow: (item: Item) => ReactNode;
}

/** A `VirtualList` whose rows form one card. */
export function VirtualCardList<Item>({ renderRow, ...props }: VirtualCardListProps<Item>): ReactNode {
  return (
    <VirtualList
      {...props}
      getItemType={(_item, index) => getSegmentType(index === 0)}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === props.data.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
    />
  );
}
