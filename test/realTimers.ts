/** Tests run on real timers, which can fire between any two steps of a test. */
import { timeoutManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

type TimerCallback = (...args: unknown[]) => void;

const setNodeTimeout = globalThis.setTimeout;

/** Lists, toasts and debounces update the screen from a timer, outside any step's `act`. */
function setActTimeout(callback: TimerCallback, delayMs?: number, ...args: unknown[]) {
  const runCallback = () => void callback(...args);
  // Testing Library turns the environment off while it waits, and then expects such updates.
  return setNodeTimeout(
    () => (Reflect.get(globalThis, 'IS_REACT_ACT_ENVIRONMENT') ? act(runCallback) : runCallback()),
    delayMs,
  );
}

globalThis.setTimeout = setActTimeout as typeof setTimeout;

// The cache's persister waits up to 1 s between saves, which must not keep a worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => (setTimeout(callback, delayMs) as NodeJS.Timeout).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});
