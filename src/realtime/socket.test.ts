import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api';
import { signOut, useSession } from '@/session';

import {
  countOpenSockets,
  createProblem,
  createUser,
  emitSocketEvent,
  startApp,
  stubApi,
} from '../../test';
import { closeSocketsFromServer } from '../../test/fakeSocket';

afterEach(() => focusManager.setFocused(undefined));

test('an unverified user has no socket', async () => {
  await startApp(createUser({ phoneVerified: false }));

  expect(countOpenSockets()).toBe(0);
});

test('the socket is open only in the foreground', async () => {
  await startApp(createUser());

  focusManager.setFocused(false);
  const backgroundCount = countOpenSockets();
  focusManager.setFocused(true);

  expect([backgroundCount, countOpenSockets()]).toEqual([0, 1]);
});

test('signing out closes the socket', async () => {
  await startApp(createUser());

  await act(signOut);

  expect(countOpenSockets()).toBe(0);
});

test('a socket that the server closes for a revoked session signs the user out', async () => {
  await startApp(createUser());
  stubApi('get', '/me', createProblem(401, 'unauthorized'));

  await closeSocketsFromServer();

  await waitFor(() => expect(useSession.getState().status).toBe('guest'));
});

test.each([
  ['message.new', 'threads'],
  ['message.read', 'threads'],
  ['pref.changed', 'clients'],
  ['showing.updated', 'showings'],
  ['offer.updated', 'offers'],
  ['notification.new', 'notifications'],
  ['connect', 'notifications'],
])('%s makes the %s queries stale', async (eventName, keyPrefix) => {
  await startApp(createUser());
  queryClient.setQueryData([keyPrefix, 'any'], 'cached');

  await emitSocketEvent(eventName, {});

  await waitFor(() =>
    expect(queryClient.getQueryState([keyPrefix, 'any'])?.isInvalidated).toBe(true),
  );
});
