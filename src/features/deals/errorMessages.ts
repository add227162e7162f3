import { msg } from '@lingui/core/macro';

import type { ErrorMessages } from '@/api';

export const dealErrorMessages: ErrorMessages = {
  state_conflict: msg`This was updated a moment ago, so your change wasn’t made. Take another look.`,
  property_unavailable: ({ status }) =>
    status === 'sold' ? msg`This home has sold.` : msg`This home is no longer on the market.`,
  slot_out_of_range: msg`Choose times from tomorrow up to 30 days ahead.`,
  slot_passed: msg`That time has passed. Choose another, or decline.`,
  earnest_above_price: msg`Earnest money can’t be more than the price.`,
  closing_date_passed: msg`Choose a date that hasn’t passed.`,
};
