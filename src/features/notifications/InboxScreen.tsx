import { useLingui } from '@lingui/react/macro';

import { useCurrentUser } from '@/session';
import { EmptyState, IconButton, PagedList, Screen } from '@/ui';

import { openNotification } from './deepLinks';
import { NotificationRow } from './NotificationRow';
import { PushPermissionCard } from './PushPermissionCard';
import { useNotificationsQuery, useUnreadNotificationCount } from './queries';
import { notificationReadWrite } from './queuedWrites';

export function InboxScreen() {
  const { t } = useLingui();
  const { role } = useCurrentUser();
  const query = useNotificationsQuery();
  const unreadCount = useUnreadNotificationCount();
  const [newest] = query.items;
  const emptyMessages = {
    buyer: t`New matches, price changes and news from your agent will appear here.`,
    agent: t`Your clients’ requests, offers and preference changes will appear here.`,
    operator: t`Agents and reports that need review will appear here.`,
  };

  return (
    <Screen
      title={t`Inbox`}
      subtitle={newest && (unreadCount > 0 ? t`${unreadCount} unread` : t`You’re all caught up`)}
      actions={
        newest &&
        unreadCount > 0 && (
          <IconButton
            icon="checkmark-done"
            variant="surface"
            label={t`Mark all as read`}
            onPress={() => notificationReadWrite.enqueue({ until: newest.at })}
          />
        )
      }
    >
      <PagedList
        query={query}
        gap={8}
        keyExtractor={(notification) => notification.id}
        renderItem={({ item }) => (
          <NotificationRow notification={item} onPress={() => openNotification(item, role)} />
        )}
        ListHeaderComponent={query.data && <PushPermissionCard dismissible className="mb-4" />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t`Nothing here yet`}
            message={emptyMessages[role]}
          />
        }
      />
    </Screen>
  );
}
