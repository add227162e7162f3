import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';

import { getErrorMessage, hasErrorStatus, type Schemas } from '@/api';
import { formatDate, formatPrice } from '@/lib';
import {
  ActionBar,
  Button,
  Chip,
  ChipRow,
  Sheet,
  showErrorToast,
  showToast,
  TextField,
} from '@/ui';

import { letterErrorMessages } from './labels';
import { useReviewLetterMutation, type Letter } from './queries';

interface LetterReviewProps {
  /** The letter as it was opened. The server refuses the review if it has changed since. */
  letter: Letter;
  onDone: () => void;
}

export function LetterReview({ letter, onDone }: LetterReviewProps) {
  const { t } = useLingui();
  const mutation = useReviewLetterMutation(letter);
  const [isRejecting, setIsRejecting] = useState(false);
  const [isFinished, setIsFinished] = useState(false);
  const [reason, setReason] = useState('');
  const { lender } = letter;
  const [amount, date] = [formatPrice(letter.amount), formatDate(letter.expiresOn)];
  const errorMessage = mutation.error
    ? getErrorMessage(mutation.error, letterErrorMessages)
    : undefined;

  async function submitReview(review: Schemas['LetterTransitionRequest']) {
    try {
      await mutation.mutateAsync(review);
      showToast({ message: review.state === 'verified' ? t`Letter verified` : t`Letter rejected` });
    } catch (error) {
      // After any other failure the letter stays open for another try.
      if (!hasErrorStatus(error, 404, 409)) return;
      showErrorToast(error, letterErrorMessages);
    }
    if (review.state === 'verified') return onDone();
    // On iOS, a modal that unmounts while it presents another stays on screen.
    setIsFinished(true);
    setIsRejecting(false);
  }

  return (
    <ActionBar
      caption={t`Does it show ${amount} from ${lender}, valid through ${date}?`}
      error={errorMessage}
    >
      <Button label={t`Reject`} variant="secondary" onPress={() => setIsRejecting(true)} />
      <Button
        label={t`Verify`}
        icon="shield-checkmark-outline"
        loading={mutation.isPending && !isRejecting}
        className="flex-1"
        onPress={() => submitReview({ state: 'verified' })}
      />
      <Sheet
        visible={isRejecting}
        title={t`Reject this letter`}
        subtitle={t`Tell your client what to fix.`}
        onClose={() => !mutation.isPending && setIsRejecting(false)}
        onClosed={() => isFinished && onDone()}
        footer={
          <Button
            label={t`Reject letter`}
            variant="danger"
            disabled={reason.trim() === ''}
            loading={mutation.isPending}
            onPress={() => submitReview({ state: 'rejected', rejectReason: reason })}
          />
        }
      >
        <ChipRow>
          {[
            t`The photo is hard to read`,
            t`The amount doesn’t match`,
            t`The date doesn’t match`,
          ].map((text) => (
            <Chip key={text} label={text} onPress={() => setReason(text)} />
          ))}
        </ChipRow>
        <TextField
          label={t`Reason`}
          multiline
          maxLength={500}
          value={reason}
          onChangeText={setReason}
          error={errorMessage}
        />
      </Sheet>
    </ActionBar>
  );
}
