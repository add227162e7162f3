export { PlaceSearch } from './PlaceSearch';
export { searchPlaces } from './searchPlaces';
export type { Coordinates, Place } from './types';
export { findNearestZip, findZipPlace } from './zipLookup';
