import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { getErrorMessage, type ErrorMessages } from '@/api';
import { Button, Chip, ChipRow, confirmDiscard, Sheet, TextField } from '@/ui';

export interface ReasonRequest {
  title: string;
  subtitle: string;
  label: string;
  submitLabel: string;
  destructive?: boolean;
  maxLength: number;
  errorMessages?: ErrorMessages;
  /** One tap fills the field with a suggestion's `text`. */
  suggestions: { label: string; text: string }[];
  submit: (reason: string) => Promise<unknown>;
}

interface ReasonSheetProps {
  request: ReasonRequest;
  /** Called once the sheet has left the screen. */
  onClosed: (isSubmitted: boolean) => void;
}

/** Asks for the reason that a decision is recorded with. */
export function ReasonSheet({ request, onClosed }: ReasonSheetProps) {
  const { t } = useLingui();
  const [isVisible, setIsVisible] = useState(true);
  const [isSending, setIsSending] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [reason, setReason] = useState('');
  const [error, setError] = useState<string>();

  function changeReason(text: string) {
    setReason(text);
    setError(undefined);
  }

  async function submitReason() {
    if (reason.trim() === '') return setError(t`Write a few words, or choose one above.`);
    setIsSending(true);
    try {
      await request.submit(reason.trim());
      setIsSubmitted(true);
      setIsVisible(false);
    } catch (submitError) {
      setError(getErrorMessage(submitError, request.errorMessages));
    } finally {
      setIsSending(false);
    }
  }

  async function closeSheet() {
    if (isSending) return;
    const isTyped = reason !== '' && !request.suggestions.some(({ text }) => text === reason);
    if (!isTyped || (await confirmDiscard())) setIsVisible(false);
  }

  return (
    <Sheet
      visible={isVisible}
      title={request.title}
      subtitle={request.subtitle}
      onClose={closeSheet}
      onClosed={() => onClosed(isSubmitted)}
      footer={
        <Button
          label={request.submitLabel}
          variant={request.destructive ? 'danger' : 'primary'}
          loading={isSending}
          onPress={submitReason}
        />
      }
    >
      <ChipRow>
        {request.suggestions.map(({ label, text }) => (
          <Chip
            key={label}
            label={label}
            selected={reason === text}
            onPress={() => changeReason(text)}
          />
        ))}
      </ChipRow>
      <TextField
        label={request.label}
        value={reason}
        error={error}
        multiline
        maxLength={request.maxLength}
        onChangeText={changeReason}
      />
    </Sheet>
  );
}
