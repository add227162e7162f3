import { router, useGlobalSearchParams, usePathname, useSegments } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { getDevice } from '@/device';
import { useSession } from '@/session';

import { savePendingLink, takePendingLink } from './pendingLink';

function saveGuestLink(path: string): void {
  if (!useSession.getState().user?.phoneVerified) savePendingLink(path);
}

/** A link can open with a stored session that the server then refuses. */
function useSaveScreenOnExpiry(): void {
  const pathname = usePathname();
  const params = useGlobalSearchParams<Record<string, string>>();
  const saveScreen = useEffectEvent((userId: string) =>
    savePendingLink(`${pathname}?${new URLSearchParams(params)}`, userId),
  );

  useEffect(
    () =>
      useSession.subscribe(({ hasExpired }, { user: previousUser }) => {
        if (hasExpired && previousUser) saveScreen(previousUser.id);
      }),
    [],
  );
}

/** Remembers the screen that a signed-out user was kept from, and opens it after sign-in. */
export function PendingLinkEffects() {
  const userId = useSession((session) => session.user?.id);
  // The tabs come last: after the phone code, and after the first set or the license.
  const hasReachedTabs = useSegments()[0] === '(tabs)';

  useEffect(() => getDevice().subscribeToLinks(saveGuestLink), []);
  useSaveScreenOnExpiry();
  useEffect(() => {
    const path = userId && hasReachedTabs ? takePendingLink(userId) : undefined;
    if (path) router.navigate(path);
  }, [userId, hasReachedTabs]);

  return null;
}
