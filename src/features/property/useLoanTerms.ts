import { defineAccountValue, useStoredValue } from '@/storage';

import { DEFAULT_LOAN_TERMS, type LoanTerms } from './payment';

const storedLoanTerms = defineAccountValue<LoanTerms>('loanTerms');

/** The terms are kept across homes, so that their estimates can be compared. */
export function useLoanTerms(): [LoanTerms, (changes: Partial<LoanTerms>) => void] {
  const terms = useStoredValue(storedLoanTerms) ?? DEFAULT_LOAN_TERMS;
  return [terms, (changes) => storedLoanTerms.set({ ...terms, ...changes })];
}
