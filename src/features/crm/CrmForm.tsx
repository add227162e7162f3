import { zodResolver } from '@hookform/resolvers/zod';
import { t } from '@lingui/core/macro';
import { useLingui } from '@lingui/react';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';

import { applyErrorToForm } from '@/api';
import { SubmissionBar } from '@/features/deals/SubmissionBar';
import {
  Button,
  Card,
  FormScreen,
  FormTextField,
  IconCircle,
  navigateBack,
  showToast,
  Tag,
  Text,
  useDiscardGuard,
} from '@/ui';

import { crmErrorMessages, eventStyles } from './labels';
import { useSaveConnectionMutation } from './queries';

/** Leaves room for the scheme, which the form adds, within the server's 2,000. */
const MAX_URL_LENGTH = 1990;
const MAX_SECRET_LENGTH = 200;

function createConnectionSchema(hasStoredSecret: boolean) {
  return z.object({
    crmUrl: z
      .string()
      .trim()
      .min(1, t`Enter your CRM’s webhook address`)
      .transform((url) => (url.includes('://') ? url : `https://${url}`)),
    crmSecret: z
      .string()
      .trim()
      .min(hasStoredSecret ? 0 : 1, t`Enter a secret, or generate one`)
      .transform((secret) => secret || undefined),
  });
}

function CrmIntroduction() {
  const { i18n } = useLingui();
  return (
    <Card className="mb-4 gap-3">
      <IconCircle name="sync-outline" size={48} />
      <View className="gap-1">
        <Text variant="title3">{t`Keep your CRM up to date`}</Text>
        <Text variant="subhead" color="secondary">
          {t`Dormer tells your CRM the moment a client does any of these.`}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {Object.values(eventStyles).map(({ label, icon }) => (
          <Tag key={icon} label={i18n._(label)} icon={icon} />
        ))}
      </View>
    </Card>
  );
}

/** `storedUrl` is null for a first connection. Otherwise the form is on top of the log. */
export function CrmForm({ storedUrl }: { storedUrl: string | null }) {
  const form = useForm({
    resolver: zodResolver(createConnectionSchema(storedUrl !== null)),
    defaultValues: { crmUrl: storedUrl ?? '', crmSecret: '' },
  });
  const { control, formState } = form;
  const { allowLeave } = useDiscardGuard(formState.isDirty);
  const mutation = useSaveConnectionMutation();

  async function generateSecret() {
    const secret = randomUUID().replaceAll('-', '');
    form.setValue('crmSecret', secret, { shouldDirty: true, shouldValidate: true });
    await setStringAsync(secret);
    showToast({ message: t`Secret copied. Paste it into your CRM.` });
  }

  const saveConnection = form.handleSubmit(async (values) => {
    try {
      await mutation.mutateAsync(values);
    } catch (error) {
      applyErrorToForm(error, form, crmErrorMessages);
      return;
    }
    allowLeave();
    showToast({ message: t`Saved. Send a test to check it.` });
    if (storedUrl) navigateBack('/crm');
  });

  return (
    <FormScreen
      title={storedUrl ? t`Edit connection` : t`Connect your CRM`}
      footer={
        <SubmissionBar error={formState.errors.root?.message}>
          <Button
            label={storedUrl ? t`Save` : t`Connect`}
            loading={mutation.isPending}
            className="flex-1"
            onPress={saveConnection}
          />
        </SubmissionBar>
      }
    >
      {!storedUrl && <CrmIntroduction />}
      <FormTextField
        control={control}
        name="crmUrl"
        label={t`Webhook address`}
        placeholder="https://crm.example.com/hooks"
        hint={t`Look for “Webhooks” in your CRM’s settings.`}
        keyboardType="url"
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={MAX_URL_LENGTH}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('crmSecret')}
      />
      <FormTextField
        control={control}
        name="crmSecret"
        label={t`Signing secret`}
        hint={
          storedUrl
            ? t`Leave it empty to keep the current one.`
            : t`Proves that events come from Dormer.`
        }
        secureTextEntry
        autoComplete="off"
        maxLength={MAX_SECRET_LENGTH}
      />
      <Button
        label={t`Generate and copy a secret`}
        icon="key-outline"
        variant="tinted"
        size="small"
        className="self-start"
        onPress={generateSecret}
      />
    </FormScreen>
  );
}
