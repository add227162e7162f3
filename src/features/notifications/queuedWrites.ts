import { api, queryClient, type Schemas } from '@/api';
import { defineWrite } from '@/offline';

import { NOTIFICATIONS_KEY, type Notification } from './queries';

/** `until` is the time of the newest notification seen, so that later ones stay unread. */
type ReadSelection = { ids: string[] } | { until: string };

type InboxData = { pages: Schemas['NotificationPage'][] };

function isSelected({ id, at }: Notification, selection: ReadSelection): boolean {
  return 'ids' in selection
    ? selection.ids.includes(id)
    : new Date(at) <= new Date(selection.until);
}

function countUnread(pages: InboxData['pages']): number {
  return pages.flatMap((page) => page.items).filter((item) => !item.read).length;
}

function markAsRead(data: InboxData, selection: ReadSelection): InboxData {
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (isSelected(item, selection) ? { ...item, read: true } : item)),
  }));
  // `until` also covers every older page that is not loaded.
  const unloadedCount =
    'until' in selection ? 0 : (data.pages[0]?.unreadCount ?? 0) - countUnread(data.pages);
  const unreadCount = countUnread(pages) + unloadedCount;
  return { ...data, pages: pages.map((page) => ({ ...page, unreadCount })) };
}

export const notificationReadWrite = defineWrite({
  kind: 'notifications.read',
  send: (body: ReadSelection, headers) => api.POST('/notifications/read', { body, headers }),
  applyToCache(selection) {
    queryClient.setQueryData<InboxData>(
      NOTIFICATIONS_KEY,
      (data) => data && markAsRead(data, selection),
    );
  },
  getStaleKeys: () => [NOTIFICATIONS_KEY],
  ignoresRefusal: true,
});
