import { computeMilesPerLngDegree, MILES_PER_DEGREE } from '@/features/places/distance';
import type { Coordinates } from '@/features/places/types';

import type { Bounds, SearchCircle } from './types';

export const MIN_RADIUS_MI = 1;
export const MAX_RADIUS_MI = 50;

const STREET_COVERAGE: Bounds = { south: 41.7713, west: -87.8027, north: 41.9677, east: -87.583 };

/** Rounds to whole miles within the allowed range. */
export function clampRadius(radiusMi: number): number {
  return Math.min(MAX_RADIUS_MI, Math.max(MIN_RADIUS_MI, Math.round(radiusMi)));
}

export function computeCircleBounds({ centerLat, centerLng, radiusMi }: SearchCircle): Bounds {
  const latDelta = radiusMi / MILES_PER_DEGREE;
  const lngDelta = radiusMi / computeMilesPerLngDegree(centerLat);
  return {
    south: centerLat - latDelta,
    west: centerLng - lngDelta,
    north: centerLat + latDelta,
    east: centerLng + lngDelta,
  };
}

export function createPointBounds({ lat, lng }: Coordinates): Bounds {
  return { south: lat, west: lng, north: lat, east: lng };
}

export function mergeBounds(boundsList: Bounds[]): Bounds | null {
  if (boundsList.length === 0) return null;
  return {
    south: Math.min(...boundsList.map(({ south }) => south)),
    west: Math.min(...boundsList.map(({ west }) => west)),
    north: Math.max(...boundsList.map(({ north }) => north)),
    east: Math.max(...boundsList.map(({ east }) => east)),
  };
}

function containsPoint(bounds: Bounds, { lat, lng }: Coordinates): boolean {
  return lat >= bounds.south && lat <= bounds.north && lng >= bounds.west && lng <= bounds.east;
}

/** The closest zoom at which the bundled tiles still show useful detail around `point`. */
export function getDetailZoom(point: Coordinates): number {
  return containsPoint(STREET_COVERAGE, point) ? 15 : 12;
}
