export { EditSetScreen as default } from '@/features/preferences/EditSetScreen';
