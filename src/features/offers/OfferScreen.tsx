import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { DealDetail } from '@/features/deals/DealDetail';
import { DealPlaceholder } from '@/features/deals/DealPlaceholder';
import { DealDetailSkeleton } from '@/features/deals/DealSkeletons';
import type { Offer } from '@/features/deals/types';
import { useMarkNotificationsRead } from '@/features/notifications';
import { formatDate, formatPrice } from '@/lib';
import { useCurrentUser } from '@/session';
import { GroupedList, GroupedRow, Notice, Section, Text } from '@/ui';

import { compareWithListPrice } from './comparisons';
import { FollowUpBar } from './FollowUpBar';
import { contingencyLabels, financingLabels } from './labels';
import { LetterCoverageRow } from './LetterCoverageRow';
import { OfferActions } from './OfferActions';
import { OfferEditor } from './OfferEditor';
import { useOfferQuery } from './queries';
import { buildOfferSteps, getOfferNextStep, isOfferOpen, offerStatuses } from './status';

export function OfferScreen() {
  const { t } = useLingui();
  const isAgent = useCurrentUser().role === 'agent';
  const query = useOfferQuery(useLocalSearchParams<{ offerId: string }>().offerId);
  const offer = query.data;

  if (!offer)
    return <DealPlaceholder title={t`Offer`} query={query} skeleton={<DealDetailSkeleton />} />;
  if (offer.state === 'draft' && !isAgent) {
    return <OfferEditor property={offer.property} draft={offer} />;
  }
  return <OfferDetail offer={offer} isAgent={isAgent} />;
}

function OfferDetail({ offer, isAgent }: { offer: Offer; isAgent: boolean }) {
  const { t } = useLingui();
  useMarkNotificationsRead('offer', offer.id);
  const { buyerId, price, property } = offer;
  const contingencyNames = offer.contingencies.map((item) => t(contingencyLabels[item].name));

  function openLetter() {
    if (!isAgent) router.push('/approval-letter');
    else router.push({ pathname: '/clients/[buyerId]', params: { buyerId, tab: 'letter' } });
  }

  return (
    <DealDetail
      deal={offer}
      title={t`Offer`}
      status={offerStatuses[offer.state]}
      summary={
        <>
          <View accessible className="gap-0.5">
            <Text variant="display">{formatPrice(price)}</Text>
            <Text variant="callout" color="secondary">
              {compareWithListPrice(price, property.price)}
            </Text>
          </View>
          {offer.state === 'accepted' && !isAgent && (
            <Notice
              tone="success"
              icon="sparkles"
              title={t`The seller said yes!`}
              message={t`Your agent will guide you through the contract, your deposit and closing.`}
            />
          )}
        </>
      }
      nextStep={getOfferNextStep(offer, isAgent)}
      steps={buildOfferSteps(offer)}
      footer={
        isOfferOpen(offer) ? (
          <OfferActions offer={offer} />
        ) : (
          !isAgent && <FollowUpBar offer={offer} />
        )
      }
    >
      <Section title={t`Terms`} subtitle={t`A starting point for the paperwork, not a contract.`}>
        <GroupedList>
          <GroupedRow title={t`Financing`} value={t(financingLabels[offer.financing])} />
          <GroupedRow title={t`Earnest money`} value={formatPrice(offer.earnest)} />
          <GroupedRow title={t`Closing date`} value={formatDate(offer.closingDate)} />
          <GroupedRow
            title={t`Contingencies`}
            {...(contingencyNames.length > 0
              ? { subtitle: contingencyNames.join(', ') }
              : { value: t`None` })}
          />
          {isOfferOpen(offer) && offer.financing !== 'cash' && (
            <LetterCoverageRow
              price={price}
              buyerId={isAgent ? buyerId : undefined}
              onPress={openLetter}
            />
          )}
        </GroupedList>
      </Section>
    </DealDetail>
  );
}
