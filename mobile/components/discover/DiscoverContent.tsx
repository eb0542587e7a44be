import type { Coordinates, DiscoverEvent } from '@cinque/core';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { Discover } from '../../hooks/places/useDiscover';
import type { SearchArea } from '../../hooks/places/useSearchArea';
import { useNow } from '../../hooks/useNow';
import { buildEventPins, isEventCurrent } from '../../utils/discoverEvents';
import { describeSearchArea } from '../../utils/places';
import { PlaceMap } from '../places/PlaceMap';
import { useErrorState } from '../ui/QueryState';
import { Skeleton, SkeletonBlock } from '../ui/Skeleton';
import { DiscoverFilterBar } from './DiscoverFilterBar';
import { DiscoverList } from './DiscoverList';

const FILTER_BAR_HEIGHT = 44;
const MAP_MARGIN_FACTOR = 1.1;

interface DiscoverContentProps {
  center: Coordinates;
  area: SearchArea;
  discover: Discover;
}

/** The map and the list, which share one selected event. */
export function DiscoverContent({ center, area, discover }: DiscoverContentProps): ReactNode {
  const { filters, results, query } = discover;
  const now = useNow();
  const errorState = useErrorState(query);
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<DiscoverEvent>>(null);
  const [selectedEventId, setSelectedEventId] = useState<string>();
  const events = results?.events.filter((event) => isEventCurrent(event, now)) ?? [];
  const selectedEvent = events.find((event) => event.id === selectedEventId) ?? events[0];

  /** Repeated presses on a pin step through the events of its venue. */
  function selectNextEventAtVenue(venueId: string): void {
    const venueEvents = events.filter((event) => event.venue.id === venueId);
    const event =
      venueEvents[venueEvents.findIndex((candidate) => candidate === selectedEvent) + 1] ?? venueEvents[0];
    if (event) {
      setSelectedEventId(event.id);
      void listRef.current?.scrollToIndex({
        index: events.indexOf(event),
        viewPosition: 0.5,
        animated: !isMotionReduced,
      });
    }
  }

  return (
    <View className="flex-1">
      <PlaceMap
        className="h-[43%] border-b border-border"
        center={center}
        visibleRadiusKm={filters.radiusKm * MAP_MARGIN_FACTOR}
        topInset={FILTER_BAR_HEIGHT}
        circle={{ center, radiusKm: filters.radiusKm }}
        userPosition={area.position}
        pins={buildEventPins(events, selectedEvent, now)}
        onPressPin={selectNextEventAtVenue}
      />
      <View className="absolute inset-x-0 top-0">
        <DiscoverFilterBar filters={filters} onChange={discover.changeFilters} />
      </View>
      {results ? (
        <DiscoverList
          // A new search starts at the top.
          key={JSON.stringify([center, filters])}
          listRef={listRef}
          title={describeSearchArea(area)}
          discover={discover}
          events={events}
          selectedEventId={selectedEvent?.id}
          onSelect={setSelectedEventId}
        />
      ) : (
        <ScrollView className="flex-1" contentContainerClassName="grow">
          {errorState ?? (
            <Skeleton rowCount={4}>
              <SkeletonBlock className="h-6 w-32" />
            </Skeleton>
          )}
        </ScrollView>
      )}
    </View>
  );
}
