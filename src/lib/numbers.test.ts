import { formatCompactPrice, formatNumber, formatPrice, parsePrice } from './numbers';

test.each([
  ['450000', 450_000],
  ['450,000', 450_000],
  ['$450k', 450_000],
  [' $ 450 K ', 450_000],
  ['$450,000.00', 450_000],
  ['1.1m', 1_100_000],
  ['.5M', 500_000],
  ['1.25 million', 1_250_000],
])('the price %j parses to %d', (text, expected) => {
  expect(parsePrice(text)).toBe(expected);
});

test.each(['', '$', 'k', '.', '-5', '1e6', '1,2m', '4.5.0', '9'.repeat(20)])(
  '%j is not a price',
  (text) => {
    expect(parsePrice(text)).toBeNull();
  },
);

test.each([
  [950, '$950'],
  [12_500, '$12.5K'],
  [449_900, '$450K'],
  [999_900, '$1M'],
  [1_250_000, '$1.25M'],
  [-15_000, '-$15K'],
])('the compact form of %d is %s', (dollars, expected) => {
  expect(formatCompactPrice(dollars)).toBe(expected);
});

test('a price is rounded to whole dollars and grouped', () => {
  expect(formatPrice(1_249_999.6)).toBe('$1,250,000');
});

test('a fractional number keeps its fraction', () => {
  expect(formatNumber(2.5)).toBe('2.5');
});
