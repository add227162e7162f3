export { ClientScreen as default } from '@/features/pipeline/client/ClientScreen';
