import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { Schemas } from '@/api';
import type { IconName } from '@/ui';

export const propertyTypeLabels: Record<Schemas['PropertyType'], MessageDescriptor> = {
  house: msg`House`,
  condo: msg`Condo`,
  townhouse: msg`Townhouse`,
  multiFamily: msg`Multi-family`,
  manufactured: msg`Manufactured`,
  land: msg`Land`,
};

export const propertyStatusLabels: Record<Schemas['PropertyStatus'], MessageDescriptor> = {
  active: msg`For sale`,
  pending: msg`Pending`,
  sold: msg`Sold`,
  offMarket: msg`Off market`,
  hidden: msg`Removed`,
};

export const featureLabels: Record<Schemas['Feature'], MessageDescriptor> = {
  garage: msg`Garage`,
  yard: msg`Yard`,
  fencedYard: msg`Fenced yard`,
  outdoorSpace: msg`Balcony or patio`,
  porch: msg`Porch`,
  centralAir: msg`Central air`,
  inUnitLaundry: msg`In-unit laundry`,
  updatedKitchen: msg`Updated kitchen`,
  homeOffice: msg`Home office`,
  fireplace: msg`Fireplace`,
  hardwoodFloors: msg`Hardwood floors`,
  openFloorPlan: msg`Open floor plan`,
  walkInCloset: msg`Walk-in closet`,
  basement: msg`Basement`,
  singleStory: msg`Single story`,
  elevator: msg`Elevator`,
  accessible: msg`Accessible`,
  petsAllowed: msg`Pets allowed`,
  pool: msg`Private pool`,
  hotTub: msg`Hot tub`,
  waterfront: msg`Waterfront`,
  view: msg`View`,
  evCharging: msg`EV charging`,
  solar: msg`Solar panels`,
};

export const featureIcons: Record<Schemas['Feature'], IconName> = {
  garage: 'car-outline',
  yard: 'leaf-outline',
  fencedYard: 'barcode-outline',
  outdoorSpace: 'partly-sunny-outline',
  porch: 'cafe-outline',
  centralAir: 'snow-outline',
  inUnitLaundry: 'shirt-outline',
  updatedKitchen: 'restaurant-outline',
  homeOffice: 'laptop-outline',
  fireplace: 'flame-outline',
  hardwoodFloors: 'reorder-four-outline',
  openFloorPlan: 'expand-outline',
  walkInCloset: 'file-tray-stacked-outline',
  basement: 'layers-outline',
  singleStory: 'footsteps-outline',
  elevator: 'swap-vertical-outline',
  accessible: 'accessibility-outline',
  petsAllowed: 'paw-outline',
  pool: 'water-outline',
  hotTub: 'thermometer-outline',
  waterfront: 'boat-outline',
  view: 'eye-outline',
  evCharging: 'flash-outline',
  solar: 'sunny-outline',
};

export const reportReasonLabels: Record<Schemas['ReportReason'], MessageDescriptor> = {
  wrongPrice: msg`Wrong price`,
  sold: msg`Already sold`,
  wrongPhotos: msg`Wrong photos`,
  wrongLocation: msg`Wrong location`,
  other: msg`Something else`,
};
