import { zodResolver } from '@hookform/resolvers/zod';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';

import { applyErrorToForm } from '@/api';
import { confirmAction, navigateBack, showToast, useDiscardGuard } from '@/ui';

import { createProfileSchema, errorMessages, type ProfileValues } from './profileForm';
import { useSaveAgentProfileMutation, type AgentProfile } from './queries';

function isApprovedLicenseChanged(profile: AgentProfile | null, values: ProfileValues): boolean {
  return (
    profile?.status === 'approved' &&
    (profile.licenseNo !== values.licenseNo || profile.licenseState !== values.licenseState)
  );
}

export function useProfileForm(profile: AgentProfile | null) {
  const { t } = useLingui();
  const saveProfile = useSaveAgentProfileMutation();
  const form = useForm<ProfileValues>({
    resolver: zodResolver(createProfileSchema()),
    defaultValues: {
      licenseNo: profile?.licenseNo ?? '',
      licenseState: profile?.licenseState ?? '',
      brokerage: profile?.brokerage ?? '',
      serviceZips: profile?.serviceZips ?? [],
    },
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  function confirmLicenseChange() {
    return confirmAction({
      title: t`Change your license?`,
      message: t`We check every new license. Until it’s approved, you can’t see or message your clients. They stay linked to you.`,
      confirmLabel: t`Send for review`,
    });
  }

  const submit = form.handleSubmit(async (values) => {
    if (isApprovedLicenseChanged(profile, values) && !(await confirmLicenseChange())) return;
    try {
      const { status } = await saveProfile.mutateAsync(values);
      allowLeave();
      if (status !== 'approved') return router.dismissTo('/agent-status');
      showToast({ message: t`Details saved` });
      navigateBack('/settings');
    } catch (error) {
      applyErrorToForm(error, form, errorMessages);
    }
  });

  return { form, submit, isSaving: saveProfile.isPending };
}
