import { router } from 'expo-router';

import { useCurrentUser } from '@/session';
import { navigateToTab } from '@/ui';

import { formatThreadId, useThreadsQuery } from './queries';

export function openThread(threadId: string): void {
  router.push({ pathname: '/threads/[threadId]', params: { threadId } });
}

/** Opens an agent's thread with `buyerId`, or a buyer's only thread. */
export function useOpenThread(): (buyerId?: string) => void {
  const user = useCurrentUser();
  const [firstThread] = useThreadsQuery().items;
  return (buyerId) => {
    if (user.role === 'agent' && buyerId) openThread(formatThreadId(buyerId, user.id));
    else if (user.role === 'buyer' && firstThread) openThread(firstThread.id);
    else navigateToTab('/messages');
  };
}
