import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';

const openSockets = new Set<EventEmitter>();

/** Stands in for socket.io-client's `io`. */
export function createFakeSocket() {
  const emitter = new EventEmitter();
  openSockets.add(emitter);
  const socket = {
    active: true,
    on: emitter.on.bind(emitter),
    off: () => socket,
    disconnect: () => openSockets.delete(emitter),
  };
  return socket;
}

/** Delivers a server event, or Socket.IO's own `connect`, to the app. */
export async function emitSocketEvent(name: string, payload?: unknown) {
  await act(async () => openSockets.forEach((socket) => socket.emit(name, payload)));
}

export function countOpenSockets() {
  return openSockets.size;
}
