import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import {QueryClient} from '@tanstack/react-query';
import type {PersistQueryClientProviderProps} from '@tanstack/react-query-persist-client';

import type {AccountStorage} from '../../entities/session';

const STALE_TIME_MS = 30_000;

/** Increment when a persisted query changes shape. The old cache is then fetched again. */
const QUERY_CACHE_FORMAT_VERSION = 1;

export function createQueryClient(): QueryClient {
  // Offline, a request fails at once instead of pausing, and its screen offers Retry.
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: false,
        staleTime: STALE_TIME_MS,
      },
      mutations: {networkMode: 'always'},
    },
  });
}

export function createPersistOptions(
  storage: AccountStorage,
): PersistQueryClientProviderProps['persistOptions'] {
  return {
    persister: createAsyncStoragePersister({storage, key: 'queryCache'}),
    buster: String(QUERY_CACHE_FORMAT_VERSION),
    maxAge: Infinity,
    dehydrateOptions: {
      // A query whose refetch failed still has data to keep.
      shouldDehydrateQuery: query =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}
