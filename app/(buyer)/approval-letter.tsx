export { LetterScreen as default } from '@/features/letters/LetterScreen';
