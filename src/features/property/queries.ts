import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { api, queryClient, unwrapResponse, updatePagedItems, type Schemas } from '@/api';

export type PropertySummary = Schemas['PropertySummary'];
export type PropertyDetail = Schemas['PropertyDetail'];

const VOLATILE_FIELDS = ['price', 'previousPrice', 'status', 'flaggedInaccurate'] as const;

export function getPropertyKey(propertyId: string) {
  return ['properties', propertyId] as const;
}

export function usePropertyQuery(propertyId: string) {
  return useQuery({
    queryKey: getPropertyKey(propertyId),
    async queryFn() {
      const detail = await unwrapResponse(
        api.GET('/properties/{propertyId}', { params: { path: { propertyId } } }),
      );
      updateCachedCards(detail);
      return detail;
    },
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

/** Carries a new price, status or badge to the buyer's lists, without reordering them. */
function updateCachedCards(detail: PropertyDetail): void {
  const card = findCachedSummary(detail.id);
  if (!card || VOLATILE_FIELDS.every((field) => card[field] === detail[field])) return;
  const changes = Object.fromEntries(VOLATILE_FIELDS.map((field) => [field, detail[field]]));

  for (const listKey of [['preference-sets'], ['triage']]) {
    updatePagedItems<{ property?: PropertySummary }>(listKey, (items) =>
      items.map((item) =>
        item.property?.id === detail.id
          ? { ...item, property: { ...item.property, ...changes } }
          : item,
      ),
    );
  }
}

/** The home's card from the most recently loaded list, which lets the screen open at once. */
export function useCachedSummary(propertyId: string): PropertySummary | undefined {
  return useMemo(() => findCachedSummary(propertyId), [propertyId]);
}
