import { api } from '@/api';
import { defineDeviceValue } from '@/storage';

const CODE_LIFETIME_MS = 10 * 60_000;

type PendingCode = { phone: string; sentAt: number } & (
  { purpose: 'signIn' } | { purpose: 'passwordReset'; email: string }
);

/** Stored because Android may end the app while the user reads the text or the mail. */
export const storedPendingCode = defineDeviceValue<PendingCode>('pendingCode');

/** The code that a guest is waiting for, unless it has expired. */
export function findPendingCode(): PendingCode | undefined {
  const pendingCode = storedPendingCode.get();
  return pendingCode && Date.now() - pendingCode.sentAt < CODE_LIFETIME_MS
    ? pendingCode
    : undefined;
}

export async function requestSignInCode(phone: string): Promise<void> {
  await api.POST('/auth/verification-codes', { body: { phone } });
  storedPendingCode.set({ purpose: 'signIn', phone, sentAt: Date.now() });
}

export async function requestResetCodes(body: { email: string; phone: string }): Promise<void> {
  await api.POST('/auth/password-resets', { body });
  storedPendingCode.set({ purpose: 'passwordReset', ...body, sentAt: Date.now() });
}
