import { create } from 'zustand';

import { defineAccountValue } from '@/storage';

import type { QueuedWrite, WriteDefinition } from './types';

const storedWrites = defineAccountValue<QueuedWrite[]>('writeQueue', 1);

export const writeDefinitions = new Map<string, WriteDefinition<unknown, unknown>>();

/** The signed-in account's pending and refused writes, oldest first. */
export const useWriteQueue = create<{ writes: QueuedWrite[] }>(() => ({ writes: [] }));

export function loadWrites(): void {
  useWriteQueue.setState({ writes: storedWrites.get() ?? [] });
}

export function unloadWrites(): void {
  useWriteQueue.setState({ writes: [] });
}

export function updateWrites(update: (writes: QueuedWrite[]) => QueuedWrite[]): void {
  const writes = update(useWriteQueue.getState().writes);
  storedWrites.set(writes);
  useWriteQueue.setState({ writes });
}

export function discardWrite(id: string): void {
  updateWrites((writes) => writes.filter((write) => write.id !== id));
}

export function listPendingWrites(): QueuedWrite[] {
  return useWriteQueue.getState().writes.filter((write) => !write.refusal);
}
