import { act, waitFor } from '@testing-library/react-native';

import { api, queryClient } from '@/api';
import { signOut, useSession } from '@/session';

import {
  createProblem,
  createUser,
  device,
  signInAs,
  startApp,
  stopApp,
  stubApi,
  type StubRequest,
} from '../../test';
import { defineWrite } from '.';
import { updateWrites, useWriteQueue } from './queueStore';
import { MAX_WRITE_AGE_MS } from './retryPolicy';

const user = createUser();

const onRefused = jest.fn();

const renameWrite = defineWrite({
  kind: 'test.rename',
  send: (displayName: string, headers) => api.PATCH('/me', { body: { displayName }, headers }),
  applyToCache: (displayName) => void queryClient.setQueryData(['name'], displayName),
  onRefused,
  getStaleKeys: () => [['name']],
});

const listWrites = () => useWriteQueue.getState().writes;
const listNames = (requests: StubRequest[]) => requests.map(({ body }) => body.displayName);
const waitUntilEmpty = () => waitFor(() => expect(listWrites()).toEqual([]));

async function enqueueOffline(...names: string[]) {
  await device.setNetwork('offline');
  await act(async () => names.forEach((name) => renameWrite.enqueue(name)));
}

beforeEach(() => startApp(user));

test('writes made offline survive a restart and are sent in order', async () => {
  const requests = stubApi('patch', '/me', user);
  await enqueueOffline('First', 'Second', 'Third');
  stopApp();
  await startApp();

  await device.setNetwork('online');

  await waitUntilEmpty();
  expect(listNames(requests)).toEqual(['First', 'Second', 'Third']);
});

test('a write that was in flight when the app ended is repeated with the same key', async () => {
  const interrupted = stubApi('patch', '/me', () => new Promise<never>(() => {}));
  renameWrite.enqueue('First');
  await waitFor(() => expect(interrupted).toHaveLength(1));
  stopApp();
  const repeated = stubApi('patch', '/me', user);

  await startApp();

  await waitUntilEmpty();
  expect(repeated.map(({ headers }) => headers.get('Idempotency-Key'))).toEqual([
    interrupted[0]?.headers.get('Idempotency-Key'),
  ]);
});

test('a pending write is shown after a restart', async () => {
  await enqueueOffline('First', 'Second');

  stopApp();
  await startApp();

  expect(queryClient.getQueryData(['name'])).toBe('Second');
});

test('a refetch does not revert a pending write', async () => {
  await enqueueOffline('Pending');

  await queryClient.fetchQuery({ queryKey: ['name'], queryFn: () => 'Stored', staleTime: 0 });

  expect(queryClient.getQueryData(['name'])).toBe('Pending');
});

test('a refused write keeps its reason and does not block the rest', async () => {
  const requests = stubApi('patch', '/me', ({ body }) =>
    body.displayName === 'Refused' ? createProblem(409, 'name_taken') : user,
  );
  await enqueueOffline('Refused', 'Accepted');

  await device.setNetwork('online');

  await waitFor(() => expect(listWrites()).toMatchObject([{ refusal: { code: 'name_taken' } }]));
  expect(listNames(requests)).toEqual(['Refused', 'Accepted']);
  expect(onRefused).toHaveBeenLastCalledWith('Refused');
});

test('a write that is older than the server’s memory of keys is not sent', async () => {
  const requests = stubApi('patch', '/me', user);
  await enqueueOffline('Old');
  updateWrites((writes) =>
    writes.map((write) => ({ ...write, queuedAt: write.queuedAt - MAX_WRITE_AGE_MS - 1 })),
  );

  await device.setNetwork('online');

  await waitFor(() => expect(listWrites()).toMatchObject([{ refusal: { code: 'write_expired' } }]));
  expect(requests).toEqual([]);
});

describe('after the session expires', () => {
  beforeEach(async () => {
    stubApi('patch', '/me', createProblem(401, 'unauthorized'));
    renameWrite.enqueue('Kept');
    await waitFor(() => expect(useSession.getState().status).toBe('guest'));
  });

  test('the same user’s queue is sent', async () => {
    const requests = stubApi('patch', '/me', user);

    await signInAs(user);

    await waitFor(() => expect(listNames(requests)).toEqual(['Kept']));
  });

  test('another user’s session sends none of it', async () => {
    const requests = stubApi('patch', '/me', user);
    await signInAs(createUser());

    await renameWrite.submit('Own');

    expect(listNames(requests)).toEqual(['Own']);
  });
});

test('writes of a user who signed out offline are never sent as the next user', async () => {
  const requests = stubApi('patch', '/me', user);
  await enqueueOffline('Of the first user');
  await act(signOut);
  await device.setNetwork('online');
  await signInAs(createUser());

  await renameWrite.submit('Own');

  expect(listNames(requests)).toEqual(['Own']);
});

describe('submit', () => {
  test('resolves as queued without a network', async () => {
    await device.setNetwork('offline');

    await expect(renameWrite.submit('Ana')).resolves.toEqual({ status: 'queued' });
  });

  test('hands a refusal to the form and keeps no write', async () => {
    stubApi('patch', '/me', createProblem(409, 'name_taken'));

    await expect(renameWrite.submit('Ana')).rejects.toMatchObject({ code: 'name_taken' });
    expect(listWrites()).toEqual([]);
  });
});
