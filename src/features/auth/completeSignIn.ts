import { unwrapResponse, type Schemas } from '@/api';
import { signIn } from '@/session';

import { storedPendingCode } from './pendingCode';

/** Starts the session that `call` returns, and forgets any code that was still awaited. */
export async function completeSignIn(
  call: Promise<{ data?: Schemas['SessionResponse'] }>,
): Promise<void> {
  await signIn(await unwrapResponse(call));
  storedPendingCode.remove();
}
