import '@/i18n';

import { createProperty } from '../../../test/propertyFactory';
import { buildComparisonRows } from './comparisonRows';

function findCells(label: string, ...overrides: Parameters<typeof createProperty>[0][]) {
  const rows = buildComparisonRows(overrides.map((fields) => createProperty(fields)));
  return rows.find((row) => row.label === label)?.cells;
}

test('the lowest price is the best', () => {
  expect(findCells('Price', { price: 500_000 }, { price: 400_000 })).toEqual([
    { text: '$500,000', isBest: false },
    { text: '$400,000', isBest: true },
  ]);
});

test('equal values have no best', () => {
  expect(findCells('Bedrooms', { beds: 3 }, { beds: 3 })?.some((cell) => cell.isBest)).toBe(false);
});

test('a value is not best only because the other is unknown', () => {
  expect(findCells('HOA per month', { hoaMonthly: null }, { hoaMonthly: 300 })).toEqual([
    { text: null, isBest: false },
    { text: '$300', isBest: false },
  ]);
});

test('a fact that no home states has no row', () => {
  expect(findCells('Lot (sq ft)', { lotSqft: null }, { lotSqft: null })).toBeUndefined();
});
