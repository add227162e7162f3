import { skipToken, useQuery } from '@tanstack/react-query';
import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';

import { api } from '@/api';
import { getDevice } from '@/device';
import { useCurrentUser, useSession } from '@/session';

import { openNotification } from './deepLinks';
import { usePushPermission } from './pushPermission';

/** The system can replace a push token, so it is registered again after this long. */
const REGISTRATION_INTERVAL_MS = 24 * 60 * 60_000;

const pushDataSchema = z.object({
  id: z.string(),
  userId: z.string(),
  kind: z.string(),
  refId: z.string(),
});

async function registerPushToken(sessionToken: string): Promise<string> {
  const pushToken = await getDevice().push.getToken(sessionToken);
  await api.PATCH('/me', { body: { pushToken } });
  return pushToken;
}

/** Registers this phone for the signed-in user's pushes, and opens the screen of a tapped push. */
export function PushEffects() {
  const { id: userId, role } = useCurrentUser();
  // The server stores the push token on the session, so a new session registers again.
  const sessionToken = useSession((session) => session.token);
  // As a query, a failed registration is repeated on reconnecting and on returning to the app.
  useQuery({
    queryKey: ['push-registration', sessionToken],
    queryFn: sessionToken ? () => registerPushToken(sessionToken) : skipToken,
    enabled: usePushPermission() === 'granted',
    staleTime: REGISTRATION_INTERVAL_MS,
    meta: { persist: false },
  });

  // After a cold start or a sign-in, the redirect from `/` would replace a screen opened before it.
  const [group] = useSegments();
  const hasLeftEntryScreen = group !== undefined && group !== '(guest)';
  useEffect(() => {
    if (!hasLeftEntryScreen) return;
    return getDevice().push.subscribeToTaps((data) => {
      const push = pushDataSchema.safeParse(data).data;
      if (push?.userId === userId) openNotification(push, role);
    });
  }, [hasLeftEntryScreen, userId, role]);

  return null;
}
