export { useRealtimeEvent } from './events';
