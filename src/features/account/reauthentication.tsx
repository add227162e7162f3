import { t } from '@lingui/core/macro';
import type { Control, FieldPath } from 'react-hook-form';
import { z } from 'zod';

import { api } from '@/api';
import { CodeField, PasswordField } from '@/features/auth/accountFields';
import { createCodeSchema, createPasswordSchema } from '@/features/auth/fieldSchemas';
import { SendCodeButton } from '@/features/auth/SendCodeButton';
import { formatPhone } from '@/lib';
import { useCurrentUser, type User } from '@/session';

export const EMPTY_PROOF = { password: '', code: '' };

/** Requires the password or, from an account without one, a texted code. Omits the other. */
export function createProofSchema({ hasPassword }: User) {
  const omittedField = z.string().transform(() => undefined);
  return z.object({
    password: hasPassword ? createPasswordSchema() : omittedField,
    code: hasPassword ? omittedField : createCodeSchema(),
  });
}

/** The field that `createProofSchema` requires. */
export function ProofField<Values extends typeof EMPTY_PROOF, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}) {
  const user = useCurrentUser();
  const phoneNumber = formatPhone(user.phone);

  if (user.hasPassword) {
    return (
      <PasswordField
        control={control}
        name={'password' as FieldPath<Values>}
        label={t`Current password`}
        hint={t`To be sure it’s you.`}
      />
    );
  }
  return (
    <>
      <CodeField
        control={control}
        name={'code' as FieldPath<Values>}
        hint={t`To be sure it’s you, enter a code sent to ${phoneNumber}.`}
      />
      <SendCodeButton
        label={t`Text me a code`}
        send={() => api.POST('/me/reauthentication-codes')}
      />
    </>
  );
}
