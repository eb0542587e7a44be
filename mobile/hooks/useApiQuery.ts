import type { Page } from '@cinque/core';
import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApi } from './useApi';

/** `useQuery` for a screen: it rests while another screen covers this one, and refetches on return. */
export function useApiQuery<Data>(options: UseQueryOptions<Data>): UseQueryResult<Data> {
  return useQuery({ ...options, subscribed: useIsFocused() });
}

interface PagedQueryOptions extends Pick<UseQueryOptions, 'meta'> {
  /** Includes every value in `params`. */
  queryKey: QueryKey;
  path: string;
  params?: object;
  enabled?: boolean;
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
    subscribed: useIsFocused(),
    queryFn: ({ pageParam }) => api.get(path, { params: { ...params, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}
