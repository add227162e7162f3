import { computeDistanceMi, MILES_PER_DEGREE } from './distance';
import { getPlaceTable, type PlaceRecord, type ZipRecord } from './placeTable';
import type { Coordinates, Place } from './types';

const MAX_ZIP_DISTANCE_MI = 50;

export function formatCityAndState({ name, state }: PlaceRecord): string {
  return `${name}, ${state.code}`;
}

export function createZipPlace({ code, place, lat, lng }: ZipRecord): Place {
  return {
    id: code,
    label: code,
    detail: formatCityAndState(place),
    center: { lat, lng },
    zips: [code],
    radiusMi: null,
  };
}

/** Returns the residential ZIPs centered within `radiusMi` of `center`, nearest first. */
export function listZipsWithin(center: Coordinates, radiusMi: number): ZipRecord[] {
  const maxLatDelta = radiusMi / MILES_PER_DEGREE;
  const hits: { zip: ZipRecord; distanceMi: number }[] = [];
  getPlaceTable().zips.forEach((zip) => {
    if (!zip.hasArea || Math.abs(zip.lat - center.lat) > maxLatDelta) return;
    const distanceMi = computeDistanceMi(center, zip);
    if (distanceMi <= radiusMi) hits.push({ zip, distanceMi });
  });
  return hits.sort((a, b) => a.distanceMi - b.distanceMi).map(({ zip }) => zip);
}

export function findZipPlace(code: string): Place | null {
  const zip = getPlaceTable().zips.get(code);
  return zip ? createZipPlace(zip) : null;
}

/** Returns null when no residential ZIP is within 50 miles, as outside the United States. */
export function findNearestZip(lat: number, lng: number): Place | null {
  const [zip] = listZipsWithin({ lat, lng }, MAX_ZIP_DISTANCE_MI);
  return zip ? createZipPlace(zip) : null;
}
