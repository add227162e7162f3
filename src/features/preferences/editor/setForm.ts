import { t } from '@lingui/core/macro';
import { z } from 'zod';

import type { Place } from '@/features/places';

import type { SetValues } from '../queries';

export type AreaValues = Pick<
  SetValues,
  'zips' | 'centerLat' | 'centerLng' | 'radiusMi' | 'areaLabel'
>;

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 500;
const MAX_PRICE = 1_000_000_000;

export const NO_CIRCLE = { centerLat: null, centerLng: null, radiusMi: null, areaLabel: null };

export const EMPTY_SET_VALUES: SetValues = {
  ...NO_CIRCLE,
  name: '',
  purpose: 'home',
  zips: [],
  priceMin: null,
  priceMax: null,
  bedsMin: null,
  bathsMin: null,
  types: [],
  mustHaves: [],
  lifestyle: '',
  removedAttributes: [],
  alertsOn: true,
};

export function hasArea({ zips, radiusMi }: AreaValues): boolean {
  return zips.length > 0 || radiusMi !== null;
}

/** A set has any number of ZIPs and one circle, so a second circle is added as its ZIPs. */
export function addPlace(area: AreaValues, place: Place): AreaValues {
  if (place.radiusMi === null || area.radiusMi !== null) {
    return { ...area, zips: [...new Set([...area.zips, ...place.zips])] };
  }
  return {
    ...area,
    centerLat: place.center.lat,
    centerLng: place.center.lng,
    radiusMi: place.radiusMi,
    areaLabel: place.label,
  };
}

/** Checks what the buyer can get wrong. The other fields come from controls with fixed options. */
export function createSetSchema() {
  const price = z
    .number({ error: t`Enter a price like $450,000` })
    .max(MAX_PRICE, t`That price is too high`)
    .nullable();
  return z
    .object({
      name: z
        .string()
        .trim()
        .min(1, t`Give this set a name`),
      purpose: z.custom<SetValues['purpose']>(),
      areaLabel: z.string().nullable(),
      zips: z.array(z.string()),
      centerLat: z.number().nullable(),
      centerLng: z.number().nullable(),
      radiusMi: z.number().nullable(),
      priceMin: price,
      priceMax: price,
      bedsMin: z.number().nullable(),
      bathsMin: z.number().nullable(),
      types: z.custom<SetValues['types']>(),
      mustHaves: z.custom<SetValues['mustHaves']>(),
      lifestyle: z.string(),
      removedAttributes: z.array(z.string()),
      alertsOn: z.boolean(),
    })
    .refine(hasArea, { path: ['zips'], error: t`Add a city or ZIP code` })
    .refine(({ priceMin, priceMax }) => priceMax === null || priceMax >= (priceMin ?? 0), {
      path: ['priceMax'],
      error: t`Must be above the minimum`,
    });
}
