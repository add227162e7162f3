import { randomUUID } from 'expo-crypto';

import { flushWrites, submitters } from './queueRunner';
import { updateWrites, writeDefinitions } from './queueStore';
import type { SubmitOutcome, WriteDefinition } from './types';

export interface Write<Payload, Result> {
  kind: string;
  /** Stores the write and returns at once. A refusal is kept and shown to the user. */
  enqueue(payload: Payload): void;
  /**
   * For forms. Resolves once the server accepts the write or it has to wait for a connection.
   * Rejects with the `ApiError` if the server refuses it meanwhile.
   */
  submit(payload: Payload): Promise<SubmitOutcome<Result>>;
}

/** Declares a write that survives restarts and is replayed in order, exactly once. */
export function defineWrite<Payload, Result = unknown>(
  definition: WriteDefinition<Payload, Result>,
): Write<Payload, Result> {
  const { kind } = definition;
  writeDefinitions.set(kind, definition);

  function appendWrite(id: string, payload: Payload): void {
    updateWrites((writes) => [...writes, { id, kind, payload, queuedAt: Date.now() }]);
    definition.applyToCache?.(payload);
    void flushWrites();
  }

  return {
    kind,
    enqueue: (payload) => appendWrite(randomUUID(), payload),
    submit: (payload) =>
      new Promise((resolve, reject) => {
        const id = randomUUID();
        submitters.set(id, {
          resolve: (outcome) => resolve(outcome as SubmitOutcome<Result>),
          reject,
        });
        appendWrite(id, payload);
      }),
  };
}
