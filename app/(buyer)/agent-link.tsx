export { AgentLinkScreen as default } from '@/features/agent-link/AgentLinkScreen';
