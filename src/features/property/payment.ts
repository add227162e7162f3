export interface LoanTerms {
  downPaymentPercent: number;
  ratePercent: number;
  termYears: number;
}

interface HomeCosts {
  price: number;
  taxAnnual: number | null;
  hoaMonthly: number | null;
}

export type PaymentPart = 'loan' | 'tax' | 'insurance' | 'hoa' | 'mortgageInsurance';

export const DEFAULT_LOAN_TERMS: LoanTerms = {
  downPaymentPercent: 20,
  ratePercent: 6.5,
  termYears: 30,
};

// Yearly shares of the price, or of the loan for mortgage insurance. They are round US averages.
const DEFAULT_TAX_RATE = 0.011;
const INSURANCE_RATE = 0.004;
const MORTGAGE_INSURANCE_RATE = 0.006;
const MORTGAGE_INSURANCE_BELOW_PERCENT = 20;

function computeLoanPayment(principal: number, { ratePercent, termYears }: LoanTerms): number {
  const monthCount = termYears * 12;
  const monthlyRate = ratePercent / 100 / 12;
  if (monthlyRate === 0) return principal / monthCount;
  return (principal * monthlyRate) / (1 - (1 + monthlyRate) ** -monthCount);
}

/** Returns each part of the monthly payment in whole dollars. */
export function estimatePayment(home: HomeCosts, terms: LoanTerms): Record<PaymentPart, number> {
  const principal = home.price * (1 - terms.downPaymentPercent / 100);
  const needsMortgageInsurance = terms.downPaymentPercent < MORTGAGE_INSURANCE_BELOW_PERCENT;
  return {
    loan: Math.round(computeLoanPayment(principal, terms)),
    tax: Math.round((home.taxAnnual ?? home.price * DEFAULT_TAX_RATE) / 12),
    insurance: Math.round((home.price * INSURANCE_RATE) / 12),
    hoa: home.hoaMonthly ?? 0,
    mortgageInsurance: needsMortgageInsurance
      ? Math.round((principal * MORTGAGE_INSURANCE_RATE) / 12)
      : 0,
  };
}

export function sumPayment(parts: Record<PaymentPart, number>): number {
  return Object.values(parts).reduce((total, amount) => total + amount, 0);
}
