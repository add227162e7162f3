import { t } from '@lingui/core/macro';
import { router } from 'expo-router';

import { api } from '@/api';
import { SubmitBar } from '@/features/auth/SubmitBar';
import { useAccountForm } from '@/features/auth/useAccountForm';
import { signOut, useCurrentUser, type User } from '@/session';
import { BulletList, Button, confirmAction, FormScreen, Notice, showToast } from '@/ui';

import { createProofSchema, EMPTY_PROOF, ProofField } from './reauthentication';

function listConsequences(role: User['role']): string[] {
  if (role === 'buyer') {
    return [
      t`Your preference sets, matches and saved homes`,
      t`Your showings, offers and approval letter`,
      t`Your messages, and your link to your agent`,
    ];
  }
  if (role === 'agent') {
    return [
      t`Your license details, agent code and CRM connection`,
      t`Your links to your clients. Open showings are canceled and submitted offers withdrawn`,
      t`Your messages with them`,
    ];
  }
  return [t`Your staff access and your inbox`];
}

export function DeleteAccountScreen() {
  const user = useCurrentUser();
  const form = useAccountForm({
    schema: createProofSchema(user),
    defaultValues: EMPTY_PROOF,
    send: async (body) => {
      const isConfirmed = await confirmAction({
        title: t`Delete your account for good?`,
        message: t`We can’t bring it back.`,
        confirmLabel: t`Delete for good`,
        cancelLabel: t`Keep my account`,
        destructive: true,
      });
      if (!isConfirmed) return;
      await api.DELETE('/me', { body });
      await signOut();
      showToast({ message: t`Your account has been deleted.` });
    },
  });

  return (
    <FormScreen
      title={t`Delete account`}
      footer={<SubmitBar form={form} label={t`Delete my account`} variant="danger" />}
    >
      <Notice
        tone="danger"
        title={t`This can’t be undone`}
        message={t`Deleting your account also deletes:`}
      >
        <BulletList items={listConsequences(user.role)} />
      </Notice>
      <Button
        label={t`Export your data first`}
        icon="download-outline"
        variant="text"
        className="mb-2"
        onPress={() => router.push('/account/export')}
      />
      <ProofField control={form.control} />
    </FormScreen>
  );
}
