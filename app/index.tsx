export { EntryScreen as default } from '@/features/shell/EntryScreen';
