import { router } from 'expo-router';

import type { User } from '@/session';
import { navigateToTab } from '@/ui';

import type { Notification } from './queries';
import { notificationReadWrite } from './queuedWrites';

/** The fields that an inbox row and a push have in common. A newer server may add kinds. */
type NotificationLink = Pick<Notification, 'id' | 'refId'> & { kind: string };

const TAB_PATHS = ['/home', '/admin'];

/** Returns the screen of a notification, or undefined for an unknown kind. */
function getNotificationPath(
  { kind, refId }: NotificationLink,
  role: User['role'],
): string | undefined {
  const id = encodeURIComponent(refId);
  const paths: Record<Notification['kind'], string> = {
    newMatch: `/home?setId=${id}`,
    listingUpdate: `/properties/${id}`,
    prefChange: `/clients/${id}?tab=preferences`,
    newClient: `/clients/${id}`,
    showing: `/showings/${id}`,
    offer: `/offers/${id}`,
    letter: role === 'agent' ? `/clients/${id}?tab=letter` : '/approval-letter',
    message: `/threads/${id}`,
    agentStatus: role === 'agent' ? '/agent-status' : '/agent-link',
    adminReview: `/admin?tab=${id}`,
  };
  return new Map(Object.entries(paths)).get(kind);
}

export function openNotification(link: NotificationLink, role: User['role']): void {
  notificationReadWrite.enqueue({ ids: [link.id] });
  const path = getNotificationPath(link, role);
  if (!path) return;

  const isTab = TAB_PATHS.some((tabPath) => path.startsWith(tabPath));
  if (isTab) navigateToTab(path);
  else router.navigate(path);
}
