import { t } from '@lingui/core/macro';
import { useShallow } from 'zustand/react/shallow';

import { ApiError, getErrorMessage } from '@/api';

import type { Write } from './defineWrite';
import { useWriteQueue, writeDefinitions } from './queueStore';
import type { QueuedWrite } from './types';

/** The pending and refused writes of one kind, oldest first. */
export function useWrites<Payload>({ kind }: Write<Payload, unknown>): QueuedWrite<Payload>[] {
  return useWriteQueue(
    useShallow(({ writes }) => writes.filter((write) => write.kind === kind)),
  ) as QueuedWrite<Payload>[];
}

/** How many of the user's changes signing out would lose. */
export function usePendingWriteCount(): number {
  return useWriteQueue(
    ({ writes }) => writes.filter(({ kind }) => !writeDefinitions.get(kind)?.ignoresRefusal).length,
  );
}

function needsNotice({ kind, refusal }: QueuedWrite): boolean {
  return refusal !== undefined && !writeDefinitions.get(kind)?.showsRefusalInline?.(refusal);
}

/** Refused writes that no feature shows by itself. */
export function useRefusedWrites(): QueuedWrite[] {
  return useWriteQueue(useShallow(({ writes }) => writes.filter(needsNotice)));
}

export function describeRefusedWrite({ kind, payload, refusal }: QueuedWrite) {
  const definition = writeDefinitions.get(kind);
  const error = refusal && new ApiError({ ...refusal, errors: refusal.fieldErrors });
  return {
    title: definition?.describe?.(payload) ?? t`An earlier change`,
    reason: getErrorMessage(error, definition?.errorMessages),
  };
}
