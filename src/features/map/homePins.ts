import { t } from '@lingui/core/macro';

import type { Schemas } from '@/api';
import { formatCompactPrice, formatPrice } from '@/lib';

import type { MapPin } from './types';

export interface ListedHome {
  property: Schemas['PropertySummary'];
  triageState: Schemas['TriageState'] | null;
  score?: number;
}

type PinSource = Schemas['MapPin'] & { score?: number };

/** About 35 feet: the units of one building. */
const SAME_BUILDING_DEGREES = 0.0001;

function createPin({ propertyId, lat, lng, price, score, triageState }: PinSource): MapPin {
  const fullPrice = formatPrice(price);
  const isSaved = triageState === 'saved' || triageState === 'viewFirst';
  const descriptions = [
    t`Home at ${fullPrice}`,
    score ? t`match score ${score}` : null,
    isSaved ? t`saved` : null,
  ];
  return {
    id: propertyId,
    lat,
    lng,
    isSaved,
    label: formatCompactPrice(price),
    accessibilityLabel: descriptions.filter(Boolean).join(', '),
  };
}

/** Saved homes come first, so that they keep their price where pins overlap. */
export function createPins(sources: PinSource[]): MapPin[] {
  const pins = sources.map(createPin);
  return [...pins.filter(({ isSaved }) => isSaved), ...pins.filter(({ isSaved }) => !isSaved)];
}

/** A home without coordinates has no pin. */
export function createListPins(homes: ListedHome[]): MapPin[] {
  return createPins(
    homes.flatMap(({ property: { id, lat, lng, price }, score, triageState }) =>
      lat === null || lng === null ? [] : { propertyId: id, lat, lng, price, score, triageState },
    ),
  );
}

/** Returns `pin` and the pins that no zoom level separates from it. */
export function listPinsInBuilding(pins: MapPin[], pin: MapPin): MapPin[] {
  return pins.filter(
    ({ lat, lng }) => Math.hypot(lat - pin.lat, lng - pin.lng) < SAME_BUILDING_DEGREES,
  );
}
