import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';

import { OfferList } from '@/features/offers/OfferList';
import { useOffersQuery } from '@/features/offers/queries';
import { isOfferOpen } from '@/features/offers/status';
import { useShowingsQuery } from '@/features/showings/queries';
import { ShowingList } from '@/features/showings/ShowingList';
import { isShowingOpen } from '@/features/showings/status';
import { Button, EmptyState, Screen, SegmentedControl } from '@/ui';

function appendCount(label: string, count: number): string {
  return count > 0 ? `${label} · ${count}` : label;
}

export function ActivityScreen() {
  const { t } = useLingui();
  const params = useLocalSearchParams<{ tab?: string }>();
  const showings = useShowingsQuery();
  const offers = useOffersQuery().items;
  const hasOnlyOffers =
    showings.data !== undefined && showings.items.length === 0 && offers.length > 0;
  const tab = params.tab ?? (hasOnlyOffers ? 'offers' : 'showings');
  const browseAction = { label: t`Browse homes`, onPress: () => router.navigate('/home') };

  return (
    <Screen
      title={t`Activity`}
      actions={
        <Button
          label={t`Letter`}
          accessibilityLabel={t`Approval letter`}
          icon="document-text-outline"
          variant="secondary"
          size="small"
          className="mr-1"
          onPress={() => router.push('/approval-letter')}
        />
      }
    >
      <SegmentedControl
        className="mx-4 mb-2 mt-1"
        value={tab}
        onChange={(nextTab) => router.setParams({ tab: nextTab })}
        options={[
          {
            value: 'showings',
            label: appendCount(t`Showings`, showings.items.filter(isShowingOpen).length),
          },
          { value: 'offers', label: appendCount(t`Offers`, offers.filter(isOfferOpen).length) },
        ]}
      />
      {tab === 'offers' ? (
        <OfferList
          empty={
            <EmptyState
              icon="pricetag-outline"
              title={t`No offers yet`}
              message={t`Found the one? Start an offer from its page and follow every step here.`}
              action={browseAction}
            />
          }
        />
      ) : (
        <ShowingList
          empty={
            <EmptyState
              icon="calendar-outline"
              title={t`No showings yet`}
              message={t`Open a home you like and suggest a few times to see it in person.`}
              action={browseAction}
            />
          }
        />
      )}
    </Screen>
  );
}
