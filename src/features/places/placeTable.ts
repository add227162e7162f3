import type encodedTable from '@assets/places/place-table.json';

import type { Coordinates } from './types';

export interface PlaceRecord {
  name: string;
  state: { code: string; name: string };
  population: number;
  /** Empty for a place that is not a postal city. */
  zips: ZipRecord[];
  circle?: Coordinates & { radiusMi: number; isNeighborhood: boolean };
}

export interface ZipRecord extends Coordinates {
  code: string;
  place: PlaceRecord;
  /** False for PO box and single-organization ZIPs, which contain no homes. */
  hasArea: boolean;
}

interface PlaceTable {
  places: PlaceRecord[];
  /** In ascending order of code. */
  zips: Map<string, ZipRecord>;
}

const COORDINATE_SCALE = 1000;
const POPULATION_UNIT = 100;

let placeTable: PlaceTable | undefined;

/** Returns a function that yields the successive values of an Encoded Polyline integer column. */
function createColumnReader(column: string): () => number {
  let position = 0;
  let value = 0;
  return () => {
    let bits = 0;
    let shift = 0;
    let chunk: number;
    do {
      chunk = column.charCodeAt(position++) - 63;
      bits |= (chunk & 0x1f) << shift;
      shift += 5;
    } while (chunk >= 0x20);
    value += bits & 1 ? ~(bits >> 1) : bits >> 1;
    return value;
  };
}

function getItem<Item>(items: Item[], index: number): Item {
  const item = items[index];
  if (!item) throw new RangeError(`Place table index ${index} exceeds length ${items.length}.`);
  return item;
}

function decodePlaces({ states, placeNames, columns }: typeof encodedTable): PlaceRecord[] {
  const readStateIndex = createColumnReader(columns.placeStateIndex);
  const readPopulation = createColumnReader(columns.placePopulation);
  return placeNames.split('|').map((name) => ({
    name,
    state: getItem(states, readStateIndex()),
    population: readPopulation() * POPULATION_UNIT,
    zips: [],
  }));
}

function attachCircles({ circleCount, columns }: typeof encodedTable, places: PlaceRecord[]): void {
  const readPlaceIndex = createColumnReader(columns.circlePlaceIndex);
  const readLat = createColumnReader(columns.circleLat);
  const readLng = createColumnReader(columns.circleLng);
  const readRadiusMi = createColumnReader(columns.circleRadiusMi);
  const readIsNeighborhood = createColumnReader(columns.circleIsNeighborhood);
  for (let index = 0; index < circleCount; index++) {
    getItem(places, readPlaceIndex()).circle = {
      lat: readLat() / COORDINATE_SCALE,
      lng: readLng() / COORDINATE_SCALE,
      radiusMi: readRadiusMi(),
      isNeighborhood: readIsNeighborhood() === 1,
    };
  }
}

function attachZips({ zipCount, columns }: typeof encodedTable, places: PlaceRecord[]) {
  const readCode = createColumnReader(columns.zipCode);
  const readPlaceIndex = createColumnReader(columns.zipPlaceIndex);
  const readLat = createColumnReader(columns.zipLat);
  const readLng = createColumnReader(columns.zipLng);
  const readHasArea = createColumnReader(columns.zipHasArea);
  const zips = new Map<string, ZipRecord>();
  for (let index = 0; index < zipCount; index++) {
    const zip = {
      code: String(readCode()).padStart(5, '0'),
      place: getItem(places, readPlaceIndex()),
      lat: readLat() / COORDINATE_SCALE,
      lng: readLng() / COORDINATE_SCALE,
      hasArea: readHasArea() === 1,
    };
    zip.place.zips.push(zip);
    zips.set(zip.code, zip);
  }
  return zips;
}

/** Decodes the output of scripts/geodata/place_table.py on the first call. */
export function getPlaceTable(): PlaceTable {
  if (!placeTable) {
    // Required here so that startup does not evaluate the table.
    const table: typeof encodedTable = require('@assets/places/place-table.json');
    const places = decodePlaces(table);
    attachCircles(table, places);
    placeTable = { places, zips: attachZips(table, places) };
  }
  return placeTable;
}
