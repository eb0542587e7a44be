import type { Page } from '@cinque/core';
import {
  hashKey,
  type InfiniteData,
  type QueryFilters,
  type QueryKey,
  type StaleTime,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useApi } from './useApi';

interface ScreenQueryOptions extends Pick<UseQueryOptions, 'meta'> {
  queryKey: QueryKey;
  enabled?: boolean;
  staleTime?: StaleTime;
}

/** `useQuery` for a screen: it does not fetch while another screen covers this one, and refetches on return. */
export function useApiQuery<Data, Selection = Data>(
  options: UseQueryOptions<Data, Error, Selection> & ScreenQueryOptions,
): UseQueryResult<Selection> {
  const query = useQuery({ ...options, ...useFocusOptions(options) });
  useRefetchOnFocus(options);
  return query;
}

interface PagedQueryOptions extends ScreenQueryOptions {
  path: string;
  /** `queryKey` must include every value. */
  params?: object;
}

/** Reads a cursor-paginated list. `data` holds the items of all loaded pages. */
export function usePagedQuery<Item>({
  path,
  params,
  ...options
}: PagedQueryOptions): UseInfiniteQueryResult<Item[]> {
  const api = useApi();
  const query = useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | null>({
    ...options,
    ...useFocusOptions(options),
    queryFn: ({ pageParam }) => api.get(path, { params: { ...params, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
  useRefetchOnFocus(options);
  return query;
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Ties fetching to the screen's focus. `useIsFocused` would render both screens of every navigation. */
function useFocusOptions({ enabled = true }: ScreenQueryOptions): {
  enabled: () => boolean;
  refetchOnMount: false;
} {
  const navigation = useNavigation();
  return { enabled: () => enabled && navigation.isFocused(), refetchOnMount: false };
}

/** Refetches stale data on mount and on focus. Call it after the query's hook, whose effect starts the first load. */
function useRefetchOnFocus({ queryKey, staleTime, enabled = true }: ScreenQueryOptions): void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const queryHash = hashKey(queryKey);

  useEffect(() => {
    if (!enabled) {
      return;
    }
    const filters: QueryFilters = {
      predicate: (query) =>
        query.queryHash === queryHash && query.isActive() && query.isStaleByTime(staleTime),
    };
    function refetchIfStale(): void {
      void queryClient.refetchQueries(filters, { cancelRefetch: false });
    }
    function scheduleRefetch(): void {
      // A request in flight can end before a slow frame does, and would then be repeated.
      if (queryClient.isFetching(filters) === 0) {
        // Starting the request now would delay the frame that shows the cached data.
        requestAnimationFrame(() => setTimeout(refetchIfStale));
      }
    }
    scheduleRefetch();
    return navigation.addListener('focus', scheduleRefetch);
  }, [navigation, queryClient, queryHash, staleTime, enabled]);
}
