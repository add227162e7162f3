import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';

const openSockets = new Set<FakeSocket>();

class FakeSocket extends EventEmitter {
  active = true;

  disconnect() {
    openSockets.delete(this);
  }
}

/** Stands in for socket.io-client's `io`. */
export function createFakeSocket() {
  const socket = new FakeSocket();
  openSockets.add(socket);
  return socket;
}

/** Delivers a server event, or Socket.IO's own `connect`, to the app. */
export async function emitSocketEvent(name: string, payload?: unknown) {
  await act(async () => openSockets.forEach((socket) => socket.emit(name, payload)));
}

export async function closeSocketsFromServer() {
  openSockets.forEach((socket) => (socket.active = false));
  await emitSocketEvent('disconnect', 'io server disconnect');
}

export function countOpenSockets() {
  return openSockets.size;
}
