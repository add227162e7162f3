import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { Notice } from '@/ui';

import type { Property } from './types';

const messages = {
  pending: msg`This home is under contract. The seller may still consider backup offers.`,
  sold: msg`This home has sold.`,
  offMarket: msg`This home is no longer on the market.`,
  hidden: msg`This listing was removed.`,
};

export function AvailabilityNotice({ property: { status } }: { property: Property }) {
  const { t } = useLingui();
  return status === 'active' ? null : <Notice tone="warning" message={t(messages[status])} />;
}
