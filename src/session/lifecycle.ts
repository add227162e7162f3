import { focusManager, onlineManager } from '@tanstack/react-query';

import { api, ApiError, unwrapResponse } from '@/api';
import { deleteQueryCache, openQueryCache } from '@/api/queryPersistence';
import { getDevice } from '@/device';
import { getSystemTimeZone } from '@/lib';
import { clearAccountStorage, defineDeviceValue, selectStorageAccount } from '@/storage';

import { useSession, type User } from './store';
import { revokeScheduledTokens, scheduleRevocation, storedToken } from './tokenStorage';

const storedUser = defineDeviceValue<User>('currentUser');

let stopSavingCache: (() => void) | undefined;

async function openAccount(token: string, user: User): Promise<void> {
  const previousUser = useSession.getState().user;
  if (user.id !== previousUser?.id) {
    if (previousUser) closeAccount({ hasExpired: false });
    selectStorageAccount(user.id);
    stopSavingCache = await openQueryCache();
  }
  storedUser.set(user);
  useSession.setState({ status: 'signedIn', token, user, hasExpired: false });
  void refreshCurrentUser();
}

/** Leaves the account's stored values, so that an expired session keeps its queued writes. */
function closeAccount({ hasExpired }: { hasExpired: boolean }): void {
  useSession.setState({ status: 'guest', token: undefined, user: undefined, hasExpired });
  storedUser.remove();
  stopSavingCache?.();
  deleteQueryCache();
  selectStorageAccount(undefined);
}

/** Starts a session from a `{token, user}` response, or replaces the current one's token. */
export async function signIn({ token, user }: { token: string; user: User }): Promise<void> {
  await storedToken.set(token);
  await openAccount(token, user);
}

/** Deletes the account's data and queued writes from the phone. Works offline. */
export async function signOut(): Promise<void> {
  const { token, user } = useSession.getState();
  if (!token || !user) return;
  await scheduleRevocation(token);
  closeAccount({ hasExpired: false });
  clearAccountStorage(user.id);
  await storedToken.remove();
  void getDevice().push.unregister();
  void revokeScheduledTokens();
  getDevice().deleteSharedFiles();
}

/** Stores a user that the server returned. A late response for another account is ignored. */
export function setCurrentUser(user: User): void {
  if (user.id !== useSession.getState().user?.id) return;
  storedUser.set(user);
  useSession.setState({ user });
}

/** Reloads the user, and reports the phone's time zone if it changed. */
export async function refreshCurrentUser(): Promise<void> {
  const { token } = useSession.getState();
  if (!token) return;
  const timeZone = getSystemTimeZone();
  const isSameSession = () => useSession.getState().token === token;
  try {
    let user = await unwrapResponse(api.GET('/me'));
    if (isSameSession()) setCurrentUser(user);
    if (isSameSession() && user.phoneVerified && user.timeZone !== timeZone) {
      user = await unwrapResponse(api.PATCH('/me', { body: { timeZone } }));
      if (isSameSession()) setCurrentUser(user);
    }
  } catch (error) {
    // The stored user stays in use until the next reconnect or return to the foreground.
    if (!(error instanceof ApiError)) throw error;
  }
}

async function restoreSession(): Promise<void> {
  const token = await storedToken.get();
  const user = storedUser.get();
  if (token && user) return openAccount(token, user);

  // iOS keeps secure storage across a reinstall, but not MMKV.
  if (token) {
    await scheduleRevocation(token);
    await storedToken.remove();
  }
  // A backup restored on another phone brings MMKV without the token; its cache is deleted.
  selectStorageAccount(user?.id);
  closeAccount({ hasExpired: false });
}

function synchronizeSession(isActive: boolean): void {
  if (!isActive) return;
  void revokeScheduledTokens();
  void refreshCurrentUser();
}

export function startSession(): () => void {
  const unsubscribeFunctions = [
    useSession.subscribe(({ token, rejectedToken }) => {
      if (token === undefined || token !== rejectedToken) return;
      closeAccount({ hasExpired: true });
      void storedToken.remove();
    }),
    onlineManager.subscribe(synchronizeSession),
    focusManager.subscribe(synchronizeSession),
  ];
  restoreSession().then(revokeScheduledTokens, (error: unknown) => {
    console.error('restoreSession() failed', error);
    closeAccount({ hasExpired: true });
  });
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    stopSavingCache?.();
    selectStorageAccount(undefined);
  };
}
