export { defineWrite } from './defineWrite';
export { discardWrite } from './queueStore';
export {
  describeRefusedWrite,
  usePendingWriteCount,
  useRefusedWrites,
  useWrites,
} from './selectors';
export type { QueuedWrite } from './types';
