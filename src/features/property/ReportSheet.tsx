import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { applyErrorToForm, type Schemas } from '@/api';
import {
  Button,
  confirmDiscard,
  FormChoiceField,
  FormTextField,
  Notice,
  Sheet,
  showToast,
} from '@/ui';

import { reportReasonLabels } from './labels';
import { errorMessages, reportProperty } from './queuedWrites';

const MAX_NOTE_LENGTH = 500;
const REASONS = Object.keys(reportReasonLabels) as Schemas['ReportReason'][];

function createReportSchema() {
  return z.object({
    reason: z.enum(REASONS, { error: t`Choose what is wrong` }),
    note: z.string(),
  });
}

interface ReportSheetProps {
  propertyId: string;
  visible: boolean;
  onClose: () => void;
}

export function ReportSheet({ propertyId, visible, onClose }: ReportSheetProps) {
  const form = useForm({
    resolver: zodResolver(createReportSchema()),
    defaultValues: { note: '' },
  });
  const { errors, isSubmitting } = form.formState;

  const submit = form.handleSubmit(async (body) => {
    try {
      const { status } = await reportProperty.submit({ propertyId, body });
      onClose();
      showToast({
        message:
          status === 'sent'
            ? t`Thanks. We’ll look into this listing.`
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
      visible={visible}
      onClose={requestClose}
      onClosed={() => form.reset()}
      title={t`Report an inaccuracy`}
      subtitle={t`Our team reviews every report. The seller never sees who sent it.`}
      footer={
        <>
          {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
          <Button label={t`Send report`} loading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <FormChoiceField
        control={form.control}
        name="reason"
        label={t`What’s wrong?`}
        options={REASONS.map((value) => ({ value, label: t(reportReasonLabels[value]) }))}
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
