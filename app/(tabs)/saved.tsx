export { TriageScreen as default } from '@/features/triage/TriageScreen';
