import { getPlaceTable, type PlaceRecord } from './placeTable';
import type { Place } from './types';
import { createZipPlace, findNearestZip, formatCityAndState, listZipsWithin } from './zipLookup';

const MAX_RESULT_COUNT = 5;
/** A fully typed name outranks a longer name unless that place is this many times larger. */
const COMPLETE_NAME_WEIGHT = 30;

const ABBREVIATIONS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
  }),
);

const ALIASES = new Map(
  Object.entries({
    atl: 'atlantaga',
    dc: 'washingtondc',
    la: 'losangelesca',
    nola: 'neworleansla',
    nyc: 'newyorkcityny',
    okc: 'oklahomacityok',
    philly: 'philadelphiapa',
    sf: 'sanfranciscoca',
    slc: 'saltlakecityut',
    vegas: 'lasvegasnv',
  }),
);

const entriesByInitial = new Map<string, { key: string; record: PlaceRecord }[]>();

function splitWords(text: string): string[] {
  const unaccentedText = text.normalize('NFD').replace(/[\u0300-\u036f'’]/g, '');
  return unaccentedText.toLowerCase().match(/[a-z0-9]+/g) ?? [];
}

/** "St. Louis" and "saint louis" both become "saintlouis". */
function createSearchKey(text: string): string {
  return splitWords(text)
    .map((word) => ABBREVIATIONS.get(word) ?? word)
    .join('');
}

/** Keys are computed one initial at a time, which spares the first keystroke most of the table. */
function getEntries(initial: string) {
  let entries = entriesByInitial.get(initial);
  if (!entries) {
    entries = getPlaceTable()
      .places.filter(({ name }) => name.charAt(0).toLowerCase() === initial)
      .map((record) => ({ key: createSearchKey(record.name), record }));
    entriesByInitial.set(initial, entries);
  }
  return entries;
}

function findContainingCity({ circle }: PlaceRecord): string | undefined {
  return circle?.isNeighborhood ? findNearestZip(circle.lat, circle.lng)?.detail : undefined;
}

/** Whether `suffixKey`, the text typed after a name, starts the place's state or city. */
function matchesSuffix(record: PlaceRecord, suffixKey: string): boolean {
  const suffixes = [record.state.code, record.state.name, findContainingCity(record) ?? ''];
  return suffixes.some((suffix) => splitWords(suffix).join('').startsWith(suffixKey));
}

function listCircleZips(circle: NonNullable<PlaceRecord['circle']>): string[] {
  const codes = listZipsWithin(circle, circle.radiusMi).map(({ code }) => code);
  return codes.length > 0 ? codes : (findNearestZip(circle.lat, circle.lng)?.zips ?? []);
}

function createPlace(record: PlaceRecord): Place {
  const { name, state, circle } = record;
  const residentialZips = record.zips.filter(({ hasArea }) => hasArea);
  const points = circle ? [circle] : residentialZips;
  const containingCity = findContainingCity(record);
  return {
    id: formatCityAndState(record),
    label: containingCity ? name : formatCityAndState(record),
    detail: containingCity ?? state.name,
    center: {
      lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
      lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
    },
    zips:
      circle && residentialZips.length === 0
        ? listCircleZips(circle)
        : residentialZips.map(({ code }) => code),
    radiusMi: circle?.radiusMi ?? null,
  };
}

function searchNames(query: string): Place[] {
  // The literal key keeps "St" matching Stockton while the expanded one matches St. Louis.
  const literalKey = splitWords(query).join('');
  const queryKeys = new Set([literalKey, ALIASES.get(literalKey) ?? createSearchKey(query)]);
  const scores = new Map<PlaceRecord, number>();
  for (const queryKey of queryKeys) {
    for (const { key, record } of getEntries(queryKey.charAt(0))) {
      const isComplete = queryKey.startsWith(key);
      if (
        isComplete ? matchesSuffix(record, queryKey.slice(key.length)) : key.startsWith(queryKey)
      ) {
        const size = record.population + record.zips.length;
        scores.set(record, isComplete ? size * COMPLETE_NAME_WEIGHT : size);
      }
    }
  }
  return [...scores]
    .sort(([, scoreA], [, scoreB]) => scoreB - scoreA)
    .slice(0, MAX_RESULT_COUNT)
    .map(([record]) => createPlace(record))
    .filter(({ zips }) => zips.length > 0);
}

function searchZips(prefix: string): Place[] {
  const places: Place[] = [];
  for (const zip of getPlaceTable().zips.values()) {
    if (zip.code === prefix || (zip.hasArea && zip.code.startsWith(prefix))) {
      places.push(createZipPlace(zip));
      if (places.length === MAX_RESULT_COUNT) break;
    }
  }
  return places;
}

/** Suggests places for a ZIP prefix, a ZIP+4, or a name with an optional state or city. */
export function searchPlaces(query: string): Place[] {
  const text = query.trim().replace(/[\s,]+(USA|United States)$/i, '');
  const zipPrefix = /^\d{1,5}$/.exec(text)?.[0] ?? /\b(\d{5})(?:[-\s]?\d{0,4})$/.exec(text)?.[1];
  if (zipPrefix) return searchZips(zipPrefix);
  return splitWords(text).length > 0 ? searchNames(text) : [];
}
