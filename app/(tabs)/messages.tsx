export { ThreadListScreen as default } from '@/features/messages/ThreadListScreen';
