import { useLingui } from '@lingui/react/macro';
import { useEffect, useState } from 'react';

import { useApiMutation } from '@/api';
import { Button, showErrorToast, showToast, Text } from '@/ui';

import { errorMessages } from './errorMessages';

const RESEND_DELAY_MS = 45_000;

function useSecondsUntil(timestamp: number): number {
  const [now, setNow] = useState(Date.now);
  const secondCount = Math.ceil(Math.min(timestamp - now, RESEND_DELAY_MS) / 1000);

  useEffect(() => {
    if (now >= timestamp) return;
    const timer = setTimeout(() => setNow(Date.now()), 1000);
    return () => clearTimeout(timer);
  }, [now, timestamp]);

  return Math.max(0, secondCount);
}

interface SendCodeButtonProps {
  label: string;
  send: () => Promise<unknown>;
  /** When the code was sent by an earlier step, in milliseconds since the epoch. */
  sentAt?: number;
}

/** Sends a one-time code, then counts down until another may be sent. */
export function SendCodeButton({ label, send, sentAt = 0 }: SendCodeButtonProps) {
  const { t } = useLingui();
  const mutation = useApiMutation({
    send: () => send(),
    onSuccess: () => showToast({ message: t`Sent. It can take a moment to arrive.` }),
    onError: (error) => showErrorToast(error, errorMessages),
  });
  const lastSentAt = Math.max(sentAt, mutation.isSuccess ? mutation.submittedAt : 0);
  const secondCount = useSecondsUntil(lastSentAt + RESEND_DELAY_MS);

  if (secondCount > 0) {
    return (
      <Text variant="callout" color="muted" className="min-h-12 py-3 text-center">
        {t`You can get a new code in ${secondCount}s`}
      </Text>
    );
  }
  return (
    <Button
      label={label}
      variant="text"
      loading={mutation.isPending}
      onPress={() => mutation.mutate()}
    />
  );
}
