import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { api, unwrapResponse, type Schemas } from '@/api';

export type PreferenceSet = Schemas['PreferenceSetResponse'];
/** The fields that the buyer edits. */
export type SetValues = Omit<
  PreferenceSet,
  'id' | 'buyerId' | 'version' | 'updatedAt' | 'matchCount'
>;

export const MAX_SET_COUNT = 10;

export const setKeys = {
  list: ['preference-sets', 'list'],
  getSet: (setId: string) => ['preference-sets', setId],
  getMatches: (setId: string) => ['preference-sets', setId, 'matches'],
  getDiscoveries: (setId: string) => ['preference-sets', setId, 'discoveries'],
  getLearning: (setId: string) => ['preference-sets', setId, 'learning'],
};

export function usePreferenceSetsQuery() {
  return useQuery({
    queryKey: setKeys.list,
    queryFn: async () => (await unwrapResponse(api.GET('/preference-sets'))).items,
  });
}

/** What the editor's draft would find. Null, for a draft that is invalid, sends no request. */
export function usePreviewQuery(body: Schemas['PreviewRequest'] | null) {
  return useQuery({
    queryKey: ['preference-previews', body],
    async queryFn() {
      const preview = await unwrapResponse(api.POST('/preference-previews', { body: body ?? {} }));
      // The result stays on screen while the next loads, so it says which draft it counted.
      return { ...preview, hasArea: Boolean(body?.zips?.length || body?.radiusMi) };
    },
    enabled: body !== null,
    placeholderData: keepPreviousData,
    meta: { persist: false },
    gcTime: 60_000,
  });
}

export function useLearningQuery(setId: string) {
  return useQuery({
    queryKey: setKeys.getLearning(setId),
    queryFn: () =>
      unwrapResponse(
        api.GET('/preference-sets/{id}/learning', { params: { path: { id: setId } } }),
      ),
    staleTime: 0,
  });
}

export function useListingAreasQuery() {
  return useQuery({
    queryKey: ['listing-areas'],
    queryFn: async () => (await unwrapResponse(api.GET('/listing-areas'))).items,
  });
}
