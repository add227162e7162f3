import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api';

import { createPreferenceValues } from './agentFactories';
import { createPage, stubApi } from './apiStub';
import { createProperty } from './propertyFactory';

type PreferenceSet = Schemas['PreferenceSetResponse'];
type MatchItem = Schemas['MatchItem'];

export function createPreferenceSet(overrides: Partial<PreferenceSet> = {}): PreferenceSet {
  return {
    ...createPreferenceValues(),
    id: randomUUID(),
    buyerId: randomUUID(),
    version: 1,
    updatedAt: '2027-01-04T15:00:00Z',
    matchCount: 0,
    ...overrides,
  };
}

export function createExplanation(
  overrides: Partial<MatchItem['explanation']> = {},
): MatchItem['explanation'] {
  return {
    mustHaveShare: 1,
    fit: 0.5,
    learnedWeight: 0.5,
    mustHavesMet: [],
    mustHavesMissed: [],
    lifestyle: [],
    liftedBy: null,
    ...overrides,
  };
}

export function createMatch(address: string, overrides: Partial<MatchItem> = {}): MatchItem {
  return {
    property: createProperty({ address }),
    triageState: null,
    score: 80,
    reasons: ['In your price range'],
    explanation: createExplanation(),
    fitVector: '',
    fitModelVersion: '',
    ...overrides,
  };
}

export function createCountedPage<Item>(items: Item[]) {
  return { ...createPage(items), totalCount: items.length };
}

/** Answers Home's reads: every set has `matches`, and its area has the same homes. */
export function stubHomeScreen(sets: PreferenceSet[], matches: MatchItem[] = []) {
  const areaItems = matches.map(({ property, triageState }) => ({ property, triageState }));
  stubApi('get', '/preference-sets', createPage(sets));
  stubApi('get', '/preference-sets/{id}/discoveries', { worthALook: [], suggestions: [] });
  return {
    matchRequests: stubApi('get', '/preference-sets/{id}/matches', createCountedPage(matches)),
    areaRequests: stubApi('get', '/preference-sets/{id}/properties', createCountedPage(areaItems)),
  };
}

/** Answers the triage board's reads. Items are ranked in the order given. */
export function stubTriage(propertiesByState: Partial<Record<string, MatchItem['property'][]>>) {
  stubApi('get', '/triage', ({ query }) => {
    const state = query.state as Schemas['TriageState'];
    const at = '2027-01-04T15:00:00Z';
    const properties = propertiesByState[state] ?? [];
    const items = properties.map((property, rank) => ({ property, state, rank, at }));
    return { ...createPage(items), counts: { viewFirst: 0, saved: 0, dismissed: 0 } };
  });
}
