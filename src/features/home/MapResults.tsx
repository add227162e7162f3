import { useLingui } from '@lingui/react/macro';

import { HomeMap } from '@/features/map';
import type { PreferenceSet } from '@/features/preferences/queries';

import { useAreaQuery, useMatchesQuery, type HomeMode } from './queries';
import { openSetEditor } from './setActions';

interface MapResultsProps {
  set: PreferenceSet;
  mode: HomeMode;
  isNarrowed: boolean;
  onClearNarrowing: () => void;
}

/** Hands the map the cached list, which All shows while its own pins load and while offline. */
export function MapResults({ set, mode, isNarrowed, onClearNarrowing }: MapResultsProps) {
  const { t } = useLingui();
  const matchesQuery = useMatchesQuery(set.id);
  const areaQuery = useAreaQuery(set.id, isNarrowed);
  const { data, items, error, refetch } = mode === 'matched' ? matchesQuery : areaQuery;
  const list = { data: data && items, error, refetch };
  const emptyAction =
    mode === 'all' && isNarrowed
      ? { label: t`Show every home`, onPress: onClearNarrowing }
      : { label: t`Edit this set`, onPress: () => openSetEditor(set.id) };
  return (
    <HomeMap
      preferenceSet={set}
      mode={mode}
      narrowed={isNarrowed}
      list={list}
      emptyAction={emptyAction}
    />
  );
}
