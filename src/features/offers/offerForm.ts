import { t } from '@lingui/core/macro';
import { addDays } from 'date-fns/addDays';
import { z } from 'zod';

import type { Schemas } from '@/api';
import { createAmountSchema } from '@/features/deals/amountSchema';
import type { Offer, Property } from '@/features/deals/types';
import { formatIsoDate } from '@/lib';

const DEFAULT_CLOSING_DAYS = 45;
const DEFAULT_EARNEST_SHARE = 0.01;

export function createOfferSchema() {
  return z
    .object({
      price: createAmountSchema(t`Enter your offer price`),
      earnest: createAmountSchema(t`Enter an amount, or 0`, 0),
      financing: z.custom<Schemas['Financing']>(),
      closingDate: z.string(),
      contingencies: z.array(z.custom<Schemas['Contingency']>()),
      note: z.string(),
    })
    .refine(({ price, earnest }) => earnest <= price, {
      path: ['earnest'],
      error: t`Earnest money can’t be more than the price.`,
    })
    .transform((terms) => ({
      ...terms,
      contingencies: terms.contingencies.filter((item) => isApplicable(item, terms.financing)),
    }));
}

export type OfferValues = z.input<ReturnType<typeof createOfferSchema>>;
export type OfferTerms = z.output<ReturnType<typeof createOfferSchema>>;

export function isApplicable(contingency: Schemas['Contingency'], financing: Schemas['Financing']) {
  return contingency !== 'financing' || financing !== 'cash';
}

export function roundToHundreds(amount: number): number {
  return Math.round(amount / 100) * 100;
}

export function getInitialValues(property: Property, draft?: Offer): OfferValues {
  return {
    price: draft?.price ?? property.price,
    earnest: draft?.earnest ?? roundToHundreds(property.price * DEFAULT_EARNEST_SHARE),
    financing: draft?.financing ?? 'conventional',
    closingDate: draft?.closingDate ?? formatIsoDate(addDays(new Date(), DEFAULT_CLOSING_DAYS)),
    contingencies: draft?.contingencies ?? ['inspection', 'appraisal', 'financing'],
    note: draft?.note ?? '',
  };
}
