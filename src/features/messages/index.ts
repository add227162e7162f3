export { ShareHomeSheet } from './ShareHomeSheet';
export { useOpenThread } from './useOpenThread';
