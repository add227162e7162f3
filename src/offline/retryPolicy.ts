import { ApiError, hasErrorStatus, isTransientError } from '@/api/ApiError';

/** The server keeps an Idempotency-Key for longer than this. */
export const MAX_WRITE_AGE_MS = 14 * 24 * 60 * 60_000;

const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;
const MAX_RATE_LIMIT_DELAY_SECONDS = 60;
const MAX_SERVER_ERROR_COUNT = 8;

/** Returns the delay before the next attempt, or undefined if `error` is a refusal. */
export function getRetryDelayMs(error: unknown, failureCount: number): number | undefined {
  if (!(error instanceof ApiError)) return undefined;
  if (error.status === 429) {
    const seconds = Number(error.parameters.retryAfterSeconds ?? MAX_RATE_LIMIT_DELAY_SECONDS);
    return seconds <= MAX_RATE_LIMIT_DELAY_SECONDS ? seconds * 1000 : undefined;
  }
  // A write that keeps crashing the server must not block the writes behind it.
  if (error.status === 500 && failureCount >= MAX_SERVER_ERROR_COUNT) return undefined;
  if (!isTransientError(error) && !hasErrorStatus(error, 401)) return undefined;
  return Math.min(BASE_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
