import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { applyErrorToForm } from '@/api';
import { createAmountSchema } from '@/features/deals/amountSchema';
import { SubmissionBar } from '@/features/deals/SubmissionBar';
import { formatIsoDate } from '@/lib';
import {
  Button,
  FormDateField,
  FormMoneyField,
  FormScreen,
  FormTextField,
  navigateBack,
  Notice,
  showToast,
  useDiscardGuard,
} from '@/ui';

import { letterErrorMessages } from './labels';
import { LetterPhotoField } from './LetterPhotoField';
import { useLetterImageQuery, useSaveLetterMutation, type LetterSummary } from './queries';

function createLetterSchema(hasStoredImage: boolean) {
  return z.object({
    // Empty while the stored image is kept.
    imageData: z.string().min(hasStoredImage ? 0 : 1, t`Add a photo of the letter.`),
    lender: z
      .string()
      .trim()
      .min(1, t`Enter the lender’s name`),
    amount: createAmountSchema(t`Enter the approved amount`),
    expiresOn: z.string().min(1, t`Choose the last day that it’s valid`),
  });
}

interface LetterFormProps {
  letter: LetterSummary | null;
  /** True on top of another screen, which then shows the result. */
  returnsAfterSaving: boolean;
}

export function LetterForm({ letter, returnsAfterSaving }: LetterFormProps) {
  const form = useForm({
    resolver: zodResolver(createLetterSchema(letter !== null)),
    defaultValues: {
      imageData: '',
      lender: letter?.lender ?? '',
      amount: letter?.amount ?? null,
      expiresOn: letter?.expiresOn ?? '',
    },
  });
  const { control, formState } = form;
  const image = useController({ control, name: 'imageData' });
  const expiresOn = useWatch({ control, name: 'expiresOn' });
  const storedImageData = useLetterImageQuery(letter?.id).data?.imageData;
  const { allowLeave } = useDiscardGuard(formState.isDirty);
  const mutation = useSaveLetterMutation();
  const hasExpired = expiresOn !== '' && expiresOn < formatIsoDate(new Date());

  const saveLetter = form.handleSubmit(async (values) => {
    try {
      await mutation.mutateAsync(values);
    } catch (error) {
      applyErrorToForm(error, form, letterErrorMessages);
      return;
    }
    allowLeave();
    showToast({ message: t`Letter saved` });
    if (returnsAfterSaving) navigateBack('/approval-letter');
  });

  return (
    <FormScreen
      title={letter ? t`Update your letter` : t`Approval letter`}
      footer={
        <SubmissionBar
          caption={t`Only you and your agent can see it.`}
          error={formState.errors.root?.message ?? image.fieldState.error?.message}
        >
          <Button
            label={t`Save letter`}
            loading={mutation.isPending}
            className="flex-1"
            onPress={saveLetter}
          />
        </SubmissionBar>
      }
    >
      {letter?.rejectReason ? (
        <Notice tone="danger" title={t`Why it was rejected`} message={letter.rejectReason} />
      ) : null}
      {letter?.state === 'verified' && (
        <Notice
          message={t`After a new photo, lender, amount or later date, your agent verifies the letter again.`}
        />
      )}
      <LetterPhotoField
        imageData={image.field.value || storedImageData}
        onChange={image.field.onChange}
      />
      <FormTextField
        control={control}
        name="lender"
        label={t`Lender`}
        autoCapitalize="words"
        maxLength={100}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('amount')}
      />
      <FormMoneyField control={control} name="amount" label={t`Approved amount`} />
      <FormDateField
        control={control}
        name="expiresOn"
        label={t`Valid through`}
        hint={hasExpired ? t`This date has passed, so the letter will show as expired.` : undefined}
      />
    </FormScreen>
  );
}
