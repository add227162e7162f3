import * as Notifications from 'expo-notifications';

import type { PushPermission, PushService } from '../types';
import { blockSessionChannels, createDefaultChannel, openSessionChannel } from './pushChannels';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

function toPushPermission(response: Notifications.NotificationPermissionsStatus): PushPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

function readPushData({ content, trigger }: Notifications.NotificationRequest) {
  // On iOS, `content.data` holds only the payload's `body` key, which is Expo's own convention.
  return content.data ?? (trigger as Notifications.PushNotificationTrigger | null)?.payload ?? {};
}

export const nativePush: PushService = {
  getPermission: async () => toPushPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createDefaultChannel();
    return toPushPermission(await Notifications.requestPermissionsAsync());
  },

  async getToken(sessionToken) {
    await createDefaultChannel();
    await openSessionChannel(sessionToken);
    return String((await Notifications.getDevicePushTokenAsync()).data);
  },

  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(readPushData(response.notification.request));
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) reportTap(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },

  async unregister() {
    await Promise.allSettled([
      blockSessionChannels(),
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },
};
