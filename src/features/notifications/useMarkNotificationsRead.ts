import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useNotificationsQuery } from './queries';
import { notificationReadWrite } from './queuedWrites';

/** While the screen is in front, marks the loaded notifications about `refId` as read. */
export function useMarkNotificationsRead(refId: string): void {
  const { items } = useNotificationsQuery();
  // A refused write makes a notification unread again, and must not be sent in a loop.
  const reportedIds = useRef(new Set<string>());

  useFocusEffect(
    useCallback(() => {
      const ids = items
        .filter((item) => item.refId === refId && !item.read && !reportedIds.current.has(item.id))
        .map((item) => item.id);
      if (ids.length === 0) return;
      ids.forEach((id) => reportedIds.current.add(id));
      notificationReadWrite.enqueue({ ids });
    }, [items, refId]),
  );
}
