import { router } from 'expo-router';

import type { Place } from '@/features/places';

import { addPlace, EMPTY_SET_VALUES, type AreaValues } from './editor/setForm';

export type AreaParams = Partial<Record<'zips' | 'lat' | 'lng' | 'radius' | 'label', string>>;

function parseNumber(text: string | undefined): number | null {
  return Number(text) || null;
}

/** Opens the editor of a new set whose area is `place`. */
export function openNewSet(place: Place): void {
  const area = addPlace(EMPTY_SET_VALUES, place);
  const params: AreaParams = {
    zips: area.zips.join(',') || undefined,
    lat: area.centerLat?.toString(),
    lng: area.centerLng?.toString(),
    radius: area.radiusMi?.toString(),
    label: area.areaLabel ?? undefined,
  };
  router.push({ pathname: '/sets/new', params });
}

export function decodeArea({ zips, lat, lng, radius, label }: AreaParams): AreaValues {
  return {
    zips: zips?.split(',') ?? [],
    centerLat: parseNumber(lat),
    centerLng: parseNumber(lng),
    radiusMi: parseNumber(radius),
    areaLabel: label ?? null,
  };
}
