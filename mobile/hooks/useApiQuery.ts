import type { Page } from '@cinque/core';
import {
  type InfiniteData,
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
import { useEffect, useEffectEvent } from 'react';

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
  return useQuery({ ...options, ...useFocusOptions(options) });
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
  return useInfiniteQuery<Page<Item>, Error, Item[], QueryKey, string | null>({
    ...options,
    ...useFocusOptions(options),
    queryFn: ({ pageParam }) => api.get(path, { params: { ...params, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

/** Ties fetching to the screen's focus. `useIsFocused` would render both screens of every navigation. */
function useFocusOptions({ queryKey, enabled = true, staleTime }: ScreenQueryOptions): {
  enabled: () => boolean;
  refetchOnMount: false;
} {
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  const refetchIfStale = useEffectEvent(() => {
    void queryClient.refetchQueries(
      { queryKey, exact: true, type: 'active', predicate: (query) => query.isStaleByTime(staleTime) },
      { cancelRefetch: false },
    );
  });
  useEffect(() => {
    // Starting a request would delay the frame that shows the cached data.
    function refetchAfterFrame(): void {
      requestAnimationFrame(() => setTimeout(refetchIfStale));
    }
    refetchAfterFrame();
    return navigation.addListener('focus', refetchAfterFrame);
  }, [navigation]);

  return { enabled: () => enabled && navigation.isFocused(), refetchOnMount: false };
}
