import { useQuery } from '@tanstack/react-query';

import { api, createPagedQueryOptions, queryClient, unwrapResponse, usePagedQuery } from '@/api';

import { TRIAGE_STATES, type TriageState } from './labels';

const PAGE_SIZE = 50;

export const triageKeys = {
  getList: (state: TriageState) => ['triage', { state }],
  getProperty: (propertyId: string) => ['triage', propertyId],
};

function getListOptions(state: TriageState) {
  return {
    queryKey: triageKeys.getList(state),
    fetchPage: (cursor?: string) =>
      unwrapResponse(
        api.GET('/triage', { params: { query: { state, cursor, limit: PAGE_SIZE } } }),
      ),
  };
}

export function useTriageListQuery(state: TriageState) {
  return usePagedQuery(getListOptions(state));
}

/** A complete list is counted here, so that the count includes changes that are still queued. */
export function useTriageCount(state: TriageState): number {
  const { data, items, hasNextPage } = useTriageListQuery(state);
  return hasNextPage ? (data?.pages[0]?.counts[state] ?? 0) : items.length;
}

/** Caches the board, so that it opens at once and accepts changes offline. */
export function prefetchTriageLists(): void {
  for (const state of TRIAGE_STATES) {
    void queryClient.prefetchInfiniteQuery(createPagedQueryOptions(getListOptions(state)));
  }
}

export function useTriageState(propertyId: string): TriageState | null {
  const { data } = useQuery({
    queryKey: triageKeys.getProperty(propertyId),
    queryFn: () =>
      unwrapResponse(api.GET('/triage/{propertyId}', { params: { path: { propertyId } } })),
    placeholderData: () => findCachedTriage(propertyId),
  });
  return data?.state ?? null;
}

export function listCachedItems(state: TriageState) {
  const { queryKey } = createPagedQueryOptions(getListOptions(state));
  return queryClient.getQueryData(queryKey)?.pages.flatMap((page) => page.items) ?? [];
}

/** The home's position on the cached board, if it is there. */
export function findCachedTriage(propertyId: string) {
  return TRIAGE_STATES.flatMap(listCachedItems).find((item) => item.property.id === propertyId);
}
