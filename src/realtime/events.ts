import { useEffect, useEffectEvent } from 'react';

import type { ServerEventName } from './staleKeys';

/** `connected` follows every connection and reconnection; it is the moment to catch up. */
type RealtimeEventName = ServerEventName | 'connected';

type Listener = (name: RealtimeEventName, payload: unknown) => void;

const listeners = new Set<Listener>();

export function dispatchRealtimeEvent(name: RealtimeEventName, payload?: unknown): void {
  listeners.forEach((listener) => listener(name, payload));
}

export function useRealtimeEvent<Payload = unknown>(
  name: RealtimeEventName,
  handleEvent: (payload: Payload) => void,
): void {
  const onEvent = useEffectEvent(handleEvent);
  useEffect(() => {
    const listener: Listener = (eventName, payload) => {
      if (eventName === name) onEvent(payload as Payload);
    };
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [name]);
}
