import { useState } from 'react';

import type { Schemas } from '@/api';
import { findZipPlace } from '@/features/places';

import { computeCircleBounds, createPointBounds, mergeBounds } from './geometry';
import type { ListedHome } from './homePins';
import type { Bounds, SearchCircle } from './types';

export type SearchArea = Pick<
  Schemas['PreferenceSetResponse'],
  'zips' | 'centerLat' | 'centerLng' | 'radiusMi'
>;

const ZIP_RADIUS_MI = 1;
const CONTIGUOUS_STATES: Bounds = { south: 25, west: -125, north: 49, east: -67 };

export function findSearchCircle({ centerLat, centerLng, radiusMi }: SearchArea) {
  const isComplete = centerLat !== null && centerLng !== null && radiusMi !== null;
  return isComplete ? ({ centerLat, centerLng, radiusMi } satisfies SearchCircle) : null;
}

function listZipBounds(zips: string[]): Bounds[] {
  return zips.flatMap((zip) => {
    const center = findZipPlace(zip)?.center;
    if (!center) return [];
    const { lat: centerLat, lng: centerLng } = center;
    return computeCircleBounds({ centerLat, centerLng, radiusMi: ZIP_RADIUS_MI });
  });
}

/** The map opens on the homes, where their prices have room. ZIPs have no outline in the data. */
function computeBounds(area: SearchArea, homes: ListedHome[]) {
  const circle = findSearchCircle(area);
  // The coordinates of an unverified home can be anywhere.
  const homeBounds = homes.flatMap(({ property: { lat, lng, geoVerified } }) =>
    geoVerified && lat !== null && lng !== null ? createPointBounds({ lat, lng }) : [],
  );
  const parts = homeBounds.length > 0 ? homeBounds : listZipBounds(area.zips);
  const areaBounds =
    mergeBounds(circle ? [computeCircleBounds(circle), ...parts] : parts) ?? CONTIGUOUS_STATES;
  return { focus: mergeBounds(homeBounds) ?? areaBounds, areaBounds };
}

/** Follows the area and its first loaded homes. Later changes of the list leave the map still. */
export function useAreaFocus(area: SearchArea, homes: ListedHome[] | undefined) {
  const areaKey = JSON.stringify([area.zips, findSearchCircle(area)]);
  const createState = () => ({
    areaKey,
    hasHomes: homes !== undefined,
    bounds: computeBounds(area, homes ?? []),
  });
  const [state, setState] = useState(createState);
  if (state.areaKey !== areaKey || (homes && !state.hasHomes)) setState(createState());
  return state.bounds;
}
