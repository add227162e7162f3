import { notifyManager, QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';

import { queryClient } from '@/api';
import { setDevice } from '@/device';
import { signIn, useSession, type User } from '@/session';
import { startServices } from '@/startServices';
import { mmkv } from '@/storage/storedValue';
import { useOverlayStore } from '@/ui/overlayStore';

import { fetchFromStub, resetApiStub, stubApi } from './apiStub';
import { createUser } from './factories';
import { createTestDevice } from './testDevice';

/** The phone of the current test. */
export const device = createTestDevice();

let stopServices: (() => void) | undefined;

// TanStack notifies its observers from a timer, which React would report as an unwrapped update.
notifyManager.setNotifyFunction((callback) => act(callback));

beforeEach(() => {
  Object.assign(device, createTestDevice());
  setDevice(device);
  globalThis.fetch = fetchFromStub as typeof fetch;
  const { queries, mutations } = queryClient.getDefaultOptions();
  queryClient.setDefaultOptions({
    mutations,
    queries: { ...queries, retry: false, gcTime: Infinity },
  });
});

afterEach(() => {
  stopApp();
  resetApiStub();
  mmkv.clearAll();
});

/** Ends the app as the system would: memory is lost, MMKV and secure storage stay. */
export function stopApp() {
  cleanup();
  stopServices?.();
  stopServices = undefined;
  queryClient.clear();
  useOverlayStore.setState(useOverlayStore.getInitialState(), true);
  useSession.setState(useSession.getInitialState(), true);
}

/** Starts the services without a screen. Without `user`, the stored session is restored. */
export async function startApp(user?: User) {
  stopServices = startServices(device);
  await waitFor(() => expect(useSession.getState().status).not.toBe('restoring'), { interval: 1 });
  if (user) await signInAs(user);
}

export async function signInAs(user: User) {
  stubApi('get', '/me', user);
  await act(() => signIn({ token: `token-${user.id}`, user }));
}

export function QueryProvider({ children }: PropsWithChildren) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

/**
 * Renders the real routes at `url`, as a role or a user. `null` signs nobody in, so the app is a
 * guest's, or restores the session that `stopApp` left.
 */
export async function renderRoute(url: string, account: User['role'] | User | null = 'buyer') {
  const user = typeof account === 'string' ? createUser({ role: account }) : account;
  await startApp(user ?? undefined);
  const result = renderRouter('./app', { initialUrl: url, wrapper: QueryProvider });
  await act(async () => {});
  return result;
}
