import { HomeMap } from '@/features/map';
import type { PreferenceSet } from '@/features/preferences/queries';

import { useAreaQuery, useMatchesQuery, type HomeMode } from './queries';

interface MapResultsProps {
  set: PreferenceSet;
  mode: HomeMode;
  isNarrowed: boolean;
}

/** Hands the map the cached list, which is what it shows while offline. */
export function MapResults({ set, mode, isNarrowed }: MapResultsProps) {
  const matchesQuery = useMatchesQuery(set.id);
  const areaQuery = useAreaQuery(set.id, isNarrowed);
  const { data, items, error, refetch } = mode === 'matched' ? matchesQuery : areaQuery;
  const list = { data: data && items, error, refetch };
  return <HomeMap preferenceSet={set} mode={mode} narrowed={isNarrowed} list={list} />;
}
