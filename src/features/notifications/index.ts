export { NotificationBell } from './NotificationBell';
export { PushPermissionCard } from './PushPermissionCard';
export { useMarkNotificationsRead } from './useMarkNotificationsRead';
