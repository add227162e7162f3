import { t } from '@lingui/core/macro';
import { z } from 'zod';

import { api, unwrapResponse } from '@/api';
import { NameField } from '@/features/auth/accountFields';
import { createNameSchema } from '@/features/auth/fieldSchemas';
import { SubmitBar } from '@/features/auth/SubmitBar';
import { useAccountForm } from '@/features/auth/useAccountForm';
import { setCurrentUser, useCurrentUser } from '@/session';
import { FormScreen } from '@/ui';

import { finishEdit } from './finishEdit';

export function EditNameScreen() {
  const user = useCurrentUser();
  const form = useAccountForm({
    schema: z.object({ displayName: createNameSchema() }),
    defaultValues: { displayName: user.displayName },
    guardsInput: true,
    send: async (body) => {
      setCurrentUser(await unwrapResponse(api.PATCH('/me', { body })));
      finishEdit(t`Name saved`);
    },
  });

  return (
    <FormScreen title={t`Your name`} footer={<SubmitBar form={form} label={t`Save`} />}>
      <NameField
        control={form.control}
        name="displayName"
        hint={t`The people you work with in Dormer see this name.`}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  );
}
