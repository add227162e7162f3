import { msg, t } from '@lingui/core/macro';

import { api, queryClient, unwrapResponse, type ErrorMessages, type Schemas } from '@/api';
import { defineWrite } from '@/offline';

import { THREAD_LIST_KEY, updateHistory } from './queries';
import { mergeMessages, type Thread } from './threadHistory';

export const errorMessages: ErrorMessages = {
  thread_not_found: msg`You’re no longer linked, so this conversation is closed.`,
  property_not_found: msg`This home is no longer listed.`,
  invalid_character: msg`The message holds a character that can’t be sent.`,
};

export interface OutgoingMessage {
  id: string;
  threadId: string;
  text: string;
  property?: Schemas['PropertySummary'];
}

export const messageWrite = defineWrite({
  kind: 'messages.send',
  send: ({ id, threadId, text, property }: OutgoingMessage, headers) =>
    unwrapResponse(
      api.POST('/threads/{threadId}/messages', {
        params: { path: { threadId } },
        body: { id, text, propertyId: property?.id },
        headers,
      }),
    ),
  onSent: (message) =>
    updateHistory(message.threadId, (history) => ({
      ...history,
      items: mergeMessages(history.items, [message]),
    })),
  getStaleKeys: () => [['threads']],
  // A closed conversation has no bubble on which to show the failure.
  showsRefusalInline: ({ code }) => code !== 'thread_not_found',
  describe: ({ text }) => (text ? t`Your message “${text}”` : t`Sharing a home`),
  errorMessages,
});

interface ReadReceipt {
  threadId: string;
  through: number;
}

function applyReceipt(thread: Thread, { threadId, through }: ReadReceipt): Thread {
  const isCovered = thread.id === threadId && (thread.lastMessage?.sequence ?? 0) <= through;
  return isCovered ? { ...thread, unreadCount: 0 } : thread;
}

function applyReceiptToList(data: { pages: Schemas['ThreadPage'][] }, receipt: ReadReceipt) {
  const thread = data.pages.flatMap((page) => page.items).find(({ id }) => id === receipt.threadId);
  const readCount = thread ? thread.unreadCount - applyReceipt(thread, receipt).unreadCount : 0;
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => applyReceipt(item, receipt)),
    unreadCount: page.unreadCount - readCount,
  }));
  return { ...data, pages };
}

export const readReceiptWrite = defineWrite({
  kind: 'messages.read',
  send: ({ threadId, through }: ReadReceipt, headers) =>
    api.POST('/threads/{threadId}/read', {
      params: { path: { threadId }, query: { through } },
      headers,
    }),
  applyToCache(receipt) {
    updateHistory(receipt.threadId, (history) => ({
      ...history,
      thread: applyReceipt(history.thread, receipt),
    }));
    queryClient.setQueriesData<{ pages: Schemas['ThreadPage'][] }>(
      { queryKey: THREAD_LIST_KEY },
      (data) => data && applyReceiptToList(data, receipt),
    );
  },
  getStaleKeys: () => [THREAD_LIST_KEY, ['notifications']],
  ignoresRefusal: true,
});

export const conductReportWrite = defineWrite({
  kind: 'messages.report',
  send: ({ threadId, ...body }: Schemas['ConductReportRequest'] & { threadId: string }, headers) =>
    api.POST('/threads/{threadId}/reports', { params: { path: { threadId } }, body, headers }),
  describe: () => t`Your report`,
  errorMessages,
});
