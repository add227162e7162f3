import { describeTendency } from './tendencies';

test.each([
  [null, 300_000, 'You tend to save homes under $300K'],
  [500_000, 650_000, 'You tend to save homes priced $500K–$650K'],
  [900_000, null, 'You tend to save homes priced $900K+'],
])('the price band from %s to %s reads as a sentence', (priceMin, priceMax, expected) => {
  expect(describeTendency({ direction: 'saves', feature: null, priceMin, priceMax })).toBe(
    expected,
  );
});
