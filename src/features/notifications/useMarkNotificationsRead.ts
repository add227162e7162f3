import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useNotificationsQuery, type Notification } from './queries';
import { notificationReadWrite } from './queuedWrites';

/** While the screen is in front, marks the loaded notifications of `kind` and `refId` as read. */
export function useMarkNotificationsRead(kind: Notification['kind'], refId: string): void {
  const { items } = useNotificationsQuery();
  // A refused write makes a notification unread again, and must not be sent in a loop.
  const reportedIds = useRef(new Set<string>());

  useFocusEffect(
    useCallback(() => {
      const ids = items
        .filter((item) => item.kind === kind && item.refId === refId && !item.read)
        .map((item) => item.id)
        .filter((id) => !reportedIds.current.has(id));
      if (ids.length === 0) return;
      ids.forEach((id) => reportedIds.current.add(id));
      notificationReadWrite.enqueue({ ids });
    }, [items, kind, refId]),
  );
}
