import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';

import { CountBadge, IconButton } from '@/ui';

import { useUnreadNotificationCount } from './queries';

export function NotificationBell() {
  const { t } = useLingui();
  const unreadCount = useUnreadNotificationCount();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        variant="surface"
        label={unreadCount > 0 ? t`Inbox, ${unreadCount} unread` : t`Inbox`}
        onPress={() => router.push('/notifications')}
      />
      {unreadCount > 0 && <CountBadge count={unreadCount} className="absolute -right-1 -top-1" />}
    </View>
  );
}
