export { ShowingRequestScreen as default } from '@/features/showings/ShowingRequestScreen';
