import { type Coordinates, type DiscoverEvent, MAX_PAGE_SIZE } from '@cinque/core';
import { hashKey, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import {
  type DiscoverFilters,
  type DiscoverResults,
  updateDiscoverState,
  useDiscoverState,
} from '../../store/discoverStore';
import { useSession } from '../session/useSession';
import { usePagedQuery } from '../useApiQuery';
import { useIsOnline } from '../useIsOnline';

export interface Discover {
  center: Coordinates | null;
  filters: DiscoverFilters;
  /** The server's reply, or else the stored one. Null while there is neither. */
  results: DiscoverResults | null;
  query: UseInfiniteQueryResult<DiscoverEvent[]>;
  changeFilters: (changes: Partial<DiscoverFilters>) => void;
}

/** Searches around `center`. Offline it returns the last search, with that search's centre and filters. */
export function useDiscover(center: Coordinates | null): Discover {
  const { userId } = useSession();
  const filters = useDiscoverState(userId, (state) => state.filters);
  const isOnline = useIsOnline();
  const params = { ...center, ...filters };
  const query = usePagedQuery<DiscoverEvent>({
    queryKey: ['discover', params],
    path: '/discover',
    params,
    enabled: center !== null,
  });
  const { data: events, dataUpdatedAt: fetchedAtMs } = query;
  const fetchedResults = center && events ? { center, filters, events, fetchedAtMs } : null;

  const storeResults = useEffectEvent(() => {
    if (fetchedResults) {
      const firstEvents = fetchedResults.events.slice(0, MAX_PAGE_SIZE);
      updateDiscoverState(userId, { lastResults: { ...fetchedResults, events: firstEvents } });
    }
  });
  useEffect(() => storeResults(), [fetchedAtMs]);

  const lastResults = useDiscoverState(userId, (state) => (fetchedResults ? null : state.lastResults));
  const isSameSearch = hashKey([lastResults?.center, lastResults?.filters]) === hashKey([center, filters]);
  const results = fetchedResults ?? (isSameSearch || !isOnline ? lastResults : null);
  return {
    center: results?.center ?? center,
    filters: results?.filters ?? filters,
    results,
    query,
    changeFilters: (changes) => updateDiscoverState(userId, { filters: { ...filters, ...changes } }),
  };
}
