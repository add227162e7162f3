import { DEFAULT_LOAN_TERMS, estimatePayment } from './payment';

const home = { price: 500_000, taxAnnual: 6000, hoaMonthly: 250 };

test('a $400,000 loan at 6.5% over 30 years costs $2,528 a month', () => {
  expect(estimatePayment(home, DEFAULT_LOAN_TERMS)).toEqual({
    loan: 2528,
    tax: 500,
    insurance: 167,
    hoa: 250,
    mortgageInsurance: 0,
  });
});

test('a loan without interest is repaid in equal parts', () => {
  expect(estimatePayment(home, { ...DEFAULT_LOAN_TERMS, ratePercent: 0 }).loan).toBe(1111);
});

test('a down payment under 20% adds mortgage insurance', () => {
  const terms = { ...DEFAULT_LOAN_TERMS, downPaymentPercent: 10 };

  expect(estimatePayment(home, terms).mortgageInsurance).toBe(225);
});

test('an unknown tax is estimated from the price', () => {
  expect(estimatePayment({ ...home, taxAnnual: null }, DEFAULT_LOAN_TERMS).tax).toBe(458);
});
