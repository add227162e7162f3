import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import { readReceiptWrite } from './queuedWrites';
import type { Thread } from './threadHistory';

/** Marks the thread's messages as read while its screen is in front. */
export function useReadReceipt(thread: Thread | undefined): void {
  const threadId = thread?.id;
  const unreadSequence = thread?.unreadCount ? thread.lastMessage?.sequence : undefined;
  // A refused receipt makes the messages unread again, and must not be sent in a loop.
  const reportedSequence = useRef<number>(undefined);

  useFocusEffect(
    useCallback(() => {
      if (!threadId || !unreadSequence || unreadSequence === reportedSequence.current) return;
      reportedSequence.current = unreadSequence;
      readReceiptWrite.enqueue({ threadId, through: unreadSequence });
    }, [threadId, unreadSequence]),
  );
}
