import type { QueryKey } from '@tanstack/react-query';

import type { ApiError, ErrorMessages, IdempotencyHeaders } from '@/api';

export interface WriteDefinition<Payload, Result> {
  /** Stored with each write. When `Payload` changes shape, add a kind and keep this one. */
  kind: string;
  /** Sends one request. It must pass `headers` on, so that a replay is applied once. */
  send(payload: Payload, headers: IdempotencyHeaders): Promise<Result>;
  /**
   * Shows the write in the query cache. It runs when the write is queued, and again after every
   * fetch and restart while the write is pending, so it must be idempotent.
   */
  applyToCache?(payload: Payload): void;
  onSent?(result: Result, payload: Payload): void;
  /** Runs once the write no longer counts as pending. */
  onRefused?(payload: Payload): void;
  /** Query key prefixes to invalidate once the server has accepted or refused the write. */
  getStaleKeys?(payload: Payload): QueryKey[];
  /** Names the change in the notice of a refusal, such as "Saving 12 Elm St". */
  describe?(payload: Payload): string;
  /** True replaces the notice: the feature shows the refusal from `useWrites` and discards it. */
  showsRefusalInline?(refusal: Refusal): boolean;
  /** Drops a refused write without a trace. Only for writes that the user did not ask for. */
  ignoresRefusal?: boolean;
  errorMessages?: ErrorMessages;
}

export type Refusal = Pick<ApiError, 'code' | 'status' | 'fieldErrors' | 'parameters'>;

export interface QueuedWrite<Payload = unknown> {
  /** Also the Idempotency-Key. */
  id: string;
  kind: string;
  payload: Payload;
  /** Milliseconds since the epoch. */
  queuedAt: number;
  refusal?: Refusal;
}

export type SubmitOutcome<Result> = { status: 'sent'; result: Result } | { status: 'queued' };
