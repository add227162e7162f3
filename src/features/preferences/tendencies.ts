import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import type { Schemas } from '@/api';
import { formatCompactPrice } from '@/lib';

import { describePriceRange } from './labels';

const HOMES_BY_FEATURE: Record<Schemas['Feature'], MessageDescriptor> = {
  garage: msg`homes with a garage`,
  yard: msg`homes with a yard`,
  fencedYard: msg`homes with a fenced yard`,
  outdoorSpace: msg`homes with a balcony or patio`,
  porch: msg`homes with a porch`,
  centralAir: msg`homes with central air`,
  inUnitLaundry: msg`homes with in-unit laundry`,
  updatedKitchen: msg`homes with an updated kitchen`,
  homeOffice: msg`homes with an office`,
  fireplace: msg`homes with a fireplace`,
  hardwoodFloors: msg`homes with hardwood floors`,
  openFloorPlan: msg`homes with an open floor plan`,
  walkInCloset: msg`homes with a walk-in closet`,
  basement: msg`homes with a basement`,
  singleStory: msg`single-story homes`,
  elevator: msg`homes with an elevator`,
  accessible: msg`accessible homes`,
  petsAllowed: msg`homes that allow pets`,
  pool: msg`homes with a private pool`,
  hotTub: msg`homes with a hot tub`,
  waterfront: msg`waterfront homes`,
  view: msg`homes with a view`,
  evCharging: msg`homes with EV charging`,
  solar: msg`homes with solar panels`,
};

function describeHomes({ feature, priceMin, priceMax }: Schemas['Tendency']): string {
  if (feature) return i18n._(HOMES_BY_FEATURE[feature]);
  if (!priceMin && priceMax !== null) {
    const maximum = formatCompactPrice(priceMax);
    return t`homes under ${maximum}`;
  }
  const priceRange = describePriceRange(priceMin, priceMax);
  return t`homes priced ${priceRange}`;
}

export function describeTendency(tendency: Schemas['Tendency']): string {
  const homes = describeHomes(tendency);
  return tendency.direction === 'saves'
    ? t`You tend to save ${homes}`
    : t`You tend to dismiss ${homes}`;
}
