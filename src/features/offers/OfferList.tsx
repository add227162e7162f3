import { useLingui } from '@lingui/react/macro';
import type { ReactElement, ReactNode } from 'react';

import { GroupedDealList } from '@/features/deals/GroupedDealList';

import { OfferCard } from './OfferCard';
import { useOffersQuery } from './queries';
import { isOfferOpen } from './status';

interface OfferListProps {
  buyerId?: string;
  header?: ReactElement;
  empty: ReactNode;
}

export function OfferList({ buyerId, header, empty }: OfferListProps) {
  const { t } = useLingui();
  const query = useOffersQuery(buyerId);

  return (
    <GroupedDealList
      query={query}
      deals={query.items}
      getHeading={(offer) => (isOfferOpen(offer) ? t`In progress` : t`Finished`)}
      renderDeal={(offer) => <OfferCard offer={offer} />}
      header={header}
      empty={empty}
    />
  );
}
