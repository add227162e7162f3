import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';

import { getErrorMessage, hasErrorStatus, type Schemas } from '@/api';
import { ReasonSheet, type ReasonRequest } from '@/features/reason-sheet/ReasonSheet';
import { formatDate, formatPrice } from '@/lib';
import { ActionBar, BarTextScale, Button, showErrorToast, showToast, Text } from '@/ui';

import { letterErrorMessages } from './labels';
import { useReviewLetterMutation, type Letter } from './queries';

const MAX_REASON_LENGTH = 500;

function ReviewQuestion({ letter }: { letter: Letter }) {
  const { t } = useLingui();
  const date = formatDate(letter.expiresOn);

  return (
    <View accessible className="gap-0.5 border-t border-border bg-surface px-4 py-3">
      <Text variant="subhead" weight="semibold" color="accentText">
        {t`Does the letter show all of this?`}
      </Text>
      <Text variant="title2">{formatPrice(letter.amount)}</Text>
      <Text variant="callout" numberOfLines={2}>
        {letter.lender}
      </Text>
      <Text variant="callout">{t`Valid through ${date}`}</Text>
    </View>
  );
}

interface LetterReviewProps {
  /** The letter as it was opened. The server refuses the review if it has changed since. */
  letter: Letter;
  onDone: () => void;
}

export function LetterReview({ letter, onDone }: LetterReviewProps) {
  const { t } = useLingui();
  const mutation = useReviewLetterMutation(letter);
  const [isRejecting, setIsRejecting] = useState(false);
  const [verifyError, setVerifyError] = useState<string>();

  /** Resolves once nothing is left to review. After any other failure it rejects, for a retry. */
  async function submitReview(review: Schemas['LetterTransitionRequest']) {
    try {
      await mutation.mutateAsync(review);
      showToast({ message: review.state === 'verified' ? t`Letter verified` : t`Letter rejected` });
    } catch (error) {
      if (!hasErrorStatus(error, 404, 409)) throw error;
      showErrorToast(error, letterErrorMessages);
    }
  }

  function verifyLetter() {
    setVerifyError(undefined);
    submitReview({ state: 'verified' }).then(onDone, (error) =>
      setVerifyError(getErrorMessage(error, letterErrorMessages)),
    );
  }

  const rejection: ReasonRequest = {
    title: t`Reject this letter`,
    subtitle: t`Tell your client what to fix.`,
    label: t`Reason`,
    submitLabel: t`Reject letter`,
    destructive: true,
    maxLength: MAX_REASON_LENGTH,
    suggestions: [
      t`The photo is hard to read`,
      t`The amount doesn’t match`,
      t`The date doesn’t match`,
    ].map((text) => ({ label: text, text })),
    errorMessages: letterErrorMessages,
    submit: (rejectReason) => submitReview({ state: 'rejected', rejectReason }),
  };

  return (
    <>
      <BarTextScale>
        <ReviewQuestion letter={letter} />
      </BarTextScale>
      <ActionBar error={verifyError}>
        <Button label={t`Reject`} variant="secondary" onPress={() => setIsRejecting(true)} />
        <Button
          label={t`Verify`}
          icon="shield-checkmark-outline"
          loading={mutation.isPending && !isRejecting}
          className="flex-1"
          onPress={verifyLetter}
        />
      </ActionBar>
      {isRejecting && (
        <ReasonSheet
          request={rejection}
          // On iOS, a modal that unmounts while it presents another stays on screen.
          onClosed={(isSubmitted) => (isSubmitted ? onDone() : setIsRejecting(false))}
        />
      )}
    </>
  );
}
