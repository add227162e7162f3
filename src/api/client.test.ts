import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createProblem, createUser, device, QueryProvider, startApp, stubApi } from '../../test';
import { api, isOffline, useApiMutation } from '.';

const user = createUser();

beforeEach(() => startApp(user));

function dropConnection(): never {
  throw new TypeError('Network request failed');
}

describe('a request', () => {
  test('carries the session token', async () => {
    const requests = stubApi('post', '/notifications/read');

    await api.POST('/notifications/read', { body: {} });

    expect(requests[0]?.headers.get('Authorization')).toBe(`Bearer token-${user.id}`);
  });

  test('rejects with the problem’s code, field errors and request id', async () => {
    const errors = [{ field: 'displayName', code: 'string_too_long' }];
    stubApi('patch', '/me', createProblem(422, 'validation_failed', { errors }));

    await expect(api.PATCH('/me', { body: {} })).rejects.toMatchObject({
      status: 422,
      code: 'validation_failed',
      fieldErrors: errors,
      requestId: 'request-1',
    });
  });

  test('rejects with the status when a proxy answers with a page', async () => {
    stubApi('patch', '/me', new Response('<h1>Bad Gateway</h1>', { status: 502 }));

    await expect(api.PATCH('/me', { body: {} })).rejects.toMatchObject({ status: 502 });
  });

  test('is treated as offline when a captive portal answers 200 with a page', async () => {
    const headers = { 'Content-Type': 'text/html' };
    stubApi('patch', '/me', new Response('<h1>Hotel Wi-Fi</h1>', { headers }));

    await expect(api.PATCH('/me', { body: {} })).rejects.toMatchObject({ code: 'offline' });
  });

  test('is not sent without a network', async () => {
    const requests = stubApi('patch', '/me', user);
    await device.setNetwork('offline');

    await expect(api.PATCH('/me', { body: {} })).rejects.toMatchObject({ code: 'offline' });
    expect(requests).toEqual([]);
  });

  test('rejects with `timeout` when its 15-second timer fires', async () => {
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    stubApi('patch', '/me', () => {
      setTimeoutSpy.mock.calls.findLast(([, delayMs]) => delayMs === 15_000)?.[0]();
      setTimeoutSpy.mockRestore();
      return new Promise<never>(() => {});
    });

    await expect(api.PATCH('/me', { body: {} })).rejects.toMatchObject({ code: 'timeout' });
  });
});

test('an unreachable server counts as offline until it answers again', async () => {
  stubApi('patch', '/me', dropConnection);
  await expect(api.PATCH('/me', { body: {} })).rejects.toMatchObject({ code: 'offline' });
  expect(isOffline()).toBe(true);

  await api.GET('/me');

  expect(isOffline()).toBe(false);
});

test('the probe ends the offline state without a request from the user', async () => {
  stubApi('patch', '/me', dropConnection);
  await expect(api.PATCH('/me', { body: {} })).rejects.toMatchObject({ code: 'offline' });

  await waitFor(() => expect(isOffline()).toBe(false));
});

describe('useApiMutation', () => {
  function renderMutation(onSuccess?: () => void) {
    const { result } = renderHook(
      () =>
        useApiMutation({
          send: (displayName: string, headers) =>
            api.PATCH('/me', { body: { displayName }, headers }),
          onSuccess,
        }),
      { wrapper: QueryProvider },
    );
    return (...names: string[]) =>
      act(() => Promise.allSettled(names.map((name) => result.current.mutateAsync(name))));
  }

  function countKeys(requests: { headers: Headers }[]) {
    return new Set(requests.map(({ headers }) => headers.get('Idempotency-Key'))).size;
  }

  test('a double tap sends one request and succeeds once', async () => {
    const requests = stubApi('patch', '/me', user);
    const onSuccess = jest.fn();

    await renderMutation(onSuccess)('Ana', 'Ana');

    expect(requests).toHaveLength(1);
    expect(onSuccess).toHaveBeenCalledTimes(1);
  });

  test('a retry after a lost response reuses the key', async () => {
    const requests = stubApi('patch', '/me', dropConnection);
    const submit = renderMutation();

    await submit('Ana');
    await submit('Ana');

    expect([requests.length, countKeys(requests)]).toEqual([2, 1]);
  });

  test('a repeat after success gets a new key', async () => {
    const requests = stubApi('patch', '/me', user);
    const submit = renderMutation();

    await submit('Ana');
    await submit('Ana');

    expect(countKeys(requests)).toBe(2);
  });
});
