import { keepPreviousData, useQuery } from '@tanstack/react-query';

import {
  api,
  hasErrorStatus,
  queryClient,
  unwrapResponse,
  useApiMutation,
  usePagedQuery,
} from '@/api';
import { useCurrentUser } from '@/session';

import { mergeMessages, mergeNewestPage, type ThreadHistory } from './threadHistory';

export const THREAD_LIST_KEY = ['threads', 'list'];

const PAGE_SIZE = 40;
/** After this long, a refetch reloads the newest page, so that its cards show current prices. */
const MAX_CARD_AGE_MS = 10 * 60_000;

export function formatThreadId(buyerId: string, agentId: string): string {
  return `${buyerId}_${agentId}`;
}

export function useThreadsQuery(search = '') {
  const { role } = useCurrentUser();
  return usePagedQuery({
    queryKey: [...THREAD_LIST_KEY, { search }],
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/threads', { params: { query: { cursor, search } } })),
    enabled: role !== 'operator',
    placeholderData: keepPreviousData,
    meta: { persist: search === '' },
  });
}

export function useUnreadMessageCount(): number {
  return useThreadsQuery().data?.pages[0]?.unreadCount ?? 0;
}

function getHistoryKey(threadId: string) {
  return ['threads', threadId, 'messages'];
}

function getCachedHistory(threadId: string) {
  return queryClient.getQueryData<ThreadHistory | null>(getHistoryKey(threadId));
}

export function updateHistory(
  threadId: string,
  update: (history: ThreadHistory) => ThreadHistory,
): void {
  const history = getCachedHistory(threadId);
  if (history) queryClient.setQueryData(getHistoryKey(threadId), update(history));
}

function fetchMessages(threadId: string, query: { after?: string; cursor?: string }) {
  return unwrapResponse(
    api.GET('/threads/{threadId}/messages', {
      params: { path: { threadId }, query: { ...query, limit: PAGE_SIZE } },
    }),
  );
}

/** Catches up from the last seen id. Resolves to null, which erases the cache, if the link ended. */
async function fetchHistory(threadId: string): Promise<ThreadHistory | null> {
  const cached = getCachedHistory(threadId);
  const isRecent = cached && Date.now() - cached.fetchedWholeAt < MAX_CARD_AGE_MS;
  try {
    const page = await fetchMessages(threadId, isRecent ? { after: cached.lastSeen?.id } : {});
    // The cache is read again, because a message may have been sent during the request.
    const fetchedWholeAt = isRecent ? cached.fetchedWholeAt : Date.now();
    return mergeNewestPage(getCachedHistory(threadId), page, fetchedWholeAt);
  } catch (error) {
    if (hasErrorStatus(error, 404, 422)) return null;
    throw error;
  }
}

export function useHistoryQuery(threadId: string) {
  return useQuery({
    queryKey: getHistoryKey(threadId),
    queryFn: () => fetchHistory(threadId),
    staleTime: 0,
  });
}

export function useOlderMessagesMutation(threadId: string) {
  return useApiMutation({
    send: (cursor: string) => fetchMessages(threadId, { cursor }),
    onSuccess: (page, cursor) =>
      updateHistory(threadId, (history) =>
        // The cursor differs if a refetch replaced the history during the request.
        history.nextCursor === cursor
          ? {
              ...history,
              items: mergeMessages(history.items, page.items),
              nextCursor: page.nextCursor,
            }
          : history,
      ),
  });
}
