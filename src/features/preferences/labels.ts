import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import type { Schemas } from '@/api';
import { propertyTypeLabels } from '@/features/property/labels';
import { formatCompactPrice, formatNumber } from '@/lib';
import type { IconName } from '@/ui';

import type { SetValues } from './queries';

const MAX_LISTED_ZIP_COUNT = 2;

export const purposeLabels: Record<Schemas['Purpose'], MessageDescriptor> = {
  home: msg`Main home`,
  investment: msg`Investment`,
  vacation: msg`Vacation`,
  other: msg`Other`,
};

export const purposeIcons: Record<Schemas['Purpose'], IconName> = {
  home: 'home-outline',
  investment: 'trending-up-outline',
  vacation: 'sunny-outline',
  other: 'compass-outline',
};

export function describeCircle(radiusMi: number, areaLabel: string | null): string {
  const miles = formatNumber(radiusMi);
  return areaLabel ? t`${miles} mi around ${areaLabel}` : t`${miles} mi circle`;
}

/** Short enough to leave room for the criteria: "60614, 60647", or "60614 +3". */
export function describeArea({
  zips,
  radiusMi,
  areaLabel,
}: Pick<SetValues, 'zips' | 'radiusMi' | 'areaLabel'>): string {
  const circle = radiusMi === null ? [] : [describeCircle(radiusMi, areaLabel)];
  const listedCount = zips.length > MAX_LISTED_ZIP_COUNT ? 1 : zips.length;
  const listed = [...circle, ...zips.slice(0, listedCount)].join(', ');
  const remainingCount = zips.length - listedCount;
  return remainingCount > 0 ? t`${listed} +${remainingCount}` : listed;
}

export function describePriceRange(priceMin: number | null, priceMax: number | null): string {
  const minimum = priceMin ? formatCompactPrice(priceMin) : null;
  const maximum = priceMax === null ? null : formatCompactPrice(priceMax);
  if (minimum && maximum) return t`${minimum}–${maximum}`;
  if (maximum) return t`Up to ${maximum}`;
  return minimum ? t`${minimum}+` : t`Any price`;
}

/** The hard filters that the set has besides its area, such as ["$300K–$450K", "3+ beds"]. */
export function describeCriteria({ priceMin, priceMax, bedsMin, bathsMin, types }: SetValues) {
  const criteria: string[] = [];
  if (priceMin || priceMax !== null) criteria.push(describePriceRange(priceMin, priceMax));
  if (bedsMin) criteria.push(t`${bedsMin}+ beds`);
  if (bathsMin) criteria.push(t`${bathsMin}+ baths`);
  if (types.length > 0) {
    criteria.push(types.map((type) => i18n._(propertyTypeLabels[type])).join(', '));
  }
  return criteria;
}
