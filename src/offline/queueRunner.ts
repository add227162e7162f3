import { focusManager, onlineManager, type QueryKey } from '@tanstack/react-query';

import { ApiError, invalidateQueryKeys, queryClient } from '@/api';
import { useSession } from '@/session/store';

import {
  discardWrite,
  listPendingWrites,
  loadWrites,
  unloadWrites,
  updateWrites,
  writeDefinitions,
} from './queueStore';
import { getRetryDelayMs, MAX_WRITE_AGE_MS } from './retryPolicy';
import type { QueuedWrite, SubmitOutcome } from './types';

interface Submitter {
  resolve(outcome: SubmitOutcome<unknown>): void;
  reject(error: unknown): void;
}

/** Callers of `submit` that still await a verdict, by write id. */
export const submitters = new Map<string, Submitter>();

interface Run {
  isSending: boolean;
  /** Consecutive failures of the first pending write with the same HTTP status. */
  failure?: { status: number; count: number };
  retryTimer?: ReturnType<typeof setTimeout>;
  staleKeys: QueryKey[];
}

/** Replaced when the account changes, so that a late response cannot touch another's queue. */
let currentRun: Run | undefined;

function applyPendingWrites(): void {
  for (const { kind, payload } of listPendingWrites()) {
    writeDefinitions.get(kind)?.applyToCache?.(payload);
  }
}

function releaseSubmitters(): void {
  submitters.forEach((submitter) => submitter.resolve({ status: 'queued' }));
  submitters.clear();
}

function sendWrite(write: QueuedWrite): Promise<unknown> {
  const definition = writeDefinitions.get(write.kind);
  if (!definition || Date.now() - write.queuedAt > MAX_WRITE_AGE_MS) {
    return Promise.reject(new ApiError({ code: 'write_expired', status: 410 }));
  }
  return definition.send(write.payload, { 'Idempotency-Key': write.id });
}

function completeWrite({ id, kind, payload }: QueuedWrite, result: unknown): void {
  discardWrite(id);
  writeDefinitions.get(kind)?.onSent?.(result, payload);
  // `onSent` may have stored a response that predates later writes.
  applyPendingWrites();
  submitters.get(id)?.resolve({ status: 'sent', result });
}

function refuseWrite({ id, kind }: QueuedWrite, error: unknown): void {
  const submitter = submitters.get(id);
  if (submitter || writeDefinitions.get(kind)?.ignoresRefusal) {
    discardWrite(id);
    submitter?.reject(error);
    return;
  }
  const { code, status, fieldErrors, parameters } =
    error instanceof ApiError ? error : new ApiError({ code: 'unexpected_error' });
  const refusal = { code, status, fieldErrors, parameters };
  updateWrites((writes) =>
    writes.map((write) => (write.id === id ? { ...write, refusal } : write)),
  );
}

function recordFailure(run: Run, error: unknown): number {
  const status = error instanceof ApiError ? error.status : 0;
  run.failure = { status, count: run.failure?.status === status ? run.failure.count + 1 : 1 };
  return run.failure.count;
}

/** Returns true if the server gave a verdict, so that the next write may follow. */
async function processWrite(run: Run, write: QueuedWrite): Promise<boolean> {
  const [attempt] = await Promise.allSettled([sendWrite(write)]);
  if (run !== currentRun) return false;

  if (attempt.status === 'fulfilled') {
    completeWrite(write, attempt.value);
  } else {
    const delayMs = getRetryDelayMs(attempt.reason, recordFailure(run, attempt.reason));
    if (delayMs !== undefined) {
      run.retryTimer = setTimeout(flushWrites, delayMs);
      releaseSubmitters();
      return false;
    }
    refuseWrite(write, attempt.reason);
    writeDefinitions.get(write.kind)?.onRefused?.(write.payload);
  }

  run.failure = undefined;
  submitters.delete(write.id);
  const staleKeys = writeDefinitions.get(write.kind)?.getStaleKeys?.(write.payload) ?? [];
  run.staleKeys.push(...staleKeys);
  return true;
}

/** Sends pending writes one at a time, oldest first, until one has to wait. */
export async function flushWrites(): Promise<void> {
  const run = currentRun;
  if (!run || run.isSending) return;
  run.isSending = true;
  clearTimeout(run.retryTimer);
  try {
    let [write] = listPendingWrites();
    while (write && (await processWrite(run, write))) [write] = listPendingWrites();
  } finally {
    run.isSending = false;
  }
  // One refetch per key follows a whole replay.
  if (run === currentRun) void invalidateQueryKeys(...run.staleKeys.splice(0));
}

function stopRun(): void {
  clearTimeout(currentRun?.retryTimer);
  currentRun = undefined;
  releaseSubmitters();
  unloadWrites();
}

function startRun(): void {
  currentRun = { isSending: false, staleKeys: [] };
  loadWrites();
  applyPendingWrites();
  void flushWrites();
}

function flushWhenActive(isActive: boolean): void {
  if (isActive) void flushWrites();
}

export function startWriteQueue(): () => void {
  const unsubscribeFunctions = [
    useSession.subscribe(({ user }, previous) => {
      if (user?.id === previous.user?.id) return;
      stopRun();
      if (user) startRun();
    }),
    queryClient.getQueryCache().subscribe((event) => {
      const isFetchResult =
        event.type === 'updated' && event.action.type === 'success' && !event.action.manual;
      if (isFetchResult) applyPendingWrites();
    }),
    onlineManager.subscribe(flushWhenActive),
    focusManager.subscribe(flushWhenActive),
  ];
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    stopRun();
  };
}
