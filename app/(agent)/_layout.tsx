export { AgentLayout as default } from '@/features/shell/GroupLayouts';
