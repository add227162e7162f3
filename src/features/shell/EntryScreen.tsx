import { Redirect } from 'expo-router';

import { findPendingCode } from '@/features/auth/pendingCode';
import { useSession } from '@/session';

function getGuestRoute(): string {
  const pendingCode = findPendingCode();
  if (!pendingCode) return '/welcome';
  return pendingCode.purpose === 'signIn' ? '/verify' : '/reset-password';
}

/** Sends the user to the first screen that their account's state allows. */
export function EntryScreen() {
  const user = useSession((session) => session.user);
  if (!user) return <Redirect href={getGuestRoute()} />;
  if (!user.phoneVerified) return <Redirect href="/verify" />;
  if (user.role === 'buyer') return <Redirect href="/home" />;
  if (user.role === 'agent') return <Redirect href="/pipeline" />;
  return <Redirect href="/admin" />;
}
