import { t } from '@lingui/core/macro';

import { api } from '@/api';
import { NewPasswordField } from '@/features/auth/accountFields';
import { createNewPasswordSchema } from '@/features/auth/fieldSchemas';
import { SubmitBar } from '@/features/auth/SubmitBar';
import { useAccountForm } from '@/features/auth/useAccountForm';
import { setCurrentUser, useCurrentUser } from '@/session';
import { FormScreen, Notice } from '@/ui';

import { finishEdit } from './finishEdit';
import { createProofSchema, EMPTY_PROOF, ProofField } from './reauthentication';

export function ChangePasswordScreen() {
  const user = useCurrentUser();
  const form = useAccountForm({
    schema: createProofSchema(user).extend({ newPassword: createNewPasswordSchema() }),
    defaultValues: { ...EMPTY_PROOF, newPassword: '' },
    guardsInput: true,
    send: async (body) => {
      await api.PUT('/me/password', { body });
      setCurrentUser({ ...user, hasPassword: true });
      finishEdit(t`Password saved`);
    },
  });

  return (
    <FormScreen
      title={user.hasPassword ? t`Change password` : t`Add a password`}
      footer={<SubmitBar form={form} label={t`Save password`} />}
    >
      <ProofField control={form.control} />
      <NewPasswordField control={form.control} name="newPassword" onSubmitEditing={form.submit} />
      <Notice className="mt-2" message={t`Saving signs you out on your other devices.`} />
    </FormScreen>
  );
}
