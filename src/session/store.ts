import { useState } from 'react';
import { create } from 'zustand';

import type { ApiPaths } from '@/api/types';

export type User = ApiPaths['/me']['get']['responses'][200]['content']['application/json'];

interface SessionState {
  /** A signed-in user may still have `phoneVerified: false`. */
  status: 'restoring' | 'guest' | 'signedIn';
  user?: User;
  token?: string;
  /** The last token that the server answered with 401. */
  rejectedToken?: string;
  /** True when the server, not the user, ended the last session. */
  hasExpired: boolean;
}

export const useSession = create<SessionState>(() => ({ status: 'restoring', hasExpired: false }));

/** The user of a guarded screen. A screen that is leaving after sign-out keeps its last user. */
export function useCurrentUser(): User {
  const user = useSession((state) => state.user);
  const [lastUser, setLastUser] = useState(user);
  if (user && user !== lastUser) setLastUser(user);
  const currentUser = user ?? lastUser;
  if (!currentUser) throw new Error('useCurrentUser() requires a signed-in session');
  return currentUser;
}
