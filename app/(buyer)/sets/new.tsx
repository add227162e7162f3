export { NewSetScreen as default } from '@/features/preferences/NewSetScreen';
