import { t } from '@lingui/core/macro';
import { Redirect, router } from 'expo-router';
import { useState } from 'react';
import { z } from 'zod';

import { api, hasErrorCode } from '@/api';
import { formatPhone } from '@/lib';
import { setCurrentUser, signOut, useSession, type User } from '@/session';
import { Button, confirmAction, navigateBack, Notice, Sheet } from '@/ui';

import { PhoneField } from './accountFields';
import { completeSignIn } from './completeSignIn';
import { CodeScreen } from './CodeScreen';
import { createPhoneSchema } from './fieldSchemas';
import { findPendingCode, requestSignInCode, storedPendingCode } from './pendingCode';
import { useAccountForm } from './useAccountForm';

async function verifyPhone(phone: string, code: string) {
  const body = { phone, code };
  await completeSignIn(api.POST('/auth/verification-codes/verify', { body }));
}

async function confirmStartOver() {
  const isConfirmed = await confirmAction({
    title: t`Start over?`,
    message: t`Your account isn’t created until you verify your number.`,
    confirmLabel: t`Start over`,
    cancelLabel: t`Keep going`,
  });
  if (isConfirmed) await signOut();
}

function RegistrationCodeScreen({ user }: { user: User }) {
  const [sentAt, setSentAt] = useState(() => Date.parse(user.createdAt));
  const [isEditingPhone, setIsEditingPhone] = useState(false);

  async function sendCode(phone: string) {
    await api.POST('/auth/verification-codes', { body: { phone } });
    setCurrentUser({ ...user, phone });
    setSentAt(Date.now());
    setIsEditingPhone(false);
  }

  const phoneForm = useAccountForm({
    schema: z.object({ phone: createPhoneSchema() }),
    defaultValues: { phone: formatPhone(user.phone) },
    send: ({ phone }) => sendCode(phone),
  });

  return (
    <>
      <CodeScreen
        key={user.phone}
        icon="chatbubble-ellipses-outline"
        title={t`Verify your number`}
        destination={formatPhone(user.phone)}
        sentAt={sentAt}
        verifyCode={(code) => verifyPhone(user.phone, code)}
        resendCode={() => sendCode(user.phone)}
        onBack={confirmStartOver}
        renderActions={() => (
          <Button label={t`Wrong number?`} variant="text" onPress={() => setIsEditingPhone(true)} />
        )}
      />
      <Sheet
        visible={isEditingPhone}
        onClose={() => setIsEditingPhone(false)}
        title={t`Correct your number`}
        footer={
          <Button
            label={t`Text me a code`}
            loading={phoneForm.isSending}
            onPress={phoneForm.submit}
          />
        }
      >
        <PhoneField control={phoneForm.control} name="phone" autoFocus />
        {phoneForm.errorMessage && <Notice tone="danger" message={phoneForm.errorMessage} />}
      </Sheet>
    </>
  );
}

function SignInCodeScreen() {
  const [pendingCode] = useState(findPendingCode);
  if (pendingCode?.purpose !== 'signIn') return <Redirect href="/welcome" />;
  const { phone, sentAt } = pendingCode;

  function openSignUp() {
    storedPendingCode.remove();
    router.replace({ pathname: '/sign-up', params: { phone } });
  }

  return (
    <CodeScreen
      icon="chatbubble-ellipses-outline"
      title={t`Check your texts`}
      destination={formatPhone(phone)}
      sentAt={sentAt}
      verifyCode={(code) => verifyPhone(phone, code)}
      resendCode={() => requestSignInCode(phone)}
      onBack={() => {
        storedPendingCode.remove();
        navigateBack('/sign-in');
      }}
      renderActions={(error) =>
        hasErrorCode(error, 'account_not_found') && (
          <Button label={t`Create an account`} variant="tinted" onPress={openSignUp} />
        )
      }
    />
  );
}

/** Verifies a new account's number, or signs a guest in by code. */
export function VerifyPhoneScreen() {
  const user = useSession((session) => session.user);
  return user ? <RegistrationCodeScreen user={user} /> : <SignInCodeScreen />;
}
