import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  api,
  createPagedQueryOptions,
  queryClient,
  unwrapResponse,
  usePagedQuery,
  type Schemas,
} from '@/api';
import { setKeys } from '@/features/preferences/queries';

export type HomeMode = 'matched' | 'all';
export type HomeItem = Schemas['MatchItem'] | Schemas['AreaItem'];

// A refetch can reorder the list, so a short absence does not cause one.
const STALE_TIME_MS = 10 * 60_000;
// One page holds them all: learning reorders the stored list, which would shift a second page.
const MAX_MATCH_COUNT = 100;

function getMatchesOptions(id: string) {
  return {
    queryKey: setKeys.getMatches(id),
    fetchPage: (cursor?: string) =>
      unwrapResponse(
        api.GET('/preference-sets/{id}/matches', {
          params: { path: { id }, query: { cursor, limit: MAX_MATCH_COUNT } },
        }),
      ),
    staleTime: STALE_TIME_MS,
  };
}

function getAreaOptions(id: string, narrowed: boolean) {
  return {
    queryKey: [...setKeys.getSet(id), 'properties', { narrowed }],
    fetchPage: (cursor?: string) =>
      unwrapResponse(
        api.GET('/preference-sets/{id}/properties', {
          params: { path: { id }, query: { cursor, narrowed } },
        }),
      ),
    staleTime: STALE_TIME_MS,
  };
}

function getDiscoveriesOptions(id: string) {
  return {
    queryKey: setKeys.getDiscoveries(id),
    queryFn: () =>
      unwrapResponse(api.GET('/preference-sets/{id}/discoveries', { params: { path: { id } } })),
    staleTime: STALE_TIME_MS,
  };
}

/** A dismissed home stays in the cache until the next fetch, so that undo restores its position. */
export function useMatchesQuery(setId: string) {
  const query = usePagedQuery(getMatchesOptions(setId));
  const items = useMemo(
    () => query.items.filter((item) => item.triageState !== 'dismissed'),
    [query.items],
  );
  const dismissedCount = query.items.length - items.length;
  const totalCount = query.data?.pages[0]?.totalCount ?? 0;
  return {
    ...query,
    items,
    matchCount: totalCount - dismissedCount,
    isTruncated: totalCount >= MAX_MATCH_COUNT,
  };
}

export function useAreaQuery(setId: string, narrowed: boolean) {
  return usePagedQuery(getAreaOptions(setId, narrowed));
}

export function useDiscoveriesQuery(setId: string) {
  return useQuery(getDiscoveriesOptions(setId));
}

/** Caches the first page of both lists, so that switching set or mode waits for no request. */
export function prefetchSetLists(setId: string): void {
  // Only a missing or invalidated list is fetched: an old one may be on screen, and would reorder.
  const staleTime = Infinity;
  void queryClient.prefetchInfiniteQuery(
    createPagedQueryOptions({ ...getMatchesOptions(setId), staleTime }),
  );
  void queryClient.prefetchInfiniteQuery(
    createPagedQueryOptions({ ...getAreaOptions(setId, false), staleTime }),
  );
}

/** Caches missing or invalidated discoveries one set at a time, since each request is costly. */
export async function prefetchDiscoveries(setIds: string[], signal: AbortSignal): Promise<void> {
  for (const setId of setIds) {
    if (signal.aborted) return;
    await queryClient.prefetchQuery({ ...getDiscoveriesOptions(setId), staleTime: Infinity });
  }
}
