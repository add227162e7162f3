export { AgentStatusScreen as default } from '@/features/agent-onboarding/AgentStatusScreen';
