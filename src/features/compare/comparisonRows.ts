import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';

import type { Schemas } from '@/api';
import {
  featureLabels,
  propertyStatusLabels,
  propertyTypeLabels,
} from '@/features/property/labels';
import { formatNumber, formatPrice } from '@/lib';

type Property = Schemas['PropertySummary'];

export interface ComparisonCell {
  /** Null when the listing does not say. */
  text: string | null;
  isBest: boolean;
}

export interface ComparisonRow {
  label: string;
  cells: ComparisonCell[];
}

interface Measure {
  label: string;
  getValue(property: Property): number | null;
  formatValue(value: number): string;
  selectBest(...values: number[]): number;
}

function createMeasures(): Measure[] {
  const lowestPrice = { formatValue: formatPrice, selectBest: Math.min };
  const highestNumber = { formatValue: formatNumber, selectBest: Math.max };
  return [
    { label: t`Price`, getValue: ({ price }) => price, ...lowestPrice },
    {
      label: t`Price per sq ft`,
      getValue: ({ price, sqft }) => (sqft ? Math.round(price / sqft) : null),
      ...lowestPrice,
    },
    { label: t`Bedrooms`, getValue: ({ beds }) => beds, ...highestNumber },
    { label: t`Bathrooms`, getValue: ({ baths }) => baths, ...highestNumber },
    { label: t`Living area (sq ft)`, getValue: ({ sqft }) => sqft, ...highestNumber },
    { label: t`Lot (sq ft)`, getValue: ({ lotSqft }) => lotSqft, ...highestNumber },
    { label: t`HOA per month`, getValue: ({ hoaMonthly }) => hoaMonthly, ...lowestPrice },
    {
      label: t`Year built`,
      getValue: ({ yearBuilt }) => yearBuilt,
      formatValue: String,
      selectBest: Math.max,
    },
  ];
}

function compareMeasure(measure: Measure, properties: Property[]): ComparisonRow {
  const values = properties.map(measure.getValue);
  const knownValues = values.filter((value) => value !== null);
  const bestValue = new Set(knownValues).size > 1 ? measure.selectBest(...knownValues) : undefined;
  const cells = values.map((value) => ({
    text: value === null ? null : measure.formatValue(value),
    isBest: value === bestValue,
  }));
  return { label: measure.label, cells };
}

/** One row for each fact or feature that at least one of the homes has. */
export function buildComparisonRows(properties: Property[]): ComparisonRow[] {
  function compareText(label: string, getText: (property: Property) => string | null) {
    return { label, cells: properties.map((home) => ({ text: getText(home), isBest: false })) };
  }
  const features = new Set(properties.flatMap((property) => property.features));
  const rows = [
    ...createMeasures().map((measure) => compareMeasure(measure, properties)),
    compareText(t`Type`, ({ type }) => i18n._(propertyTypeLabels[type])),
    compareText(t`Status`, ({ status }) => i18n._(propertyStatusLabels[status])),
    ...[...features].map((feature) =>
      compareText(i18n._(featureLabels[feature]), (property) =>
        property.features.includes(feature) ? t`Yes` : null,
      ),
    ),
  ];
  return rows.filter((row) => row.cells.some((cell) => cell.text !== null));
}
