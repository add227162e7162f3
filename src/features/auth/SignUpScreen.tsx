import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { api, hasErrorCode } from '@/api';
import { formatPhone } from '@/lib';
import { Button, Checkbox, Field, FormScreen, SegmentedControl } from '@/ui';

import { EmailField, NameField, NewPasswordField, PhoneField } from './accountFields';
import { completeSignIn } from './completeSignIn';
import {
  allowEmpty,
  createEmailSchema,
  createNameSchema,
  createNewPasswordSchema,
  createPhoneSchema,
  MIN_PASSWORD_LENGTH,
} from './fieldSchemas';
import { SubmitBar } from './SubmitBar';
import { useAccountForm } from './useAccountForm';

function createSignUpSchema() {
  return z
    .object({
      role: z.enum(['buyer', 'agent']),
      displayName: createNameSchema(),
      phone: createPhoneSchema(),
      email: allowEmpty(createEmailSchema()),
      password: allowEmpty(createNewPasswordSchema()),
      hasAcceptedTerms: z.boolean().refine(Boolean, t`Agree to the terms to create your account.`),
    })
    .refine(({ email, password }) => email || !password, {
      path: ['email'],
      error: t`Add the email that you’ll use with this password.`,
    });
}

function LegalLinks() {
  return (
    <View className="-mt-3 ml-[22px] flex-row flex-wrap">
      <Button
        label={t`Terms of use`}
        variant="text"
        size="small"
        onPress={() => router.push('/legal/terms')}
      />
      <Button
        label={t`Privacy policy`}
        variant="text"
        size="small"
        onPress={() => router.push('/legal/privacy')}
      />
    </View>
  );
}

export function SignUpScreen() {
  const params = useLocalSearchParams<{ role?: string; phone?: string }>();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useAccountForm({
    schema: createSignUpSchema(),
    defaultValues: {
      role: params.role === 'agent' ? 'agent' : 'buyer',
      displayName: '',
      phone: formatPhone(params.phone ?? ''),
      email: '',
      password: '',
      hasAcceptedTerms: false,
    },
    guardsInput: true,
    onInvalid({ hasAcceptedTerms, ...textFieldErrors }) {
      // An invalid text field takes focus and scrolls into view; the checkbox cannot.
      if (hasAcceptedTerms && Object.keys(textFieldErrors).length === 0) {
        scrollRef.current?.scrollToEnd();
      }
    },
    send: async ({ role, displayName, phone, email, password }) => {
      const body = { role, displayName, phone, email, password };
      await completeSignIn(api.POST('/auth/register', { body }));
    },
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });

  function openSignIn() {
    const field = hasErrorCode(form.sendError, 'phone_taken') ? 'phone' : 'email';
    form.allowLeave();
    router.replace({ pathname: '/sign-in', params: { [field]: form.getValues(field) } });
  }

  return (
    <FormScreen
      title={t`Create your account`}
      scrollRef={scrollRef}
      footer={<SubmitBar form={form} label={t`Create account`} />}
    >
      <SegmentedControl
        className="mb-2"
        value={role}
        onChange={(nextRole) => form.setValue('role', nextRole)}
        options={[
          { value: 'buyer', label: t`I’m buying` },
          { value: 'agent', label: t`I’m an agent` },
        ]}
      />
      <NameField
        control={control}
        name="displayName"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <PhoneField control={control} name="phone" hint={t`We’ll text you a code to verify it.`} />
      {hasErrorCode(form.sendError, 'phone_taken', 'email_taken') && (
        <Button label={t`Sign in instead`} variant="tinted" className="mb-2" onPress={openSignIn} />
      )}
      <EmailField
        control={control}
        name="email"
        label={t`Email (optional)`}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label={t`Password (optional)`}
        hint={t`${MIN_PASSWORD_LENGTH} characters or more. Or skip it and sign in by text.`}
      />
      <Controller
        control={control}
        name="hasAcceptedTerms"
        render={({ field, fieldState }) => (
          <Field label={t`Terms`} hideLabel error={fieldState.error?.message}>
            <Checkbox
              hasError={fieldState.invalid}
              label={t`I agree to the terms of use and privacy policy`}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      <LegalLinks />
    </FormScreen>
  );
}
