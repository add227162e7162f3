import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { api, queryClient, unwrapResponse, type Schemas } from '@/api';

export type PropertySummary = Schemas['PropertySummary'];
export type PropertyDetail = Schemas['PropertyDetail'];

export function getPropertyKey(propertyId: string) {
  return ['properties', propertyId] as const;
}

export function usePropertyQuery(propertyId: string) {
  return useQuery({
    queryKey: getPropertyKey(propertyId),
    queryFn: () =>
      unwrapResponse(api.GET('/properties/{propertyId}', { params: { path: { propertyId } } })),
    // A buyer acts on the price and status that this screen shows.
    staleTime: 0,
  });
}

/** Searches a response of any shape for a card under a `property` key. */
function findSummary(value: unknown, propertyId: string): PropertySummary | undefined {
  if (typeof value !== 'object' || value === null) return undefined;
  const { property } = value as { property?: PropertySummary };
  if (property) return property.id === propertyId ? property : undefined;
  for (const child of Object.values(value)) {
    const summary = findSummary(child, propertyId);
    if (summary) return summary;
  }
  return undefined;
}

function findCachedSummary(propertyId: string): PropertySummary | undefined {
  const states = queryClient
    .getQueryCache()
    .getAll()
    .map((query) => query.state)
    .sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);
  for (const { data } of states) {
    const summary = findSummary(data, propertyId);
    if (summary) return summary;
  }
  return undefined;
}

/** The home's card from the most recently loaded list, which lets the screen open at once. */
export function useCachedSummary(propertyId: string): PropertySummary | undefined {
  return useMemo(() => findCachedSummary(propertyId), [propertyId]);
}
