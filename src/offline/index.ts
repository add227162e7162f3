export { defineWrite, type Write } from './defineWrite';
export { discardWrite } from './queueStore';
export {
  describeRefusedWrite,
  usePendingWriteCount,
  useRefusedWrites,
  useWrites,
} from './selectors';
export type { QueuedWrite, SubmitOutcome } from './types';
