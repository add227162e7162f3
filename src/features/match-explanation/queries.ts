import { useQuery } from '@tanstack/react-query';

import { api, queryClient, unwrapResponse, type PagedData, type Schemas } from '@/api';
import { setKeys } from '@/features/preferences/queries';

type Match = Schemas['PropertyMatch'];

export function findListedMatch(setId: string, propertyId: string): Match | undefined {
  const item = queryClient
    .getQueryData<PagedData<Schemas['MatchItem']>>(setKeys.getMatches(setId))
    ?.pages.flatMap((page) => page.items)
    .find(({ property }) => property.id === propertyId);
  return item && { ...item, isMatch: true, failedFilters: [] };
}

/** A home in the Matched list shows that list's score, so that card and detail agree. */
export function usePropertyMatch(setId: string, propertyId: string): Match | undefined {
  const listedMatch = findListedMatch(setId, propertyId);
  const { data } = useQuery({
    queryKey: [...setKeys.getSet(setId), 'match', propertyId],
    queryFn: () =>
      unwrapResponse(
        api.GET('/preference-sets/{id}/matches/{propertyId}', {
          params: { path: { id: setId, propertyId } },
        }),
      ),
    enabled: !listedMatch,
  });
  return listedMatch ?? data;
}
