import { act, waitFor } from '@testing-library/react-native';

import { api, queryClient } from '@/api';
import { defineAccountValue } from '@/storage';
import { mmkv } from '@/storage/storedValue';

import {
  createProblem,
  createUser,
  device,
  signInAs,
  startApp,
  stopApp,
  stubApi,
} from '../../test';
import { signOut, useSession } from '.';

function readAllStorage() {
  return mmkv
    .getAllKeys()
    .map((key) => mmkv.getString(key))
    .join();
}

async function cacheQuery(name: string, meta?: { persist: boolean }) {
  await queryClient.fetchQuery({ queryKey: [name], queryFn: () => `${name} data`, meta });
}

async function waitUntilStored(name: string) {
  await waitFor(() => expect(readAllStorage()).toContain(`${name} data`));
}

test('a restart without a network restores the user and the cached queries', async () => {
  const user = createUser();
  await startApp(user);
  await cacheQuery('homes');
  await waitUntilStored('homes');

  stopApp();
  await device.setNetwork('offline');
  await startApp();

  expect(useSession.getState()).toMatchObject({ status: 'signedIn', user });
  expect(queryClient.getQueryData(['homes'])).toBe('homes data');
});

test('a query whose refetch failed is still restored', async () => {
  await startApp(createUser());
  await cacheQuery('homes');
  await queryClient.prefetchQuery({
    queryKey: ['homes'],
    queryFn: () => Promise.reject(new Error('offline')),
    staleTime: 0,
  });
  await cacheQuery('later');
  await waitUntilStored('later');

  stopApp();
  await startApp();

  expect(queryClient.getQueryState(['homes'])).toMatchObject({ data: 'homes data', error: null });
});

test('a query that opts out of persistence never reaches storage', async () => {
  await startApp(createUser());

  await cacheQuery('letter', { persist: false });
  await cacheQuery('homes');
  await waitUntilStored('homes');

  expect(readAllStorage()).not.toContain('letter data');
});

test('a token that survived a reinstall is discarded', async () => {
  await device.secureStore.setItem('sessionToken', 'old-token');

  await startApp();

  expect(useSession.getState().status).toBe('guest');
  expect(await device.secureStore.getItem('sessionToken')).toBeNull();
});

test('a 401 ends the session', async () => {
  await startApp(createUser());
  stubApi('get', '/notifications', createProblem(401, 'unauthorized'));

  await expect(api.GET('/notifications')).rejects.toMatchObject({ status: 401 });

  expect(useSession.getState()).toMatchObject({ status: 'guest', hasExpired: true });
  expect(await device.secureStore.getItem('sessionToken')).toBeNull();
});

test('a late 401 for the previous account leaves the current session open', async () => {
  await startApp(createUser());
  let respond = (_response: Response) => {};
  const requests = stubApi(
    'get',
    '/notifications',
    () => new Promise<Response>((resolve) => (respond = resolve)),
  );
  const call = api.GET('/notifications');
  await waitFor(() => expect(requests).toHaveLength(1));
  await signOut();
  await signInAs(createUser());

  respond(createProblem(401, 'unauthorized'));

  await expect(call).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().status).toBe('signedIn');
});

test('signing out leaves nothing of the account in storage or memory', async () => {
  await startApp(createUser());
  defineAccountValue('draft').set('private text');
  await cacheQuery('homes');
  await waitUntilStored('homes');

  await signOut();

  expect(mmkv.getAllKeys()).toEqual([]);
  expect(queryClient.getQueryData(['homes'])).toBeUndefined();
});

test('a response that arrives after sign-out is not handed to its caller', async () => {
  await startApp(createUser());
  let sendResponse: (() => void) | undefined;
  stubApi(
    'get',
    '/approval-letter/summary',
    () =>
      new Promise((resolve) => {
        sendResponse = () => resolve({ letter: null });
      }),
  );
  const call = api.GET('/approval-letter/summary');
  await waitFor(() => expect(sendResponse).toBeDefined());

  await act(signOut);
  sendResponse?.();

  await expect(call).rejects.toMatchObject({ code: 'session_ended' });
});

test('signing out deletes an exported data file', async () => {
  await startApp(createUser());

  await act(signOut);

  expect(device.deleteSharedFiles).toHaveBeenCalled();
});

test('signing out stops the phone’s pushes', async () => {
  await startApp(createUser());

  await signOut();

  expect(device.push.unregister).toHaveBeenCalled();
});

test('a session that was signed out offline is revoked on reconnecting', async () => {
  const user = createUser();
  const requests = stubApi('delete', '/auth/session');
  await startApp(user);
  await device.setNetwork('offline');
  await act(signOut);

  await device.setNetwork('online');

  await waitFor(() => expect(requests).not.toHaveLength(0));
  expect(requests[0]?.headers.get('Authorization')).toBe(`Bearer token-${user.id}`);
});

test('a time zone that differs from the server’s is reported', async () => {
  const user = createUser();
  const requests = stubApi('patch', '/me', user);

  await startApp({ ...user, timeZone: 'Pacific/Chatham' });

  await waitFor(() => expect(requests[0]?.body).toEqual({ timeZone: user.timeZone }));
});
