import type { DiscoverEvent } from '@cinque/core';
import type { FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Discover } from '../../hooks/places/useDiscover';
import { useIsOnline } from '../../hooks/useIsOnline';
import { CardSegment } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { Section } from '../ui/Section';
import { VirtualList } from '../ui/VirtualList';
import { DiscoverRow } from './DiscoverRow';
import { NoEventsState } from './NoEventsState';

// `minimumViewTime` outlasts the scroll that a press on a pin starts, so the rows that it passes are not selected.
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60, minimumViewTime: 500 };

interface DiscoverListProps {
  ref: Ref<FlashListRef<DiscoverEvent>>;
  title: string;
  discover: Discover;
  events: DiscoverEvent[];
  selectedEventId: string | undefined;
  onSelect: (eventId: string) => void;
}

export function DiscoverList({
  ref,
  title,
  discover,
  events,
  selectedEventId,
  onSelect,
}: DiscoverListProps): ReactNode {
  function keepSelectionVisible(visibleIds: string[]): void {
    const [firstVisibleId] = visibleIds;
    if (firstVisibleId !== undefined && !visibleIds.some((id) => id === selectedEventId)) {
      onSelect(firstVisibleId);
    }
  }

  function openEvent(event: DiscoverEvent): void {
    onSelect(event.id);
    router.push(event.type === 'match' ? `/matches/${event.id}` : `/tournaments/${event.id}`);
  }

  return (
    <VirtualList
      ref={ref}
      data={events}
      keyExtractor={(event) => event.id}
      paging={discover.query}
      viewabilityConfig={VIEWABILITY_CONFIG}
      ListHeaderComponent={<ListHeader title={title} discover={discover} eventCount={events.length} />}
      ListEmptyComponent={<NoEventsState filters={discover.filters} onChange={discover.changeFilters} />}
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === events.length - 1}>
          <DiscoverRow
            event={item}
            isSelected={item.id === selectedEventId}
            onPress={() => openEvent(item)}
          />
        </CardSegment>
      )}
      onRefresh={discover.query.refetch}
      onViewableItemsChanged={({ viewableItems }) =>
        keepSelectionVisible(viewableItems.map(({ item }) => item.id))
      }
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
  const orderLabel = t(`discover.orders.${filters.order}`);
  const orderAction = {
    label: orderLabel,
    icon: 'swap-vertical',
    accessibilityLabel: `${t('discover.order')}, ${orderLabel}`,
    onPress: () => changeFilters({ order: filters.order === 'soonest' ? 'nearest' : 'soonest' }),
  } as const;

  return (
    <View className="gap-3">
      {isOnline && query.isError && !query.isFetchNextPageError && (
        <Notice
          tone="warning"
          message={t('discover.refreshFailed')}
          action={{
            label: t('common.retry'),
            isLoading: query.isFetching,
            onPress: () => void query.refetch(),
          }}
        />
      )}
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
