import { useLingui } from '@lingui/react/macro';
import { useForm } from 'react-hook-form';

import { applyErrorToForm, type Schemas } from '@/api';
import {
  Button,
  confirmDiscard,
  FormChoiceField,
  FormTextField,
  Notice,
  Sheet,
  showToast,
  Text,
} from '@/ui';

import { conductReasonLabels } from './labels';
import { conductReportWrite, errorMessages } from './queuedWrites';
import type { Thread } from './threadHistory';

const MAX_NOTE_LENGTH = 500;

interface ConductReportSheetProps {
  thread: Thread;
  /** Without it, the report is about the other user. */
  messageId?: string;
  visible: boolean;
  onClose: () => void;
}

interface ReportValues {
  reason: Schemas['ConductReason'] | null;
  note: string;
}

export function ConductReportSheet({
  thread,
  messageId,
  visible,
  onClose,
}: ConductReportSheetProps) {
  const { t } = useLingui();
  const form = useForm<ReportValues>({ defaultValues: { reason: null, note: '' } });
  const { errors, isSubmitting } = form.formState;
  const name = thread.counterpart.displayName;

  const submitReport = form.handleSubmit(async ({ reason, note }) => {
    if (!reason) return form.setError('reason', { message: t`Choose a reason.` });
    try {
      const { status } = await conductReportWrite.submit({
        threadId: thread.id,
        messageId,
        reason,
        note,
      });
      onClose();
      showToast({
        message:
          status === 'sent'
            ? t`Report sent. Thank you.`
            : t`Your report will be sent when you’re back online.`,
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
      visible={visible}
      onClose={requestClose}
      onClosed={() => form.reset()}
      title={messageId ? t`Report this message` : t`Report this person`}
      footer={
        <>
          {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
          <Button label={t`Send report`} loading={isSubmitting} onPress={submitReport} />
        </>
      }
    >
      <Text variant="subhead" color="secondary">
        {messageId
          ? t`Dormer’s staff will see this one message. ${name} won’t be told.`
          : t`Dormer’s staff will see your report, but not your messages. ${name} won’t be told.`}
      </Text>
      <FormChoiceField
        control={form.control}
        name="reason"
        label={t`What’s wrong?`}
        options={Object.entries(conductReasonLabels).map(([value, label]) => ({
          value,
          label: t(label),
        }))}
      />
      <FormTextField
        control={form.control}
        name="note"
        label={t`Details (optional)`}
        multiline
        maxLength={MAX_NOTE_LENGTH}
      />
    </Sheet>
  );
}
