import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { api, unwrapResponse } from '@/api';
import { EmailField } from '@/features/auth/accountFields';
import { CodeScreen } from '@/features/auth/CodeScreen';
import { createEmailSchema } from '@/features/auth/fieldSchemas';
import { SubmitBar } from '@/features/auth/SubmitBar';
import { useAccountForm } from '@/features/auth/useAccountForm';
import { setCurrentUser, useCurrentUser } from '@/session';
import { Button, FormScreen } from '@/ui';

import { finishEdit } from './finishEdit';
import { createProofSchema, EMPTY_PROOF, ProofField } from './reauthentication';

async function confirmEmail(code: string) {
  setCurrentUser(await unwrapResponse(api.POST('/me/email-codes/verify', { body: { code } })));
  finishEdit(t`Email confirmed`);
}

function ChangeEmailStep({ onChanged }: { onChanged: () => void }) {
  const user = useCurrentUser();
  const { email: currentEmail } = user;
  const form = useAccountForm({
    schema: createProofSchema(user).extend({
      email: createEmailSchema().refine(
        (email) => email !== currentEmail,
        t`This is already your email.`,
      ),
    }),
    defaultValues: { ...EMPTY_PROOF, email: '' },
    guardsInput: true,
    send: async (body) => {
      setCurrentUser(await unwrapResponse(api.PUT('/me/email', { body })));
      onChanged();
    },
  });

  return (
    <FormScreen
      title={currentEmail ? t`Change email` : t`Add an email`}
      footer={<SubmitBar form={form} label={t`Continue`} />}
    >
      <EmailField
        control={form.control}
        name="email"
        label={t`New email`}
        hint={t`We’ll send a code there to confirm it.`}
      />
      <ProofField control={form.control} />
    </FormScreen>
  );
}

/** Confirms an unconfirmed address, or changes the address and then confirms the new one. */
export function EmailScreen() {
  const { email, emailConfirmed } = useCurrentUser();
  const [isChanging, setIsChanging] = useState(emailConfirmed);
  const [sentAt, setSentAt] = useState<number>();

  function showCodeStep() {
    setSentAt(Date.now());
    setIsChanging(false);
  }

  if (isChanging || !email) return <ChangeEmailStep onChanged={showCodeStep} />;
  return (
    <CodeScreen
      icon="mail-outline"
      title={t`Confirm your email`}
      destination={email}
      sentAt={sentAt}
      verifyCode={confirmEmail}
      resendCode={() => api.POST('/me/email-codes')}
      renderActions={() => (
        <Button label={t`Use another email`} variant="text" onPress={() => setIsChanging(true)} />
      )}
    />
  );
}
