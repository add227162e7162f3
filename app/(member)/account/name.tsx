export { EditNameScreen as default } from '@/features/account/EditNameScreen';
