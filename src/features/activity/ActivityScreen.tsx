import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { appendCount } from '@/features/deals/counts';
import { LetterRow } from '@/features/letters/LetterRow';
import { OfferList } from '@/features/offers/OfferList';
import { useOffersQuery } from '@/features/offers/queries';
import { isOfferOpen } from '@/features/offers/status';
import { useShowingsQuery } from '@/features/showings/queries';
import { ShowingList } from '@/features/showings/ShowingList';
import { isShowingOpen } from '@/features/showings/status';
import { EmptyState, GroupedList, Screen, SegmentedControl } from '@/ui';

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
    <Screen title={t`Activity`}>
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
          header={
            <View className="pb-5">
              <GroupedList>
                <LetterRow />
              </GroupedList>
            </View>
          }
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
