import { t } from '@lingui/core/macro';
import { z } from 'zod';

const MAX_AMOUNT = 1_000_000_000;

/** Turns a money field's value, which is null when empty and NaN when unparsable, into dollars. */
export function createAmountSchema(missingMessage: string, minimum = 1) {
  const amount = z.number({ error: missingMessage });
  return amount
    .nullable()
    .pipe(amount.min(minimum, missingMessage).max(MAX_AMOUNT, t`This is too high.`));
}
