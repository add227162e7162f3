import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';

import { api } from '@/api';
import { formatPhone } from '@/lib';
import { FormScreen, showToast, useAndroidBack } from '@/ui';

import { CodeField, EmailField, NewPasswordField, PhoneField } from './accountFields';
import { completeSignIn } from './completeSignIn';
import {
  createCodeSchema,
  createEmailSchema,
  createNewPasswordSchema,
  createPhoneSchema,
} from './fieldSchemas';
import { IconIntro } from './FormIntro';
import { findPendingCode, requestResetCodes, storedPendingCode } from './pendingCode';
import { SendCodeButton } from './SendCodeButton';
import { SubmitBar } from './SubmitBar';
import { useAccountForm } from './useAccountForm';

interface NewPasswordStepProps {
  email: string;
  phone: string;
  sentAt: number;
  onBack: () => void;
}

function NewPasswordStep({ email, phone, sentAt, onBack }: NewPasswordStepProps) {
  const form = useAccountForm({
    schema: z.object({
      emailCode: createCodeSchema(),
      phoneCode: createCodeSchema(),
      newPassword: createNewPasswordSchema(),
    }),
    defaultValues: { emailCode: '', phoneCode: '', newPassword: '' },
    send: async (values) => {
      const body = { ...values, email, phone };
      await completeSignIn(api.POST('/auth/password-resets/confirm', { body }));
      showToast({ message: t`Password changed` });
    },
  });
  const phoneNumber = formatPhone(phone);
  useAndroidBack(onBack);

  return (
    <FormScreen onBack={onBack} footer={<SubmitBar form={form} label={t`Save and sign in`} />}>
      <IconIntro
        icon="key-outline"
        title={t`Enter both codes`}
        message={t`If an account uses ${email} and ${phoneNumber}, we sent a code to each.`}
      />
      <CodeField
        control={form.control}
        name="phoneCode"
        label={t`Code from the text`}
        onComplete={() => form.setFocus('emailCode')}
      />
      <CodeField
        control={form.control}
        name="emailCode"
        label={t`Code from the email`}
        onComplete={() => form.setFocus('newPassword')}
      />
      <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={form.submit} />
      <SendCodeButton
        label={t`Send new codes`}
        sentAt={sentAt}
        send={() => requestResetCodes({ email, phone })}
      />
    </FormScreen>
  );
}

export function ResetPasswordScreen() {
  const params = useLocalSearchParams<{ email?: string }>();
  const [pendingCode, setPendingCode] = useState(findPendingCode);
  const form = useAccountForm({
    schema: z.object({ email: createEmailSchema(), phone: createPhoneSchema() }),
    defaultValues: { email: params.email ?? '', phone: '' },
    send: async (body) => {
      await requestResetCodes(body);
      setPendingCode(findPendingCode());
    },
  });

  function restartReset() {
    storedPendingCode.remove();
    setPendingCode(undefined);
  }

  if (pendingCode?.purpose === 'passwordReset') {
    return <NewPasswordStep {...pendingCode} onBack={restartReset} />;
  }
  return (
    <FormScreen backFallback="/sign-in" footer={<SubmitBar form={form} label={t`Send codes`} />}>
      <IconIntro
        icon="key-outline"
        title={t`Reset your password`}
        message={t`To be sure it’s you, we’ll send one code to your email and one to your phone.`}
      />
      <EmailField
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <PhoneField control={form.control} name="phone" onSubmitEditing={form.submit} />
    </FormScreen>
  );
}
