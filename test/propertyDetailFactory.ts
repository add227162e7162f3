import type { Schemas } from '@/api';

import { createProperty } from './propertyFactory';

type PropertyDetail = Schemas['PropertyDetail'];

export function createPropertyDetail(overrides: Partial<PropertyDetail> = {}): PropertyDetail {
  return {
    ...createProperty(),
    description: 'A bright home on a quiet street.',
    isAddressWithheld: false,
    taxAnnual: 7200,
    schools: [],
    priceHistory: [],
    zipMedianPricePerSqft: null,
    nearbyPlaces: [],
    reportCount: 0,
    reportedByMe: false,
    updatedAt: '2027-01-05T15:00:00Z',
    ...overrides,
  };
}
