import { ApiError } from '@/api/ApiError';

import { getRetryDelayMs } from './retryPolicy';

function createError(status: number, retryAfterSeconds?: number) {
  return new ApiError({
    code: 'any',
    status,
    parameters: retryAfterSeconds ? { retryAfterSeconds } : {},
  });
}

test.each([
  ['no response, first failure', createError(0), 1, 1000],
  ['no response, third failure', createError(0), 3, 4000],
  ['no response, for hours', createError(0), 5000, 30_000],
  ['a server that is down for long', createError(503), 100, 30_000],
  ['an expired session', createError(401), 1, 1000],
  ['a short rate limit', createError(429, 20), 1, 20_000],
])('%s is retried', (_name, error, failureCount, expectedDelayMs) => {
  expect(getRetryDelayMs(error, failureCount)).toBe(expectedDelayMs);
});

test.each([
  ['invalid input', createError(422), 1],
  ['a long rate limit', createError(429, 3600), 1],
  ['the eighth server error in a row', createError(500), 8],
  ['an exception in the app', new TypeError('undefined is not a function'), 1],
])('%s is a refusal', (_name, error, failureCount) => {
  expect(getRetryDelayMs(error, failureCount)).toBeUndefined();
});
