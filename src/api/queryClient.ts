import { hashKey, QueryClient, type QueryKey } from '@tanstack/react-query';

import { hasErrorCode, isTransientError } from './ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    /** `persist: false` keeps a query's data off the disk. */
    queryMeta: { persist?: boolean };
  }
}

const MAX_RETRY_COUNT = 2;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  // Reconnecting refetches, and a timeout has already kept the user waiting.
  if (hasErrorCode(error, 'offline', 'timeout')) return false;
  return isTransientError(error) && failureCount < MAX_RETRY_COUNT;
}

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Offline, a query without cached data fails with `offline` instead of staying pending.
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: shouldRetryQuery,
      staleTime: 60_000,
      gcTime: 7 * 24 * 60 * 60_000,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

async function invalidateQueryKey(queryKey: QueryKey): Promise<void> {
  // TanStack joins a running first load instead of restarting it, and it may predate the change.
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter((query) => query.state.data === undefined);
  await queryClient.invalidateQueries({ queryKey });
  if (loadingQueries.length === 0) return;
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}

/** Marks every query below each key prefix as stale, and refetches those on screen. */
export async function invalidateQueryKeys(...queryKeys: QueryKey[]): Promise<void> {
  const distinctKeys = new Map(queryKeys.map((queryKey) => [hashKey(queryKey), queryKey]));
  await Promise.all([...distinctKeys.values()].map(invalidateQueryKey));
}
