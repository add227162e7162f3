import { t } from '@lingui/core/macro';

import { api, unwrapResponse } from '@/api';
import { getDevice } from '@/device';
import { IconIntro } from '@/features/auth/FormIntro';
import { SubmitBar } from '@/features/auth/SubmitBar';
import { useAccountForm } from '@/features/auth/useAccountForm';
import { formatIsoDate } from '@/lib';
import { useCurrentUser } from '@/session';
import { FormScreen } from '@/ui';

import { createProofSchema, EMPTY_PROOF, ProofField } from './reauthentication';

export function ExportDataScreen() {
  const form = useAccountForm({
    schema: createProofSchema(useCurrentUser()),
    defaultValues: EMPTY_PROOF,
    send: async (body) => {
      const dataExport = await unwrapResponse(api.POST('/me/export', { body }));
      await getDevice().shareFile({
        name: `dormer-data-${formatIsoDate(dataExport.exportedAt)}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(dataExport, null, 2),
      });
    },
  });

  return (
    <FormScreen footer={<SubmitBar form={form} label={t`Export my data`} />}>
      <IconIntro
        icon="download-outline"
        title={t`Export your data`}
        message={t`Get one file with what Dormer stores about you. It includes private details and messages, so choose carefully where you save or send it.`}
      />
      <ProofField control={form.control} />
    </FormScreen>
  );
}
