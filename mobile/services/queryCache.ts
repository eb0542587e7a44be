import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import * as z from 'zod';

import type { CacheStorageAdapter } from '../adapters/cacheStorage';
import { isRefusal } from './requestError';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPersisted` puts a query in the cache file. Sensitive data never sets it. */
    queryMeta: { isPersisted: boolean };
  }
}

const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

const pagedDataSchema = z.object({ pages: z.array(z.unknown()), pageParams: z.array(z.unknown()) });

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // In the default network mode, an offline request would wait without feedback instead of failing.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        // A collected query would also leave the cache file.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function createCachePersistence(
  queryClient: QueryClient,
  storage: CacheStorageAdapter,
  userId: string,
): PersistQueryClientOptions {
  return {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: 'query-cache.json' }),
    maxAge: CACHE_MAX_AGE_MS,
    // Discards the file of another account, or of a release whose records may have another shape.
    buster: `${userId}:${Constants.expoConfig?.version}`,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isPersisted === true &&
        Date.now() - state.dataUpdatedAt < CACHE_MAX_AGE_MS &&
        !isRefusal(state.error),
      serializeData: keepFirstPage,
    },
  };
}

function keepFirstPage(data: unknown): unknown {
  const pagedData = pagedDataSchema.safeParse(data).data;
  return pagedData
    ? { pages: pagedData.pages.slice(0, 1), pageParams: pagedData.pageParams.slice(0, 1) }
    : data;
}
