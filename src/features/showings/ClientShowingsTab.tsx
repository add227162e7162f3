import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';

import { EmptyState } from '@/ui';

import { ShowingList } from './ShowingList';

export function ClientShowingsTab({ buyerId }: { buyerId: string }) {
  const { t } = useLingui();
  return (
    <ShowingList
      buyerId={buyerId}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t`No showings yet`}
          message={t`You’ll get an alert as soon as this client asks to see a home.`}
          action={{
            label: t`See their saved homes`,
            onPress: () => router.setParams({ tab: 'saved' }),
          }}
        />
      }
    />
  );
}
