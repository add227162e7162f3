import * as Location from 'expo-location';
import { useState } from 'react';

import type { Place } from './types';
import { findNearestZip } from './zipLookup';

export type LocationFailure = 'denied' | 'unavailable' | 'outsideCoverage';

const POSITION_TIMEOUT_MS = 15_000;

/** expo-location has no timeout of its own, and waits indefinitely without a signal. */
function readPosition(): Promise<Location.LocationObject> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No position within ${POSITION_TIMEOUT_MS} ms.`)),
      POSITION_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

async function findCurrentZip(): Promise<Place | LocationFailure> {
  try {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return 'denied';
    const { coords } = await readPosition();
    return findNearestZip(coords.latitude, coords.longitude) ?? 'outsideCoverage';
  } catch {
    return 'unavailable';
  }
}

/** Asks for the phone's position when `requestLocation` is called, and reports the ZIP around it. */
export function useCurrentZip(onFound: (place: Place) => void) {
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  async function requestLocation(): Promise<void> {
    setIsLocating(true);
    setFailure(null);
    const result = await findCurrentZip();
    setIsLocating(false);
    if (typeof result === 'string') setFailure(result);
    else onFound(result);
  }

  return { requestLocation, isLocating, failure };
}
