import { t } from '@lingui/core/macro';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { FormScreen, useAndroidBack, type HeaderProps, type IconName } from '@/ui';

import { CodeField } from './accountFields';
import { createCodeSchema } from './fieldSchemas';
import { IconIntro } from './FormIntro';
import { SendCodeButton } from './SendCodeButton';
import { SubmitBar } from './SubmitBar';
import { useAccountForm } from './useAccountForm';

interface CodeScreenProps extends Pick<HeaderProps, 'onBack'> {
  icon: IconName;
  title: string;
  /** The phone number or email address, as the user reads it. */
  destination: string;
  sentAt?: number;
  verifyCode: (code: string) => Promise<unknown>;
  resendCode?: () => Promise<unknown>;
  /** Further actions, given the error of the last attempt. */
  renderActions?: (error: unknown) => ReactNode;
}

/** Asks for a one-time code, and submits it as soon as the last digit arrives. */
export function CodeScreen({
  icon,
  title,
  destination,
  sentAt,
  verifyCode,
  resendCode,
  renderActions,
  onBack,
}: CodeScreenProps) {
  const form = useAccountForm({
    schema: z.object({ code: createCodeSchema() }),
    defaultValues: { code: '' },
    send: ({ code }) => verifyCode(code),
  });
  useAndroidBack(onBack);

  return (
    <FormScreen onBack={onBack} footer={<SubmitBar form={form} label={t`Verify`} />}>
      <IconIntro icon={icon} title={title} message={t`We sent a code to ${destination}.`} />
      <CodeField
        control={form.control}
        name="code"
        hint={t`It works for 10 minutes.`}
        autoFocus
        onComplete={form.submit}
      />
      {resendCode && (
        <SendCodeButton
          label={t`Send a new code`}
          sentAt={sentAt}
          send={() => resendCode().then(() => form.reset())}
        />
      )}
      {renderActions?.(form.sendError)}
    </FormScreen>
  );
}
