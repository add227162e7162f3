import { t } from '@lingui/core/macro';
import * as Notifications from 'expo-notifications';

import type { PushPermission, PushService } from '../types';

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

/** Android needs a channel before it prompts or issues a token. The call does nothing on iOS. */
async function createDefaultChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync('default', {
    name: t`Alerts`,
    importance: Notifications.AndroidImportance.HIGH,
  });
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

  async getToken() {
    await createDefaultChannel();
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
    // Android cannot unregister offline. Revoking the session then stops the pushes later.
    await Promise.allSettled([
      Notifications.dismissAllNotificationsAsync(),
      Notifications.unregisterForNotificationsAsync(),
    ]);
  },
};
