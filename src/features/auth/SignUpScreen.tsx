import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { api, hasErrorCode } from '@/api';
import { formatPhone } from '@/lib';
import { Button, GroupedList, GroupedRow, Icon, SegmentedControl } from '@/ui';

import { EmailField, NameField, NewPasswordField, PhoneField } from './accountFields';
import { completeSignIn } from './completeSignIn';
import { ConsentField } from './ConsentField';
import {
  allowEmpty,
  createEmailSchema,
  createNameSchema,
  createNewPasswordSchema,
  createPhoneSchema,
  MIN_PASSWORD_LENGTH,
} from './fieldSchemas';
import { PhotoFormScreen } from './PhotoFormScreen';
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

export function SignUpScreen() {
  const params = useLocalSearchParams<{ role?: string; phone?: string }>();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [showsEmailFields, setShowsEmailFields] = useState(false);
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
    <PhotoFormScreen
      title={t`Create your account`}
      message={
        role === 'agent'
          ? t`Follow each client from first look to offer.`
          : t`Your matches are a minute away.`
      }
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
      {showsEmailFields ? (
        <>
          <EmailField
            control={control}
            name="email"
            autoFocus
            label={t`Email (optional)`}
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('password')}
          />
          <NewPasswordField
            control={control}
            name="password"
            label={t`Password (optional)`}
            hint={t`${MIN_PASSWORD_LENGTH} characters or more.`}
          />
        </>
      ) : (
        <GroupedList>
          <GroupedRow
            icon="mail-outline"
            title={t`Add email and password`}
            subtitle={t`Optional. You can always sign in by text.`}
            trailing={<Icon name="add" color="accentText" />}
            onPress={() => setShowsEmailFields(true)}
          />
        </GroupedList>
      )}
      <Controller
        control={control}
        name="hasAcceptedTerms"
        render={({ field, fieldState }) => (
          <ConsentField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </PhotoFormScreen>
  );
}
