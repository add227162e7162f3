import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { api, unwrapResponse, type Schemas } from '@/api';
import { PhoneField } from '@/features/auth/accountFields';
import { CodeScreen } from '@/features/auth/CodeScreen';
import { createPhoneSchema } from '@/features/auth/fieldSchemas';
import { SubmitBar } from '@/features/auth/SubmitBar';
import { useAccountForm } from '@/features/auth/useAccountForm';
import { formatPhone } from '@/lib';
import { setCurrentUser, useCurrentUser } from '@/session';
import { Button, FormScreen } from '@/ui';

import { finishEdit } from './finishEdit';
import { createProofSchema, EMPTY_PROOF, ProofField } from './reauthentication';

type PhoneChange = Schemas['PhoneChangeRequest'];

async function finishPhoneChange(phone: string, code: string) {
  const body = { phone, code };
  setCurrentUser(await unwrapResponse(api.POST('/me/phone-changes/verify', { body })));
  finishEdit(t`Number changed`);
}

export function ChangePhoneScreen() {
  const user = useCurrentUser();
  const [started, setStarted] = useState<{ body: PhoneChange; sentAt: number }>();
  const form = useAccountForm({
    schema: createProofSchema(user).extend({ phone: createPhoneSchema() }),
    defaultValues: { ...EMPTY_PROOF, phone: '' },
    guardsInput: true,
    send: async (body) => {
      await api.POST('/me/phone-changes', { body });
      setStarted({ body, sentAt: Date.now() });
    },
  });
  const currentNumber = formatPhone(user.phone);

  function restartChange() {
    form.resetField('code');
    setStarted(undefined);
  }

  if (started) {
    const { body, sentAt } = started;
    return (
      <CodeScreen
        icon="chatbubble-ellipses-outline"
        title={t`Verify your new number`}
        destination={formatPhone(body.phone)}
        sentAt={sentAt}
        verifyCode={(code) => finishPhoneChange(body.phone, code)}
        // A code proves the account's owner only once, so without a password there is no resend.
        resendCode={user.hasPassword ? () => api.POST('/me/phone-changes', { body }) : undefined}
        onBack={restartChange}
        renderActions={() => (
          <Button label={t`Start over`} variant="text" onPress={restartChange} />
        )}
      />
    );
  }
  return (
    <FormScreen title={t`Change number`} footer={<SubmitBar form={form} label={t`Continue`} />}>
      <PhoneField
        control={form.control}
        name="phone"
        label={t`New mobile number`}
        hint={t`${currentNumber} stays yours until you verify the new one.`}
      />
      <ProofField control={form.control} />
    </FormScreen>
  );
}
