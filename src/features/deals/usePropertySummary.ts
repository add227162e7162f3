import { useCachedSummary, usePropertyQuery } from '@/features/property/queries';

import type { Property } from './types';

/** The home of a form. It starts from a cached card, so that the form opens offline too. */
export function usePropertySummary(propertyId: string) {
  const { data, error, refetch } = usePropertyQuery(propertyId);
  const cachedSummary = useCachedSummary(propertyId);
  const property: Property | undefined = data ?? cachedSummary;
  return { data: property, error, refetch };
}
