import { api, unwrapResponse, usePagedQuery, type Schemas } from '@/api';

export type Notification = Schemas['NotificationResponse'];

export const NOTIFICATIONS_KEY = ['notifications'];

export function useNotificationsQuery() {
  return usePagedQuery({
    queryKey: NOTIFICATIONS_KEY,
    fetchPage: (cursor) =>
      unwrapResponse(api.GET('/notifications', { params: { query: { cursor } } })),
  });
}

export function useUnreadNotificationCount(): number {
  return useNotificationsQuery().data?.pages[0]?.unreadCount ?? 0;
}
