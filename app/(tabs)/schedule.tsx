export { ScheduleScreen as default } from '@/features/showings/ScheduleScreen';
