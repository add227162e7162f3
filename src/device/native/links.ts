import { addEventListener, getInitialURL } from 'expo-linking';

import type { Unsubscribe } from '../types';

/** `dormer://offers/1` and `dormer:///offers/1` both name the route `/offers/1`. */
function toPath(url: string): string {
  return url.replace(/^[^:]+:\/*/, '/');
}

export function subscribeToLinks(listener: (path: string) => void): Unsubscribe {
  void getInitialURL().then((url) => url && listener(toPath(url)));
  const subscription = addEventListener('url', ({ url }) => listener(toPath(url)));
  return () => subscription.remove();
}
