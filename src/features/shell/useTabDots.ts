import { useHasAdminWork } from '@/features/admin/queries';
import { useHasFailedDeliveries } from '@/features/crm/queries';
import { useUnreadMessageCount } from '@/features/messages/queries';
import { useUnreadNotificationCount } from '@/features/notifications/queries';
import { useHasClientBadges } from '@/features/pipeline/queries';
import { useWaitingCounts } from '@/features/schedule/useWaitingCounts';
import { useCurrentUser } from '@/session';

/** Whether each tab, by route name, has something that the user has not dealt with. */
export function useTabDots(): Partial<Record<string, boolean>> {
  const { role } = useCurrentUser();
  return {
    admin: useHasAdminWork(role === 'operator'),
    inbox: useUnreadNotificationCount() > 0,
    messages: useUnreadMessageCount() > 0,
    pipeline: useHasClientBadges(role === 'agent'),
    schedule: useWaitingCounts({ enabled: role === 'agent' }).totalCount > 0,
    settings: useHasFailedDeliveries({ enabled: role === 'agent' }),
  };
}
