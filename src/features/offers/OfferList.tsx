import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { GroupedDealList } from '@/features/deals/GroupedDealList';

import { OfferCard } from './OfferCard';
import { useOffersQuery } from './queries';
import { isOfferOpen } from './status';

export function OfferList({ buyerId, empty }: { buyerId?: string; empty: ReactNode }) {
  const { t } = useLingui();
  const query = useOffersQuery(buyerId);

  return (
    <GroupedDealList
      query={query}
      deals={query.items}
      getHeading={(offer) => (isOfferOpen(offer) ? t`In progress` : t`Finished`)}
      renderDeal={(offer) => <OfferCard offer={offer} />}
      empty={empty}
    />
  );
}
