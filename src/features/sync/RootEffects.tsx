import { PushEffects } from '@/features/notifications/PushEffects';
import { ClientAccessEffects } from '@/features/pipeline/ClientAccessEffects';
import { useSession } from '@/session';

import { RefusedWriteNotice } from './RefusedWriteNotice';

/** What runs beside the navigator on every screen of a verified user. */
export function RootEffects() {
  const user = useSession((session) => session.user);
  if (!user?.phoneVerified) return null;
  return (
    <>
      <PushEffects />
      {user.role === 'agent' && <ClientAccessEffects />}
      <RefusedWriteNotice />
    </>
  );
}
