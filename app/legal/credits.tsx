export { CreditsScreen as default } from '@/features/legal/CreditsScreen';
