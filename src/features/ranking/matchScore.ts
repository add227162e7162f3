// The rules of server/dormer/matching (filters.py and score.py) that a cached match needs.

import type { Schemas } from '@/api';
import { computeDistanceMi } from '@/features/places/distance';

export type Match = Schemas['MatchItem'];
export type RankingCriteria = Pick<
  Schemas['PreferenceSetResponse'],
  | 'zips'
  | 'centerLat'
  | 'centerLng'
  | 'radiusMi'
  | 'priceMin'
  | 'priceMax'
  | 'bedsMin'
  | 'bathsMin'
  | 'types'
  | 'mustHaves'
  | 'lifestyle'
  | 'removedAttributes'
>;

export const MIN_MATCH_SCORE = 60;

export function passesFilters(property: Match['property'], criteria: RankingCriteria): boolean {
  return (
    isInArea(property, criteria) &&
    property.price >= (criteria.priceMin ?? 0) &&
    property.price <= (criteria.priceMax ?? Infinity) &&
    (property.beds ?? 0) >= (criteria.bedsMin ?? 0) &&
    (property.baths ?? 0) >= (criteria.bathsMin ?? 0) &&
    (criteria.types.length === 0 || criteria.types.includes(property.type))
  );
}

function isInArea({ zip, lat, lng }: Match['property'], criteria: RankingCriteria): boolean {
  if (criteria.zips.includes(zip)) return true;
  const { centerLat, centerLng, radiusMi } = criteria;
  if (lat === null || lng === null) return false;
  if (centerLat === null || centerLng === null || radiusMi === null) return false;
  return computeDistanceMi({ lat: centerLat, lng: centerLng }, { lat, lng }) <= radiusMi;
}

export function computeScore({ mustHaveShare, fit, learnedWeight }: Match['explanation']): number {
  return Math.floor(60 * mustHaveShare + 25 * fit + 15 * learnedWeight + 0.5);
}

/** Orders by score, listing time and id, all descending. */
export function compareMatches(a: Match, b: Match): number {
  return (
    b.score - a.score ||
    Date.parse(b.property.listedAt) - Date.parse(a.property.listedAt) ||
    (b.property.id > a.property.id ? 1 : -1)
  );
}
