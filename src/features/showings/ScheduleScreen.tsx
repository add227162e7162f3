import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { GroupedDealList } from '@/features/deals/GroupedDealList';
import { EmptyState, Screen } from '@/ui';

import { useScheduleQuery } from './queries';
import { getScheduleHeading, sortOpenShowings } from './schedule';
import { ShowingCard } from './ShowingCard';

export function ScheduleScreen() {
  const query = useScheduleQuery();

  return (
    <Screen title={t`Schedule`}>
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
            action={{ label: t`See clients`, onPress: () => router.navigate('/pipeline') }}
          />
        }
      />
    </Screen>
  );
}
