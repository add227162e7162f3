import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { invalidateQueryKeys, type Schemas } from '@/api';
import { selectSet } from '@/features/preferences/activeSet';
import { setKeys } from '@/features/preferences/queries';
import { useRealtimeEvent } from '@/realtime';

/** Tracks the sets whose cached lists lack the homes of a new-match alert. */
export function useMatchAlerts() {
  const { setId: openedSetId } = useLocalSearchParams<{ setId?: string }>();
  const [alertedSetIds, setAlertedSetIds] = useState<string[]>([]);

  function clearAlert(setId: string): void {
    setAlertedSetIds((setIds) => setIds.filter((id) => id !== setId));
  }

  useRealtimeEvent<Schemas['NotificationResponse']>('notification.new', ({ kind, refId }) => {
    if (kind !== 'newMatch') return;
    setAlertedSetIds((setIds) => [...setIds, refId]);
    void invalidateQueryKeys(setKeys.list);
  });

  // Opening the alert itself selects its set and loads the new homes.
  if (openedSetId && alertedSetIds.includes(openedSetId)) clearAlert(openedSetId);
  useEffect(() => {
    if (!openedSetId) return;
    selectSet(openedSetId);
    void invalidateQueryKeys(setKeys.getSet(openedSetId));
    router.setParams({ setId: undefined });
  }, [openedSetId]);

  return { alertedSetIds, clearAlert, isOpeningAlert: openedSetId !== undefined };
}
