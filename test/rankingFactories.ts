import { queryClient, type Schemas } from '@/api';
import type { Match, RankingCriteria } from '@/features/ranking/matchScore';

import config from '../server/dormer/fit/model/tokenizer.json';
import { createExplanation } from './matchFactories';
import { createProperty } from './propertyFactory';

export const MATCHES_KEY = ['preference-sets', 'set-1', 'matches'];

export function createCriteria(overrides: Partial<RankingCriteria> = {}): RankingCriteria {
  return {
    zips: ['60614'],
    centerLat: null,
    centerLng: null,
    radiusMi: null,
    priceMin: null,
    priceMax: null,
    bedsMin: null,
    bathsMin: null,
    types: [],
    mustHaves: [],
    lifestyle: '',
    removedAttributes: [],
    ...overrides,
  };
}

/** A match whose listing has full evidence for `attributeKeys` and none for the rest. */
export function createEncodedMatch(
  property: Partial<Schemas['PropertySummary']>,
  attributeKeys: string[] = [],
): Match {
  const evidence = config.attributeKeys.map((key) => (attributeKeys.includes(key) ? 100 : 0));
  return {
    property: createProperty(property),
    triageState: null,
    score: 80,
    reasons: ['In your search area'],
    explanation: createExplanation(),
    fitVector: Buffer.concat([Buffer.from(evidence)], config.vectorSize).toString('base64'),
    fitModelVersion: config.modelVersion,
  };
}

export function cacheMatches(items: Match[]) {
  const page = { items, nextCursor: null, totalCount: items.length };
  queryClient.setQueryData(MATCHES_KEY, { pages: [page], pageParams: [undefined] });
}

export function getCachedMatches(): Match[] {
  const data = queryClient.getQueryData<{ pages: Schemas['MatchPage'][] }>(MATCHES_KEY);
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function getCachedIds(): string[] {
  return getCachedMatches().map((match) => match.property.id);
}
