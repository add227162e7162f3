import { focusManager, type QueryKey } from '@tanstack/react-query';
import { io } from 'socket.io-client';

import { invalidateQueryKeys } from '@/api';
import { setServerReachable, useConnectivity } from '@/api/connectivity';
import { getDevice } from '@/device';
import { refreshCurrentUser, useSession } from '@/session';

import { dispatchRealtimeEvent } from './events';
import {
  STALE_KEYS_AFTER_RECONNECT,
  STALE_KEYS_BY_EVENT,
  STALE_KEYS_BY_NOTIFICATION_KIND,
  type ServerEventName,
} from './staleKeys';

const MAX_RECONNECTION_DELAY_MS = 15_000;
/** One change arrives as several events. Those within this time share one refetch. */
const EVENT_BATCH_MS = 25;

const batchedKeys: QueryKey[] = [];

function scheduleInvalidation(keys: QueryKey[]): void {
  if (batchedKeys.length === 0) {
    setTimeout(() => invalidateQueryKeys(...batchedKeys.splice(0)), EVENT_BATCH_MS);
  }
  batchedKeys.push(...keys);
}

function handleServerEvent(name: ServerEventName, payload: { kind?: string } | undefined): void {
  const kind = name === 'notification.new' ? payload?.kind : undefined;
  scheduleInvalidation([
    ...STALE_KEYS_BY_EVENT[name],
    ...(STALE_KEYS_BY_NOTIFICATION_KIND[kind ?? ''] ?? []),
  ]);
  if (kind === 'agentStatus') void refreshCurrentUser();
  dispatchRealtimeEvent(name, payload);
}

function openSocket(token: string): () => void {
  const socket = io(getDevice().apiUrl, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO does not reconnect after the server closes or rejects the socket. If the session
  // was revoked, the request gets a 401, which ends it.
  function recoverFromRejection(): void {
    if (socket.active) return;
    void refreshCurrentUser();
    retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
  }

  socket.on('connect', () => {
    setServerReachable(true);
    scheduleInvalidation(STALE_KEYS_AFTER_RECONNECT);
    dispatchRealtimeEvent('connected');
  });
  socket.on('connect_error', recoverFromRejection);
  socket.on('disconnect', recoverFromRejection);
  for (const name of Object.keys(STALE_KEYS_BY_EVENT) as ServerEventName[]) {
    socket.on(name, (payload) => handleServerEvent(name, payload));
  }

  return () => {
    clearTimeout(retryTimer);
    socket.removeAllListeners().disconnect();
  };
}

/** Holds one socket while a verified user has the app in the foreground with a network. */
export function startRealtime(): () => void {
  let socketToken: string | undefined;
  let closeSocket: (() => void) | undefined;

  function updateSocket(): void {
    const { token, user } = useSession.getState();
    const shouldConnect =
      user?.phoneVerified && focusManager.isFocused() && useConnectivity.getState().hasNetwork;
    const nextToken = shouldConnect ? token : undefined;
    if (nextToken === socketToken) return;
    closeSocket?.();
    socketToken = nextToken;
    closeSocket = nextToken ? openSocket(nextToken) : undefined;
  }

  const unsubscribeFunctions = [
    useSession.subscribe(updateSocket),
    useConnectivity.subscribe(updateSocket),
    focusManager.subscribe(updateSocket),
  ];
  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    closeSocket?.();
  };
}
