import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';

import { appendCount } from '@/features/deals/counts';
import { GroupedDealList } from '@/features/deals/GroupedDealList';
import { OfferCard } from '@/features/offers/OfferCard';
import { useOpenOffersQuery } from '@/features/offers/queries';
import { useOpenShowingsQuery } from '@/features/showings/queries';
import { ShowingCard } from '@/features/showings/ShowingCard';
import { EmptyState, Screen, SegmentedControl } from '@/ui';

import { getOfferHeading, getScheduleHeading, sortOpenOffers, sortOpenShowings } from './schedule';
import { useWaitingCounts } from './useWaitingCounts';

function openPipeline() {
  router.navigate('/pipeline');
}

function OpenShowings() {
  const { t } = useLingui();
  const query = useOpenShowingsQuery();
  return (
    <GroupedDealList
      query={query}
      deals={sortOpenShowings(query.items)}
      getHeading={(showing) => getScheduleHeading(showing)}
      renderDeal={(showing) => <ShowingCard showing={showing} showsBuyer />}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t`Nothing scheduled`}
          message={t`Showing requests from all your clients land here, next to the ones you’ve confirmed.`}
          action={{ label: t`See clients`, onPress: openPipeline }}
        />
      }
    />
  );
}

function OpenOffers() {
  const { t } = useLingui();
  const query = useOpenOffersQuery();
  return (
    <GroupedDealList
      query={query}
      deals={sortOpenOffers(query.items)}
      getHeading={getOfferHeading}
      renderDeal={(offer) => <OfferCard offer={offer} showsBuyer />}
      empty={
        <EmptyState
          icon="pricetag-outline"
          title={t`No open offers`}
          message={t`Offers from all your clients stay here until the seller answers.`}
          action={{ label: t`See clients`, onPress: openPipeline }}
        />
      }
    />
  );
}

export function ScheduleScreen() {
  const { t } = useLingui();
  const { tab = 'showings' } = useLocalSearchParams<{ tab?: string }>();
  const { showingCount, offerCount } = useWaitingCounts();

  return (
    <Screen title={t`Schedule`}>
      <SegmentedControl
        className="mx-4 mb-2 mt-1"
        value={tab}
        onChange={(nextTab) => router.setParams({ tab: nextTab })}
        options={[
          { value: 'showings', label: appendCount(t`Showings`, showingCount) },
          { value: 'offers', label: appendCount(t`Offers`, offerCount) },
        ]}
      />
      {tab === 'offers' ? <OpenOffers /> : <OpenShowings />}
    </Screen>
  );
}
