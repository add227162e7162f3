import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';

import { DealCard } from '@/features/deals/DealCard';
import type { Offer } from '@/features/deals/types';
import { formatPrice } from '@/lib';
import { useCurrentUser } from '@/session';

import { compareWithListPrice } from './comparisons';
import { getOfferNextStep, offerStatuses } from './status';

export function openOffer(offerId: string): void {
  router.push({ pathname: '/offers/[offerId]', params: { offerId } });
}

export function OfferCard({ offer, showsBuyer }: { offer: Offer; showsBuyer?: boolean }) {
  const { t } = useLingui();
  const isAgent = useCurrentUser().role === 'agent';
  const price = formatPrice(offer.price);

  return (
    <DealCard
      property={offer.property}
      status={offerStatuses[offer.state]}
      title={t`${price} offer`}
      buyerName={showsBuyer ? offer.buyerName : undefined}
      detail={compareWithListPrice(offer.price, offer.property.price)}
      nextStep={getOfferNextStep(offer, isAgent)}
      onPress={() => openOffer(offer.id)}
    />
  );
}
