import type { Coordinates } from './types';

export const MILES_PER_DEGREE = 69.094;

/** Returns the miles that one degree of longitude spans at `lat`. */
export function computeMilesPerLngDegree(lat: number): number {
  return MILES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** Equirectangular distance, which is accurate enough within a search area. */
export function computeDistanceMi(from: Coordinates, to: Coordinates): number {
  return Math.hypot(
    (to.lat - from.lat) * MILES_PER_DEGREE,
    (to.lng - from.lng) * computeMilesPerLngDegree((from.lat + to.lat) / 2),
  );
}
