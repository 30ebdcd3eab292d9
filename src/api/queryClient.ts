import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { ApiError } from './ApiError';

const CACHE_LIFETIME_MS = 14 * 24 * 3600_000;
/** A signed media URL is valid for at least four minutes after it is issued. */
const SIGNED_URL_REFRESH_MS = 3 * 60_000;
const MAX_RETRY_COUNT = 2;

/** Spread into a query's options to keep its data readable offline, also after a restart. */
export const OFFLINE_QUERY_OPTIONS = { meta: { isPersisted: true }, gcTime: CACHE_LIFETIME_MS };

function containsSignedUrl(value: unknown): boolean {
  if (typeof value === 'string') return value.includes('&signature=');
  return (
    typeof value === 'object' && value !== null && Object.values(value).some(containsSignedUrl)
  );
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 10_000,
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT &&
        error instanceof ApiError &&
        (error.status === 0 || error.status >= 500),
      refetchInterval: (query) => containsSignedUrl(query.state.data) && SIGNED_URL_REFRESH_MS,
    },
    // The default mode would queue a mutation while offline and send it later.
    mutations: { networkMode: 'always' },
    hydrate: { queries: { gcTime: CACHE_LIFETIME_MS } },
  },
});

export const persistOptions: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'queryCache' }),
  maxAge: CACHE_LIFETIME_MS,
  dehydrateOptions: {
    shouldDehydrateQuery: (query: Query) =>
      query.meta?.isPersisted === true && query.state.data !== undefined,
    shouldDehydrateMutation: () => false,
  },
};
