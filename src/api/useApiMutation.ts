import {
  hashKey,
  useMutation,
  type MutateOptions,
  type UseMutationOptions,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { isTransientError } from './ApiError';
import type { IdempotencyHeaders } from './types';

interface ApiMutationOptions<Result, Variables> extends Omit<
  UseMutationOptions<Result, Error, Variables>,
  'mutationFn'
> {
  send(variables: Variables, headers: IdempotencyHeaders): Promise<Result>;
}

/**
 * `useMutation` for a write that needs a connection. A double tap joins the running request, and
 * a retry of the same variables reuses the Idempotency-Key until the server gives a verdict.
 */
export function useApiMutation<Result, Variables = void>({
  send,
  ...options
}: ApiMutationOptions<Result, Variables>) {
  const idempotencyKeys = useRef(new Map<string, string>());
  const runningCalls = useRef(new Map<string, Promise<Result>>());

  async function sendWithKey(variables: Variables): Promise<Result> {
    const hash = hashKey([variables]);
    const key = idempotencyKeys.current.get(hash) ?? randomUUID();
    idempotencyKeys.current.delete(hash);
    try {
      return await send(variables, { 'Idempotency-Key': key });
    } catch (error) {
      if (isTransientError(error)) idempotencyKeys.current.set(hash, key);
      throw error;
    }
  }

  const mutation = useMutation({ ...options, mutationFn: sendWithKey });

  type Callbacks = MutateOptions<Result, Error, Variables>;

  function mutateAsync(variables: Variables, callbacks?: Callbacks): Promise<Result> {
    const hash = hashKey([variables]);
    const call =
      runningCalls.current.get(hash) ??
      mutation.mutateAsync(variables, callbacks).finally(() => runningCalls.current.delete(hash));
    runningCalls.current.set(hash, call);
    return call;
  }

  function mutate(variables: Variables, callbacks?: Callbacks): void {
    // The failure is reported through `error` and `onError`.
    mutateAsync(variables, callbacks).catch(() => {});
  }

  return { ...mutation, mutate, mutateAsync };
}
