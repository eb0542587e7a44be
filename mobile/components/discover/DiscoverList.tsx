import type { DiscoverEvent } from '@cinque/core';
import type { FlashListRef } from '@shopify/flash-list';
import type { ReactNode, RefObject } from 'react';
import { View } from 'react-native';

import type { Discover } from '../../hooks/places/useDiscover';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTranslation } from '../../hooks/useTranslation';
import { RetryNotice } from '../ui/RetryNotice';
import { Section } from '../ui/Section';
import { VirtualCardList } from '../ui/VirtualCardList';
import { DiscoverRow } from './DiscoverRow';
import { NoEventsState } from './NoEventsState';

// `minimumViewTime` outlasts the scroll that a press on a pin starts, so the rows that it passes are not selected.
const VIEWABILITY_CONFIG = { minimumViewTime: 500 };

interface DiscoverListProps {
  listRef: RefObject<FlashListRef<DiscoverEvent> | null>;
  title: string;
  discover: Discover;
  events: DiscoverEvent[];
  selectedEventId: string | undefined;
  onSelect: (eventId: string) => void;
}

export function DiscoverList({
  listRef,
  title,
  discover,
  events,
  selectedEventId,
  onSelect,
}: DiscoverListProps): ReactNode {
  /** Moves the selection to the middle row once the selected row has scrolled out of view. */
  function keepSelectionVisible(): void {
    const range = listRef.current?.computeVisibleIndices();
    const visibleEvents = range ? events.slice(range.startIndex, range.endIndex + 1) : [];
    const middleEvent = visibleEvents[Math.floor(visibleEvents.length / 2)];
    if (middleEvent && !visibleEvents.some((event) => event.id === selectedEventId)) {
      onSelect(middleEvent.id);
    }
  }

  return (
    <VirtualCardList
      ref={listRef}
      data={events}
      keyExtractor={(event) => event.id}
      paging={discover.query}
      viewabilityConfig={VIEWABILITY_CONFIG}
      ListHeaderComponent={<ListHeader title={title} discover={discover} eventCount={events.length} />}
      ListEmptyComponent={<NoEventsState filters={discover.filters} onChange={discover.changeFilters} />}
      renderRow={(item) => (
        <DiscoverRow event={item} isSelected={item.id === selectedEventId} onSelect={onSelect} />
      )}
      onRefresh={discover.query.refetch}
      onViewableItemsChanged={keepSelectionVisible}
    />
  );
}

function ListHeader({
  title,
  discover,
  eventCount,
}: {
  title: string;
  discover: Discover;
  eventCount: number;
}): ReactNode {
  const { filters, query, changeFilters } = discover;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // Stored results are not in `query.data`, and without data each poll clears `query.error`.
  const hasRefreshFailed = query.isRefetchError || (query.isFetched && query.data === undefined);
  const orderLabel = t(`discover.orders.${filters.order}`);
  const orderAction = {
    label: orderLabel,
    icon: 'swap-vertical',
    accessibilityLabel: `${t('discover.order')}, ${orderLabel}`,
    onPress: () => changeFilters({ order: filters.order === 'soonest' ? 'nearest' : 'soonest' }),
  } as const;

  return (
    <View className="gap-3">
      {isOnline && hasRefreshFailed && <RetryNotice message={t('discover.refreshFailed')} query={query} />}
      {eventCount > 0 && (
        <View className="-mt-2">
          <Section
            title={title}
            detail={query.hasNextPage ? `${eventCount}+` : eventCount}
            action={isOnline ? orderAction : undefined}
          />
        </View>
      )}
    </View>
  );
}
