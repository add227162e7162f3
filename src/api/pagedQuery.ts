import {
  infiniteQueryOptions,
  replaceEqualDeep,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
} from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import { queryClient } from './queryClient';
import type { Page } from './types';

type Cursor = string | undefined;

export type PagedData<Item> = InfiniteData<Page<Item>, Cursor>;

interface PagedQueryOptions<Result extends Page<unknown>> extends Omit<
  UseInfiniteQueryOptions<Result, Error, InfiniteData<Result, Cursor>, QueryKey, Cursor>,
  'queryFn' | 'initialPageParam' | 'getNextPageParam' | 'select'
> {
  fetchPage(cursor: Cursor): Promise<Result>;
}

/** TanStack options for a `{items, nextCursor}` route, also for `prefetchInfiniteQuery`. */
export function createPagedQueryOptions<Result extends Page<unknown>>({
  fetchPage,
  ...options
}: PagedQueryOptions<Result>) {
  return infiniteQueryOptions({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as Cursor,
    getNextPageParam: (page) => page.nextCursor ?? undefined,
  });
}

/** An infinite query, plus its flattened `items` and handlers for a list's end and pull-down. */
export function usePagedQuery<Result extends Page<unknown>>(options: PagedQueryOptions<Result>) {
  const query = useInfiniteQuery(createPagedQueryOptions(options));
  const { data, hasNextPage, fetchNextPage, refetch } = query;
  const [isRefreshing, setIsRefreshing] = useState(false);

  const items = useMemo(
    (): Result['items'] => data?.pages.flatMap((page) => page.items) ?? [],
    [data],
  );
  const loadNextPage = useCallback(() => {
    // Android reports the end of a list repeatedly; `cancelRefetch: false` joins the running fetch.
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [hasNextPage, fetchNextPage]);
  const refresh = useCallback(() => {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  }, [refetch]);

  return { ...query, items, loadNextPage, refresh, isRefreshing };
}

/**
 * Rewrites the items of each cached page of every paged query below `queryKey`. Unlike
 * `setQueriesData`, it leaves a stale query stale, so that a local edit does not delay its refetch.
 */
export function updatePagedItems<Item>(
  queryKey: QueryKey,
  updateItems: (items: Item[], pageIndex: number) => Item[],
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const data = query.state.data as PagedData<Item> | null | undefined;
    if (!data?.pages) continue;
    const pages = data.pages.map((page, pageIndex) => ({
      ...page,
      items: updateItems(page.items, pageIndex),
    }));
    query.setState({ data: replaceEqualDeep(data, { ...data, pages }) });
  }
}
