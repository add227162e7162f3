import { useLingui } from '@lingui/react/macro';
import { Controller } from 'react-hook-form';
import { View } from 'react-native';

import { IconIntro } from '@/features/auth/FormIntro';
import { SubmissionBar } from '@/features/deals/SubmissionBar';
import { Button, FormScreen, FormTextField, Notice, PlaceholderScreen, useIsLargeText } from '@/ui';

import { AccountButton } from './AccountButton';
import { MAX_BROKERAGE_LENGTH, MAX_LICENSE_NO_LENGTH } from './profileForm';
import { useAgentProfileQuery, type AgentProfile } from './queries';
import { ServiceAreaField } from './ServiceAreaField';
import { useProfileForm } from './useProfileForm';

function ProfileForm({ profile }: { profile: AgentProfile | null }) {
  const { t } = useLingui();
  const { form, submit, isSaving } = useProfileForm(profile);
  const { control } = form;
  const isLargeText = useIsLargeText();
  const isReviewRequest = !profile || profile.status === 'rejected';

  return (
    <FormScreen
      title={profile ? t`Your license` : undefined}
      showBack={profile !== null}
      actions={profile ? undefined : <AccountButton />}
      footer={
        <SubmissionBar error={form.formState.errors.root?.message}>
          <Button
            label={isReviewRequest ? t`Send for review` : t`Save`}
            loading={isSaving}
            className="flex-1"
            onPress={submit}
          />
        </SubmissionBar>
      }
    >
      {!profile && (
        <IconIntro
          icon="shield-checkmark"
          title={t`Get verified`}
          message={t`Buyers trust Dormer because every agent is licensed. We check yours before you meet your first client.`}
        />
      )}
      {profile?.rejectReason ? (
        <Notice
          tone="warning"
          title={t`What to correct`}
          message={profile.rejectReason}
          className="mb-4"
        />
      ) : null}
      <View className={isLargeText ? 'gap-2' : 'flex-row gap-3'}>
        <FormTextField
          control={control}
          name="licenseNo"
          label={t`License number`}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={MAX_LICENSE_NO_LENGTH}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('licenseState')}
          className={isLargeText ? '' : 'flex-[5]'}
        />
        <FormTextField
          control={control}
          name="licenseState"
          label={t`State`}
          hint={t`Like IL`}
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={2}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('brokerage')}
          className={isLargeText ? '' : 'flex-[2]'}
        />
      </View>
      <FormTextField
        control={control}
        name="brokerage"
        label={t`Brokerage`}
        hint={t`Buyers see this beside your name.`}
        autoCapitalize="words"
        textContentType="organizationName"
        className="mb-2"
        maxLength={MAX_BROKERAGE_LENGTH}
      />
      <Controller
        control={control}
        name="serviceZips"
        render={({ field, fieldState }) => (
          <ServiceAreaField
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
    </FormScreen>
  );
}

/** Takes a new agent's license, and edits an existing one. */
export function AgentOnboardingScreen() {
  const { t } = useLingui();
  const profileQuery = useAgentProfileQuery();
  if (profileQuery.data !== undefined) return <ProfileForm profile={profileQuery.data} />;
  return <PlaceholderScreen title={t`Your license`} query={profileQuery} />;
}
