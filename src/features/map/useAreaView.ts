import { useQuery } from '@tanstack/react-query';

import { api, unwrapResponse } from '@/api';

import type { Bounds } from './types';

interface AreaViewOptions {
  setId: string;
  narrowed: boolean;
  viewport: Bounds | null;
  enabled: boolean;
}

const VIEWPORT_CACHE_MS = 60_000;

function fetchMapView(setId: string, query: Partial<Bounds> & { narrowed: boolean }) {
  const params = { path: { id: setId }, query };
  return unwrapResponse(api.GET('/preference-sets/{id}/map', { params }));
}

/**
 * The pins and clusters of All. An area small enough to have no clusters is loaded once and
 * kept for offline use; a larger one is loaded again for each viewport.
 */
export function useAreaView({ setId, narrowed, viewport, enabled }: AreaViewOptions) {
  const areaQuery = useQuery({
    queryKey: ['preference-sets', setId, 'map', { narrowed }],
    queryFn: () => fetchMapView(setId, { narrowed }),
    enabled,
  });
  const isClustered = Boolean(areaQuery.data?.clusters.length);
  const viewportQuery = useQuery({
    queryKey: ['preference-sets', setId, 'map', { narrowed }, viewport],
    queryFn: () => fetchMapView(setId, { narrowed, ...viewport }),
    enabled: enabled && isClustered && viewport !== null,
    placeholderData: (previousView, previousQuery) =>
      previousQuery?.queryKey[1] === setId ? previousView : undefined,
    meta: { persist: false },
    gcTime: VIEWPORT_CACHE_MS,
  });

  const { data, error, refetch } = isClustered ? viewportQuery : areaQuery;
  return { data, error, refetch, isAreaEmpty: areaQuery.data?.totalCount === 0 };
}
