import type { MessageDescriptor } from '@lingui/core';
import { useLingui } from '@lingui/react/macro';
import { useForm } from 'react-hook-form';

import { applyErrorToForm, type ErrorMessages } from '@/api';
import {
  Button,
  confirmDiscard,
  FormChoiceField,
  FormTextField,
  Notice,
  Sheet,
  showToast,
} from '@/ui';

const MAX_NOTE_LENGTH = 500;

interface ReportFormSheetProps<Reason extends string> {
  title: string;
  /** Says who will see the report. */
  subtitle: string;
  reasonLabels: Record<Reason, MessageDescriptor>;
  sentMessage: string;
  errorMessages: ErrorMessages;
  submitReport(report: { reason: Reason; note: string }): Promise<{ status: 'sent' | 'queued' }>;
  visible: boolean;
  onClose(): void;
}

/** A reason and a note for the operator. */
export function ReportFormSheet<Reason extends string>({
  reasonLabels,
  sentMessage,
  errorMessages,
  submitReport,
  onClose,
  ...sheetProps
}: ReportFormSheetProps<Reason>) {
  const { t } = useLingui();
  const form = useForm({ defaultValues: { reason: '', note: '' } });
  const { errors, isSubmitting } = form.formState;
  const reasons = Object.keys(reasonLabels) as Reason[];

  const submitForm = form.handleSubmit(async (values) => {
    const reason = reasons.find((option) => option === values.reason);
    if (!reason) return form.setError('reason', { message: t`Choose what is wrong` });
    try {
      const { status } = await submitReport({ reason, note: values.note });
      onClose();
      showToast({
        message:
          status === 'sent'
            ? sentMessage
            : t`Thanks. We’ll send your report when you’re back online.`,
      });
    } catch (error) {
      applyErrorToForm(error, form, errorMessages);
    }
  });

  async function requestClose() {
    if (!form.getValues('note').trim() || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={requestClose}
      onClosed={() => form.reset()}
      footer={
        <>
          {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
          <Button label={t`Send report`} loading={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <FormChoiceField
        control={form.control}
        name="reason"
        label={t`What’s wrong?`}
        options={reasons.map((value) => ({ value, label: t(reasonLabels[value]) }))}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t`Note (optional)`}
        placeholder={t`Tell us what you noticed`}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </Sheet>
  );
}
