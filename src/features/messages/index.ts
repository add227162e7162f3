export { useUnreadMessageCount } from './queries';
export { ShareHomeSheet } from './ShareHomeSheet';
export { useOpenThread } from './useOpenThread';
