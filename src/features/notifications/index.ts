export { NotificationBell } from './NotificationBell';
export { PushPermissionCard } from './PushPermissionCard';
export { useUnreadNotificationCount } from './queries';
