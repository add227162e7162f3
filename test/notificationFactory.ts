import type { Notification } from '@/features/notifications/queries';

export function createNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: 'notification-1',
    userId: 'user-1',
    clientId: null,
    kind: 'message',
    refId: 'thread-1',
    title: 'Morgan Lee',
    body: 'See you at ten',
    at: '2027-01-04T15:00:00.123456Z',
    read: false,
    ...overrides,
  };
}
