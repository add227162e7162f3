import { useLingui } from '@lingui/react/macro';

import { EmptyState } from '@/ui';

import { OfferList } from './OfferList';

export function ClientOffersTab({ buyerId }: { buyerId: string }) {
  const { t } = useLingui();
  return (
    <OfferList
      buyerId={buyerId}
      empty={
        <EmptyState
          icon="pricetag-outline"
          title={t`No offers yet`}
          message={t`You’ll get an alert as soon as this client starts one, even as a draft.`}
        />
      }
    />
  );
}
