import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';

import { api } from '@/api';
import { Button, SegmentedControl } from '@/ui';

import { EmailField, PasswordField, PhoneField } from './accountFields';
import { completeSignIn } from './completeSignIn';
import { createEmailSchema, createPasswordSchema, createPhoneSchema } from './fieldSchemas';
import { requestSignInCode } from './pendingCode';
import { PhotoFormScreen } from './PhotoFormScreen';
import { SubmitBar } from './SubmitBar';
import { useAccountForm } from './useAccountForm';

export function SignInScreen() {
  const params = useLocalSearchParams<{ phone?: string; email?: string }>();
  // Every account has a phone number; an email and a password are optional.
  const [method, setMethod] = useState<'phone' | 'email'>(params.email ? 'email' : 'phone');
  const emailForm = useAccountForm({
    schema: z.object({ email: createEmailSchema(), password: createPasswordSchema() }),
    defaultValues: { email: params.email ?? '', password: '' },
    send: (body) => completeSignIn(api.POST('/auth/login', { body })),
  });
  const phoneForm = useAccountForm({
    schema: z.object({ phone: createPhoneSchema() }),
    defaultValues: { phone: params.phone ?? '' },
    send: async ({ phone }) => {
      await requestSignInCode(phone);
      router.push('/verify');
    },
  });

  function openPasswordReset() {
    router.push({ pathname: '/reset-password', params: { email: emailForm.getValues('email') } });
  }

  return (
    <PhotoFormScreen
      title={t`Welcome back`}
      message={t`Pick up where you left off.`}
      footer={
        method === 'email' ? (
          <SubmitBar form={emailForm} label={t`Sign in`} />
        ) : (
          <SubmitBar form={phoneForm} label={t`Text me a code`} />
        )
      }
    >
      <SegmentedControl
        className="mb-2"
        value={method}
        onChange={setMethod}
        options={[
          { value: 'phone', label: t`Use phone` },
          { value: 'email', label: t`Use email` },
        ]}
      />
      {method === 'email' ? (
        <>
          <EmailField
            control={emailForm.control}
            name="email"
            returnKeyType="next"
            onSubmitEditing={() => emailForm.setFocus('password')}
          />
          <PasswordField
            control={emailForm.control}
            name="password"
            returnKeyType="go"
            onSubmitEditing={emailForm.submit}
          />
          <Button
            label={t`Forgot your password?`}
            variant="text"
            className="-mt-2"
            onPress={openPasswordReset}
          />
        </>
      ) : (
        <PhoneField
          control={phoneForm.control}
          name="phone"
          hint={t`We’ll text you a code. No password needed.`}
          onSubmitEditing={phoneForm.submit}
        />
      )}
      <Button
        label={t`New to Dormer? Create an account`}
        variant="text"
        size="small"
        className="mt-auto"
        onPress={() => router.replace('/sign-up')}
      />
    </PhotoFormScreen>
  );
}
