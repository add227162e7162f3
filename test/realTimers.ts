/** Tests run on real timers. Import this before Testing Library, so that its hook runs first. */
import { timeoutManager } from '@tanstack/react-query';
import { cleanup } from '@testing-library/react-native/pure';

// Testing Library's own hook waits a tick before it unmounts, and a timer that fires in that tick
// updates the screen outside `act`.
afterEach(cleanup);

// The cache's persister waits up to 1 s between saves, which must not keep a worker alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => (setTimeout(callback, delayMs) as NodeJS.Timeout).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});
