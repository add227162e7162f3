import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api';

type PropertySummary = Schemas['PropertySummary'];

export function createProperty(overrides: Partial<PropertySummary> = {}): PropertySummary {
  return {
    id: randomUUID(),
    sourceId: 'S1',
    status: 'active',
    type: 'house',
    address: '12 Elm St',
    city: 'Chicago',
    state: 'IL',
    zip: '60614',
    lat: 41.92,
    lng: -87.65,
    timeZone: 'America/Chicago',
    price: 425_000,
    previousPrice: null,
    beds: 3,
    baths: 2,
    sqft: 1600,
    lotSqft: null,
    yearBuilt: 1928,
    hoaMonthly: null,
    features: [],
    photos: [],
    photoCount: 0,
    listOffice: 'Lakeshore Realty',
    listedAt: '2027-01-04T15:00:00Z',
    geoVerified: true,
    flaggedInaccurate: false,
    ...overrides,
  };
}
