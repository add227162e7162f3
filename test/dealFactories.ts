import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/api';
import { getSystemTimeZone } from '@/lib';

import { stubApi } from './apiStub';
import { createProperty } from './propertyFactory';

/** A time on the phone's clock in March 2099, when the 16th is a Monday. */
export function createSlot(day: number, hour: number): string {
  return new Date(2099, 2, day, hour).toISOString();
}

export function createHome(overrides: Partial<Schemas['PropertySummary']> = {}) {
  return createProperty({
    address: '12 Elm St',
    price: 500_000,
    timeZone: getSystemTimeZone(),
    ...overrides,
  });
}

/** Serves the card as the home's detail, since the forms read nothing else of it. */
export function stubHome(home: Schemas['PropertySummary']) {
  stubApi('get', '/properties/{propertyId}', Response.json(home));
  return home;
}

function createDeal(property = createHome()) {
  return {
    id: randomUUID(),
    buyerId: randomUUID(),
    buyerName: 'Ana Rivera',
    agentId: randomUUID(),
    agentName: 'Morgan Lee',
    propertyId: property.id,
    property,
    note: '',
    nextStates: [],
    timeline: [],
    updatedAt: '2027-01-04T15:00:00Z',
  };
}

export function createShowing(
  overrides: Partial<Schemas['ShowingResponse']> = {},
): Schemas['ShowingResponse'] {
  return {
    ...createDeal(overrides.property),
    state: 'requested',
    slots: [createSlot(16, 10), createSlot(17, 14)],
    confirmedSlot: overrides.state === 'confirmed' ? createSlot(17, 14) : null,
    durationMinutes: 60,
    overlaps: [],
    ...overrides,
  };
}

export function createOffer(
  overrides: Partial<Schemas['OfferResponse']> = {},
): Schemas['OfferResponse'] {
  return {
    ...createDeal(overrides.property),
    state: 'draft',
    price: 480_000,
    earnest: 5_000,
    financing: 'conventional',
    closingDate: '2099-06-30',
    contingencies: ['inspection'],
    ...overrides,
  };
}

export function createLetter(
  overrides: Partial<Schemas['LetterSummary']> = {},
): Schemas['LetterSummary'] {
  return {
    id: randomUUID(),
    buyerId: randomUUID(),
    lender: 'Lakeshore Bank',
    amount: 500_000,
    expiresOn: '2099-06-30',
    state: 'uploaded',
    rejectReason: null,
    verifiedBy: null,
    uploadedAt: '2027-01-04T15:00:00Z',
    reviewedAt: null,
    ...overrides,
  };
}
