import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createPage, device, emitSocketEvent, renderRoute, stubApi } from '../../../test';
import { createNotification } from '../../../test/notificationFactory';
import type { Notification } from './queries';

function stubInbox(items: Notification[], unreadCount = items.length) {
  stubApi('get', '/notifications', { ...createPage(items), unreadCount });
}

test('an empty inbox says what will appear', async () => {
  stubInbox([]);

  await renderRoute('/inbox', 'operator');

  expect(await screen.findByText(/reports that need review/)).toBeOnTheScreen();
});

test('a new notification appears without a refresh', async () => {
  stubInbox([]);
  await renderRoute('/notifications');
  await screen.findByText('Nothing here yet');
  stubInbox([createNotification()]);

  await emitSocketEvent('notification.new', { kind: 'message' });

  expect(await screen.findByText('See you at ten')).toBeOnTheScreen();
});

test('a tap marks the notification as read and opens its screen', async () => {
  stubInbox([createNotification()]);
  const requests = stubApi('post', '/notifications/read');
  const app = await renderRoute('/notifications');

  await userEvent.press(await screen.findByRole('button', { name: /Unread, Morgan Lee/ }));

  expect(app.getPathname()).toBe('/threads/thread-1');
  await waitFor(() => expect(requests[0]?.body).toEqual({ ids: ['notification-1'] }));
});

test('marking all as read works offline and covers pages that are not loaded', async () => {
  stubInbox([createNotification()], 45);
  await renderRoute('/notifications');
  await screen.findByText('45 unread');
  await device.setNetwork('offline');

  await userEvent.press(screen.getByRole('button', { name: 'Mark all as read' }));

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});

test('with push denied, the inbox still fills and leads to Settings', async () => {
  device.push.getPermission.mockResolvedValue('denied');
  stubInbox([createNotification()]);
  await renderRoute('/notifications');

  await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(device.openSettings).toHaveBeenCalled();
  expect(screen.getByText('See you at ten')).toBeOnTheScreen();
});
