import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { getErrorMessage } from '@/api';
import { Button, Chip, ChipRow, confirmDiscard, Sheet, TextField } from '@/ui';

import { errorMessages } from './queries';

const MAX_NOTE_LENGTH = 300;

export interface NoteRequest {
  title: string;
  subtitle: string;
  label: string;
  submitLabel: string;
  destructive?: boolean;
  /** One tap fills the field with a suggestion's `text`. */
  suggestions: { label: string; text: string }[];
  submit: (note: string) => Promise<unknown>;
}

/** Asks for the reason that an operator's decision is recorded with. */
export function NoteSheet({ request, onClosed }: { request: NoteRequest; onClosed: () => void }) {
  const { t } = useLingui();
  const [isVisible, setIsVisible] = useState(true);
  const [isSending, setIsSending] = useState(false);
  const [note, setNote] = useState('');
  const [error, setError] = useState<string>();

  function changeNote(text: string) {
    setNote(text);
    setError(undefined);
  }

  async function submitNote() {
    if (note.trim() === '') return setError(t`Write a few words, or choose one above.`);
    setIsSending(true);
    try {
      await request.submit(note.trim());
      setIsVisible(false);
    } catch (submitError) {
      setError(getErrorMessage(submitError, errorMessages));
    } finally {
      setIsSending(false);
    }
  }

  async function closeSheet() {
    const isTyped = note !== '' && !request.suggestions.some(({ text }) => text === note);
    if (!isTyped || (await confirmDiscard())) setIsVisible(false);
  }

  return (
    <Sheet
      visible={isVisible}
      title={request.title}
      subtitle={request.subtitle}
      onClose={closeSheet}
      onClosed={onClosed}
      footer={
        <Button
          label={request.submitLabel}
          variant={request.destructive ? 'danger' : 'primary'}
          loading={isSending}
          onPress={submitNote}
        />
      }
    >
      <ChipRow>
        {request.suggestions.map(({ label, text }) => (
          <Chip
            key={label}
            label={label}
            selected={note === text}
            onPress={() => changeNote(text)}
          />
        ))}
      </ChipRow>
      <TextField
        label={request.label}
        value={note}
        error={error}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        onChangeText={changeNote}
      />
    </Sheet>
  );
}
