import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import { defineAccountValue } from '@/storage';

import { queryClient } from './queryClient';

/** Increment when a cached response's shape changes incompatibly. */
const CACHE_VERSION = '1';
const MAX_CACHE_AGE_MS = 30 * 24 * 60 * 60_000;
const MAX_STORED_QUERY_COUNT = 200;
const MAX_STORED_PAGE_COUNT = 10;

const storedCache = defineAccountValue<PersistedClient>('queryCache');

function limitPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return {
    pages: pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

/** Keeps the most recent queries. One whose refetch failed is stored as its last good result. */
function serializeCache(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_STORED_QUERY_COUNT)
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        data: limitPages(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

/** Restores the selected account's query cache. Saves it until the returned function is called. */
export async function openQueryCache(): Promise<() => void> {
  let isOpen = true;
  const persister = createAsyncStoragePersister({
    storage: {
      getItem: () => storedCache.getJson(),
      // A throttled save can run after sign-out.
      setItem: (_key, json) => (isOpen ? storedCache.setJson(json) : undefined),
      removeItem: () => storedCache.remove(),
    },
    serialize: serializeCache,
  });
  const options = { queryClient, persister, buster: CACHE_VERSION };

  await persistQueryClientRestore({ ...options, maxAge: MAX_CACHE_AGE_MS });
  // Socket events were missed while the app was closed.
  await queryClient.invalidateQueries({ refetchType: 'none' });
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.persist !== false,
    },
  });

  return () => {
    isOpen = false;
    unsubscribe();
  };
}

/** Deletes the selected account's query cache from memory and disk. */
export function deleteQueryCache(): void {
  queryClient.clear();
  storedCache.remove();
}
