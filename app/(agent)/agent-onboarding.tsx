export { AgentOnboardingScreen as default } from '@/features/agent-onboarding/AgentOnboardingScreen';
