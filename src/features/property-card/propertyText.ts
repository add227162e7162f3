import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';

import type { Schemas } from '@/api';
import { propertyStatusLabels } from '@/features/property/labels';
import { formatNumber, formatPrice } from '@/lib';
import type { IconName } from '@/ui';

type Property = Schemas['PropertySummary'];

export interface PropertyFact {
  icon: IconName;
  label: string;
}

export function formatStreet({ address }: Pick<Property, 'address'>): string {
  return address ?? t`Address not disclosed`;
}

export function formatLocality({ city, state, zip }: Property): string {
  return [city, [state, zip].filter(Boolean).join(' ')].filter(Boolean).join(', ');
}

/** An unknown fact is left out, never shown as 0. */
export function listFactsWithIcons({ beds, baths, sqft, type }: Property): PropertyFact[] {
  const facts: PropertyFact[] = [];
  if (beds !== null && type !== 'land') {
    const label = plural(beds, { 0: 'Studio', one: '# bed', other: '# beds' });
    facts.push({ icon: 'bed-outline', label });
  }
  if (baths) {
    facts.push({
      icon: 'water-outline',
      label: plural(baths, { one: '# bath', other: '# baths' }),
    });
  }
  if (sqft) {
    const area = formatNumber(sqft);
    facts.push({ icon: 'resize-outline', label: t`${area} sq ft` });
  }
  return facts;
}

/** With no-break spaces, so that a line of joined facts wraps only between them. */
export function listPropertyFacts(property: Property): string[] {
  return listFactsWithIcons(property).map((fact) => fact.label.replaceAll(' ', '\u00A0'));
}

/** What a screen reader says for a card, in the order that matters to a buyer. */
export function describeProperty(property: Property, score?: number, note?: string): string {
  const parts = [
    formatStreet(property),
    formatPrice(property.price),
    property.status !== 'active' && i18n._(propertyStatusLabels[property.status]),
    ...listPropertyFacts(property),
    score !== undefined && t`${score}% match`,
    note,
    property.flaggedInaccurate && t`Reported as inaccurate`,
  ];
  return parts.filter(Boolean).join(', ');
}
