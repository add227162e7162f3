export { ShowingScreen as default } from '@/features/showings/ShowingScreen';
