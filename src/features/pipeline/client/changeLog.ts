import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';

import type { Schemas } from '@/api';
import { describeArea, purposeLabels } from '@/features/preferences';
import { featureLabels, propertyTypeLabels } from '@/features/property/labels';
import { formatCompactPrice, formatNumber, formatPrice } from '@/lib';

type Values = Schemas['PreferenceValues'];

/** A value that changed, or else a `note` about a change that has no short old and new value. */
export type ChangeLine =
  { label: string; oldText: string; newText: string } | { label: string; note: string };

const MAX_LISTED_ITEM_COUNT = 8;

function formatPriceLimit(price: number | null): string {
  if (price === null) return t`Any`;
  // The compact form keeps three digits, which would hide a change such as 450,000 to 450,400.
  return Number(price.toPrecision(3)) === price ? formatCompactPrice(price) : formatPrice(price);
}

function formatMinimum(count: number | null): string {
  return count ? `${formatNumber(count)}+` : t`Any`;
}

function describeFields(values: Values): [label: string, text: string][] {
  const types = values.types.map((type) => i18n._(propertyTypeLabels[type])).sort();
  return [
    [t`Name`, values.name],
    [t`Purpose`, i18n._(purposeLabels[values.purpose])],
    [t`Circle`, describeArea({ ...values, zips: [] }) || t`None`],
    [t`Min price`, formatPriceLimit(values.priceMin)],
    [t`Max price`, formatPriceLimit(values.priceMax)],
    [t`Beds`, formatMinimum(values.bedsMin)],
    [t`Baths`, formatMinimum(values.bathsMin)],
    [t`Home types`, types.join(', ') || t`Any`],
    [t`Lifestyle`, values.lifestyle ? `“${values.lifestyle}”` : t`None`],
    [t`Alerts`, values.alertsOn ? t`On` : t`Off`],
  ];
}

function formatList(items: string[]): string {
  const listed = items.slice(0, MAX_LISTED_ITEM_COUNT).join(', ');
  const remainingCount = items.length - MAX_LISTED_ITEM_COUNT;
  return remainingCount > 0 ? t`${listed} and ${remainingCount} more` : listed;
}

function compareLists(label: string, oldItems: string[], newItems: string[]): ChangeLine[] {
  const added = formatList(newItems.filter((item) => !oldItems.includes(item)));
  const removed = formatList(oldItems.filter((item) => !newItems.includes(item)));
  return [
    ...(added ? [{ label, note: t`Added ${added}` }] : []),
    ...(removed ? [{ label, note: t`Removed ${removed}` }] : []),
  ];
}

function listMustHaves({ mustHaves }: Values): string[] {
  return mustHaves.map((feature) => i18n._(featureLabels[feature]));
}

function hasCircleMoved(oldValues: Values, newValues: Values): boolean {
  return (
    oldValues.centerLat !== null &&
    newValues.centerLat !== null &&
    (oldValues.centerLat !== newValues.centerLat || oldValues.centerLng !== newValues.centerLng)
  );
}

/** Lists what differs between two versions of a set, such as Max price, $450K, $500K. */
export function listChangeLines(oldValues: Values, newValues: Values): ChangeLine[] {
  const oldTexts = new Map(describeFields(oldValues));
  const lines: ChangeLine[] = describeFields(newValues)
    .map(([label, newText]) => ({ label, oldText: oldTexts.get(label) ?? '', newText }))
    .filter(({ oldText, newText }) => oldText !== newText);

  if (hasCircleMoved(oldValues, newValues))
    lines.push({ label: t`Area`, note: t`Moved the circle` });
  lines.push(
    ...compareLists(t`ZIP codes`, oldValues.zips, newValues.zips),
    ...compareLists(t`Must-haves`, listMustHaves(oldValues), listMustHaves(newValues)),
  );
  if (String(oldValues.removedAttributes) !== String(newValues.removedAttributes)) {
    lines.push({ label: t`Lifestyle`, note: t`Changed which parts of the note count` });
  }
  return lines;
}
